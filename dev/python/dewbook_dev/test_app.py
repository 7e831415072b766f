"""The real API with extra routes that set up test data."""

from fastapi import APIRouter, FastAPI

from dewbook.auth.schemas import RefreshRequest, TokenPair
from dewbook.auth.tokens import create_token_pair, decode_token
from dewbook.core.database import begin_transaction
from dewbook.core.resources import ResourcesDependency
from dewbook.core.settings import Settings
from dewbook_dev.accounts import SeededAccount, create_seeded_account
from dewbook_dev.api_key import store_dev_api_key
from dewbook_dev.capture.api import create_capturing_app
from dewbook_dev.capture.store import CapturedMessage, CaptureStore
from dewbook_dev.company_tool.app import mount_company_tool

router = APIRouter(prefix="/test")


@router.post("/accounts")
def create_test_account(account: SeededAccount, resources: ResourcesDependency) -> SeededAccount:
    with begin_transaction(resources.engine) as session:
        create_seeded_account(session, account)
    return account


@router.get("/captured-messages")
def list_captured_messages(recipient: str, resources: ResourcesDependency) -> list[CapturedMessage]:
    return CaptureStore(resources).list_messages(recipient)


@router.post("/expired-tokens")
def create_expired_tokens(body: RefreshRequest, resources: ResourcesDependency) -> TokenPair:
    """Return the session's tokens as they are after their lifetimes have passed."""
    claims = decode_token(resources.settings, body.refresh_token, "refresh")
    lifetimes = {"access_token_ttl_seconds": -1, "refresh_token_ttl_seconds": -1}
    return create_token_pair(resources.settings.model_copy(update=lifetimes), claims)


def create_test_app(settings: Settings) -> FastAPI:
    app = create_capturing_app(settings)
    app.include_router(router)
    store_dev_api_key(app.state.resources)
    mount_company_tool(app)
    return app
