from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class ProductRow(SQLModel, table=True):
    __tablename__ = "product"

    sku: str = Field(primary_key=True)
    version: int = Field(index=True, sa_type=BigInteger)
    name: str
    shade: str | None
    shade_color: str | None
    size_label: str | None
    package_type: str | None
    category: str
    description: str
    retail_price_cents: int
    image_url: str | None
    is_active: bool
