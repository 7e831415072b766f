from fastapi import APIRouter

from dewbook.catalog import service
from dewbook.catalog.schemas import Product
from dewbook.company.dependencies import DEFAULT_LIST_LIMIT, ListLimit
from dewbook.company.schemas import Page, ProductBatch, ProductBatchResult
from dewbook.core.database import begin_transaction
from dewbook.core.errors import InvalidInputError
from dewbook.core.resources import ResourcesDependency
from dewbook.core.schemas import Identifier

router = APIRouter(prefix="/products")


@router.get("")
def list_products(
    resources: ResourcesDependency,
    after: Identifier | None = None,
    limit: ListLimit = DEFAULT_LIST_LIMIT,
) -> Page[Product]:
    with begin_transaction(resources.engine) as session:
        products = service.list_products(session, after=after or "", limit=limit + 1)
    return Page[Product].build_page(products, limit=limit, get_key=lambda product: product.sku)


@router.put("")
def upsert_products(body: ProductBatch, resources: ResourcesDependency) -> ProductBatchResult:
    """Create or replace the listed products. Set `isActive` to false to discontinue one."""
    seen_skus: set[str] = set()
    for index, product in enumerate(body.products):
        if product.sku in seen_skus:
            message = f"sku {product.sku!r} occurs twice"
            raise InvalidInputError(message, code="duplicate_sku", field=f"products.{index}.sku")
        seen_skus.add(product.sku)
    products = [Product(**dict(product)) for product in body.products]
    with begin_transaction(resources.engine) as session:
        changed_count = service.upsert_products(session, products=products)
    return ProductBatchResult(changed_count=changed_count)
