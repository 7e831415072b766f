from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol

from dewbook.sync.entity import RecordT, StoredRecord, SyncEntity
from dewbook.sync.stock_history import StockHistory

AnyEntity = SyncEntity[Any]


class RecordSource(Protocol):
    """Read access to one consultant's committed records."""

    def load_records(
        self, entity: SyncEntity[RecordT], field_name: str, values: Collection[str]
    ) -> list[StoredRecord[RecordT]]: ...

    def load_deleted_keys(self, entity: AnyEntity, keys: Collection[str]) -> set[str]: ...

    def load_stock_history(
        self,
        entity: SyncEntity[RecordT],
        *,
        sku: str,
        split_time: datetime,
        excluded_keys: Collection[str],
    ) -> StockHistory[RecordT]: ...

    def load_restore_time(self) -> datetime | None: ...


@dataclass(frozen=True)
class Write:
    entity: AnyEntity
    key: str
    # None writes a tombstone.
    stored: StoredRecord[Any] | None
    # An embedded record gets no version, because pulls return it inside its aggregate.
    is_embedded: bool = False


class UnitOfWork:
    """Caches the reads and buffers the writes of one transaction on one consultant's records."""

    def __init__(self, source: RecordSource, *, consultant_id: str, now: datetime) -> None:
        self.consultant_id = consultant_id
        self.now = now
        self.writes: dict[tuple[AnyEntity, str], Write] = {}
        self._source = source
        self._records: dict[AnyEntity, dict[str, StoredRecord[Any] | None]] = defaultdict(dict)
        self._deleted_keys: dict[AnyEntity, set[str]] = defaultdict(set)
        # The keys of written and found records: entity -> field name -> field value -> keys.
        self._indexes: dict[AnyEntity, dict[str, dict[str, set[str]]]] = defaultdict(dict)
        self._loaded_lookups: set[tuple[AnyEntity, str, str]] = set()

    def prefetch_records(self, entity: AnyEntity, keys: Collection[str]) -> None:
        """Load `keys` in a constant number of queries."""
        records = self._records[entity]
        uncached_keys = {key for key in keys if key not in records}
        if not uncached_keys:
            return
        records.update(dict.fromkeys(uncached_keys))
        for stored in self._source.load_records(entity, entity.key_field, uncached_keys):
            records[entity.get_key(stored.record)] = stored
        missing_keys = [key for key in uncached_keys if records[key] is None]
        if missing_keys:
            self._deleted_keys[entity] |= self._source.load_deleted_keys(entity, missing_keys)

    def get_stored(self, entity: SyncEntity[RecordT], key: str) -> StoredRecord[RecordT] | None:
        if key not in self._records[entity]:
            self.prefetch_records(entity, [key])
        return self._records[entity][key]

    def get_record(self, entity: SyncEntity[RecordT], key: str) -> RecordT | None:
        stored = self.get_stored(entity, key)
        return stored.record if stored else None

    def is_deleted(self, entity: AnyEntity, key: str) -> bool:
        return self.get_stored(entity, key) is None and key in self._deleted_keys[entity]

    def find_records(
        self, entity: SyncEntity[RecordT], field_name: str, value: str
    ) -> list[RecordT]:
        """Return the records whose `field_name` equals `value`, buffered writes included."""
        if (entity, field_name, value) not in self._loaded_lookups:
            self._loaded_lookups.add((entity, field_name, value))
            for loaded in self._source.load_records(entity, field_name, [value]):
                key = entity.get_key(loaded.record)
                self._records[entity].setdefault(key, loaded)
                self._get_index(entity, field_name)[value].add(key)
        return self._find_cached_records(entity, field_name, value)

    def read_stock_history(
        self, entity: SyncEntity[RecordT], *, sku: str, split_time: datetime
    ) -> StockHistory[RecordT]:
        """Return the movements of `sku`, split at `split_time`, buffered writes included."""
        cached_movements = self._find_cached_records(entity, "sku", sku)
        cached_keys = [entity.get_key(movement) for movement in cached_movements]
        history = self._source.load_stock_history(
            entity, sku=sku, split_time=split_time, excluded_keys=cached_keys
        )
        history.add_movements(cached_movements)
        return history

    def read_restore_time(self) -> datetime | None:
        """Return when the database was last restored from a backup."""
        return self._source.load_restore_time()

    def put_record(
        self,
        entity: SyncEntity[RecordT],
        record: RecordT,
        *,
        field_times: dict[str, str] | None = None,
        is_embedded: bool = False,
    ) -> None:
        """Write `record` with a new version. `field_times` defaults to the cached record's."""
        key = entity.get_key(record)
        if field_times is None:
            previous = self._records[entity].get(key)
            field_times = previous.field_times if previous else {}
        stored = StoredRecord(record, field_times)
        self._records[entity][key] = stored
        self.writes[entity, key] = Write(entity, key, stored, is_embedded)
        for field_name, index in self._indexes[entity].items():
            index[getattr(record, field_name)].add(key)

    def put_tombstone(self, entity: AnyEntity, key: str) -> None:
        self._records[entity][key] = None
        self._deleted_keys[entity].add(key)
        self.writes[entity, key] = Write(entity, key, None)

    def _find_cached_records(
        self, entity: SyncEntity[RecordT], field_name: str, value: str
    ) -> list[RecordT]:
        keys = sorted(self._get_index(entity, field_name)[value])
        candidates = (self._records[entity][key] for key in keys)
        # A later write may have deleted the record or changed the field.
        return [
            stored.record
            for stored in candidates
            if stored and getattr(stored.record, field_name) == value
        ]

    def _get_index(self, entity: AnyEntity, field_name: str) -> dict[str, set[str]]:
        if field_name not in self._indexes[entity]:
            index = self._indexes[entity][field_name] = defaultdict(set)
            for write in self.writes.values():
                if write.entity is entity and write.stored:
                    index[getattr(write.stored.record, field_name)].add(write.key)
        return self._indexes[entity][field_name]
