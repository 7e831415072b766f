"""What a domain hands to the outbox, and what it gets back."""

from dataclasses import dataclass
from typing import Literal

from pydantic import BaseModel

Channel = Literal["email", "sms"]
FailureCode = Literal[
    "invalid_address", "address_refused", "message_refused", "service_unavailable", "unconfirmed"
]
SkipCode = Literal["customer_deleted", "no_address", "unsubscribed", "sms_opted_out"]


class EmailContent(BaseModel):
    """Names and the subject may hold any text. `html` must already be escaped."""

    to_address: str
    to_name: str
    sender_name: str
    reply_to_address: str | None
    subject: str
    text: str
    html: str | None = None
    unsubscribe_url: str | None = None


class SmsContent(BaseModel):
    # In E.164 format.
    phone_number: str
    text: str


@dataclass(frozen=True)
class Attachment:
    filename: str
    media_type: str
    data: bytes


@dataclass(frozen=True)
class OutboundMessage:
    """One message to one recipient."""

    # A UUID. Queuing the same ID again has no effect.
    id: str
    # The ID of the record that shows the result, such as a ticket.
    reference_id: str
    customer_id: str
    content: EmailContent | SmsContent
    attachment: Attachment | None = None


@dataclass(frozen=True)
class DeliveryResult:
    message_id: str
    reference_id: str
    customer_id: str
    status: Literal["sent", "failed", "skipped"]
    error_code: FailureCode | SkipCode | None = None
