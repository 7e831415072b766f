"""The ticket's merge rule. Status only advances: draft, completed, voided."""

from dewbook.inventory.sync import MOVEMENT
from dewbook.sync.entity import ACCEPTED, SUPERSEDED, MergeResult, SyncEntity, Upsert
from dewbook.sync.unit_of_work import UnitOfWork
from dewbook.tickets.completion import (
    COMPLETION_CONFLICT,
    apply_new_deductions,
    compare_completions,
    complete_ticket,
)
from dewbook.tickets.delivery_recovery import recover_delivery_state
from dewbook.tickets.models import TicketRow
from dewbook.tickets.schemas import SERVER_OWNED_FIELDS, Ticket
from dewbook.tickets.stock import restore_stock
from dewbook.tickets.validation import validate_ticket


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
        ticket = _update_sale(unit, incoming, stored)
        result = compare_completions(incoming, stored)

    if incoming.status == "voided" and ticket.status == "completed":
        _void_ticket(unit, ticket, incoming)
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
        complete_ticket(unit, ticket, incoming)
    return ticket


def _update_sale(unit: UnitOfWork, incoming: Ticket, stored: Ticket) -> Ticket:
    """After completion, a push can only set `remote_id` and fulfill backorders."""
    ticket = stored.model_copy(deep=True)
    ticket.updated_at = max(stored.updated_at, incoming.updated_at)
    ticket.remote_id = incoming.remote_id or stored.remote_id
    # The order of a conflicting completion has other lines or amounts than `ticket`.
    if compare_completions(incoming, stored) != COMPLETION_CONFLICT:
        recover_delivery_state(unit, ticket, incoming)
    if ticket.status == "completed":
        apply_new_deductions(unit, ticket, incoming)
    return ticket


def _void_ticket(unit: UnitOfWork, ticket: Ticket, incoming: Ticket) -> None:
    ticket.status = "voided"
    ticket.voided_at = min(incoming.voided_at or incoming.updated_at, unit.now)
    restore_stock(unit, ticket, reason="ticketVoid", occurred_at=ticket.voided_at)


TICKET: SyncEntity[Ticket] = SyncEntity(
    "ticket",
    Ticket,
    TicketRow,
    merge_ticket,
    is_deletable=lambda ticket: ticket.status == "draft",
    movement_entity=MOVEMENT,
)
