from sqlmodel import Session, select

from dewbook.invoices.models import InvoiceTermsRow
from dewbook.invoices.schemas import InvoiceTerms
from dewbook.sync.models import ServerState

TERMS_ROW_ID = 1


def load_terms(session: Session) -> InvoiceTerms:
    row = session.get(InvoiceTermsRow, TERMS_ROW_ID)
    return InvoiceTerms(text=row.text if row else "")


def save_terms(session: Session, *, terms: InvoiceTerms) -> None:
    """The terms take the next catalog version, so each phone receives them in its next pull."""
    state = session.exec(select(ServerState).with_for_update()).one()
    state.catalog_version += 1
    session.merge(InvoiceTermsRow(id=TERMS_ROW_ID, text=terms.text, version=state.catalog_version))
