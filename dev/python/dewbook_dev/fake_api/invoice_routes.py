from http import HTTPStatus

from fastapi import APIRouter

from dewbook.invoices.emails import record_email_result, start_email
from dewbook.invoices.pdf import read_pdf
from dewbook.invoices.router import InvoiceEmailBody
from dewbook.outbound.schemas import DeliveryResult
from dewbook_dev.fake_api.state import Store

router = APIRouter(prefix="/invoices")


@router.post("/email", status_code=HTTPStatus.NO_CONTENT)
async def email_invoice(body: InvoiceEmailBody, store: Store) -> None:
    """Every email counts as sent at once."""
    pdf = read_pdf(body.pdf)
    with store.write_records() as unit:
        if message := start_email(unit, body, pdf=pdf):
            result = DeliveryResult(message.id, message.reference_id, message.customer_id, "sent")
            record_email_result(unit, result)
