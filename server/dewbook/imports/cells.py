"""Parsers for one non-empty cell. Each raises `CellError` for an invalid value."""

import re
import unicodedata
from decimal import Decimal

from dewbook.core import limits
from dewbook.imports.errors import CellError

PLACEHOLDER = re.compile(r"[-\u2013\u2014?.]+|n/?a|none|null|nan|unknown", re.IGNORECASE)
TRUE_WORDS = {"yes", "y", "true", "t", "1", "x", "on", "✓", "active"}
FALSE_WORDS = {"no", "n", "false", "f", "0", "off", "inactive", "discontinued"}

SCIENTIFIC_NUMBER = re.compile(r"(\d)(?:[.,](\d+))?e\+?(\d\d?)", re.IGNORECASE)
WHOLE_NUMBER = re.compile(r"(\d+|[1-9]\d{0,2}(?:[,\xa0\u202f]\d{3})+)(?:[.,]0{1,2})?")
NUMBER_UNITS = re.compile(r"^(?:us\$|\$|usd)|(?:\$|usd|pcs?|pieces?|units?|ea|each)\.?$|[\s']")
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}\.\d{3}")
DECIMAL_POINT_NUMBER = re.compile(r"(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d*)?|\.\d+")
DECIMAL_COMMA_NUMBER = re.compile(r"(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+),\d+")
MAX_NUMBER_LENGTH = 30


def is_placeholder(text: str) -> bool:
    return PLACEHOLDER.fullmatch(text) is not None


def check_length(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise CellError("too_long")
    return text


def parse_line(text: str, max_length: int = limits.MAX_NAME_LENGTH) -> str:
    """Replace the line breaks, tabs and no-break spaces of a single-line value with spaces."""
    return check_length(re.sub(r"[\n\t\xa0\u202f]+", " ", text), max_length)


def parse_short_text(text: str) -> str:
    return parse_line(text, limits.MAX_SHORT_TEXT_LENGTH)


def restore_digits(text: str) -> str:
    """Undo a spreadsheet's number formatting of a phone number, ZIP code or item number."""
    if scientific := SCIENTIFIC_NUMBER.fullmatch(text):
        digits = scientific[1] + (scientific[2] or "")
        if len(digits) != int(scientific[3]) + 1:
            raise CellError("rounded_number")
        return digits
    whole = WHOLE_NUMBER.fullmatch(text)
    return re.sub(r"\D", "", unicodedata.normalize("NFKC", whole[1])) if whole else text


def parse_sku(text: str) -> str | None:
    if is_placeholder(text):
        return None
    # "1E5" is a possible item number, whereas a spreadsheet writes "1E+05".
    is_literal = "e" in text.lower() and "+" not in text
    return parse_line(text if is_literal else restore_digits(text), limits.MAX_IDENTIFIER_LENGTH)


def parse_boolean(text: str) -> bool | None:
    word = text.casefold().rstrip(".")
    if word in TRUE_WORDS or word in FALSE_WORDS:
        return word in TRUE_WORDS
    if is_placeholder(text):
        return None
    raise CellError("invalid_value")


def parse_quantity(text: str) -> int | None:
    return _parse_scaled_number(text, scale=1, maximum=limits.MAX_QUANTITY)


def parse_amount_cents(text: str) -> int | None:
    return _parse_scaled_number(text, scale=100, maximum=limits.MAX_AMOUNT_CENTS)


def _parse_scaled_number(text: str, *, scale: int, maximum: int) -> int | None:
    if is_placeholder(text):
        return None
    if len(text) > MAX_NUMBER_LENGTH:
        raise CellError("invalid_value")
    number_text = NUMBER_UNITS.sub("", unicodedata.normalize("NFKC", text).lower())
    if AMBIGUOUS_NUMBER.fullmatch(number_text):
        raise CellError("ambiguous_number")
    if SCIENTIFIC_NUMBER.fullmatch(number_text):
        value = Decimal(number_text.replace(",", ".")) * scale
    elif DECIMAL_POINT_NUMBER.fullmatch(number_text):
        value = Decimal(number_text.replace(",", "")) * scale
    elif DECIMAL_COMMA_NUMBER.fullmatch(number_text):
        value = Decimal(number_text.replace(".", "").replace(",", ".")) * scale
    else:
        raise CellError("invalid_value")
    if value > maximum:
        raise CellError("out_of_range")
    if value != int(value):
        raise CellError("invalid_value")
    return int(value)
