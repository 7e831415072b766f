"""Finds the table in a file: its sheet, its header row and its data rows."""

import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from dewbook.core.limits import MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT
from dewbook.imports.errors import RowLimitError, SpreadsheetError
from dewbook.imports.headers import HeaderAliases
from dewbook.imports.rows import Row, Sheet
from dewbook.imports.sheets import open_sheets

MAX_HEADER_ROW_INDEX = 30
# Skipped rows count here, so that a file of nothing else is also refused quickly.
MAX_SCANNED_ROW_COUNT = 3 * MAX_IMPORT_ROW_COUNT
TOTAL_LABEL = re.compile(r"(grand |sub ?)?totals?:?", re.IGNORECASE)
AMOUNT = re.compile(r"[-$\d.,\s]+(?: [a-z]+)?")
DATA_CHARACTERS = re.compile(r"@|\d{2}")
WORD_CHARACTER = re.compile(r"[^\W_]")


@dataclass(frozen=True)
class Table:
    sheet_name: str | None
    headers: list[str]
    rows: list[Row]


def read_table(content: bytes, aliases: HeaderAliases) -> Table:
    """The header is the row, among the first of each sheet, that names the most known fields."""
    sheets = open_sheets(content)
    candidates = [(sheet, row) for sheet in sheets for row in _read_first_rows(sheet)]
    if not candidates:
        # Reading without suppressing errors reports the cause when the first row is damaged.
        for sheet in sheets:
            next(sheet.iterate_rows(), None)
        raise _create_empty_file_error()
    sheet, first_row = max(candidates, key=lambda candidate: _score_header(candidate[1], aliases))
    has_header = aliases.count_matches(first_row.cells) > 0 or not any(
        DATA_CHARACTERS.search(cell) for cell in first_row.cells
    )
    # The first `first_row.number` rows include every title row and the header.
    if sheet.count_rows and sheet.count_rows() - first_row.number > MAX_IMPORT_ROW_COUNT:
        raise RowLimitError
    rows = list(islice(_iterate_data_rows(sheet, first_row, has_header), MAX_IMPORT_ROW_COUNT + 1))
    if not rows:
        raise _create_empty_file_error()
    if len(rows) > MAX_IMPORT_ROW_COUNT:
        raise RowLimitError
    if any(len(row.cells) > MAX_IMPORT_COLUMN_COUNT for row in [first_row, *rows]):
        raise SpreadsheetError(
            f"The file exceeds the limit of {MAX_IMPORT_COLUMN_COUNT} columns",
            code="too_many_columns",
        )

    headers = first_row.cells if has_header else []
    # In delimited text, cells beyond the header mean that a value contains the delimiter.
    if not (has_header and sheet.is_delimited):
        headers = headers + [""] * (max(len(row.cells) for row in rows) - len(headers))
    return Table(sheet.name, headers, rows)


def _score_header(row: Row, aliases: HeaderAliases) -> tuple[int, bool]:
    """Without known headers, the first row with several values outranks a title."""
    value_count = sum(map(bool, row.cells))
    match_count = aliases.count_matches(row.cells)
    # One known word among other values can be data, such as the tag "Customer".
    is_false_positive = match_count == 1 and value_count > 1
    return 0 if is_false_positive else match_count, value_count > 1


def _read_first_rows(sheet: Sheet) -> list[Row]:
    """Stop at an error, which is expected when `sheet` uses the wrong delimiter."""
    rows = []
    with suppress(SpreadsheetError):
        for row in filter(_has_content, islice(sheet.iterate_rows(), MAX_HEADER_ROW_INDEX)):
            rows.append(row)
    return rows


def _iterate_data_rows(sheet: Sheet, first_row: Row, has_header: bool) -> Iterator[Row]:
    for row_index, row in enumerate(sheet.iterate_rows()):
        if row_index > MAX_SCANNED_ROW_COUNT:
            raise RowLimitError
        is_header = has_header and row.cells == first_row.cells
        is_data = _has_content(row) and not is_header and not _is_total(row)
        if is_data and row.number >= first_row.number:
            yield row


def _is_total(row: Row) -> bool:
    label, *values = filter(None, row.cells)
    return bool(TOTAL_LABEL.fullmatch(label)) and all(map(AMOUNT.fullmatch, values))


def _has_content(row: Row) -> bool:
    """False for an empty row and for a ruler such as "-----"."""
    return any(map(WORD_CHARACTER.search, row.cells))


def _create_empty_file_error() -> SpreadsheetError:
    return SpreadsheetError("The file has no data rows", code="empty_file")
