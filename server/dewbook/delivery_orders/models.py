from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index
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
    lines: list[dict[str, Any]] = Field(sa_type=JSON_COLUMN)
    total_cents: int = Field(sa_type=BigInteger)
    submitted_at: datetime = Field(sa_type=TIMESTAMP_COLUMN)
    decided_at: datetime | None = Field(sa_type=TIMESTAMP_COLUMN)


class DeliveryRecipientRow(SQLModel, table=True):
    """An order's copy of its customer's contact details. Deleting the customer deletes the row."""

    __tablename__ = "delivery_recipient"
    __table_args__ = (
        ForeignKeyConstraint(
            ["consultant_id", "customer_id"],
            ["customer.consultant_id", "customer.id"],
            ondelete="CASCADE",
        ),
        Index(None, "consultant_id", "customer_id"),
    )

    order_id: str = Field(primary_key=True, foreign_key="delivery_order.id", sa_type=UUID_COLUMN)
    consultant_id: str = Field(sa_type=UUID_COLUMN)
    customer_id: str = Field(sa_type=UUID_COLUMN)
    recipient: dict[str, Any] = Field(sa_type=JSON_COLUMN)
