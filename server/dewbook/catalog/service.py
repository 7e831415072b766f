from collections.abc import Collection, Iterable

from sqlmodel import Session

from dewbook.catalog.models import ProductRow
from dewbook.catalog.schemas import Product
from dewbook.core.change_events import BROADCAST_TOPIC, mark_changed
from dewbook.core.database import get_table
from dewbook.core.upsert import upsert_rows
from dewbook.sync.record_json import convert_to_row, select_fields
from dewbook.sync.server_state import lock_server_state

PRODUCTS = get_table(ProductRow)


def load_products(session: Session, *, skus: Collection[str]) -> dict[str, Product]:
    """Return the products that exist among `skus`, keyed by SKU."""
    query = select_fields(PRODUCTS, Product).where(PRODUCTS.c.sku.in_(skus))
    rows = session.connection().execute(query).mappings()
    return {row["sku"]: Product.model_validate(row) for row in rows}


def list_products(session: Session, *, after: str, limit: int) -> list[Product]:
    """Return at most `limit` products whose SKU sorts after `after`."""
    query = select_fields(PRODUCTS, Product).where(PRODUCTS.c.sku > after)
    rows = session.connection().execute(query.order_by(PRODUCTS.c.sku).limit(limit)).mappings()
    return [Product.model_validate(row) for row in rows]


def upsert_products(session: Session, *, products: Iterable[Product]) -> int:
    """Store the products that differ from the catalog, and return their count."""
    state = lock_server_state(session)
    products_by_sku = {product.sku: product for product in products}
    stored_products = load_products(session, skus=products_by_sku.keys())
    changed_products = [
        product for sku, product in products_by_sku.items() if product != stored_products.get(sku)
    ]
    rows = [
        convert_to_row(PRODUCTS, product) | {"version": version}
        for version, product in enumerate(changed_products, start=state.catalog_version + 1)
    ]
    upsert_rows(session, PRODUCTS, rows)
    state.catalog_version += len(rows)
    if rows:
        mark_changed(session, BROADCAST_TOPIC)
    return len(rows)
