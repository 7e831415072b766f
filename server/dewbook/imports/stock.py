"""Reads a spreadsheet of stock counts."""

from collections.abc import Sequence

from dewbook.imports.cells import parse_line, parse_quantity, parse_short_text, parse_sku
from dewbook.imports.errors import CellError
from dewbook.imports.headers import HeaderAliases
from dewbook.imports.records import Record, describe_columns, parse_records
from dewbook.imports.schemas import ImportedCount, StockSpreadsheet
from dewbook.imports.table import read_table

PRODUCT_HEADERS = {
    "sku": "sku, item number, item no, item code, part number, part no, product code, "
    "product number, product id, item id, code",
    "name": "product name, item name, name, product, item, title",
    "shade": "shade, shade name, color, colour, variant",
}
HEADER_ALIASES = HeaderAliases(
    PRODUCT_HEADERS
    | {
        "name": f"{PRODUCT_HEADERS['name']}, description",
        "quantity": "on hand, quantity on hand, qty on hand, in stock, quantity, qty, count, "
        "stock, inventory, units",
        "lowThreshold": "low at, low threshold, low stock alert, low alert, threshold, "
        "reorder point, reorder level, reorder at, minimum, min",
    }
)


def read_stock(content: bytes, *, fields: Sequence[str] | None = None) -> StockSpreadsheet:
    """Without `fields`, each column's field is inferred from its header."""
    table = read_table(content, HEADER_ALIASES)
    fields = fields or HEADER_ALIASES.infer_fields(table.headers)
    rows, problems = parse_records(table, fields, _parse_count)
    return StockSpreadsheet(
        sheet_name=table.sheet_name,
        columns=describe_columns(table, fields),
        rows=rows,
        problems=problems,
    )


def _parse_count(record: Record) -> ImportedCount:
    sku = record.parse_optional("sku", parse_sku)
    name = record.parse_optional("name", parse_short_text)
    if not sku and not name:
        raise CellError("missing_value", "sku")
    return ImportedCount(
        row_number=record.row_number,
        sku=sku,
        name=name,
        shade=record.parse_optional("shade", parse_line),
        quantity=record.parse_required("quantity", parse_quantity),
        low_threshold=record.parse_optional("lowThreshold", parse_quantity),
    )
