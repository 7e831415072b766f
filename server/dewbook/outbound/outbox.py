"""The API's side of sending: it stores messages and notifies a worker."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Annotated

from celery import Celery
from fastapi import BackgroundTasks, Depends, Request
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from sqlmodel import Session, col, func, select

from dewbook.core.clock import get_current_time
from dewbook.core.errors import ApiError, ConflictError
from dewbook.core.resources import ResourcesDependency
from dewbook.core.settings import Settings
from dewbook.outbound.kinds import MessageKind
from dewbook.outbound.models import OutboundMessageRow
from dewbook.outbound.schemas import Channel, EmailContent, OutboundMessage
from dewbook.outbound.tasks import DELIVERY_TASK_NAME

QUOTA_WINDOW = timedelta(hours=24)

logger = logging.getLogger(__name__)


class ChannelUnavailableError(ConflictError):
    code = "channel_unavailable"

    def __init__(self, channel: Channel) -> None:
        super().__init__(f"This server is not configured to send by {channel}")


class QuotaExceededError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "quota_exceeded"

    def __init__(self, *, message_count: int, remaining_count: int) -> None:
        super().__init__(f"{message_count} messages exceed the remaining quota, {remaining_count}")


@dataclass(frozen=True)
class Outbox:
    settings: Settings
    has_sms_gateway: bool
    celery_app: Celery
    background_tasks: BackgroundTasks

    def is_available(self, channel: Channel) -> bool:
        return self.settings.smtp_host is not None if channel == "email" else self.has_sms_gateway

    def get_remaining_quota(
        self, session: Session, kind: MessageKind, *, consultant_id: str
    ) -> int:
        """Each kind has its own quota, so that group messages cannot use up that of invoices."""
        used_count = session.exec(
            select(func.count()).where(
                OutboundMessageRow.consultant_id == consultant_id,
                OutboundMessageRow.kind == kind.name,
                OutboundMessageRow.created_at > get_current_time() - QUOTA_WINDOW,
            )
        ).one()
        return max(0, self.settings.daily_message_quota - used_count)

    def queue_messages(
        self,
        session: Session,
        kind: MessageKind,
        *,
        consultant_id: str,
        messages: Sequence[OutboundMessage],
    ) -> None:
        """Store the `messages` whose IDs are new, and notify a worker after the response.

        Call this inside `write_records`, whose lock serializes the ID and quota checks.
        Raises `ChannelUnavailableError` or `QuotaExceededError`.
        """
        existing_ids = set(
            session.exec(
                select(OutboundMessageRow.id).where(
                    OutboundMessageRow.consultant_id == consultant_id,
                    col(OutboundMessageRow.id).in_([message.id for message in messages]),
                )
            )
        )
        new_messages = [message for message in messages if message.id not in existing_ids]
        for channel in {_get_channel(message) for message in new_messages}:
            if not self.is_available(channel):
                raise ChannelUnavailableError(channel)
        remaining_count = self.get_remaining_quota(session, kind, consultant_id=consultant_id)
        if len(new_messages) > remaining_count:
            raise QuotaExceededError(
                message_count=len(new_messages), remaining_count=remaining_count
            )
        now = get_current_time()
        session.add_all(_build_row(message, kind, consultant_id, now) for message in new_messages)
        self.background_tasks.add_task(self._notify_worker)

    def _notify_worker(self) -> None:
        try:
            # Without the limit, each request holds a thread for seconds while Redis is down.
            with self.celery_app.connection_for_write(
                transport_options={"max_retries": 0}
            ) as connection:
                self.celery_app.send_task(DELIVERY_TASK_NAME, connection=connection, retry=False)
        except (BrokerError, RedisError):
            logger.warning("Redis is unavailable; the periodic task will deliver queued messages")


def _get_channel(message: OutboundMessage) -> Channel:
    return "email" if isinstance(message.content, EmailContent) else "sms"


def _build_row(
    message: OutboundMessage, kind: MessageKind, consultant_id: str, now: datetime
) -> OutboundMessageRow:
    row = OutboundMessageRow(
        consultant_id=consultant_id,
        id=message.id,
        kind=kind.name,
        channel=_get_channel(message),
        reference_id=message.reference_id,
        customer_id=message.customer_id,
        content=message.content.model_dump(),
        due_at=now,
        created_at=now,
    )
    if message.attachment:
        row.attachment_filename = message.attachment.filename
        row.attachment_media_type = message.attachment.media_type
        row.attachment_data = message.attachment.data
    return row


async def get_outbox(
    request: Request, resources: ResourcesDependency, background_tasks: BackgroundTasks
) -> Outbox:
    state = request.app.state
    has_sms_gateway = state.sms_gateway is not None
    return Outbox(resources.settings, has_sms_gateway, state.celery_app, background_tasks)


OutboxDependency = Annotated[Outbox, Depends(get_outbox)]
