import datetime
from typing import Any

from sqlmodel import Field

from dewbook.core.database import JSON_COLUMN, TIMESTAMP_COLUMN, UUID_COLUMN
from dewbook.sync.models import SyncedRow, create_owner_indexes


class ReminderRow(SyncedRow, table=True):
    __tablename__ = "reminder"
    __table_args__ = create_owner_indexes("version", "customer_id")

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    title: str
    due_at: datetime.datetime = Field(sa_type=TIMESTAMP_COLUMN)
    customer_id: str | None = Field(sa_type=UUID_COLUMN)
    ticket_id: str | None = Field(sa_type=UUID_COLUMN)
    kind: str
    is_done: bool


class SixThingsListRow(SyncedRow, table=True):
    __tablename__ = "six_things_list"
    __table_args__ = create_owner_indexes("version")

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    date: datetime.date
    items: list[dict[str, Any]] = Field(sa_type=JSON_COLUMN)
    created_at: datetime.datetime = Field(sa_type=TIMESTAMP_COLUMN)
    completed_at: datetime.datetime | None = Field(sa_type=TIMESTAMP_COLUMN)


class ReorderDismissalRow(SyncedRow, table=True):
    __tablename__ = "reorder_dismissal"
    __table_args__ = create_owner_indexes("version", "customer_id")

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    customer_id: str = Field(sa_type=UUID_COLUMN)
    dismissed_on: datetime.date | None
