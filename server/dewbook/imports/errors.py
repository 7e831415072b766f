from dewbook.core.errors import InvalidInputError
from dewbook.imports.schemas import ProblemCode


class SpreadsheetError(InvalidInputError):
    """The file as a whole cannot be read."""

    code = "unreadable_file"


class CellError(ValueError):
    """One cell is invalid, which excludes its row and no other."""

    def __init__(self, code: ProblemCode, field: str | None = None, value: str = "") -> None:
        super().__init__(code)
        self.code = code
        self.field = field
        self.value = value
