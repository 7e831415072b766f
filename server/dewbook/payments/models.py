from datetime import datetime

from sqlalchemy import BigInteger
from sqlmodel import Field

from dewbook.core.database import TIMESTAMP_COLUMN, UUID_COLUMN
from dewbook.sync.models import SyncedRow, create_owner_indexes


class PaymentRow(SyncedRow, table=True):
    __tablename__ = "payment"
    __table_args__ = create_owner_indexes("version", "ticket_id")

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    ticket_id: str = Field(sa_type=UUID_COLUMN)
    amount_cents: int = Field(sa_type=BigInteger)
    method: str
    note: str | None
    paid_at: datetime = Field(sa_type=TIMESTAMP_COLUMN)
    completion_id: str | None = Field(sa_type=UUID_COLUMN)
