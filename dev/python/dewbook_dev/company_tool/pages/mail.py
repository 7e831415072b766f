"""The mail and texts that the dev SMTP receiver and the SMS stand-in captured."""

from fastapi import APIRouter, Request, Response

from dewbook_dev.capture.store import CaptureStore
from dewbook_dev.company_tool.page import Page

router = APIRouter()


@router.get("")
def show_mail(page: Page, request: Request, search: str = "") -> Response:
    messages = [
        message
        for message in CaptureStore(request.app.state.resources).list_messages()
        if search.lower() in " ".join([*message.recipients, message.text]).lower()
    ]
    return page.render_page("mail.html", messages=messages, search=search)
