from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from random import Random
from typing import Literal
from uuid import UUID

from dewbook.sync.unit_of_work import UnitOfWork

DatasetName = Literal["empty", "demo", "typical", "large"]


@dataclass(frozen=True)
class DatasetSize:
    customer_count: int
    # None selects the brand's catalog without extra editions.
    product_count: int | None
    ticket_count: int
    history_days: int
    restock_interval_days: int


DATASET_SIZES: dict[DatasetName, DatasetSize] = {
    "empty": DatasetSize(0, None, 0, 0, 1),
    "demo": DatasetSize(60, None, 240, 365, 30),
    "typical": DatasetSize(500, 600, 2_000, 730, 731),
    "large": DatasetSize(5_000, 2_000, 20_000, 3_650, 3_651),
}


@dataclass(frozen=True)
class SeedContext:
    unit: UnitOfWork
    size: DatasetSize
    random: Random

    def create_id(self) -> str:
        return str(UUID(int=self.random.getrandbits(128), version=4))

    def get_local_date(self, days_ago: int) -> date:
        return self.unit.now.astimezone().date() - timedelta(days=days_ago)

    def get_local_time(self, days_ago: int, hour: int, minute: int = 0) -> datetime:
        return datetime.combine(self.get_local_date(days_ago), time(hour, minute)).astimezone(UTC)

    def get_past_time(self, days_ago: int, hour: int, minute: int = 0) -> datetime:
        return min(self.get_local_time(days_ago, hour, minute), self.unit.now)
