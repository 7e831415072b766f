from collections.abc import Sequence

from sqlmodel import Session

from dewbook.catalog.schemas import Product
from dewbook.catalog.service import load_products
from dewbook.company.schemas import OrderedLine
from dewbook.core.errors import InvalidInputError


def require_line_products(session: Session, lines: Sequence[OrderedLine]) -> dict[str, Product]:
    """Return the products of `lines` by SKU. Raise `unknown_sku` for the first missing one."""
    products = load_products(session, skus={line.sku for line in lines})
    for index, line in enumerate(lines):
        if line.sku not in products:
            message = f"sku {line.sku!r} is not in the catalog"
            raise InvalidInputError(message, code="unknown_sku", field=f"lines.{index}.sku")
    return products
