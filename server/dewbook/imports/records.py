"""Maps a table's columns to fields, and parses each row separately."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import TypeVar

from dewbook.core.errors import InvalidInputError
from dewbook.imports.errors import CellError
from dewbook.imports.headers import IGNORED
from dewbook.imports.schemas import RowProblem, SpreadsheetColumn
from dewbook.imports.table import Table

Value = TypeVar("Value")

SAMPLE_COUNT = 3
MAX_EXCERPT_LENGTH = 60
FORMULA_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!", "#ERROR!"}


@dataclass(frozen=True)
class Record:
    """One row's non-empty cells by field. A parser returns None for a cell that means "none"."""

    row_number: int
    cells_by_field: dict[str, list[str]]

    def parse_values(self, field: str, parse_cell: Callable[[str], Value | None]) -> list[Value]:
        values = []
        for text in self.cells_by_field.get(field, ()):
            try:
                if text in FORMULA_ERRORS:
                    raise CellError("formula_error")
                value = parse_cell(text)
            except CellError as error:
                raise CellError(error.code, field, text) from error
            if value is not None:
                values.append(value)
        return values

    def parse_optional(self, field: str, parse_cell: Callable[[str], Value | None]) -> Value | None:
        return next(iter(self.parse_values(field, parse_cell)), None)

    def parse_required(self, field: str, parse_cell: Callable[[str], Value | None]) -> Value:
        value = self.parse_optional(field, parse_cell)
        if value is None:
            raise CellError("missing_value", field)
        return value


def parse_records(
    table: Table, fields: Sequence[str], parse_record: Callable[[Record], Value]
) -> tuple[list[Value], list[RowProblem]]:
    """Return the valid rows, and the first problem of each invalid one."""
    if len(fields) != len(table.headers):
        raise InvalidInputError(
            f"Expected {len(table.headers)} fields, one for each column, but got {len(fields)}",
            field="fields",
        )
    values, problems = [], []
    for row in table.rows:
        cells_by_field: dict[str, list[str]] = {}
        for field, text in zip(fields, row.cells, strict=False):
            if text and field != IGNORED:
                cells_by_field.setdefault(field, []).append(text)
        try:
            if extra_text := next(filter(None, row.cells[len(fields) :]), None):
                raise CellError("extra_cells", value=extra_text)
            values.append(parse_record(Record(row.number, cells_by_field)))
        except CellError as error:
            excerpt = error.value[:MAX_EXCERPT_LENGTH]
            problems.append(
                RowProblem(row_number=row.number, code=error.code, field=error.field, value=excerpt)
            )
    return values, problems


def list_cells(table: Table, column_index: int) -> list[str]:
    """Return the column's non-empty cells."""
    cells = (row.cells[column_index] for row in table.rows if column_index < len(row.cells))
    return [text for text in cells if text]


def describe_columns(table: Table, fields: Sequence[str]) -> list[SpreadsheetColumn]:
    return [
        SpreadsheetColumn(
            header=header[:MAX_EXCERPT_LENGTH],
            samples=[text[:MAX_EXCERPT_LENGTH] for text in list_cells(table, index)[:SAMPLE_COUNT]],
            field=field,
        )
        for index, (header, field) in enumerate(zip(table.headers, fields, strict=True))
    ]
