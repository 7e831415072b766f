"""The page behind the unsubscribe link. Customers open it, so the token is its only credential."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from sqlmodel import Session

from dewbook.core.database import begin_transaction
from dewbook.core.resources import ResourcesDependency
from dewbook.messages.content import TEMPLATES
from dewbook.messages.models import EmailSubscription
from dewbook.messages.subscriptions import find_subscription
from dewbook.profiles.sync import get_profile
from dewbook.sync.service import read_records

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'",
    "X-Frame-Options": "DENY",
}

router = APIRouter(prefix="/unsubscribe", include_in_schema=False)


@router.get("/{token}")
def show_subscription(token: str, resources: ResourcesDependency) -> HTMLResponse:
    """Changes nothing, because mail scanners follow links."""
    with begin_transaction(resources.engine) as session:
        return _render_page(session, find_subscription(session, token=token))


@router.post("/{token}")
def change_subscription(
    token: str, resources: ResourcesDependency, choice: Annotated[str, Form()] = "unsubscribe"
) -> HTMLResponse:
    """Serves the page's form, and the one-click request of RFC 8058, which has no `choice`."""
    with begin_transaction(resources.engine) as session:
        subscription = find_subscription(session, token=token)
        if subscription:
            subscription.is_unsubscribed = choice != "subscribe"
        return _render_page(session, subscription)


def _render_page(session: Session, subscription: EmailSubscription | None) -> HTMLResponse:
    template = TEMPLATES.get_template("subscription.html")
    if subscription is None:
        return HTMLResponse(template.render(sender_name=None), HTTPStatus.NOT_FOUND, PAGE_HEADERS)
    unit = read_records(session, consultant_id=subscription.consultant_id)
    sender = get_profile(unit)
    page = template.render(
        sender_name=sender.display_name, is_unsubscribed=subscription.is_unsubscribed
    )
    return HTMLResponse(page, headers=PAGE_HEADERS)
