from typing import Literal

from pydantic import Field

from dewbook.core.limits import MAX_LINE_COUNT
from dewbook.core.schemas import ApiModel, Identifier, Quantity, Timestamp, Uuid
from dewbook.sync.entity import SyncedRecord

MovementReason = Literal["sale", "shipment", "manual", "ticketVoid", "deliveryOrder"]
AdjustmentReason = Literal["recount", "demo", "sample", "gift", "personalUse", "damaged"]
MAX_DELTA = 1_000_000_000


class InventoryItem(SyncedRecord):
    """The settings of one SKU. Its on-hand quantity is the sum of its movements."""

    sku: Identifier
    low_threshold: Quantity = 0
    manual_order_quantity: Quantity = 0
    is_tracked: bool = True


class Movement(SyncedRecord):
    id: Uuid
    sku: Identifier
    delta: int = Field(ge=-MAX_DELTA, le=MAX_DELTA, strict=True)
    reason: MovementReason
    adjustment_reason: AdjustmentReason | None = None
    counted_quantity: Quantity | None = Field(
        default=None, description="Set by a recount, whose `delta` the server then derives."
    )
    reference_id: Identifier | None = Field(
        default=None, description="The ticket ID or the shipment number."
    )
    line_id: Uuid | None = None
    occurred_at: Timestamp


class ShipmentLine(ApiModel):
    sku: Identifier
    quantity: Quantity
    received_quantity: Quantity | None = None


class Shipment(SyncedRecord):
    """The company registers it. `applied_at` is set when it is added to the stock."""

    number: Identifier
    lines: list[ShipmentLine] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    applied_at: Timestamp | None = None
    movements: list[Movement] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
