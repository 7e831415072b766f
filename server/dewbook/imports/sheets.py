"""Turns the bytes of a CSV or .xlsx file into rows of text."""

from dewbook.core.limits import MAX_IMPORT_BYTES
from dewbook.imports.csv_reader import open_text_sheets
from dewbook.imports.errors import SpreadsheetError
from dewbook.imports.rows import Sheet
from dewbook.imports.xlsx_reader import open_worksheets

ZIP_SIGNATURE = b"PK\x03\x04"
# An .xls file, or an encrypted .xlsx file.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"


def open_sheets(content: bytes) -> list[Sheet]:
    """Return the sheets that may hold the table. Their rows are read on demand."""
    check_file_size(len(content))
    if content.startswith(OLE_SIGNATURE):
        raise SpreadsheetError(
            "The file is an .xls or password-protected workbook; save it as .xlsx or CSV",
            code="unsupported_format",
        )
    if content.startswith(ZIP_SIGNATURE):
        return open_worksheets(content)
    return open_text_sheets(content)


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_IMPORT_BYTES:
        raise SpreadsheetError(
            f"The file exceeds the limit of {MAX_IMPORT_BYTES // 2**20} MB", code="file_too_large"
        )
