from typing import Annotated, Literal

from pydantic import Field

from dewbook.company.schemas import CompanyInput, OrderedLine
from dewbook.core.limits import MAX_LINE_COUNT
from dewbook.core.schemas import (
    Address,
    AmountCents,
    ApiModel,
    Email,
    Identifier,
    Name,
    Phone,
    RatePpm,
    TotalCents,
    ZonedTimestamp,
    constrain_text,
)
from dewbook.tickets.schemas import PaymentMethod


class AddressInput(CompanyInput, Address):
    pass


class WebOrderCustomer(CompanyInput):
    remote_id: Identifier | None = None
    first_name: Name
    last_name: Name | None = None
    email: Email | None = None
    phone: Phone | None = None
    address: AddressInput | None = None


class WebOrderLine(OrderedLine):
    unit_price_cents: AmountCents


class WebOrderPayment(CompanyInput):
    method: PaymentMethod
    amount_cents: TotalCents = Field(ge=1)


class WebOrder(CompanyInput):
    order_number: Annotated[str, constrain_text(20)] = Field(
        description="The ticket's number is `W-` followed by this value."
    )
    placed_at: ZonedTimestamp = Field(description="Its UTC offset determines the draft's date.")
    customer: WebOrderCustomer
    lines: list[WebOrderLine] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    discount_cents: TotalCents = 0
    tax_cents: TotalCents = 0
    tax_rate_ppm: RatePpm | None = Field(
        default=None, description="Defaults to the rate that `taxCents` implies."
    )
    shipping_cents: AmountCents = 0
    total_cents: TotalCents
    payment: WebOrderPayment | None = Field(default=None, description="Null when unpaid.")


class WebOrderResult(ApiModel):
    status: Literal["created", "repeated"]
    ticket_id: str
    customer_id: str | None = Field(description="Null when the draft was deleted.")
