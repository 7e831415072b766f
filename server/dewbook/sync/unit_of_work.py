from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol

from dewbook.sync.entity import RecordT, StoredRecord, SyncEntity

AnyEntity = SyncEntity[Any]


class RecordSource(Protocol):
    """Read access to one consultant's committed records."""

    def load_records(
        self, entity: SyncEntity[RecordT], field_name: str, values: Collection[str]
    ) -> list[StoredRecord[RecordT]]: ...

    def load_deleted_keys(self, entity: AnyEntity, keys: Collection[str]) -> set[str]: ...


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
        # Results of `find_records`: entity -> field name -> field value -> keys.
        self._indexes: dict[AnyEntity, dict[str, dict[str, set[str]]]] = defaultdict(dict)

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
        records = self._records[entity]
        index = self._indexes[entity].setdefault(field_name, {})
        if value not in index:
            index[value] = {key for write_entity, key in self.writes if write_entity is entity}
            for loaded in self._source.load_records(entity, field_name, [value]):
                key = entity.get_key(loaded.record)
                records.setdefault(key, loaded)
                index[value].add(key)
        candidates = (records[key] for key in sorted(index[value]))
        return [
            stored.record
            for stored in candidates
            if stored and getattr(stored.record, field_name) == value
        ]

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
            index.get(getattr(record, field_name), set()).add(key)

    def put_tombstone(self, entity: AnyEntity, key: str) -> None:
        self._records[entity][key] = None
        self._deleted_keys[entity].add(key)
        self.writes[entity, key] = Write(entity, key, None)
