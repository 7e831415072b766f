from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, Index
from sqlmodel import Field, SQLModel

from dewbook.core.database import JSON_COLUMN, TIMESTAMP_COLUMN, UUID_COLUMN


class DeliveryOrderRow(SQLModel, table=True):
    __tablename__ = "delivery_order"
    __table_args__ = (Index(None, "status", "submitted_at", "id"),)

    # Derived from the consultant, the ticket and the attempt.
    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    consultant_id: str = Field(foreign_key="consultant.id", sa_type=UUID_COLUMN)
    ticket_id: str = Field(sa_type=UUID_COLUMN)
    ticket_number: str
    attempt: int
    status: str
    rejection_reason: str | None
    recipient: dict[str, Any] = Field(sa_type=JSON_COLUMN)
    lines: list[dict[str, Any]] = Field(sa_type=JSON_COLUMN)
    total_cents: int = Field(sa_type=BigInteger)
    submitted_at: datetime = Field(sa_type=TIMESTAMP_COLUMN)
    decided_at: datetime | None = Field(sa_type=TIMESTAMP_COLUMN)
