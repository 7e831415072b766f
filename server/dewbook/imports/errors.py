from dewbook.core.errors import InvalidInputError
from dewbook.core.limits import MAX_IMPORT_ROW_COUNT
from dewbook.imports.schemas import ProblemCode


class SpreadsheetError(InvalidInputError):
    """The file as a whole cannot be read."""

    code = "unreadable_file"


class RowLimitError(SpreadsheetError):
    code = "too_many_rows"

    def __init__(self) -> None:
        super().__init__(f"The file exceeds the limit of {MAX_IMPORT_ROW_COUNT:,} rows")


class CellError(ValueError):
    """One cell is invalid, which excludes its row and no other."""

    def __init__(self, code: ProblemCode, field: str | None = None, value: str = "") -> None:
        super().__init__(code)
        self.code = code
        self.field = field
        self.value = value
