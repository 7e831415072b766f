from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form

from dewbook.auth.dependencies import ConsultantId
from dewbook.core.database import begin_transaction
from dewbook.core.resources import ResourcesDependency
from dewbook.invoices.emails import start_email
from dewbook.invoices.message_kind import INVOICE_EMAIL
from dewbook.invoices.pdf import read_pdf
from dewbook.invoices.schemas import InvoiceEmailForm
from dewbook.outbound.outbox import OutboxDependency
from dewbook.sync.service import write_records

InvoiceEmailBody = Annotated[InvoiceEmailForm, Form(media_type="multipart/form-data")]

router = APIRouter(prefix="/invoices", tags=["invoices"])


@router.post("/email", status_code=HTTPStatus.NO_CONTENT)
def email_invoice(
    body: InvoiceEmailBody,
    consultant_id: ConsultantId,
    resources: ResourcesDependency,
    outbox: OutboxDependency,
) -> None:
    """Queue `pdf` for a synced ticket's customer. Pulls return its `invoiceEmailStatus`."""
    pdf = read_pdf(body.pdf)
    with (
        begin_transaction(resources.engine) as session,
        write_records(session, consultant_id=consultant_id) as unit,
    ):
        if message := start_email(unit, body, pdf=pdf):
            outbox.queue_messages(
                session, INVOICE_EMAIL, consultant_id=consultant_id, messages=[message]
            )
