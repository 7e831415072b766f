"""The ticket's merge rule. Status only advances: draft, completed, voided."""

from dewbook.inventory.sync import MOVEMENT
from dewbook.sync.entity import ACCEPTED, SUPERSEDED, MergeResult, SyncEntity, Upsert
from dewbook.sync.unit_of_work import UnitOfWork
from dewbook.tickets.models import TicketRow
from dewbook.tickets.schemas import SERVER_OWNED_FIELDS, Ticket
from dewbook.tickets.stock import deduct_stock, list_line_movements, restore_stock
from dewbook.tickets.validation import validate_ticket

COMPLETION_CONFLICT = MergeResult("superseded", "completion_conflict")


def merge_ticket(unit: UnitOfWork, upsert: Upsert[Ticket]) -> MergeResult:
    incoming = upsert.record
    validate_ticket(incoming)
    stored = unit.get_record(TICKET, incoming.id)

    if stored and _is_stale_draft(incoming, stored):
        unit.put_record(TICKET, stored)
        return SUPERSEDED

    if stored is None or stored.status == "draft":
        ticket = _replace_draft(unit, incoming, stored)
        result = ACCEPTED
    else:
        ticket = stored.model_copy(deep=True)
        ticket.updated_at = max(stored.updated_at, incoming.updated_at)
        ticket.remote_id = incoming.remote_id or stored.remote_id
        result = _compare_completions(incoming, stored)
        if ticket.status == "completed":
            _apply_new_deductions(unit, ticket, incoming)

    if incoming.status == "voided" and ticket.status == "completed":
        ticket.status = "voided"
        ticket.voided_at = min(incoming.voided_at or incoming.updated_at, unit.now)
        restore_stock(unit, ticket, reason="ticketVoid", occurred_at=ticket.voided_at)
    unit.put_record(TICKET, ticket)
    return result


def _is_stale_draft(incoming: Ticket, stored: Ticket) -> bool:
    return incoming.status == "draft" and (
        stored.status != "draft" or incoming.updated_at < stored.updated_at
    )


def _replace_draft(unit: UnitOfWork, incoming: Ticket, stored: Ticket | None) -> Ticket:
    """A draft is one unit, so `incoming` replaces it whole, and may complete it."""
    ticket = incoming.model_copy(deep=True)
    ticket.movements = []
    ticket.voided_at = None
    for name in SERVER_OWNED_FIELDS:
        default_value = Ticket.model_fields[name].default
        setattr(ticket, name, getattr(stored, name) if stored else default_value)
    if stored:
        ticket.number = stored.number
        ticket.remote_id = incoming.remote_id or stored.remote_id

    if incoming.status == "draft":
        for line in ticket.lines:
            line.backordered_quantity = 0
    else:
        _complete_ticket(unit, ticket, incoming)
    return ticket


def _complete_ticket(unit: UnitOfWork, ticket: Ticket, incoming: Ticket) -> None:
    ticket.status = "completed"
    ticket.completed_at = completed_at = min(incoming.completed_at or unit.now, unit.now)
    # Only a ticket that is pushed again after a database restore can be a delivery order here.
    is_delivery_order = incoming.delivery_order_status != "none"
    needs_default_movements = incoming.status == "completed" and not is_delivery_order

    for line in ticket.lines:
        handed_over_quantity = line.quantity - line.backordered_quantity
        line.backordered_quantity = line.quantity
        has_movements = bool(list_line_movements(incoming, line))
        if needs_default_movements and handed_over_quantity > 0 and not has_movements:
            deduct_stock(
                unit, ticket, line, quantity=handed_over_quantity, occurred_at=completed_at
            )
    _apply_new_deductions(unit, ticket, incoming)
    if is_delivery_order:
        restore_stock(unit, ticket, reason="deliveryOrder", occurred_at=incoming.updated_at)


def _apply_new_deductions(unit: UnitOfWork, ticket: Ticket, incoming: Ticket) -> None:
    """Apply each line's sale movements beyond those stored, so that a repeat has no effect."""
    for line in ticket.lines:
        stored_count = len(list_line_movements(ticket, line))
        for movement in list_line_movements(incoming, line)[stored_count:]:
            if movement.reason == "sale":
                deduct_stock(
                    unit, ticket, line, quantity=-movement.delta, occurred_at=movement.occurred_at
                )


def _compare_completions(incoming: Ticket, stored: Ticket) -> MergeResult:
    """The first completion wins. A later one that differs is reported to its device."""
    if incoming.completion_id == stored.completion_id:
        return ACCEPTED
    return (
        SUPERSEDED if _summarize_sale(incoming) == _summarize_sale(stored) else COMPLETION_CONFLICT
    )


def _summarize_sale(ticket: Ticket) -> object:
    lines = sorted((line.sku, line.quantity, line.unit_price_cents) for line in ticket.lines)
    return (ticket.customer_id, ticket.total_cents, ticket.payment_method, lines)


TICKET: SyncEntity[Ticket] = SyncEntity(
    "ticket",
    Ticket,
    TicketRow,
    merge_ticket,
    is_deletable=lambda ticket: ticket.status == "draft",
    movement_entity=MOVEMENT,
)
