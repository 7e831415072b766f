from fastapi import APIRouter

from dewbook.core.database import begin_transaction
from dewbook.core.resources import ResourcesDependency
from dewbook.invoices.schemas import InvoiceTerms
from dewbook.invoices.terms import load_terms, save_terms

router = APIRouter(prefix="/invoice-terms")


@router.get("")
def get_invoice_terms(resources: ResourcesDependency) -> InvoiceTerms:
    with begin_transaction(resources.engine) as session:
        return load_terms(session)


@router.put("")
def save_invoice_terms(body: InvoiceTerms, resources: ResourcesDependency) -> InvoiceTerms:
    """Replace the terms that print after the cancellation notice."""
    with begin_transaction(resources.engine) as session:
        save_terms(session, terms=body)
    return body
