from dewbook.core.schemas import Address, Email, FullName, Phone, RatePpm, Uuid
from dewbook.sync.entity import SyncedRecord


class Profile(SyncedRecord):
    """The consultant's contact details and settings. `id` is the consultant ID."""

    id: Uuid
    display_name: FullName
    email: Email | None = None
    phone: Phone | None = None
    address: Address | None = None
    # Null until the consultant sets it, which distinguishes a new account from a rate of 0.
    default_tax_rate_ppm: RatePpm | None = None
    wholesale_discount_ppm: RatePpm = 500_000
    is_follow_up_enabled: bool = True
    is_low_stock_alert_enabled: bool = True
    is_web_order_alert_enabled: bool = True
    is_birthday_alert_enabled: bool = True
    is_anniversary_alert_enabled: bool = True
    is_reminder_alert_enabled: bool = True
