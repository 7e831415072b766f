from datetime import date, datetime
from typing import Any

from sqlalchemy import BigInteger, Index, text
from sqlmodel import Field

from dewbook.core.database import JSON_COLUMN, TIMESTAMP_COLUMN, UUID_COLUMN
from dewbook.sync.models import SyncedRow, create_owner_indexes

# A literal, because a prepared statement with a parameter cannot use the partial index.
IS_DELIVERY_SUBMITTED = text("delivery_order_status = 'submitted'")


class TicketRow(SyncedRow, table=True):
    __tablename__ = "ticket"
    __table_args__ = (
        *create_owner_indexes("version"),
        Index(
            "ix_ticket_submitted_deliveries",
            "consultant_id",
            postgresql_where=IS_DELIVERY_SUBMITTED,
        ),
    )

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    remote_id: str | None
    number: str
    customer_id: str = Field(sa_type=UUID_COLUMN)
    customer_name: str
    status: str
    source: str
    lines: list[dict[str, Any]] = Field(sa_type=JSON_COLUMN)
    subtotal_cents: int = Field(sa_type=BigInteger)
    discount_cents: int = Field(sa_type=BigInteger)
    discount_rate_ppm: int | None
    tax_rate_ppm: int
    tax_cents: int = Field(sa_type=BigInteger)
    shipping_cents: int
    total_cents: int = Field(sa_type=BigInteger)
    payment_method: str | None
    payment_note: str | None
    sale_date: date
    created_at: datetime = Field(sa_type=TIMESTAMP_COLUMN)
    completed_at: datetime | None = Field(sa_type=TIMESTAMP_COLUMN)
    completion_id: str | None = Field(sa_type=UUID_COLUMN)
    voided_at: datetime | None = Field(sa_type=TIMESTAMP_COLUMN)
    delivery_order_status: str
    delivery_attempt_count: int
    delivery_rejection_reason: str | None
    invoice_email_status: str
    invoice_email_attempt_count: int
