from datetime import datetime, timedelta

from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, func, select

from dewbook.auth.models import AuthSession, Consultant, Installation
from dewbook.auth.schemas import LoginResponse, TokenPair
from dewbook.auth.ticket_prefix import build_restore_marker, format_ticket_prefix
from dewbook.auth.tokens import TokenClaims, create_token_pair, decode_token
from dewbook.core.clock import get_current_time
from dewbook.core.errors import UnauthorizedError
from dewbook.core.settings import Settings
from dewbook.sync.server_state import get_restore_time

SELECT_SESSION_OWNER = select(AuthSession.consultant_id).where(AuthSession.id == bindparam("id"))


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("companyAccountId or password is incorrect")


def find_consultant(session: Session, *, company_account_id: str) -> Consultant | None:
    query = select(Consultant).where(Consultant.company_account_id == company_account_id)
    return session.exec(query).first()


def start_session(
    session: Session, settings: Settings, *, verified_consultant: Consultant, installation_id: str
) -> LoginResponse:
    # The lock serializes prefix allocation, and orders this sign-in against a password change.
    consultant = session.get_one(
        Consultant, verified_consultant.id, with_for_update={"key_share": True}
    )
    if not consultant.is_active or consultant.password_hash != verified_consultant.password_hash:
        raise InvalidCredentialsError
    installation = _get_or_create_installation(session, consultant.id, installation_id)
    auth_session = AuthSession(consultant_id=consultant.id, expires_at=_get_expiry_time(settings))
    session.add(auth_session)
    tokens = create_token_pair(settings, TokenClaims(auth_session.id, generation=0))
    return LoginResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        consultant_id=consultant.id,
        company_account_id=consultant.company_account_id,
        ticket_prefix=installation.ticket_prefix,
        server_time=get_current_time(),
    )


def rotate_tokens(session: Session, settings: Settings, *, refresh_token: str) -> TokenPair:
    """Accept `refresh_token` until its successor is used, so that a lost reply can be retried."""
    claims = decode_token(settings, refresh_token, "refresh")
    auth_session = session.get(AuthSession, claims.session_id, with_for_update=True)
    if auth_session is None or claims.generation < auth_session.refresh_generation:
        raise UnauthorizedError("The refresh token is revoked")
    auth_session.refresh_generation = claims.generation
    auth_session.expires_at = _get_expiry_time(settings)
    return create_token_pair(settings, TokenClaims(auth_session.id, claims.generation + 1))


def end_session(session: Session, settings: Settings, *, refresh_token: str) -> None:
    claims = decode_token(settings, refresh_token, "refresh")
    session.exec(delete(AuthSession).where(col(AuthSession.id) == claims.session_id))


def authenticate_access_token(session: Session, settings: Settings, *, access_token: str) -> str:
    """Return the ID of the consultant who owns `access_token`."""
    claims = decode_token(settings, access_token, "access")
    consultant_id = session.exec(SELECT_SESSION_OWNER, params={"id": claims.session_id}).first()
    if consultant_id is None:
        raise UnauthorizedError("The access token is revoked")
    return consultant_id


def delete_expired_sessions(session: Session) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.expires_at) < get_current_time()))


def _get_expiry_time(settings: Settings) -> datetime:
    return get_current_time() + timedelta(seconds=settings.refresh_token_ttl_seconds)


def _get_or_create_installation(
    session: Session, consultant_id: str, installation_id: str
) -> Installation:
    installation = session.get(Installation, (consultant_id, installation_id))
    if installation is None:
        count_query = select(func.count()).where(Installation.consultant_id == consultant_id)
        restore_marker = build_restore_marker(get_restore_time(session))
        installation = Installation(
            consultant_id=consultant_id,
            id=installation_id,
            ticket_prefix=restore_marker + format_ticket_prefix(session.exec(count_query).one()),
        )
        session.add(installation)
    return installation
