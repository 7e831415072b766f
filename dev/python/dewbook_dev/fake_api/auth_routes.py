from http import HTTPStatus
from uuid import uuid4

from fastapi import APIRouter

from dewbook.auth.schemas import LoginRequest, LoginResponse, RefreshRequest, TokenPair
from dewbook.auth.service import InvalidCredentialsError
from dewbook.auth.ticket_prefix import format_ticket_prefix
from dewbook.auth.tokens import TokenClaims, create_token_pair, decode_token
from dewbook.core.clock import get_current_time
from dewbook.core.errors import UnauthorizedError
from dewbook.profiles.schemas import Profile
from dewbook.profiles.sync import PROFILE
from dewbook_dev.accounts import SeededAccount
from dewbook_dev.fake_api.memory_store import MemoryStore
from dewbook_dev.fake_api.state import FakeAccount, FakeSession, State
from dewbook_dev.seed.business import seed_business

router = APIRouter()


@router.post("/test/accounts")
async def create_test_account(account: SeededAccount, state: State) -> SeededAccount:
    store = MemoryStore(consultant_id=str(uuid4()))
    with store.write_records() as unit:
        profile = Profile(
            id=store.consultant_id,
            display_name=account.display_name,
            email=account.email,
            updated_at=unit.now,
        )
        unit.put_record(PROFILE, profile)
        seed_business(unit, account.dataset, account.seed)
    state.accounts[account.company_account_id] = FakeAccount(account.password, store)
    return account


@router.post("/auth/login")
async def log_in(body: LoginRequest, state: State) -> LoginResponse:
    account = state.accounts.get(body.company_account_id)
    if account is None or account.password != body.password:
        raise InvalidCredentialsError
    session_id = str(uuid4())
    state.sessions[session_id] = FakeSession(account)
    prefixes = account.ticket_prefixes
    tokens = create_token_pair(state.settings, TokenClaims(session_id, generation=0))
    return LoginResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        consultant_id=account.store.consultant_id,
        company_account_id=body.company_account_id,
        ticket_prefix=prefixes.setdefault(
            body.installation_id, format_ticket_prefix(len(prefixes))
        ),
        server_time=get_current_time(),
    )


@router.post("/auth/refresh")
async def refresh_tokens(body: RefreshRequest, state: State) -> TokenPair:
    claims = decode_token(state.settings, body.refresh_token, "refresh")
    session = state.sessions.get(claims.session_id)
    if session is None or claims.generation < session.refresh_generation:
        raise UnauthorizedError("The refresh token is revoked")
    session.refresh_generation = claims.generation
    return create_token_pair(state.settings, TokenClaims(claims.session_id, claims.generation + 1))


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(body: RefreshRequest, state: State) -> None:
    state.sessions.pop(decode_token(state.settings, body.refresh_token, "refresh").session_id, None)
