"""Applies validated changes to a unit of work. Performs no I/O of its own."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from dewbook.core.errors import ApiError, InvalidInputError
from dewbook.sync.entity import ACCEPTED, SUPERSEDED, MergeResult, Upsert
from dewbook.sync.registry import ENTITIES, POST_MERGE_RULES
from dewbook.sync.schemas import ChangeResult
from dewbook.sync.unit_of_work import AnyEntity, UnitOfWork
from dewbook.sync.validation import ValidChange, reject_change


def apply_changes(
    unit: UnitOfWork,
    changes: Sequence[ValidChange | ChangeResult],
    applied_results: dict[str, MergeResult],
) -> list[ChangeResult]:
    """Apply `changes` in order, skipping and extending `applied_results` (keyed by change ID)."""
    keys_by_entity: dict[AnyEntity, set[str]] = defaultdict(set)
    for change in changes:
        if isinstance(change, ValidChange):
            keys_by_entity[change.entity].add(change.key)
    for entity, keys in keys_by_entity.items():
        unit.prefetch_records(entity, keys)

    return [
        _apply_change_once(unit, change, applied_results)
        if isinstance(change, ValidChange)
        else change
        for change in changes
    ]


def _apply_change_once(
    unit: UnitOfWork, change: ValidChange, applied_results: dict[str, MergeResult]
) -> ChangeResult:
    if change.id not in applied_results:
        apply_operation = _apply_delete if change.payload is None else _apply_upsert
        try:
            applied_results[change.id] = apply_operation(unit, change)
        except ApiError as error:
            return reject_change(change.id, error)
    result = applied_results[change.id]
    return ChangeResult(id=change.id, status=result.status, code=result.code)


def _apply_upsert(unit: UnitOfWork, change: ValidChange) -> MergeResult:
    entity = change.entity
    record: Any = change.payload
    if _is_overridden_by_deletion(unit, entity, record):
        unit.put_tombstone(entity, change.key)
        return MergeResult("superseded", "record_deleted")
    # Without the cap, a device with a fast clock would win against every later edit.
    record.updated_at = min(record.updated_at, unit.now)
    result = entity.merge(unit, Upsert(entity, record, change.changed_fields))
    for apply_rule in POST_MERGE_RULES.get(entity, []):
        apply_rule(unit, change.key)
    return result


def _is_overridden_by_deletion(unit: UnitOfWork, entity: AnyEntity, record: Any) -> bool:
    if entity.parent:
        parent_entity, parent_field = entity.parent
        parent_key = getattr(record, parent_field)
        if parent_key and unit.is_deleted(parent_entity, parent_key):
            return True
    return unit.is_deleted(entity, entity.get_key(record)) and (
        entity.is_deletable is None or entity.is_deletable(record)
    )


def _apply_delete(unit: UnitOfWork, change: ValidChange) -> MergeResult:
    entity = change.entity
    if entity.is_deletable is None:
        message = f"A {entity.name} record cannot be deleted"
        raise InvalidInputError(message, code="not_deletable", field="op")
    record = unit.get_record(entity, change.key)
    if record is not None and not entity.is_deletable(record):
        unit.put_record(entity, record)
        return SUPERSEDED

    unit.put_tombstone(entity, change.key)
    for child_entity in ENTITIES:
        if child_entity.parent and child_entity.parent[0] is entity:
            for child in unit.find_records(child_entity, child_entity.parent[1], change.key):
                unit.put_tombstone(child_entity, child_entity.get_key(child))
    return ACCEPTED
