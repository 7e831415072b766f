from pydantic import BaseModel

from dewbook.core.errors import InvalidInputError
from dewbook_dev.company_tool.client import JsonObject


class LinesForm(BaseModel):
    """The rows of the `line_fields` macro. A row without a SKU is unused."""

    sku: list[str]
    quantity: list[int]

    def list_lines(self) -> list[JsonObject]:
        rows = zip(self.sku, self.quantity, strict=False)
        lines = [{"sku": sku, "quantity": quantity} for sku, quantity in rows if sku]
        if not lines:
            raise InvalidInputError("Choose at least one product.")
        return lines
