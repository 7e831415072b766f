import re
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, model_validator

from dewbook.core import limits
from dewbook.core.schemas import ApiModel, ShortText, Timestamp, Uuid, constrain_text
from dewbook.outbound.schemas import Channel, FailureCode, SkipCode
from dewbook.sync.entity import SyncedRecord

# "device": the server has no SMS gateway, so the consultant's phone opens each text.
DeliveryMethod = Literal["server", "device"]
Body = Annotated[str, constrain_text(limits.MAX_EMAIL_BODY_LENGTH)]
CustomerIds = Annotated[
    list[Uuid],
    Field(min_length=1, max_length=limits.MAX_RECIPIENT_COUNT),
    AfterValidator(lambda customer_ids: list(dict.fromkeys(customer_ids))),
]


def check_template(text: str) -> str:
    if not text.strip():
        raise ValueError("The text is blank")
    if set(re.findall(limits.PLACEHOLDER_PATTERN, text)) - {limits.FIRST_NAME_PLACEHOLDER}:
        raise ValueError(f"The only supported placeholder is {limits.FIRST_NAME_PLACEHOLDER}")
    return text


class MessageRecipient(ApiModel):
    """Holds no name or address, so that deleting a customer erases them."""

    customer_id: Uuid
    status: Literal["queued", "sent", "opened", "failed", "skipped"] = Field(
        description="`opened`: the phone showed the text but cannot tell whether it was sent."
    )
    error_code: FailureCode | SkipCode | Literal["skipped_by_sender"] | None = None
    retry_count: int = Field(default=0, ge=0, le=limits.MAX_QUANTITY)


class MessageSend(SyncedRecord):
    id: Uuid
    channel: Channel
    delivery_method: DeliveryMethod
    subject: ShortText | None = None
    body: Body
    recipients: list[MessageRecipient] = Field(min_length=1, max_length=limits.MAX_RECIPIENT_COUNT)
    created_at: Timestamp


class CheckRequest(ApiModel):
    channel: Channel
    customer_ids: CustomerIds


class CheckedRecipient(ApiModel):
    customer_id: Uuid
    address: str | None = Field(description="An email address or E.164 number; null if skipped.")
    skip_code: SkipCode | None


class CheckResponse(ApiModel):
    delivery_method: DeliveryMethod
    remaining_quota: int
    recipients: list[CheckedRecipient]


class SendRequest(CheckRequest):
    id: Uuid = Field(description="A repeated ID returns the existing send and sends nothing.")
    subject: Annotated[ShortText, AfterValidator(check_template)] | None = None
    body: Annotated[Body, AfterValidator(check_template)]

    @model_validator(mode="after")
    def check_channel_rules(self) -> Self:
        if (self.subject is None) == (self.channel == "email"):
            raise ValueError("subject is required for email and not allowed for sms")
        if self.channel == "sms" and len(self.body) > limits.MAX_SMS_BODY_LENGTH:
            raise ValueError(f"body exceeds {limits.MAX_SMS_BODY_LENGTH} characters for sms")
        return self
