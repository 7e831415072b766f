from typing import Literal

from pydantic import Field

from dewbook.core.schemas import Address, ApiModel, Quantity, Timestamp
from dewbook.customers.schemas import AnnualDate

DateOrder = Literal["dayFirst", "monthFirst"]
ProblemCode = Literal[
    "missing_value",
    "too_long",
    "too_many_values",
    "extra_cells",
    "formula_error",
    "invalid_value",
    "out_of_range",
    "ambiguous_date",
    "ambiguous_number",
    "rounded_number",
    "conflicting_row",
]
CustomerField = Literal[
    "fullName",
    "firstName",
    "lastName",
    "phone",
    "email",
    "street",
    "city",
    "region",
    "postalCode",
    "birthday",
    "anniversary",
    "skinType",
    "tags",
    "notes",
    "isSmsOptedOut",
    "createdAt",
    "ignored",
]
StockField = Literal["sku", "name", "shade", "quantity", "lowThreshold", "ignored"]


class SpreadsheetColumn(ApiModel):
    header: str = Field(description="Empty for a column without a header.")
    samples: list[str]
    field: CustomerField | StockField


class RowProblem(ApiModel):
    row_number: int = Field(description="As a spreadsheet program numbers it, from 1.")
    code: ProblemCode
    field: str | None
    value: str


class DateQuestion(ApiModel):
    """A date that is valid in both orders. Repeat the request with `dateOrder` to answer."""

    column_index: int = Field(description="The column of `value`, as an index into `columns`.")
    value: str
    day_first: AnnualDate
    month_first: AnnualDate


class ParsedSpreadsheet(ApiModel):
    sheet_name: str | None = Field(description="Set for a workbook with several visible sheets.")
    columns: list[SpreadsheetColumn]
    problems: list[RowProblem]
    date_question: DateQuestion | None = None


class ImportedNote(ApiModel):
    body: str
    created_at: Timestamp | None


class ImportedCustomer(ApiModel):
    row_number: int
    first_name: str
    last_name: str | None
    phones: list[str]
    email: str | None
    address: Address | None
    birthday: AnnualDate | None
    anniversary: AnnualDate | None
    skin_type: str | None
    is_sms_opted_out: bool
    created_at: Timestamp | None
    tags: list[str]
    notes: list[ImportedNote]


class ImportedCount(ApiModel):
    """It identifies its product by `sku`, or else by `name` and `shade`."""

    row_number: int
    sku: str | None
    name: str | None
    shade: str | None
    quantity: Quantity
    low_threshold: Quantity | None


class CustomerSpreadsheet(ParsedSpreadsheet):
    rows: list[ImportedCustomer]


class StockSpreadsheet(ParsedSpreadsheet):
    rows: list[ImportedCount]
