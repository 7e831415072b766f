from sqlmodel import Session

from dewbook.core.change_events import BROADCAST_TOPIC, mark_changed
from dewbook.invoices.models import InvoiceTermsRow
from dewbook.invoices.schemas import InvoiceTerms
from dewbook.sync.server_state import lock_server_state

TERMS_ROW_ID = 1


def load_terms(session: Session) -> InvoiceTerms:
    row = session.get(InvoiceTermsRow, TERMS_ROW_ID)
    return InvoiceTerms(text=row.text if row else "")


def load_changed_terms(
    session: Session, *, start_version: int, end_version: int
) -> InvoiceTerms | None:
    """Return the terms if their catalog version is after `start_version`, up to `end_version`."""
    row = session.get(InvoiceTermsRow, TERMS_ROW_ID) if end_version > start_version else None
    if row is None or not start_version < row.version <= end_version:
        return None
    return InvoiceTerms(text=row.text)


def save_terms(session: Session, *, terms: InvoiceTerms) -> None:
    """The terms take the next catalog version, so each phone receives them in its next pull."""
    state = lock_server_state(session)
    state.catalog_version += 1
    session.merge(InvoiceTermsRow(id=TERMS_ROW_ID, text=terms.text, version=state.catalog_version))
    mark_changed(session, BROADCAST_TOPIC)
