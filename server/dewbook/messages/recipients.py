"""Resolves a recipient's address, or the reason to skip the recipient."""

from collections.abc import Collection

from dewbook.core.phone_numbers import normalize_phone_number
from dewbook.customers.schemas import Customer
from dewbook.outbound.schemas import Channel, SkipCode


def find_address(customer: Customer, channel: Channel, phone_region: str) -> str | None:
    """Return the email address, or the first complete phone number in E.164 format."""
    if channel == "email":
        return customer.email
    numbers = (normalize_phone_number(phone, phone_region) for phone in customer.phones)
    return next(filter(None, numbers), None)


def find_skip_code(
    customer: Customer | None,
    channel: Channel,
    address: str | None,
    unsubscribed_addresses: Collection[str],
) -> SkipCode | None:
    if customer is None:
        return "customer_deleted"
    if channel == "sms" and customer.is_sms_opted_out:
        return "sms_opted_out"
    if address is None:
        return "no_address"
    return "unsubscribed" if address in unsubscribed_addresses else None
