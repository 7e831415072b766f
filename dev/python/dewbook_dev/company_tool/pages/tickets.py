from collections import Counter

from fastapi import APIRouter, Response

from dewbook_dev.company_tool.page import Page

router = APIRouter()


@router.get("")
async def show_tickets(page: Page) -> Response:
    records = await page.load_records()
    paid_cents: Counter[str] = Counter()
    for payment in records.list_records("payment"):
        paid_cents[payment["ticketId"]] += payment["amountCents"]
    tickets = sorted(
        records.list_records("ticket"), key=lambda ticket: ticket["createdAt"], reverse=True
    )
    return page.render_page("tickets.html", tickets=tickets, paid_cents=paid_cents)
