from datetime import date
from typing import Literal

from pydantic import Field

from dewbook.core.limits import MAX_LINE_COUNT
from dewbook.core.schemas import (
    AmountCents,
    ApiModel,
    FullName,
    Identifier,
    Name,
    Quantity,
    RatePpm,
    ShortText,
    Timestamp,
    TotalCents,
    Uuid,
)
from dewbook.inventory.schemas import Movement
from dewbook.sync.entity import SyncedRecord

MAX_ATTEMPT = 1000

PaymentMethod = Literal["cash", "card", "check", "other"]


class TicketLine(ApiModel):
    """The product's name, shade and cost are copies from the time of sale."""

    id: Uuid
    sku: Identifier
    name: ShortText
    shade: Name | None = None
    quantity: Quantity = Field(ge=1)
    backordered_quantity: Quantity = 0
    unit_price_cents: AmountCents
    unit_cost_cents: AmountCents = 0


class Ticket(SyncedRecord):
    id: Uuid
    remote_id: Identifier | None = None
    number: Identifier
    customer_id: Uuid
    customer_name: FullName
    status: Literal["draft", "completed", "voided"]
    source: Literal["app", "webSite"] = "app"
    lines: list[TicketLine] = Field(max_length=MAX_LINE_COUNT)
    subtotal_cents: TotalCents
    discount_cents: TotalCents = 0
    discount_rate_ppm: RatePpm | None = Field(
        default=None, description="Set when the discount was entered as a percentage."
    )
    tax_rate_ppm: RatePpm = 0
    tax_cents: TotalCents = 0
    shipping_cents: AmountCents = 0
    total_cents: TotalCents
    payment_method: Literal[PaymentMethod, "later"] | None = None
    payment_note: ShortText | None = None
    sale_date: date = Field(description="The consultant's local date.")
    created_at: Timestamp
    completed_at: Timestamp | None = None
    completion_id: Uuid | None = Field(
        default=None, description="Distinguishes completions of one draft on several devices."
    )
    voided_at: Timestamp | None = None
    movements: list[Movement] = Field(default_factory=list, max_length=10 * MAX_LINE_COUNT)

    # The server owns the remaining fields and ignores pushed values, except in
    # `recover_delivery_state`.
    delivery_order_status: Literal["none", "submitted", "accepted", "rejected"] = "none"
    delivery_attempt_count: int = Field(default=0, ge=0, le=MAX_ATTEMPT)
    delivery_rejection_reason: ShortText | None = None
    invoice_email_status: Literal["none", "sending", "sent", "failed"] = "none"
    invoice_email_attempt_count: int = 0


SERVER_OWNED_FIELDS = (
    "delivery_order_status",
    "delivery_attempt_count",
    "delivery_rejection_reason",
    "invoice_email_status",
    "invoice_email_attempt_count",
)
