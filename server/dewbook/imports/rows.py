"""Rows of cleaned text, the form that both file formats are read into."""

import re
import unicodedata
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from itertools import islice

from dewbook.core.limits import MAX_IMPORT_COLUMN_COUNT

# The last row of an Excel worksheet.
MAX_ROW_NUMBER = 1_048_576

# Control characters other than tab and newline, and invisible formatting characters.
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\u200b\u200e\u200f\u202a-\u202e\ufeff]")
# An export writes an apostrophe before text that a spreadsheet would evaluate.
FORMULA_ESCAPE = re.compile(r"^'(?='*[=+\-@\t\r])")
# Other programs write ="02134" to keep a leading zero.
TEXT_FORMULA = re.compile(r'="([^"]*)"')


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
    # Counts the non-empty rows without parsing them. None where parsing is as fast.
    count_rows: Callable[[], int] | None = None


def build_row(row_number: int, texts: Iterable[str]) -> Row:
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
