"""Turns the bytes of a CSV or .xlsx file into rows of text."""

import csv
import re
import unicodedata
import warnings
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from io import BytesIO, StringIO
from itertools import islice
from typing import Any
from zipfile import ZipFile

from charset_normalizer import from_bytes
from openpyxl import load_workbook

from dewbook.core.limits import MAX_IMPORT_BYTES, MAX_IMPORT_COLUMN_COUNT
from dewbook.imports.errors import RowLimitError, SpreadsheetError

ZIP_SIGNATURE = b"PK\x03\x04"
# An .xls file, or an encrypted .xlsx file.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# "utf_16" needs a byte order mark. Without one, a short file of any encoding can pass as UTF-16.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
MAX_UNCOMPRESSED_BYTES = 10 * MAX_IMPORT_BYTES
MAX_WORKSHEET_ROW_NUMBER = 1_048_576

# Control characters other than tab and newline, and invisible formatting characters.
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\u200b\u200e\u200f\u202a-\u202e\ufeff]")
# An export writes an apostrophe before text that a spreadsheet would evaluate.
FORMULA_ESCAPE = re.compile(r"^'(?='*[=+\-@\t\r])")
# Other programs write ="02134" to keep a leading zero.
TEXT_FORMULA = re.compile(r'="([^"]*)"')

csv.field_size_limit(MAX_IMPORT_BYTES)
# openpyxl warns about styles and extensions that it skips; only cell values are read here.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Sheet:
    """A worksheet, or a text file split at one delimiter."""

    name: str | None
    is_delimited: bool
    iterate_rows: Callable[[], Iterator[Row]]


def open_sheets(content: bytes) -> list[Sheet]:
    """Return the sheets that may hold the table. Their rows are read on demand."""
    check_file_size(len(content))
    if content.startswith(OLE_SIGNATURE):
        raise SpreadsheetError(
            "The file is an .xls or password-protected workbook; save it as .xlsx or CSV",
            code="unsupported_format",
        )
    if content.startswith(ZIP_SIGNATURE):
        return _open_worksheets(content)
    text = _decode_text(content)
    return [
        Sheet(None, True, partial(_iterate_text_rows, text, delimiter)) for delimiter in DELIMITERS
    ]


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_IMPORT_BYTES:
        raise SpreadsheetError(
            f"The file exceeds the limit of {MAX_IMPORT_BYTES // 2**20} MB", code="file_too_large"
        )


def _decode_text(content: bytes) -> str:
    # The library scores samples as prose, which a table is not. With one minimal sample and a
    # `threshold` that only control characters reach, the encoding that decodes all bytes wins.
    match = from_bytes(
        content,
        cp_isolation=ENCODINGS,
        steps=1,
        chunk_size=4,
        threshold=3.0,
        preemptive_behaviour=False,
        enable_fallback=False,
    ).best()
    if match is None:
        raise SpreadsheetError(
            "The file is neither an .xlsx workbook nor text in UTF-8, Windows-1252 or UTF-16 "
            "with a byte order mark"
        )
    return str(match)


def _iterate_text_rows(text: str, delimiter: str) -> Iterator[Row]:
    # Without `strict`, an unclosed quote would silently absorb all later rows.
    reader = csv.reader(
        StringIO(text, None), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if row_number > MAX_WORKSHEET_ROW_NUMBER:
                raise RowLimitError
            if any(cells):
                yield _build_row(row_number, cells)
    except csv.Error as error:
        raise SpreadsheetError(
            f"Row {row_number + 1} has an unbalanced quotation mark",
            code="unbalanced_quote",
            field=f"rows.{row_number + 1}",
        ) from error


def _open_worksheets(content: bytes) -> list[Sheet]:
    # openpyxl has no common base class for the errors that a damaged workbook causes.
    try:
        uncompressed_bytes = sum(entry.file_size for entry in ZipFile(BytesIO(content)).infolist())
        if uncompressed_bytes > MAX_UNCOMPRESSED_BYTES:
            raise SpreadsheetError(
                f"The workbook exceeds {MAX_UNCOMPRESSED_BYTES // 2**20} MB when uncompressed",
                code="file_too_large",
            )
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True)
    except SpreadsheetError:
        raise
    except Exception as error:
        raise SpreadsheetError("The file is not a valid .xlsx workbook") from error
    worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    return [
        Sheet(
            worksheet.title if len(worksheets) > 1 else None,
            False,
            partial(_iterate_worksheet_rows, worksheet),
        )
        for worksheet in worksheets
    ]


def _iterate_worksheet_rows(worksheet: Any) -> Iterator[Row]:
    # Some programs store wrong dimensions, which would truncate the rows.
    worksheet.reset_dimensions()
    try:
        for row_number, cells in enumerate(
            worksheet.iter_rows(max_row=MAX_WORKSHEET_ROW_NUMBER), 1
        ):
            if any(cell.value is not None for cell in cells):
                yield _build_row(row_number, map(_format_cell, cells))
    except Exception as error:
        raise SpreadsheetError(f"The sheet {worksheet.title!r} is damaged") from error


def _format_cell(cell: Any) -> str:
    value = cell.value
    if isinstance(value, datetime):
        # Excel adds the current year to a date typed without one, and hides it in the format.
        number_format = cell.number_format.lower()
        is_year_hidden = "d" in number_format and "y" not in number_format
        return value.strftime("%b %d") if is_year_hidden else value.date().isoformat()
    if isinstance(value, float):
        # Excel shows 15 significant digits; the rest is binary rounding error.
        return f"{value:.15g}"
    if isinstance(value, int) and re.fullmatch("0+", cell.number_format):
        return str(value).zfill(len(cell.number_format))
    return "" if value is None else str(value)


def _build_row(row_number: int, texts: Iterable[str]) -> Row:
    """Past the column limit only the first value is kept, which is enough to refuse the file."""
    remaining_texts = iter(texts)
    cells = [
        *islice(remaining_texts, MAX_IMPORT_COLUMN_COUNT),
        *islice(filter(None, remaining_texts), 1),
    ]
    return Row(row_number, [text and _clean_text(text) for text in cells])


def _clean_text(text: str) -> str:
    text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).strip()
    text_formula = TEXT_FORMULA.fullmatch(text)
    return text_formula[1] if text_formula else FORMULA_ESCAPE.sub("", text)
