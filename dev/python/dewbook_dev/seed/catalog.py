"""The catalog of Marenvale, an invented brand."""

import json
from itertools import count, islice
from pathlib import Path

from dewbook.catalog.schemas import Product

FIRST_SKU = 10100


def generate_catalog(product_count: int | None = None) -> list[Product]:
    """Return the brand's products, extended with numbered editions up to `product_count`."""
    families = json.loads(Path(__file__).with_name("catalog.json").read_text())["families"]
    variants = [
        family | {"shade": shade, "shadeColor": color}
        for family in families
        for shade, color in family.get("shades", {None: family.get("color")}).items()
    ]
    editions = (
        variant | {"name": f"{variant['name']} No. {edition}"} if edition > 1 else variant
        for edition in count(1)
        for variant in variants
    )
    return [
        Product.model_validate(variant | {"sku": str(FIRST_SKU + index)})
        for index, variant in enumerate(islice(editions, product_count or len(variants)))
    ]
