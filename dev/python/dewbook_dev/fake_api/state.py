from dataclasses import dataclass, field
from typing import Annotated
from uuid import uuid4

from fastapi import Depends, Request

from dewbook.auth.dependencies import AccessToken
from dewbook.auth.tokens import decode_token
from dewbook.catalog.schemas import Product
from dewbook.core.errors import UnauthorizedError
from dewbook.core.settings import Settings
from dewbook_dev.databases import create_dev_settings
from dewbook_dev.fake_api.memory_store import MemoryStore
from dewbook_dev.seed.catalog import generate_catalog


@dataclass
class FakeAccount:
    password: str
    store: MemoryStore
    ticket_prefixes: dict[str, str] = field(default_factory=dict)


@dataclass
class FakeSession:
    account: FakeAccount
    refresh_generation: int = 0


@dataclass
class FakeState:
    """Everything that the fake API stores. Its routes are async, so they never overlap."""

    settings: Settings = field(default_factory=create_dev_settings)
    sync_epoch: str = field(default_factory=lambda: str(uuid4()))
    products: list[Product] = field(default_factory=generate_catalog)
    accounts: dict[str, FakeAccount] = field(default_factory=dict)
    sessions: dict[str, FakeSession] = field(default_factory=dict)


async def get_state(request: Request) -> FakeState:
    state: FakeState = request.app.state.fake_state
    return state


State = Annotated[FakeState, Depends(get_state)]


async def get_store(state: State, access_token: AccessToken) -> MemoryStore:
    session = state.sessions.get(decode_token(state.settings, access_token, "access").session_id)
    if session is None:
        raise UnauthorizedError("The access token is revoked")
    return session.account.store


Store = Annotated[MemoryStore, Depends(get_store)]
