"""Parses dates as people spell them, with or without a year."""

import calendar
import re
import unicodedata
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, timedelta

from pydantic import ValidationError

from dewbook.customers.schemas import AnnualDate
from dewbook.imports.cells import is_placeholder
from dewbook.imports.errors import CellError
from dewbook.imports.schemas import DateOrder, DateQuestion

MAX_DATE_LENGTH = 60
MIN_YEAR = 1900
SERIAL_DATE_EPOCH = date(1899, 12, 30)
SERIAL_DATE = re.compile(r"(\d{5})(?:[.,]\d+)?")
COMPACT_DATE = re.compile(r"((?:19|20)\d\d)(\d\d)(\d\d)")
TIME_SUFFIX = re.compile(r"(?:[t ]|\bat )\s*\d{1,2}:\d\d.*")
TOKEN = re.compile(r"\d+|[^\W\d_]+")
STOP_WORDS = {"st", "nd", "rd", "th", "of", "the"} | {
    name.lower() for name in (*calendar.day_name, *calendar.day_abbr)
}
MONTHS = {"sept": 9} | {
    names[month].lower(): month
    for names in (calendar.month_name, calendar.month_abbr)
    for month in range(1, 13)
}

DatesByOrder = dict[DateOrder | None, AnnualDate]


class DateColumn:
    """Parses the dates of one column, whose unambiguous cells can establish its order."""

    def __init__(
        self, cells: Iterable[str], *, default_order: DateOrder | None, today: date
    ) -> None:
        self._candidates_by_text = {text: _list_candidates(text, today) for text in cells}
        detected_orders = {
            order
            for candidates in self._candidates_by_text.values()
            for order in candidates
            if order and len(candidates) == 1
        }
        self._is_order_detected = len(detected_orders) == 1
        self._order = detected_orders.pop() if self._is_order_detected else default_order

    def find_question(self, column_index: int) -> DateQuestion | None:
        for text, candidates in self._candidates_by_text.items():
            if len(candidates) > 1 and not self._is_order_detected:
                return DateQuestion(
                    column_index=column_index,
                    value=text,
                    day_first=candidates["dayFirst"],
                    month_first=candidates["monthFirst"],
                )
        return None

    def parse_date(self, text: str) -> AnnualDate | None:
        if is_placeholder(text):
            return None
        candidates = self._candidates_by_text[text]
        if not candidates:
            raise CellError("invalid_value")
        if len(candidates) == 1:
            return next(iter(candidates.values()))
        if self._order is None:
            raise CellError("ambiguous_date")
        return candidates[self._order]


def _list_candidates(text: str, today: date) -> DatesByOrder:
    """Return the valid dates that `text` can mean, keyed by None when the order is irrelevant."""
    candidates: DatesByOrder = {}
    if len(text) > MAX_DATE_LENGTH:
        return candidates
    for order, (year, month, day) in _split_date(text).items():
        with suppress(ValidationError):
            candidates[order] = AnnualDate(year=_expand_year(year, today), month=month, day=day)
    return candidates


def _split_date(text: str) -> dict[DateOrder | None, tuple[str | None, int, int]]:
    """Return the year's digits, the month and the day, for each order that fits the spelling."""
    text = TIME_SUFFIX.sub("", unicodedata.normalize("NFKC", text).lower())
    if serial := SERIAL_DATE.fullmatch(text):
        text = (SERIAL_DATE_EPOCH + timedelta(days=int(serial[1]))).isoformat()
    elif compact := COMPACT_DATE.fullmatch(text):
        text = "-".join(compact.groups())
    tokens = [token for token in TOKEN.findall(text) if token not in STOP_WORDS]
    numbers = [token for token in tokens if token.isdecimal()]
    words = [token for token in tokens if not token.isdecimal()]

    is_year_first = len(tokens) == 3 and tokens[0].isdecimal() and len(tokens[0]) == 4
    year = None
    if len(tokens) == 3 and numbers:
        year = numbers.pop(0 if is_year_first else -1)
    if len(numbers) == 1 and len(words) == 1 and words[0] in MONTHS:
        return {None: (year, MONTHS[words[0]], int(numbers[0]))}
    if len(numbers) != 2 or words:
        return {}
    first, second = map(int, numbers)
    # "--05-26" is the vCard spelling of a date without a year.
    if is_year_first or text.startswith("--") or first == second:
        return {None: (year, first, second)}
    return {"monthFirst": (year, first, second), "dayFirst": (year, second, first)}


def _expand_year(digits: str | None, today: date) -> int | None:
    """A two-digit year is the latest that is not in the future."""
    if digits is None:
        return None
    year = int(digits)
    if len(digits) == 2:
        return today.year - (today.year - year) % 100
    # Address books write a year such as 0000 or 1604 when it is unknown.
    return None if len(digits) == 4 and year < MIN_YEAR else year
