from sqlmodel import Session

from dewbook.auth.models import Consultant
from dewbook.auth.schemas import normalize_account_id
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
    with write_records(session, consultant_id=consultant.id) as unit:
        profile = Profile(
            id=consultant.id, display_name=display_name, email=email, updated_at=unit.now
        )
        unit.put_record(PROFILE, profile)
    return consultant
