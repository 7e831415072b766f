from datetime import datetime
from typing import Any

from sqlmodel import Field

from dewbook.core.database import JSON_COLUMN, TIMESTAMP_COLUMN, UUID_COLUMN
from dewbook.sync.models import SyncedRow, create_owner_indexes


class CustomerRow(SyncedRow, table=True):
    __tablename__ = "customer"
    __table_args__ = create_owner_indexes("version")

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    remote_id: str | None
    first_name: str
    last_name: str | None
    phones: list[str] = Field(sa_type=JSON_COLUMN)
    email: str | None
    address: dict[str, Any] | None = Field(sa_type=JSON_COLUMN)
    birthday: dict[str, Any] | None = Field(sa_type=JSON_COLUMN)
    anniversary: dict[str, Any] | None = Field(sa_type=JSON_COLUMN)
    skin_type: str | None
    is_sms_opted_out: bool
    created_at: datetime = Field(sa_type=TIMESTAMP_COLUMN)


class TagRow(SyncedRow, table=True):
    __tablename__ = "tag"
    __table_args__ = create_owner_indexes("version")

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    name: str


class CustomerTagRow(SyncedRow, table=True):
    __tablename__ = "customer_tag"
    __table_args__ = create_owner_indexes("version", "customer_id")

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    customer_id: str = Field(sa_type=UUID_COLUMN)
    tag_id: str = Field(sa_type=UUID_COLUMN)
    is_active: bool


class NoteRow(SyncedRow, table=True):
    __tablename__ = "note"
    __table_args__ = create_owner_indexes("version", "customer_id")

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    customer_id: str = Field(sa_type=UUID_COLUMN)
    body: str
    created_at: datetime = Field(sa_type=TIMESTAMP_COLUMN)
