"""The real API with extra routes that set up test data."""

from fastapi import APIRouter, FastAPI

from dewbook.app import create_app
from dewbook.core.database import begin_transaction
from dewbook.core.resources import ResourcesDependency
from dewbook.core.settings import Settings
from dewbook_dev.accounts import SeededAccount, create_seeded_account

router = APIRouter(prefix="/test")


@router.post("/accounts")
def create_test_account(account: SeededAccount, resources: ResourcesDependency) -> SeededAccount:
    with begin_transaction(resources.engine) as session:
        create_seeded_account(session, account)
    return account


def create_test_app(settings: Settings) -> FastAPI:
    app = create_app(settings)
    app.include_router(router)
    return app
