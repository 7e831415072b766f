"""The rule that inserts a movement into one SKU's history."""

from dewbook.inventory.schemas import Movement
from dewbook.sync.stock_history import StockHistory


def reconcile_movement(
    history: StockHistory[Movement], movement: Movement
) -> tuple[Movement, Movement | None]:
    """Return `movement` with its final delta, and the recount that it changes, if any.

    A recount states the quantity at its own time, so it already includes every earlier movement,
    whichever arrives first. A delta that would take the balance below zero is reduced.
    `history` must be split at `movement.occurred_at`.
    """
    requested_delta = movement.delta
    if movement.counted_quantity is not None:
        requested_delta = movement.counted_quantity - history.opening_balance

    later_recounts = [
        entry for entry in history.later_movements if entry.counted_quantity is not None
    ]
    next_recount = min(
        later_recounts, key=lambda entry: (entry.occurred_at, entry.id), default=None
    )
    available_quantity = history.opening_balance + sum(
        entry.delta
        for entry in history.later_movements
        if next_recount is None or entry.occurred_at < next_recount.occurred_at
    )
    delta = max(requested_delta, -max(0, available_quantity))

    if next_recount is not None:
        next_recount = next_recount.model_copy(update={"delta": next_recount.delta - delta})
    return movement.model_copy(update={"delta": delta}), next_recount
