from typing import Annotated, Any, Literal

from pydantic import Field, SkipValidation, create_model

from dewbook.catalog.schemas import Product
from dewbook.core.limits import MAX_PUSH_CHANGE_COUNT
from dewbook.core.schemas import ApiModel, Identifier, Timestamp, Uuid
from dewbook.invoices.schemas import InvoiceTerms
from dewbook.sync.registry import ENTITIES


class Change(ApiModel):
    id: Uuid = Field(description="A repeated ID is acknowledged without effect.")
    entity: Identifier
    entity_id: Identifier
    op: Literal["upsert", "delete"]
    payload: dict[str, Any] | None = Field(default=None, description="An upsert's full record.")
    changed_fields: Annotated[list[Identifier], Field(max_length=100)] | None = Field(
        default=None, description="Defaults to every field that `payload` contains."
    )


class PushRequest(ApiModel):
    # `validate_changes` checks each change, so that an invalid one does not fail the batch.
    changes: list[SkipValidation[Change]] = Field(max_length=MAX_PUSH_CHANGE_COUNT)


class ChangeResult(ApiModel):
    id: str | None = Field(description="Null when the change is malformed outside `payload`.")
    status: Literal["accepted", "superseded", "rejected"]
    code: str | None = None
    field: str | None = None
    message: str | None = None


class PushResponse(ApiModel):
    results: list[ChangeResult] = Field(description="One result for each change, in order.")
    server_time: Timestamp


class Tombstone(ApiModel):
    entity: str
    entity_id: str


_record_fields: dict[str, Any] = {
    entity.name: (list[entity.schema], Field(alias=entity.name))  # type: ignore[name-defined]
    for entity in ENTITIES
}
PulledRecords = create_model(
    "PulledRecords", __base__=ApiModel, product=(list[Product], ...), **_record_fields
)


class PullProgress(ApiModel):
    cursor: str = Field(description="Opaque. Pass it as `since` in the next pull.")
    has_more: bool
    progress: float = Field(description="The fraction of all versions that `cursor` covers.")
    server_time: Timestamp


class PullResponse(PullProgress):
    records: PulledRecords
    tombstones: list[Tombstone]
    invoice_terms: InvoiceTerms | None = Field(description="Null unless they changed in this page.")
