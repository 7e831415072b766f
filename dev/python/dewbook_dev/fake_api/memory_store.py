from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from dewbook.core.clock import get_current_time
from dewbook.delivery_orders.schemas import DeliveryOrder
from dewbook.sync.entity import MergeResult, RecordT, StoredRecord, SyncEntity
from dewbook.sync.stock_history import StockHistory
from dewbook.sync.unit_of_work import AnyEntity, UnitOfWork, Write


@dataclass
class MemoryStore:
    """One consultant's records. Implements `RecordSource`."""

    consultant_id: str
    version: int = 0
    applied_results: dict[str, MergeResult] = field(default_factory=dict)
    delivery_orders: dict[str, DeliveryOrder] = field(default_factory=dict)
    latest_writes: dict[tuple[AnyEntity, str], tuple[Write, int]] = field(default_factory=dict)

    def load_records(
        self, entity: SyncEntity[RecordT], field_name: str, values: Collection[str]
    ) -> list[StoredRecord[RecordT]]:
        return [
            StoredRecord(write.stored.record.model_copy(deep=True), write.stored.field_times)
            for write, _ in self.latest_writes.values()
            if write.entity is entity
            and write.stored
            and getattr(write.stored.record, field_name) in values
        ]

    def load_deleted_keys(self, entity: AnyEntity, keys: Collection[str]) -> set[str]:
        return {
            write.key
            for write, _ in self.latest_writes.values()
            if write.entity is entity and write.stored is None and write.key in keys
        }

    def load_stock_history(
        self,
        entity: SyncEntity[RecordT],
        *,
        sku: str,
        split_time: datetime,
        excluded_keys: Collection[str],
    ) -> StockHistory[RecordT]:
        history: StockHistory[RecordT] = StockHistory(split_time)
        history.add_movements(
            stored.record
            for stored in self.load_records(entity, "sku", [sku])
            if entity.get_key(stored.record) not in excluded_keys
        )
        return history

    def load_restore_time(self) -> None:
        return None

    @contextmanager
    def write_records(self) -> Iterator[UnitOfWork]:
        unit = UnitOfWork(self, consultant_id=self.consultant_id, now=get_current_time())
        yield unit
        for identity, write in unit.writes.items():
            self.version += 0 if write.is_embedded else 1
            self.latest_writes[identity] = (write, 0 if write.is_embedded else self.version)

    def list_writes(self, start_version: int, end_version: int) -> list[Write]:
        return [
            write
            for write, version in self.latest_writes.values()
            if start_version < version <= end_version
        ]


def serialize_record(stored: StoredRecord[Any]) -> dict[str, Any]:
    values: dict[str, Any] = stored.record.model_dump(mode="json")
    if "movements" in values:
        values["movements"].sort(key=lambda movement: (movement["occurredAt"], movement["id"]))
    return values
