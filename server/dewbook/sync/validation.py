"""Validates each pushed change separately, so that an invalid one does not fail its batch."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError

from dewbook.core.errors import ApiError, InvalidInputError, convert_validation_errors
from dewbook.sync.registry import ENTITIES
from dewbook.sync.schemas import Change, ChangeResult
from dewbook.sync.unit_of_work import AnyEntity


@dataclass(frozen=True)
class ValidChange:
    id: str
    entity: AnyEntity
    key: str
    # None for a delete.
    payload: Any | None
    changed_fields: list[str]


def validate_changes(
    raw_changes: Sequence[object], entities: Sequence[AnyEntity] = ENTITIES
) -> list[ValidChange | ChangeResult]:
    """Return each change validated, or its rejection. Only `entities` may be changed."""
    entities_by_name = {entity.name: entity for entity in entities}
    return [_validate_change(raw_change, entities_by_name) for raw_change in raw_changes]


def reject_change(change_id: str | None, error: ApiError) -> ChangeResult:
    return ChangeResult(id=change_id, status="rejected", **error.body.model_dump())


def _validate_change(
    raw_change: object, entities_by_name: dict[str, AnyEntity]
) -> ValidChange | ChangeResult:
    change_id = None
    try:
        change = Change.model_validate(raw_change)
        change_id = change.id
        entity = entities_by_name.get(change.entity)
        if entity is None:
            message = f"entity {change.entity!r} cannot be pushed"
            raise InvalidInputError(message, code="unknown_entity", field="entity")
        return _validate_payload(change, entity)
    except ValidationError as error:
        return reject_change(change_id, convert_validation_errors(error.errors()))
    except ApiError as error:
        return reject_change(change_id, error)


def _validate_payload(change: Change, entity: AnyEntity) -> ValidChange:
    key = entity.key_adapter.validate_python(change.entity_id)
    if change.op == "delete":
        return ValidChange(change.id, entity, key, None, [])

    record = entity.schema.model_validate(change.payload)
    if entity.get_key(record) != key:
        message = f"entityId differs from payload.{entity.key_field}"
        raise InvalidInputError(message, field="entityId")
    return ValidChange(change.id, entity, key, record, _list_changed_fields(change, entity))


def _list_changed_fields(change: Change, entity: AnyEntity) -> list[str]:
    """Return Python field names. An unknown field, from a newer app, is ignored."""
    aliases = change.payload if change.changed_fields is None else change.changed_fields
    names = (entity.field_names_by_alias.get(alias) for alias in aliases or [])
    return [name for name in names if name and name not in (entity.key_field, "updated_at")]
