"""Requests that act on a synced ticket once for each attempt number."""

from pydantic import Field

from dewbook.core.errors import ConflictError, InvalidInputError, NotFoundError
from dewbook.core.schemas import ApiModel, Uuid
from dewbook.customers.schemas import Customer
from dewbook.customers.sync import CUSTOMER
from dewbook.sync.unit_of_work import UnitOfWork
from dewbook.tickets.schemas import MAX_ATTEMPT, Ticket
from dewbook.tickets.sync import TICKET


class TicketAttempt(ApiModel):
    ticket_id: Uuid
    attempt: int = Field(
        ge=1, le=MAX_ATTEMPT, description="Counts from 1. A repeated attempt has no effect."
    )


def require_ticket(unit: UnitOfWork, ticket_id: str) -> Ticket:
    """Return a copy that the caller may modify."""
    ticket = unit.get_record(TICKET, ticket_id)
    if ticket is None:
        raise NotFoundError(
            "ticketId refers to no ticket", code="ticket_not_found", field="ticketId"
        )
    return ticket.model_copy(deep=True)


def require_customer(unit: UnitOfWork, ticket: Ticket) -> Customer:
    customer = unit.get_record(CUSTOMER, ticket.customer_id)
    if customer is None:
        raise InvalidInputError("The ticket's customer does not exist", code="customer_not_found")
    return customer


def check_attempt(attempt: int, *, expected_attempt: int) -> None:
    if attempt != expected_attempt:
        message = f"attempt is {attempt}, expected {expected_attempt}"
        raise ConflictError(message, code="ticket_changed", field="attempt")
