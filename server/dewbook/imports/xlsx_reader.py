"""Reads the visible worksheets of an .xlsx workbook."""

import re
import warnings
from collections.abc import Iterator
from datetime import datetime
from functools import partial
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl.reader.excel import ExcelReader

from dewbook.core.limits import MAX_IMPORT_BYTES
from dewbook.imports.errors import SpreadsheetError
from dewbook.imports.rows import MAX_ROW_NUMBER, Row, Sheet, build_row

MAX_UNCOMPRESSED_BYTES = 10 * MAX_IMPORT_BYTES
# A stored value or an inline string. A cell that is only formatted has neither.
CELL_VALUE_XML = re.compile(rb"<v>[^<]|<is>")

# openpyxl warns about styles and extensions that it skips; only cell values are read here.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


def open_worksheets(content: bytes) -> list[Sheet]:
    # openpyxl has no common base class for the errors that a damaged workbook causes.
    try:
        uncompressed_bytes = sum(entry.file_size for entry in ZipFile(BytesIO(content)).infolist())
        if uncompressed_bytes > MAX_UNCOMPRESSED_BYTES:
            raise SpreadsheetError(
                f"The workbook exceeds {MAX_UNCOMPRESSED_BYTES // 2**20} MB when uncompressed",
                code="file_too_large",
            )
        reader = ExcelReader(BytesIO(content), read_only=True, data_only=True)
        reader.read()
        paths_by_title = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
    except SpreadsheetError:
        raise
    except Exception as error:
        raise SpreadsheetError("The file is not a valid .xlsx workbook") from error
    worksheets = [sheet for sheet in reader.wb.worksheets if sheet.sheet_state == "visible"]
    return [
        Sheet(
            worksheet.title if len(worksheets) > 1 else None,
            False,
            partial(_iterate_worksheet_rows, worksheet),
            partial(_count_rows, reader.archive, paths_by_title[worksheet.title]),
        )
        for worksheet in worksheets
    ]


def _count_rows(archive: ZipFile, path: str) -> int:
    try:
        row_elements = archive.read(path).split(b"</row>")
    except Exception as error:
        raise SpreadsheetError("The file is not a valid .xlsx workbook") from error
    return sum(1 for element in row_elements if CELL_VALUE_XML.search(element))


def _iterate_worksheet_rows(worksheet: Any) -> Iterator[Row]:
    # Some programs store wrong dimensions, which would truncate the rows.
    worksheet.reset_dimensions()
    try:
        for row_number, cells in enumerate(worksheet.iter_rows(max_row=MAX_ROW_NUMBER), 1):
            if any(cell.value is not None for cell in cells):
                yield build_row(row_number, map(_format_cell, cells))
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
