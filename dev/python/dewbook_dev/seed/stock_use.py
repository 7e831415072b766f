from dewbook.catalog.schemas import Product
from dewbook.core.identifiers import derive_id
from dewbook.inventory.schemas import AdjustmentReason, Movement
from dewbook.inventory.sync import MOVEMENT
from dewbook_dev.seed.context import SeedContext

REASONS: list[AdjustmentReason] = ["demo", "gift", "demo", "personalUse"]


def seed_stock_use(context: SeedContext, products: list[Product]) -> None:
    """Use one unit each of a few products without a shade, which are always in stock."""
    stocked_products = [product for product in reversed(products) if product.shade is None]
    for days_ago, (reason, product) in enumerate(zip(REASONS, stocked_products, strict=False)):
        occurred_at = context.get_past_time(days_ago, 8)
        movement = Movement(
            id=derive_id("stockUse", product.sku),
            sku=product.sku,
            delta=-1,
            reason="manual",
            adjustment_reason=reason,
            occurred_at=occurred_at,
            updated_at=occurred_at,
        )
        context.unit.put_record(MOVEMENT, movement)
