from datetime import date
from typing import Literal, Self

from pydantic import Field, model_validator

from dewbook.core.schemas import (
    Address,
    ApiModel,
    ShortText,
    Timestamp,
    TotalCents,
    Uuid,
)
from dewbook.tickets.attempts import TicketAttempt
from dewbook.tickets.schemas import PaymentMethod

DeliveryOrderStatus = Literal["submitted", "accepted", "rejected"]


class ConfirmedAddress(Address):
    """The address that the consultant confirmed. The customer's may have changed since."""


class DeliveryOrderRequest(TicketAttempt):
    total_cents: TotalCents = Field(description="The total that the consultant confirmed.")
    address: ConfirmedAddress | None = Field(
        default=None, description="Defaults to the customer's address."
    )
    sale_date: date = Field(description="The consultant's local date. Applies to a draft.")
    payment_method: Literal[PaymentMethod, "later"] = Field(
        default="later", description="Pays the unpaid amount when the ticket is a draft."
    )
    payment_note: ShortText | None = None


class DeliveryRecipient(ApiModel):
    name: str
    address: Address
    phone: str | None
    email: str | None


class DeliveryOrderLine(ApiModel):
    sku: str
    name: str
    shade: str | None
    quantity: int
    unit_price_cents: int


class DeliveryOrder(ApiModel):
    """`recipient` and `lines` are copies from the time of submission."""

    id: Uuid
    ticket_id: Uuid
    ticket_number: str
    attempt: int
    status: DeliveryOrderStatus
    rejection_reason: str | None = None
    recipient: DeliveryRecipient | None = Field(
        description="Null once the customer is deleted, or when a restore lost the address."
    )
    lines: list[DeliveryOrderLine]
    total_cents: int
    submitted_at: Timestamp
    decided_at: Timestamp | None = None


class CompanyDeliveryOrder(DeliveryOrder):
    company_account_id: str


class DeliveryDecision(ApiModel):
    status: Literal["accepted", "rejected"]
    reason: ShortText | None = Field(
        default=None, description="Required for a rejection. The consultant sees it."
    )

    @model_validator(mode="after")
    def check_reason_exists(self) -> Self:
        if self.status == "rejected" and not (self.reason or "").strip():
            raise ValueError("reason is required when status is 'rejected'")
        return self
