from typing import Annotated, Literal

from pydantic import StringConstraints

from dewbook.core.schemas import AmountCents, ApiModel, Identifier, Name, ShortText, constrain_text

PackageType = Literal["lipstick", "bottle", "jar", "tube", "dropper", "compact", "wand"]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9a-fA-F]{6}$")]
ImageUrl = Annotated[str, StringConstraints(max_length=2000, pattern=r"^https://[^\s\x00]+$")]


class Product(ApiModel):
    """One SKU of the company's catalog. Shades of a product share `category` and `name`."""

    sku: Identifier
    name: ShortText
    shade: Name | None = None
    shade_color: HexColor | None = None
    size_label: Name | None = None
    package_type: PackageType | None = None
    category: Name
    description: Annotated[str, constrain_text(5000, min_length=0)] = ""
    retail_price_cents: AmountCents
    image_url: ImageUrl | None = None
    is_active: bool = True
