"""The app's `domain/trackingNumber.ts` normalizes numbers by the same rules."""

import re

# Android prefixes GS1 data with a symbology identifier such as "]C1".
SYMBOLOGY_IDENTIFIER = re.compile(r"^\s*\][A-Za-z]\d", re.ASCII)
# The separator shows where the ZIP code ends, which its digits alone may not.
SEPARATED_ROUTING_PREFIX = re.compile(r"^\x1d?420\d{5}(?:\d{4})?\x1d(?=\d)", re.ASCII)
IGNORED_CHARACTERS = re.compile(r"[\x00-\x20\x7f\xa0\u200b-\u200f\u202a-\u202f]")

# Group 1 is the printed number. USPS precedes FedEx, because both have 34-digit barcodes.
CARRIER_PATTERNS = [
    r"(1Z[0-9A-Z]{16})",  # UPS
    r"(?:420\d{5}(?:\d{4})?)?(9[1-5]\d{20}(?:\d{4})?)",  # USPS
    r"(?:\d{22})?(\d{12})",  # FedEx
    r"(?:96\d{5})?(\d{15})",  # FedEx
    r"3\d{15}(\d{12})\d{4}",  # FedEx
]


def normalize_tracking_number(text: str) -> str:
    """Return a carrier's printed number, else `text` in upper case without spaces.

    The result is empty when `text` has only spaces and control characters.
    """
    for pattern in (SYMBOLOGY_IDENTIFIER, SEPARATED_ROUTING_PREFIX, IGNORED_CHARACTERS):
        text = pattern.sub("", text)
    text = text.upper()
    for carrier_pattern in CARRIER_PATTERNS:
        if match := re.fullmatch(carrier_pattern, text.replace("-", ""), re.ASCII):
            return match[1]
    return text
