from fastapi import APIRouter, Response
from fastapi.responses import PlainTextResponse

from dewbook_dev.company_tool.page import Client, Page, render_template

router = APIRouter()


@router.get("/")
async def show_consultants(client: Client) -> Response:
    return render_template("consultants.html", consultants=await client.list_items("/consultants"))


@router.get("/{account_id}/cursor")
async def get_cursor(page: Page) -> Response:
    """An open page polls this, and reloads when the cursor has changed."""
    return PlainTextResponse(page.consultant["cursor"])
