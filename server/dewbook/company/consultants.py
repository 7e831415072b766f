"""Provisions and lists accounts, for the `/company` API and the operator CLI."""

from sqlalchemy import Engine
from sqlmodel import Session, col, func, select

from dewbook.auth.accounts import create_account, set_account_access
from dewbook.auth.models import Consultant
from dewbook.auth.passwords import hash_password, verify_password
from dewbook.auth.service import find_consultant
from dewbook.company.schemas import ConsultantInput, ConsultantSummary
from dewbook.core.database import begin_transaction
from dewbook.core.errors import InvalidInputError
from dewbook.profiles.models import ProfileRow
from dewbook.profiles.sync import PROFILE, get_profile
from dewbook.sync.cursor import Cursor
from dewbook.sync.field_merge import update_fields
from dewbook.sync.models import ServerState, SyncCounter
from dewbook.sync.service import write_records


def save_consultant(
    engine: Engine, *, company_account_id: str, values: ConsultantInput
) -> ConsultantSummary:
    """Create or update an account. Repeating a call changes nothing and revokes no token."""
    password_hash = _resolve_password_hash(engine, company_account_id, values)
    with begin_transaction(engine) as session:
        # A new account has no row to lock, and a retry can overlap the original request.
        session.exec(select(func.pg_advisory_xact_lock(func.hashtext(company_account_id))))
        consultant = find_consultant(session, company_account_id=company_account_id)
        if consultant is None:
            consultant = _create_consultant(session, company_account_id, values, password_hash)
        set_account_access(
            session, consultant, password_hash=password_hash, is_active=values.is_active
        )
        _update_profile(session, consultant.id, values)
        (summary,) = list_consultants(session, company_account_id=company_account_id, limit=1)
        return summary


def list_consultants(
    session: Session, *, limit: int, after: str = "", company_account_id: str | None = None
) -> list[ConsultantSummary]:
    query = (
        select(Consultant, ProfileRow, SyncCounter.version)
        .join(ProfileRow, col(ProfileRow.consultant_id) == Consultant.id)
        .join(SyncCounter, col(SyncCounter.consultant_id) == Consultant.id)
        .where(Consultant.company_account_id > after)
        .order_by(Consultant.company_account_id)
        .limit(limit)
    )
    if company_account_id is not None:
        query = query.where(Consultant.company_account_id == company_account_id)
    sync_epoch = session.exec(select(ServerState.sync_epoch)).one()
    return [
        ConsultantSummary(
            company_account_id=consultant.company_account_id,
            display_name=profile.display_name,
            email=profile.email,
            is_active=consultant.is_active,
            cursor=str(Cursor(sync_epoch, catalog_version=0, consultant_version=version)),
        )
        for consultant, profile, version in session.exec(query)
    ]


def _resolve_password_hash(
    engine: Engine, company_account_id: str, values: ConsultantInput
) -> str | None:
    """Return the stored hash for an unchanged password. Hashing holds no pooled connection."""
    if values.password is None:
        return values.password_hash
    if values.password_hash is not None:
        raise InvalidInputError("password and passwordHash are both set", field="passwordHash")
    with begin_transaction(engine) as session:
        consultant = find_consultant(session, company_account_id=company_account_id)
    if consultant and verify_password(values.password, consultant.password_hash):
        return consultant.password_hash
    return hash_password(values.password)


def _create_consultant(
    session: Session, company_account_id: str, values: ConsultantInput, password_hash: str | None
) -> Consultant:
    if values.display_name is None:
        raise InvalidInputError("A new account needs displayName", field="displayName")
    if password_hash is None:
        raise InvalidInputError("A new account needs password or passwordHash", field="password")
    return create_account(
        session,
        company_account_id=company_account_id,
        password_hash=password_hash,
        display_name=values.display_name,
        email=values.email,
    )


def _update_profile(session: Session, consultant_id: str, values: ConsultantInput) -> None:
    changes: dict[str, object] = {}
    if values.display_name is not None:
        changes["display_name"] = values.display_name
    if "email" in values.model_fields_set:
        changes["email"] = values.email
    with write_records(session, consultant_id=consultant_id) as unit:
        profile = get_profile(unit)
        update_fields(unit, PROFILE, profile, changes)
