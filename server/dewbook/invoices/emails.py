"""What an invoice email does to its ticket. The fake API applies the same functions.

Neither function changes the ticket's `updated_at`, which would supersede a draft's pending edit.
"""

import re

from dewbook.core.errors import InvalidInputError
from dewbook.core.identifiers import derive_id
from dewbook.customers.schemas import Customer
from dewbook.outbound.schemas import Attachment, DeliveryResult, EmailContent, OutboundMessage
from dewbook.profiles.schemas import Profile
from dewbook.profiles.sync import get_profile
from dewbook.sync.unit_of_work import UnitOfWork
from dewbook.tickets.attempts import TicketAttempt, check_attempt, require_customer, require_ticket
from dewbook.tickets.schemas import Ticket
from dewbook.tickets.sync import TICKET

TITLES = {"draft": "Draft invoice", "completed": "Invoice", "voided": "Voided invoice"}
INTRODUCTIONS = {
    "draft": "A draft of your invoice is attached. Let me know if you would like any changes.",
    "completed": "Thank you for your order. Your invoice is attached.",
    "voided": "This sale was voided. A copy of the invoice is attached for your records.",
}


def start_email(unit: UnitOfWork, request: TicketAttempt, *, pdf: bytes) -> OutboundMessage | None:
    """Mark the ticket as sending and return its message. A repeated attempt returns None."""
    ticket = require_ticket(unit, request.ticket_id)
    if request.attempt <= ticket.invoice_email_attempt_count:
        return None
    check_attempt(request.attempt, expected_attempt=ticket.invoice_email_attempt_count + 1)
    seller = get_profile(unit)
    content = _build_content(ticket, require_customer(unit, ticket), seller)

    ticket.invoice_email_status = "sending"
    ticket.invoice_email_attempt_count = request.attempt
    unit.put_record(TICKET, ticket)
    filename = f"Invoice-{re.sub(r'[^A-Za-z0-9]+', '-', ticket.number)}.pdf"
    return OutboundMessage(
        id=_derive_latest_message_id(ticket),
        reference_id=ticket.id,
        customer_id=ticket.customer_id,
        content=content,
        attachment=Attachment(filename, "application/pdf", pdf),
    )


def record_email_result(unit: UnitOfWork, result: DeliveryResult) -> None:
    """Only the latest attempt sets the status. A deleted draft has none."""
    ticket = unit.get_record(TICKET, result.reference_id)
    if ticket and result.message_id == _derive_latest_message_id(ticket):
        status = "sent" if result.status == "sent" else "failed"
        unit.put_record(TICKET, ticket.model_copy(update={"invoice_email_status": status}))


def _derive_latest_message_id(ticket: Ticket) -> str:
    return derive_id("invoiceEmail", ticket.id, ticket.invoice_email_attempt_count)


def _build_content(ticket: Ticket, customer: Customer, seller: Profile) -> EmailContent:
    if customer.email is None:
        raise InvalidInputError("The ticket's customer has no email", code="email_missing")
    signature = "\n".join(filter(None, [seller.display_name, seller.phone, seller.email]))
    return EmailContent(
        to_address=customer.email,
        to_name=customer.full_name,
        sender_name=seller.display_name,
        reply_to_address=seller.email,
        subject=f"{TITLES[ticket.status]} {ticket.number} from {seller.display_name}",
        text=f"Hi {customer.first_name},\n\n{INTRODUCTIONS[ticket.status]}\n\n{signature}\n",
    )
