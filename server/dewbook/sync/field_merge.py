from collections.abc import Mapping
from datetime import timedelta

from dewbook.core.clock import format_timestamp
from dewbook.sync.entity import ACCEPTED, SUPERSEDED, MergeResult, RecordT, SyncEntity, Upsert
from dewbook.sync.unit_of_work import UnitOfWork


def merge_fields(unit: UnitOfWork, upsert: Upsert[RecordT]) -> MergeResult:
    """The last write wins for each changed field. On equal timestamps the later arrival wins."""
    entity, incoming = upsert.entity, upsert.record
    write_time = format_timestamp(incoming.updated_at)
    stored = unit.get_stored(entity, entity.get_key(incoming))
    if stored is None:
        field_times = dict.fromkeys(upsert.changed_fields, write_time)
        unit.put_record(entity, incoming, field_times=field_times)
        return ACCEPTED

    winning_fields = [
        name for name in upsert.changed_fields if write_time >= stored.field_times.get(name, "")
    ]
    values = {name: getattr(incoming, name) for name in winning_fields}
    # After a restore, `updated_at` orders the devices' copies, so each change must advance it.
    is_changed = any(getattr(stored.record, name) != value for name, value in values.items())
    min_updated_at = stored.record.updated_at + timedelta(milliseconds=1 if is_changed else 0)
    values["updated_at"] = max(min_updated_at, incoming.updated_at)
    unit.put_record(
        entity,
        stored.record.model_copy(update=values),
        field_times=stored.field_times | dict.fromkeys(winning_fields, write_time),
    )
    return ACCEPTED if winning_fields or not upsert.changed_fields else SUPERSEDED


def update_fields(
    unit: UnitOfWork, entity: SyncEntity[RecordT], record: RecordT, values: Mapping[str, object]
) -> None:
    """Write the `values` that differ from `record`, as an edit made now on the server."""
    changes = {name: value for name, value in values.items() if getattr(record, name) != value}
    if changes:
        edited_record = record.model_copy(update=changes | {"updated_at": unit.now})
        merge_fields(unit, Upsert(entity, edited_record, list(changes)))
