"""Applies a pushed completion, and its later stock deductions, to the server's ticket."""

from dewbook.sync.entity import ACCEPTED, SUPERSEDED, MergeResult
from dewbook.sync.unit_of_work import UnitOfWork
from dewbook.tickets.delivery_recovery import recover_delivery_state
from dewbook.tickets.schemas import Ticket, TicketLine
from dewbook.tickets.stock import deduct_stock, list_line_movements

COMPLETION_CONFLICT = MergeResult("superseded", "completion_conflict")


def complete_ticket(unit: UnitOfWork, ticket: Ticket, incoming: Ticket) -> None:
    """Complete `ticket`, a copy of `incoming` without movements, against the server's stock."""
    ticket.status = "completed"
    ticket.completed_at = completed_at = min(incoming.completed_at or unit.now, unit.now)
    for line in ticket.lines:
        # Every unit is backordered until `deduct_stock` finds it on hand.
        line.backordered_quantity = line.quantity
    recover_delivery_state(unit, ticket, incoming)
    for line, incoming_line in zip(ticket.lines, incoming.lines, strict=True):
        quantity = _get_implied_deduction(incoming, incoming_line)
        if quantity > 0 and ticket.delivery_order_status == "none":
            deduct_stock(unit, ticket, line, quantity=quantity, occurred_at=completed_at)
    apply_new_deductions(unit, ticket, incoming)


def apply_new_deductions(unit: UnitOfWork, ticket: Ticket, incoming: Ticket) -> None:
    """Apply each line's sale movements beyond those stored, so that a repeat has no effect."""
    for line in ticket.lines:
        stored_count = len(list_line_movements(ticket, line))
        for movement in list_line_movements(incoming, line)[stored_count:]:
            if movement.reason == "sale":
                deduct_stock(
                    unit, ticket, line, quantity=-movement.delta, occurred_at=movement.occurred_at
                )


def compare_completions(incoming: Ticket, stored: Ticket) -> MergeResult:
    """The first completion wins. A later one that differs is reported to its device."""
    if incoming.completion_id == stored.completion_id:
        return ACCEPTED
    is_same_sale = _summarize_sale(incoming) == _summarize_sale(stored)
    return SUPERSEDED if is_same_sale else COMPLETION_CONFLICT


def _get_implied_deduction(incoming: Ticket, line: TicketLine) -> int:
    """Return the quantity to deduct for a line that was sold from stock without a movement.

    A phone pushes each line's movements, whereas a `/company` client may omit them.
    """
    if incoming.status != "completed" or list_line_movements(incoming, line):
        return 0
    return line.quantity - line.backordered_quantity


def _summarize_sale(ticket: Ticket) -> object:
    lines = sorted((line.sku, line.quantity, line.unit_price_cents) for line in ticket.lines)
    return (ticket.customer_id, ticket.total_cents, ticket.payment_method, lines)
