"""Parsers for the cells that describe a customer."""

import re
import unicodedata

import phonenumbers
from pydantic import ValidationError

from dewbook.core import limits
from dewbook.imports.cells import check_length, is_placeholder, parse_line, restore_digits
from dewbook.imports.errors import CellError
from dewbook.imports.schemas import ImportedNote

# Google Contacts joins values with ":::".
PHONE_SEPARATOR = re.compile(r"[;\n]|:::| or |(?<=\d{4})[,/] ?(?=[(+]|\d{3}\D?\d{3})| / ")
MAX_NATIONAL_PHONE_LENGTH = 10
EMAIL = re.compile(limits.EMAIL_PATTERN)
NAMED_EMAIL = re.compile(r"[^<>]*<([^<>]+)>")
TAG = re.compile(r' ?"((?:[^"]|"")+)"|([^,;\n]+)')
# The export starts each note with its timestamp, and indents a note's own lines of that form.
NOTE_START = re.compile(r"^\[(\d{4}-\d\d-\d\dT[\d:.]+Z)\] ", re.MULTILINE)
NOTE_START_ESCAPE = re.compile(r"(?<=\n) (?= *\[\d{4}-)")


def parse_full_name(text: str) -> tuple[str, str | None]:
    """Split "Maria Alvarez" or "Alvarez, Maria" into the first and the last name."""
    before_comma, _, after_comma = (part.strip() for part in text.partition(","))
    if before_comma and after_comma and after_comma.lower().rstrip(".") not in {"jr", "sr"}:
        return parse_line(after_comma), parse_line(before_comma)
    first_name, *other_words = text.split()
    return parse_line(first_name), parse_line(" ".join(other_words)) or None


def parse_phones(text: str) -> list[str]:
    parts = (part.strip() for part in PHONE_SEPARATOR.split(text))
    return [_parse_phone(part) for part in parts if part and not is_placeholder(part)]


def parse_email(text: str) -> str | None:
    if is_placeholder(text):
        return None
    check_length(text, limits.MAX_EMAIL_LENGTH)
    named_email = NAMED_EMAIL.fullmatch(text)
    email = (named_email[1] if named_email else text).removeprefix("mailto:").rstrip(".,;")
    if not EMAIL.fullmatch(email):
        raise CellError("invalid_value")
    return email


def parse_postal_code(text: str) -> str | None:
    """Restore the leading zeros that a ZIP or ZIP+4 code loses as a number."""
    if is_placeholder(text):
        return None
    postal_code = restore_digits(text)
    if re.fullmatch(r"\d{3,4}", postal_code):
        return postal_code.zfill(5)
    if re.fullmatch(r"\d{7,9}", postal_code):
        return f"{postal_code[:-4].zfill(5)}-{postal_code[-4:]}"
    return parse_line(postal_code)


def parse_tags(text: str) -> list[str]:
    """Commas, semicolons and line breaks separate tags, except inside quotation marks."""
    names = (
        quoted_name.replace('""', '"') or plain_name.strip()
        for quoted_name, plain_name in TAG.findall(text)
    )
    return [parse_line(name, limits.MAX_TAG_LENGTH) for name in names if name.strip()]


def parse_notes(text: str) -> list[ImportedNote]:
    undated_body, *parts = NOTE_START.split(text)
    entries = [(None, undated_body), *zip(parts[::2], parts[1::2], strict=True)]
    try:
        return [
            ImportedNote(
                body=check_length(NOTE_START_ESCAPE.sub("", body).strip(), limits.MAX_NOTE_LENGTH),
                created_at=created_at,
            )
            for created_at, body in entries
            if body.strip()
        ]
    except ValidationError as error:
        raise CellError("invalid_value") from error


def _parse_phone(text: str) -> str:
    phone = parse_line(unicodedata.normalize("NFKC", restore_digits(text)), limits.MAX_PHONE_LENGTH)
    if not any(map(str.isdigit, phone)):
        raise CellError("invalid_value")
    # A spreadsheet drops the "+" of an international number that it stores as a number.
    if phone.isdigit() and len(phone) > MAX_NATIONAL_PHONE_LENGTH and not phone.startswith("1"):
        is_international = phonenumbers.is_possible_number_string(f"+{phone}", "ZZ")
        return f"+{phone}" if is_international else phone
    return phone
