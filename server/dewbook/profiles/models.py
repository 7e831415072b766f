from typing import Any

from sqlmodel import Field

from dewbook.core.database import JSON_COLUMN, UUID_COLUMN
from dewbook.sync.models import SyncedRow


class ProfileRow(SyncedRow, table=True):
    __tablename__ = "profile"

    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    display_name: str
    email: str | None
    phone: str | None
    address: dict[str, Any] | None = Field(sa_type=JSON_COLUMN)
    default_tax_rate_ppm: int | None
    wholesale_discount_ppm: int
    is_follow_up_enabled: bool
    is_low_stock_alert_enabled: bool
    is_web_order_alert_enabled: bool
    is_birthday_alert_enabled: bool
    is_anniversary_alert_enabled: bool
    is_reminder_alert_enabled: bool
