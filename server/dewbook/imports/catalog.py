"""Reads a spreadsheet of the company's products, and stores them."""

import unicodedata
from collections.abc import Callable
from dataclasses import dataclass

from pydantic import ValidationError
from sqlmodel import Session

from dewbook.catalog.schemas import Product
from dewbook.catalog.service import load_products, upsert_products
from dewbook.imports.cells import (
    parse_amount_cents,
    parse_boolean,
    parse_line,
    parse_short_text,
    parse_sku,
)
from dewbook.imports.errors import CellError, SpreadsheetError
from dewbook.imports.headers import IGNORED, HeaderAliases
from dewbook.imports.records import Record, parse_records
from dewbook.imports.schemas import RowProblem
from dewbook.imports.stock import PRODUCT_HEADERS
from dewbook.imports.table import read_table

HEADER_ALIASES = HeaderAliases(
    PRODUCT_HEADERS
    | {
        "category": "category, product category, product line, collection, department",
        "retailPriceCents": "retail price, suggested retail, retail, msrp, price, unit price",
        "description": "description, product description, details",
        "shadeColor": "shade color, shade colour, hex, hex color, swatch",
        "sizeLabel": "size, size label",
        "packageType": "package type, package, packaging",
        "imageUrl": "image url, image, photo url, photo",
        "isActive": "active, is active, available, status",
    }
)
REQUIRED_FIELDS = ("sku", "name", "category", "retailPriceCents")
CELL_PARSERS: dict[str, Callable[[str], object]] = {
    "sku": parse_sku,
    "name": parse_short_text,
    "shade": parse_line,
    "category": parse_line,
    "retailPriceCents": parse_amount_cents,
    "description": str,
    "shadeColor": lambda text: f"#{text.removeprefix('#')}",
    "sizeLabel": parse_line,
    "packageType": str.lower,
    "imageUrl": str,
    "isActive": parse_boolean,
}


@dataclass(frozen=True)
class CatalogSpreadsheet:
    products: list[Product]
    problems: list[RowProblem]
    fields: list[str]
    ignored_headers: list[str]


def read_catalog(content: bytes) -> CatalogSpreadsheet:
    table = read_table(content, HEADER_ALIASES)
    fields = HEADER_ALIASES.infer_fields(table.headers)
    for field in REQUIRED_FIELDS:
        if field not in fields:
            raise SpreadsheetError(
                f"A required column is missing. Give it one of these headers: "
                f"{HEADER_ALIASES.headers_by_field[field]}",
                code="missing_column",
                field=field,
            )

    products_by_sku: dict[str, Product] = {}
    categories_by_key: dict[str, str] = {}

    def add_product(record: Record) -> None:
        product = _parse_product(record)
        # "Lips", "LIPS" and "Lips." are one category, spelled as in its first row.
        category_key = unicodedata.normalize("NFKC", product.category).casefold().rstrip(".")
        product.category = categories_by_key.setdefault(category_key, product.category)
        if products_by_sku.setdefault(product.sku, product) != product:
            raise CellError("conflicting_row", "sku", product.sku)

    _, problems = parse_records(table, fields, add_product)
    columns = zip(table.headers, fields, strict=True)
    return CatalogSpreadsheet(
        products=list(products_by_sku.values()),
        problems=problems,
        fields=[field for field in fields if field != IGNORED],
        ignored_headers=[header for header, field in columns if header and field == IGNORED],
    )


def import_catalog(session: Session, *, spreadsheet: CatalogSpreadsheet) -> int:
    """Return the count of changed products. A field without a column keeps its stored value."""
    stored_products = load_products(session, skus=[product.sku for product in spreadsheet.products])
    products = []
    for product in spreadsheet.products:
        values = product.model_dump()
        stored_values = stored_products.get(product.sku, product).model_dump()
        changes = {field: values[field] for field in spreadsheet.fields}
        products.append(Product.model_validate(stored_values | changes))
    return upsert_products(session, products=products)


def _parse_product(record: Record) -> Product:
    values = {}
    for field, parse_cell in CELL_PARSERS.items():
        parse_field = record.parse_required if field in REQUIRED_FIELDS else record.parse_optional
        if (value := parse_field(field, parse_cell)) is not None:
            values[field] = value
    try:
        return Product.model_validate(values)
    except ValidationError as error:
        field = str(error.errors()[0]["loc"][0])
        raise CellError("invalid_value", field, record.cells_by_field[field][0]) from error
