"""Moves stock for a ticket's lines. These functions modify the ticket that they receive."""

from datetime import datetime
from typing import Literal

from dewbook.core.identifiers import derive_id
from dewbook.inventory.schemas import Movement, MovementReason
from dewbook.inventory.sync import add_movement
from dewbook.sync.unit_of_work import UnitOfWork
from dewbook.tickets.schemas import Ticket, TicketLine

RestoreReason = Literal["ticketVoid", "deliveryOrder"]


def list_line_movements(ticket: Ticket, line: TicketLine) -> list[Movement]:
    movements = [movement for movement in ticket.movements if movement.line_id == line.id]
    return sorted(movements, key=lambda movement: movement.occurred_at)


def get_deducted_quantity(ticket: Ticket, line: TicketLine) -> int:
    return -sum(movement.delta for movement in list_line_movements(ticket, line))


def deduct_stock(
    unit: UnitOfWork, ticket: Ticket, line: TicketLine, *, quantity: int, occurred_at: datetime
) -> None:
    """Take up to `quantity` of the line's backordered units from what is on hand."""
    delta = -min(max(0, quantity), line.backordered_quantity)
    line.backordered_quantity += _add_line_movement(unit, ticket, line, delta, "sale", occurred_at)


def restore_stock(
    unit: UnitOfWork,
    ticket: Ticket,
    *,
    reason: RestoreReason,
    occurred_at: datetime,
) -> None:
    """Return exactly what the ticket took, and clear its backorders."""
    for line in ticket.lines:
        if get_deducted_quantity(ticket, line) > 0:
            restore_line_stock(unit, ticket, line, reason=reason, occurred_at=occurred_at)
        line.backordered_quantity = 0


def restore_line_stock(
    unit: UnitOfWork,
    ticket: Ticket,
    line: TicketLine,
    *,
    reason: RestoreReason,
    occurred_at: datetime,
) -> None:
    delta = get_deducted_quantity(ticket, line)
    _add_line_movement(unit, ticket, line, delta, reason, occurred_at)


def _add_line_movement(
    unit: UnitOfWork,
    ticket: Ticket,
    line: TicketLine,
    delta: int,
    reason: MovementReason,
    occurred_at: datetime,
) -> int:
    """Return the delta that was applied. A delta of 0 is stored too, to keep the indexes."""
    movement_index = len(list_line_movements(ticket, line))
    movement = Movement(
        id=derive_id("ticketMovement", ticket.id, line.id, movement_index),
        sku=line.sku,
        delta=delta,
        reason=reason,
        reference_id=ticket.id,
        line_id=line.id,
        occurred_at=occurred_at,
        updated_at=unit.now,
    )
    movement = add_movement(unit, movement)
    ticket.movements.append(movement)
    return movement.delta
