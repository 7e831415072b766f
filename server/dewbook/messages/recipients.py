"""Decides where a customer is reached, or why she is skipped."""

from collections.abc import Collection

import phonenumbers

from dewbook.customers.schemas import Customer
from dewbook.outbound.schemas import Channel, SkipCode


def find_address(customer: Customer, channel: Channel, phone_region: str) -> str | None:
    """Return her email address, or her first complete phone number in E.164 format."""
    if channel == "email":
        return customer.email
    numbers = (_normalize_phone_number(phone, phone_region) for phone in customer.phones)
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


def _normalize_phone_number(text: str, phone_region: str) -> str | None:
    try:
        number = phonenumbers.parse(text, phone_region)
    except phonenumbers.NumberParseException:
        return None
    possibility = phonenumbers.is_possible_number_with_reason(number)
    if possibility != phonenumbers.ValidationResult.IS_POSSIBLE:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
