from collections.abc import Callable, Sequence
from typing import Annotated, Generic, Self, TypeVar

from pydantic import AfterValidator, ConfigDict, Field

from dewbook.auth.passwords import validate_password_hash
from dewbook.auth.schemas import Password
from dewbook.catalog.schemas import Product
from dewbook.core.limits import MAX_COMPANY_BATCH_SIZE, MAX_LINE_COUNT
from dewbook.core.schemas import ApiModel, Email, FullName, Identifier, Quantity, constrain_text
from dewbook.customers.schemas import Customer
from dewbook.inventory.schemas import InventoryItem, Movement, Shipment
from dewbook.payments.schemas import Payment
from dewbook.sync.schemas import PullProgress, Tombstone
from dewbook.tickets.schemas import Ticket

ItemT = TypeVar("ItemT")

PasswordHash = Annotated[str, constrain_text(512), AfterValidator(validate_password_hash)]


class CompanyInput(ApiModel):
    """Refuses an unknown field, because ignoring a misspelled one would lose its value."""

    model_config = ConfigDict(extra="forbid")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_after: str | None = Field(description="The next page's `after`. Null on the last page.")

    @classmethod
    def build_page(
        cls, items: Sequence[ItemT], *, limit: int, get_key: Callable[[ItemT], str]
    ) -> Self:
        """`items` is the result of a query for `limit + 1` rows."""
        next_after = get_key(items[limit - 1]) if len(items) > limit else None
        return cls(items=list(items[:limit]), next_after=next_after)


class ConsultantInput(CompanyInput):
    """An omitted field keeps its value. A new account needs `displayName` and a password."""

    display_name: FullName | None = None
    email: Email | None = None
    password: Password | None = None
    password_hash: PasswordHash | None = Field(
        default=None, description="An Argon2 hash in PHC format, instead of `password`."
    )
    is_active: bool | None = Field(default=None, strict=True)


class ConsultantSummary(ApiModel):
    company_account_id: str
    display_name: str
    email: str | None
    is_active: bool
    cursor: str = Field(description="Equals the last pull's cursor unless a record changed.")


class ProductInput(CompanyInput, Product):
    """Replaces the whole product, so an omitted field takes its default."""


class ProductBatch(CompanyInput):
    products: list[ProductInput] = Field(max_length=MAX_COMPANY_BATCH_SIZE)


class ProductBatchResult(ApiModel):
    changed_count: int


class OrderedLine(CompanyInput):
    sku: Identifier
    quantity: Quantity = Field(ge=1)


class ShipmentInput(CompanyInput):
    lines: list[OrderedLine] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class CompanyRecords(ApiModel):
    customer: list[Customer]
    inventory_item: list[InventoryItem]
    movement: list[Movement]
    shipment: list[Shipment]
    ticket: list[Ticket]
    payment: list[Payment]


class CompanyPullResponse(PullProgress):
    records: CompanyRecords
    tombstones: list[Tombstone]
