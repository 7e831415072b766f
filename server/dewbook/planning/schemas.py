import datetime
from typing import Annotated, Literal

from pydantic import Field

from dewbook.core.limits import MAX_SIX_THINGS_ITEM_COUNT, MAX_SIX_THINGS_ITEM_LENGTH
from dewbook.core.schemas import ApiModel, ShortText, Timestamp, Uuid, constrain_text
from dewbook.sync.entity import SyncedRecord


class Reminder(SyncedRecord):
    id: Uuid
    title: ShortText
    due_at: Timestamp
    customer_id: Uuid | None = None
    ticket_id: Uuid | None = Field(default=None, description="The sale that created a follow-up.")
    kind: Literal["custom", "followUp"]
    is_done: bool = False


class SixThingsItem(ApiModel):
    text: Annotated[str, constrain_text(MAX_SIX_THINGS_ITEM_LENGTH)]
    is_done: bool = False


class SixThingsList(SyncedRecord):
    id: Uuid
    date: datetime.date
    items: list[SixThingsItem] = Field(min_length=1, max_length=MAX_SIX_THINGS_ITEM_COUNT)
    created_at: Timestamp
    completed_at: Timestamp | None = None


class ReorderDismissal(SyncedRecord):
    """Hides the reorder suggestions of one customer that are due by `dismissedOn`."""

    id: Uuid
    customer_id: Uuid
    dismissed_on: datetime.date | None = None
