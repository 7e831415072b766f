from datetime import datetime

from sqlalchemy import BigInteger, Index
from sqlmodel import Field, SQLModel

from dewbook.core.database import JSON_COLUMN, TIMESTAMP_COLUMN, UUID_COLUMN


class ConsultantOwnedRow(SQLModel):
    consultant_id: str = Field(primary_key=True, foreign_key="consultant.id", sa_type=UUID_COLUMN)


class SyncedRow(ConsultantOwnedRow):
    """Base of a synced table. A subclass adds one column for each field of its record schema."""

    version: int = Field(sa_type=BigInteger)
    updated_at: datetime = Field(sa_type=TIMESTAMP_COLUMN)
    field_times: dict[str, str] = Field(sa_type=JSON_COLUMN)


def create_owner_indexes(*column_names: str) -> tuple[Index, ...]:
    """Return one `(consultant_id, column)` index for each of `column_names`."""
    return tuple(Index(None, "consultant_id", column_name) for column_name in column_names)


class ServerState(SQLModel, table=True):
    """A single row, created by the first migration."""

    __tablename__ = "server_state"

    id: int = Field(primary_key=True)
    sync_epoch: str = Field(sa_type=UUID_COLUMN)
    catalog_version: int = Field(sa_type=BigInteger)
    # When `sync_epoch` was last replaced.
    restored_at: datetime | None = Field(default=None, sa_type=TIMESTAMP_COLUMN)


class SyncCounter(ConsultantOwnedRow, table=True):
    """The last version that was assigned to one of the consultant's records."""

    __tablename__ = "sync_counter"

    version: int = Field(default=0, sa_type=BigInteger)


class TombstoneRow(ConsultantOwnedRow, table=True):
    __tablename__ = "tombstone"
    __table_args__ = create_owner_indexes("version")

    entity: str = Field(primary_key=True)
    entity_id: str = Field(primary_key=True)
    version: int = Field(sa_type=BigInteger)


class AppliedChange(ConsultantOwnedRow, table=True):
    """The result of a change, returned again when the change is repeated."""

    __tablename__ = "applied_change"

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    status: str
    code: str | None
