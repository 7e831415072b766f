from sqlmodel import Session, col, delete

from dewbook.auth.models import AuthSession, Consultant
from dewbook.auth.schemas import normalize_account_id
from dewbook.auth.service import find_consultant
from dewbook.core.change_events import mark_changed
from dewbook.core.errors import NotFoundError
from dewbook.profiles.schemas import Profile
from dewbook.profiles.sync import PROFILE
from dewbook.sync.models import SyncCounter
from dewbook.sync.service import write_records


def create_account(
    session: Session,
    *,
    company_account_id: str,
    password_hash: str,
    display_name: str,
    email: str | None,
) -> Consultant:
    consultant = Consultant(
        company_account_id=normalize_account_id(company_account_id), password_hash=password_hash
    )
    session.add(consultant)
    session.flush()
    session.add(SyncCounter(consultant_id=consultant.id))
    session.flush()
    with write_records(session, consultant_id=consultant.id) as unit:
        profile = Profile(
            id=consultant.id, display_name=display_name, email=email, updated_at=unit.now
        )
        unit.put_record(PROFILE, profile)
    return consultant


def require_consultant(session: Session, *, company_account_id: str) -> Consultant:
    consultant = find_consultant(session, company_account_id=company_account_id)
    if consultant is None:
        message = f"No account has companyAccountId {company_account_id!r}"
        raise NotFoundError(message, code="consultant_not_found", field="companyAccountId")
    return consultant


def set_account_access(
    session: Session, consultant: Consultant, *, password_hash: str | None, is_active: bool | None
) -> None:
    """None keeps a value. A new password or a deactivation revokes every token."""
    is_password_changed = password_hash not in (None, consultant.password_hash)
    if password_hash is not None:
        consultant.password_hash = password_hash
    if is_active is not None:
        consultant.is_active = is_active
    # The update locks the row, so a concurrent sign-in either fails or is revoked below.
    session.flush()
    if is_password_changed or not consultant.is_active:
        session.exec(delete(AuthSession).where(col(AuthSession.consultant_id) == consultant.id))
        # The event makes an open app pull, be refused, and show the sign-in screen.
        mark_changed(session, consultant.id)
