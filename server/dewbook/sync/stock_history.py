from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, Generic

from dewbook.sync.entity import RecordT


@dataclass
class StockHistory(Generic[RecordT]):
    """One SKU's movements. Those up to `split_time` are only summed, so they are never loaded."""

    split_time: datetime
    opening_balance: int = 0
    later_movements: list[RecordT] = field(default_factory=list)

    def add_movements(self, movements: Iterable[Any]) -> None:
        for movement in movements:
            if movement.occurred_at > self.split_time:
                self.later_movements.append(movement)
            else:
                self.opening_balance += movement.delta
