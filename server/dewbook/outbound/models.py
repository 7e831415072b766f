from datetime import datetime
from typing import Any

from sqlalchemy import Index, text
from sqlmodel import Field

from dewbook.core.database import JSON_COLUMN, TIMESTAMP_COLUMN, UUID_COLUMN
from dewbook.sync.models import ConsultantOwnedRow, create_owner_indexes


class OutboundMessageRow(ConsultantOwnedRow, table=True):
    """The queue of record. A Celery task only tells a worker to look at this table."""

    __tablename__ = "outbound_message"
    __table_args__ = (
        *create_owner_indexes("created_at"),
        Index(None, "due_at", postgresql_where=text("due_at IS NOT NULL")),
    )

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    kind: str
    channel: str
    reference_id: str
    customer_id: str = Field(sa_type=UUID_COLUMN)
    # The content and the attachment are erased when the status becomes final.
    content: dict[str, Any] | None = Field(sa_type=JSON_COLUMN)
    attachment_filename: str | None = None
    attachment_media_type: str | None = None
    attachment_data: bytes | None = None
    # "queued", or the status of a `DeliveryResult`.
    status: str = "queued"
    error_code: str | None = None
    attempt_count: int = 0
    # The time of the next step: an attempt while queued, then recording the result. Null after it.
    due_at: datetime | None = Field(sa_type=TIMESTAMP_COLUMN)
    created_at: datetime = Field(sa_type=TIMESTAMP_COLUMN)
