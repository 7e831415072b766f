"""Takes a ticket's delivery state from a phone's copy, when a database restore has lost it."""

from dewbook.sync.unit_of_work import UnitOfWork
from dewbook.tickets.schemas import Ticket, TicketLine
from dewbook.tickets.stock import (
    deduct_stock,
    get_deducted_quantity,
    list_line_movements,
    restore_line_stock,
    restore_stock,
)

# The order of the statuses within one attempt. It ends with "none" when she fills it from stock.
STATUS_RANKS = {"submitted": 0, "rejected": 1, "accepted": 2, "none": 3}


def recover_delivery_state(unit: UnitOfWork, ticket: Ticket, incoming: Ticket) -> None:
    """Advance `ticket` to the state of `incoming`, if that is a copy from before the restore."""
    if _get_progress(incoming) <= _get_progress(ticket):
        return
    restored_at = unit.read_restore_time()
    if restored_at is None or incoming.updated_at > restored_at:
        return
    ticket.delivery_order_status = incoming.delivery_order_status
    ticket.delivery_attempt_count = incoming.delivery_attempt_count
    ticket.delivery_rejection_reason = incoming.delivery_rejection_reason
    if ticket.status == "voided":
        return
    for line in ticket.lines:
        _replay_movements(unit, ticket, line, incoming)
    if ticket.delivery_order_status != "none":
        restore_stock(unit, ticket, reason="deliveryOrder", occurred_at=incoming.updated_at)


def _get_progress(ticket: Ticket) -> tuple[int, int]:
    return ticket.delivery_attempt_count, STATUS_RANKS[ticket.delivery_order_status]


def _replay_movements(unit: UnitOfWork, ticket: Ticket, line: TicketLine, incoming: Ticket) -> None:
    """Apply the movements beyond those stored. The units that they do not take are backordered."""
    stored_count = len(list_line_movements(ticket, line))
    line.backordered_quantity = line.quantity - get_deducted_quantity(ticket, line)
    for movement in list_line_movements(incoming, line)[stored_count:]:
        occurred_at = movement.occurred_at
        if movement.reason == "sale":
            deduct_stock(unit, ticket, line, quantity=-movement.delta, occurred_at=occurred_at)
        elif movement.reason == "deliveryOrder":
            restore_line_stock(unit, ticket, line, reason="deliveryOrder", occurred_at=occurred_at)
            line.backordered_quantity = line.quantity
