"""Reads delimited text."""

import csv
from collections.abc import Iterator
from functools import partial
from io import StringIO

from charset_normalizer import from_bytes

from dewbook.core.limits import MAX_IMPORT_BYTES
from dewbook.imports.errors import RowLimitError, SpreadsheetError
from dewbook.imports.rows import MAX_ROW_NUMBER, Row, Sheet, build_row

# "utf_16" needs a byte order mark. Without one, a short file of any encoding can pass as UTF-16.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"

csv.field_size_limit(MAX_IMPORT_BYTES)


def open_text_sheets(content: bytes) -> list[Sheet]:
    """Return one sheet for each of `DELIMITERS`."""
    text = _decode_text(content)
    return [
        Sheet(None, True, partial(_iterate_text_rows, text, delimiter)) for delimiter in DELIMITERS
    ]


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
    # NUL is not text. It is what UTF-16 without a byte order mark decodes to in Windows-1252.
    if match is None or "\x00" in str(match):
        raise SpreadsheetError(
            "The file is neither an .xlsx workbook nor text in UTF-8, Windows-1252 or UTF-16 "
            "with a byte order mark; save it as .xlsx or as CSV in UTF-8"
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
            if row_number > MAX_ROW_NUMBER:
                raise RowLimitError
            if any(cells):
                yield build_row(row_number, cells)
    except csv.Error as error:
        raise SpreadsheetError(
            f"Row {row_number + 1} has an unbalanced quotation mark",
            code="unbalanced_quote",
            field=f"rows.{row_number + 1}",
        ) from error
