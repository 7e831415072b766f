from datetime import date
from typing import Annotated, Self

from pydantic import Field, model_validator

from dewbook.core import limits
from dewbook.core.schemas import (
    Address,
    ApiModel,
    Email,
    Identifier,
    Name,
    Phone,
    Timestamp,
    Uuid,
    constrain_text,
)
from dewbook.sync.entity import SyncedRecord

LEAP_YEAR = 2000


class AnnualDate(ApiModel):
    """A birthday or anniversary. It has no time zone, and most customers give no year."""

    month: int = Field(ge=1, le=12)
    day: int = Field(ge=1, le=31)
    year: int | None = Field(default=None, ge=1900, le=9999)

    @model_validator(mode="after")
    def check_date_exists(self) -> Self:
        date(self.year or LEAP_YEAR, self.month, self.day)
        return self


class Customer(SyncedRecord):
    id: Uuid
    remote_id: Identifier | None = None
    first_name: Name
    last_name: Name | None = None
    phones: list[Phone] = Field(default_factory=list, max_length=limits.MAX_PHONE_COUNT)
    email: Email | None = None
    address: Address | None = None
    birthday: AnnualDate | None = None
    anniversary: AnnualDate | None = None
    skin_type: Name | None = None
    is_sms_opted_out: bool = False
    created_at: Timestamp

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}" if self.last_name else self.first_name


class Tag(SyncedRecord):
    """`id` is derived from the normalized name, so two devices create the same record."""

    id: Uuid
    name: Annotated[str, constrain_text(limits.MAX_TAG_LENGTH)]


class CustomerTag(SyncedRecord):
    """`id` is derived from both IDs. Removal clears `is_active`, because the link can return."""

    id: Uuid
    customer_id: Uuid
    tag_id: Uuid
    is_active: bool


class Note(SyncedRecord):
    id: Uuid
    customer_id: Uuid
    body: Annotated[str, constrain_text(limits.MAX_NOTE_LENGTH)]
    created_at: Timestamp
