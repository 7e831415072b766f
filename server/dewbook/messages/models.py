from datetime import datetime
from typing import Any

from sqlmodel import Field

from dewbook.core.database import JSON_COLUMN, TIMESTAMP_COLUMN, UUID_COLUMN
from dewbook.sync.models import ConsultantOwnedRow, SyncedRow, create_owner_indexes


class MessageSendRow(SyncedRow, table=True):
    __tablename__ = "message_send"
    __table_args__ = create_owner_indexes("version")

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    channel: str
    delivery_method: str
    subject: str | None
    body: str
    recipients: list[dict[str, Any]] = Field(sa_type=JSON_COLUMN)
    created_at: datetime = Field(sa_type=TIMESTAMP_COLUMN)


class EmailSubscription(ConsultantOwnedRow, table=True):
    """The suppression list. It is keyed by address and does not sync, so no phone can change it."""

    __tablename__ = "email_subscription"

    # A hash, because the row outlives the deletion of its customer.
    address_hash: str = Field(primary_key=True)
    # The random part of the address's unsubscribe link.
    token: str = Field(unique=True)
    is_unsubscribed: bool = False
