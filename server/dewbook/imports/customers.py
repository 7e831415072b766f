"""Reads a spreadsheet of customers."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, date, datetime
from itertools import chain

from pydantic import TypeAdapter, ValidationError

from dewbook.core import limits
from dewbook.core.schemas import Address, Timestamp
from dewbook.customers.schemas import AnnualDate
from dewbook.imports.cells import parse_boolean, parse_line, parse_short_text
from dewbook.imports.contact_cells import (
    parse_email,
    parse_full_name,
    parse_notes,
    parse_phones,
    parse_postal_code,
    parse_tags,
)
from dewbook.imports.dates import DateColumn
from dewbook.imports.errors import CellError
from dewbook.imports.headers import HeaderAliases
from dewbook.imports.records import Record, describe_columns, list_cells, parse_records
from dewbook.imports.schemas import CustomerSpreadsheet, DateOrder, ImportedCustomer
from dewbook.imports.table import Table, read_table

HEADER_ALIASES = HeaderAliases(
    {
        "fullName": "full name, customer name, client name, contact name, name, customer, client",
        "firstName": "first name, given name, first, forename, fname",
        "lastName": "last name, family name, surname, last, lname",
        "phone": "phone, phones, phone number, phone no, phone value, mobile, mobile phone, "
        "mobile number, cell, cell phone, cell number, home phone, work phone, business phone, "
        "other phone, primary phone, telephone, tel",
        "email": "email, email address, email value, mail",
        "street": "street, street address, address, address line, address street, home address, "
        "home street, mailing address, apt, apartment",
        "city": "city, town, address city, home city",
        "region": "state, province, state/province, region, address region, home state, st",
        "postalCode": "zip, zip code, postal code, postcode, zip/postal code, "
        "address postal code, home postal code",
        "birthday": "birthday, birth date, date of birth, dob, bday, born",
        "anniversary": "anniversary, anniversary date, wedding anniversary, wedding date",
        "skinType": "skin type, skin",
        "tags": "tags, tag, groups, group, labels, categories, category",
        "notes": "notes, note, comments, comment, remarks",
        "isSmsOptedOut": "no texts, do not text, sms opt out",
        "createdAt": "customer since, date added, added, created, created at, profile date",
    },
    repeatable_fields=("phone", "street", "tags", "notes"),
)
DATE_FIELDS = ("birthday", "anniversary", "createdAt")
TIMESTAMP_ADAPTER: TypeAdapter[datetime] = TypeAdapter(Timestamp)
# Noon in UTC falls on the same date in nearly every time zone.
CREATED_AT_HOUR = 12


def read_customers(
    content: bytes,
    *,
    today: date,
    fields: Sequence[str] | None = None,
    date_order: DateOrder | None = None,
) -> CustomerSpreadsheet:
    """Without `fields`, each column's field is inferred from its header."""
    table = read_table(content, HEADER_ALIASES)
    fields = fields or _infer_fields(table)
    dates = {
        date_field: DateColumn(
            chain.from_iterable(
                list_cells(table, index)
                for index, field in enumerate(fields)
                if field == date_field
            ),
            default_order=date_order,
            today=today,
        )
        for date_field in DATE_FIELDS
    }
    rows, problems = parse_records(
        table, fields, lambda record: _parse_customer(record, dates, today)
    )
    questions = (
        dates[field].find_question(index) for index, field in enumerate(fields) if field in dates
    )
    return CustomerSpreadsheet(
        sheet_name=table.sheet_name,
        columns=describe_columns(table, fields),
        rows=rows,
        problems=problems,
        date_question=next(filter(None, questions), None),
    )


def _infer_fields(table: Table) -> list[str]:
    fields = HEADER_ALIASES.infer_fields(table.headers)
    # Beside a column of last names, "Name" means the first name.
    if "lastName" in fields and "firstName" not in fields:
        return ["firstName" if field == "fullName" else field for field in fields]
    return fields


def _parse_customer(record: Record, dates: dict[str, DateColumn], today: date) -> ImportedCustomer:
    first_name, last_name = _parse_name(record)
    phones = list(chain.from_iterable(record.parse_values("phone", parse_phones)))
    if len(phones) > limits.MAX_PHONE_COUNT:
        raise CellError("too_many_values", "phone")
    return ImportedCustomer(
        row_number=record.row_number,
        first_name=first_name,
        last_name=last_name,
        phones=phones,
        email=record.parse_optional("email", parse_email),
        address=_parse_address(record),
        birthday=_drop_unknown_year(
            record.parse_optional("birthday", dates["birthday"].parse_date), today
        ),
        anniversary=record.parse_optional("anniversary", dates["anniversary"].parse_date),
        skin_type=record.parse_optional("skinType", parse_line),
        is_sms_opted_out=bool(record.parse_optional("isSmsOptedOut", parse_boolean)),
        created_at=record.parse_optional(
            "createdAt", lambda text: _parse_timestamp(text, dates["createdAt"])
        ),
        tags=list(chain.from_iterable(record.parse_values("tags", parse_tags))),
        notes=list(chain.from_iterable(record.parse_values("notes", parse_notes))),
    )


def _parse_name(record: Record) -> tuple[str, str | None]:
    first_name = record.parse_optional("firstName", parse_line)
    last_name = record.parse_optional("lastName", parse_line)
    if first_name:
        return first_name, last_name
    if full_name := record.parse_optional("fullName", parse_full_name):
        return full_name
    if last_name:
        return last_name, None
    raise CellError("missing_value", "fullName")


def _parse_address(record: Record) -> Address | None:
    street = ", ".join(record.parse_values("street", parse_short_text))
    if len(street) > limits.MAX_SHORT_TEXT_LENGTH:
        raise CellError("too_long", "street", street)
    parts = {
        "street": street or None,
        "city": record.parse_optional("city", parse_line),
        "region": record.parse_optional("region", parse_line),
        "postal_code": record.parse_optional("postalCode", parse_postal_code),
    }
    return Address(**parts) if any(parts.values()) else None


def _drop_unknown_year(birthday: AnnualDate | None, today: date) -> AnnualDate | None:
    """A spreadsheet gives the current year to a birthday that was typed without one."""
    if birthday and birthday.year and birthday.year >= today.year:
        return AnnualDate(month=birthday.month, day=birthday.day)
    return birthday


def _parse_timestamp(text: str, column: DateColumn) -> datetime | None:
    if "T" in text:
        with suppress(ValidationError):
            return TIMESTAMP_ADAPTER.validate_python(text)
    parsed_date = column.parse_date(text)
    if parsed_date is None:
        return None
    if parsed_date.year is None:
        raise CellError("invalid_value")
    timestamp = datetime(
        parsed_date.year, parsed_date.month, parsed_date.day, CREATED_AT_HOUR, tzinfo=UTC
    )
    try:
        return TIMESTAMP_ADAPTER.validate_python(timestamp)
    except ValidationError as error:
        raise CellError("invalid_value") from error
