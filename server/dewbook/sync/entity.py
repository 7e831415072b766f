"""The declaration of a synced entity, and the types of its merge rule."""

from __future__ import annotations

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import cached_property
from typing import TYPE_CHECKING, Any, Generic, Literal, TypeVar

from pydantic import TypeAdapter

from dewbook.core.schemas import ApiModel, Timestamp
from dewbook.sync.models import SyncedRow

if TYPE_CHECKING:
    from dewbook.sync.unit_of_work import UnitOfWork


class SyncedRecord(ApiModel):
    updated_at: Timestamp


RecordT = TypeVar("RecordT", bound=SyncedRecord)


@dataclass(frozen=True)
class StoredRecord(Generic[RecordT]):
    record: RecordT
    # The timestamp of the last accepted write, by field name.
    field_times: dict[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class Upsert(Generic[RecordT]):
    """A validated change. `record.updated_at` is not later than the server's time."""

    entity: SyncEntity[RecordT]
    record: RecordT
    changed_fields: list[str]


@dataclass(frozen=True)
class MergeResult:
    status: Literal["accepted", "superseded"]
    code: str | None = None


ACCEPTED = MergeResult("accepted")
SUPERSEDED = MergeResult("superseded")


@dataclass(frozen=True, eq=False)
class SyncEntity(Generic[RecordT]):
    name: str
    schema: type[RecordT]
    model: type[SyncedRow]
    # Applies an upsert. To reject it, raises `ApiError` before the first write.
    merge: Callable[[UnitOfWork, Upsert[RecordT]], MergeResult]
    key_field: str = "id"
    # None rejects every delete. Otherwise only records that match can be deleted, and an upsert
    # that does not match replaces an existing tombstone.
    is_deletable: Callable[[RecordT], bool] | None = None
    # The parent entity and the field that refers to it. Deleting the parent deletes this record.
    parent: tuple[SyncEntity[Any], str] | None = None
    # The entity whose rows fill this record's `movements`, matched by their `reference_id`.
    movement_entity: SyncEntity[Any] | None = None

    def get_key(self, record: RecordT) -> str:
        key: str = getattr(record, self.key_field)
        return key

    @cached_property
    def key_adapter(self) -> TypeAdapter[str]:
        return TypeAdapter(self.schema.model_fields[self.key_field].rebuild_annotation())

    @cached_property
    def field_names_by_alias(self) -> dict[str, str]:
        return {info.alias or name: name for name, info in self.schema.model_fields.items()}


def allow_deletion(_: SyncedRecord) -> bool:
    return True
