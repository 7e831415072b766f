"""What a delivery order does to its ticket. The fake API applies the same functions."""

from dewbook.core.errors import ConflictError, InvalidInputError
from dewbook.core.identifiers import derive_id
from dewbook.core.schemas import Address
from dewbook.customers.schemas import Customer
from dewbook.customers.sync import CUSTOMER
from dewbook.delivery_orders.schemas import (
    DeliveryDecision,
    DeliveryOrder,
    DeliveryOrderLine,
    DeliveryOrderRequest,
    DeliveryRecipient,
)
from dewbook.payments.schemas import Payment
from dewbook.payments.sync import PAYMENT
from dewbook.sync.unit_of_work import UnitOfWork
from dewbook.tickets.attempts import TicketAttempt, check_attempt, require_customer, require_ticket
from dewbook.tickets.schemas import Ticket
from dewbook.tickets.stock import deduct_stock, restore_stock
from dewbook.tickets.sync import TICKET
from dewbook.tickets.validation import validate_ticket


def derive_order_id(consultant_id: str, ticket_id: str, attempt: int) -> str:
    return derive_id("deliveryOrder", consultant_id, ticket_id, attempt)


def create_order(unit: UnitOfWork, request: DeliveryOrderRequest) -> DeliveryOrder:
    """Complete the ticket, return its stock and clear its backorders."""
    ticket = require_ticket(unit, request.ticket_id)
    _check_ticket_can_be_sent(ticket, request)
    recipient = _build_recipient(require_customer(unit, ticket), request.address)
    order_id = derive_order_id(unit.consultant_id, ticket.id, request.attempt)

    if ticket.status == "draft":
        _complete_draft(unit, ticket, request, completion_id=order_id)
    restore_stock(unit, ticket, reason="deliveryOrder", occurred_at=unit.now)
    ticket.delivery_order_status = "submitted"
    ticket.delivery_attempt_count = request.attempt
    ticket.delivery_rejection_reason = None
    _save_ticket(unit, ticket)
    return _build_order(unit, ticket, recipient)


def rebuild_order(unit: UnitOfWork, ticket: Ticket) -> DeliveryOrder | None:
    """Return the lost order of a submitted `ticket`, or None until its customer is uploaded."""
    customer = unit.get_record(CUSTOMER, ticket.customer_id)
    if customer is None and not unit.is_deleted(CUSTOMER, ticket.customer_id):
        return None
    if customer is None or customer.address is None or not customer.address.is_complete:
        return _build_order(unit, ticket, recipient=None)
    return _build_order(unit, ticket, _build_recipient(customer, customer.address))


def check_repeated_request(order: DeliveryOrder, request: DeliveryOrderRequest) -> None:
    """A repeat cannot change `order`, so it must not appear to confirm another address."""
    if request.address is None or order.recipient is None:
        return
    if request.address.model_dump() != order.recipient.address.model_dump():
        message = f"Attempt {request.attempt} was submitted with another address"
        raise ConflictError(message, code="address_differs", field="address")


def apply_decision(
    unit: UnitOfWork, order: DeliveryOrder, decision: DeliveryDecision
) -> DeliveryOrder:
    """Return the decided order. A decision is final, and its repeat has no effect."""
    if order.status == decision.status:
        return order
    if order.status != "submitted":
        raise ConflictError(f"The order is already {order.status}", code="order_already_decided")
    reason = decision.reason if decision.status == "rejected" else None
    ticket = require_ticket(unit, order.ticket_id)
    # After a restore, the company repeats decisions that the ticket may have advanced beyond.
    if ticket.delivery_attempt_count == order.attempt and ticket.delivery_order_status != "none":
        ticket.delivery_order_status = decision.status
        ticket.delivery_rejection_reason = reason
        _save_ticket(unit, ticket)
    return order.model_copy(
        update={"status": decision.status, "rejection_reason": reason, "decided_at": unit.now}
    )


def fill_from_stock(unit: UnitOfWork, request: TicketAttempt) -> None:
    """Turn a rejected order into a sale from stock. What is not on hand is backordered."""
    ticket = require_ticket(unit, request.ticket_id)
    check_attempt(request.attempt, expected_attempt=ticket.delivery_attempt_count)
    if ticket.delivery_order_status == "none":
        return
    _check_ticket_is_available(ticket)
    for line in ticket.lines:
        line.backordered_quantity = line.quantity
        deduct_stock(unit, ticket, line, quantity=line.quantity, occurred_at=unit.now)
    ticket.delivery_order_status = "none"
    ticket.delivery_rejection_reason = None
    _save_ticket(unit, ticket)


def _check_ticket_is_available(ticket: Ticket) -> None:
    if ticket.status == "voided":
        raise ConflictError("The ticket is voided", code="ticket_voided")
    if ticket.delivery_order_status in ("submitted", "accepted"):
        message = f"The ticket's order is {ticket.delivery_order_status}"
        raise ConflictError(message, code="order_exists")


def _check_ticket_can_be_sent(ticket: Ticket, request: DeliveryOrderRequest) -> None:
    _check_ticket_is_available(ticket)
    check_attempt(request.attempt, expected_attempt=ticket.delivery_attempt_count + 1)
    if request.total_cents != ticket.total_cents:
        message = f"totalCents is {request.total_cents}, expected {ticket.total_cents}"
        raise ConflictError(message, code="ticket_changed", field="totalCents")


def _build_order(
    unit: UnitOfWork, ticket: Ticket, recipient: DeliveryRecipient | None
) -> DeliveryOrder:
    return DeliveryOrder(
        id=derive_order_id(unit.consultant_id, ticket.id, ticket.delivery_attempt_count),
        ticket_id=ticket.id,
        ticket_number=ticket.number,
        attempt=ticket.delivery_attempt_count,
        status="submitted",
        recipient=recipient,
        lines=[DeliveryOrderLine.model_validate(line.model_dump()) for line in ticket.lines],
        total_cents=ticket.total_cents,
        submitted_at=unit.now,
    )


def _build_recipient(customer: Customer, confirmed_address: Address | None) -> DeliveryRecipient:
    address = confirmed_address or customer.address
    if address is None or not address.is_complete:
        message = "The delivery address needs street, city, region and postalCode"
        raise InvalidInputError(message, code="address_incomplete")
    return DeliveryRecipient(
        name=customer.full_name,
        address=address,
        phone=next(iter(customer.phones), None),
        email=customer.email,
    )


def _complete_draft(
    unit: UnitOfWork, ticket: Ticket, request: DeliveryOrderRequest, *, completion_id: str
) -> None:
    ticket.status = "completed"
    ticket.completion_id = completion_id
    ticket.completed_at = unit.now
    ticket.sale_date = request.sale_date
    ticket.payment_method = request.payment_method
    ticket.payment_note = request.payment_note if request.payment_method == "other" else None
    validate_ticket(ticket)

    payments = unit.find_records(PAYMENT, "ticket_id", ticket.id)
    unpaid_cents = ticket.total_cents - sum(payment.amount_cents for payment in payments)
    if request.payment_method != "later" and unpaid_cents > 0:
        payment = Payment(
            id=derive_id("payment", completion_id),
            ticket_id=ticket.id,
            amount_cents=unpaid_cents,
            method=request.payment_method,
            note=ticket.payment_note,
            paid_at=unit.now,
            completion_id=completion_id,
            updated_at=unit.now,
        )
        unit.put_record(PAYMENT, payment)


def _save_ticket(unit: UnitOfWork, ticket: Ticket) -> None:
    ticket.updated_at = unit.now
    unit.put_record(TICKET, ticket)
