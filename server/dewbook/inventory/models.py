from datetime import datetime
from typing import Any

from sqlmodel import Field

from dewbook.core.database import JSON_COLUMN, TIMESTAMP_COLUMN, UUID_COLUMN
from dewbook.sync.models import SyncedRow, create_owner_indexes


class InventoryItemRow(SyncedRow, table=True):
    __tablename__ = "inventory_item"
    __table_args__ = create_owner_indexes("version")

    sku: str = Field(primary_key=True)
    low_threshold: int
    manual_order_quantity: int
    is_tracked: bool


class MovementRow(SyncedRow, table=True):
    __tablename__ = "movement"
    __table_args__ = create_owner_indexes("version", "sku", "reference_id")

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    sku: str
    delta: int
    reason: str
    adjustment_reason: str | None
    counted_quantity: int | None
    reference_id: str | None
    line_id: str | None = Field(sa_type=UUID_COLUMN)
    occurred_at: datetime = Field(sa_type=TIMESTAMP_COLUMN)


class ShipmentRow(SyncedRow, table=True):
    __tablename__ = "shipment"
    __table_args__ = create_owner_indexes("version")

    number: str = Field(primary_key=True)
    lines: list[dict[str, Any]] = Field(sa_type=JSON_COLUMN)
    applied_at: datetime | None = Field(sa_type=TIMESTAMP_COLUMN)
