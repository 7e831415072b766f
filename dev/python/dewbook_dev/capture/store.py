"""Mail and texts that the stand-ins received. Redis shares them between dev processes."""

from base64 import b64encode
from datetime import timedelta
from email import message_from_bytes, policy
from typing import Literal

from pydantic import Field

from dewbook.core.clock import get_current_time
from dewbook.core.resources import Resources
from dewbook.core.schemas import ApiModel, Timestamp

MAX_MESSAGE_COUNT = 2000
RETENTION = timedelta(days=1)


class CapturedAttachment(ApiModel):
    filename: str
    media_type: str
    base64_data: str


class CapturedMessage(ApiModel):
    channel: Literal["email", "sms"]
    # The SMTP envelope's recipients, or the phone number.
    recipients: list[str]
    received_at: Timestamp
    text: str
    html: str | None = None
    # Decoded values, by header name.
    headers: dict[str, str] = Field(default_factory=dict)
    attachments: list[CapturedAttachment] = Field(default_factory=list)


def parse_email(recipients: list[str], source: bytes) -> CapturedMessage:
    email = message_from_bytes(source, policy=policy.default)
    text_part, html_part = email.get_body(("plain",)), email.get_body(("html",))
    return CapturedMessage(
        channel="email",
        recipients=recipients,
        received_at=get_current_time(),
        text=text_part.get_content().replace("\r\n", "\n") if text_part else "",
        html=html_part.get_content() if html_part else None,
        headers={name: str(value) for name, value in email.items()},
        attachments=[
            CapturedAttachment(
                filename=part.get_filename() or "",
                media_type=part.get_content_type(),
                base64_data=b64encode(part.get_content()).decode(),
            )
            for part in email.iter_attachments()
        ],
    )


class CaptureStore:
    def __init__(self, resources: Resources) -> None:
        self._redis = resources.redis
        self._key = f"{resources.settings.redis_key_prefix}:captured"

    def add_message(self, message: CapturedMessage) -> None:
        with self._redis.pipeline() as pipeline:
            pipeline.lpush(self._key, message.model_dump_json())
            pipeline.ltrim(self._key, 0, MAX_MESSAGE_COUNT - 1)
            pipeline.expire(self._key, RETENTION)
            pipeline.execute()

    def list_messages(self, recipient: str | None = None) -> list[CapturedMessage]:
        """Return the messages to `recipient`, or all of them, newest first."""
        messages = map(CapturedMessage.model_validate_json, self._redis.lrange(self._key, 0, -1))
        return [message for message in messages if recipient in (None, *message.recipients)]
