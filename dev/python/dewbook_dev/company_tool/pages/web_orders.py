from datetime import datetime
from decimal import Decimal
from secrets import randbelow
from typing import Annotated

from fastapi import APIRouter, Form, Response
from pydantic import Field

from dewbook.core.errors import InvalidInputError
from dewbook.tickets.totals import calculate_ticket_totals
from dewbook_dev.company_tool.client import JsonObject
from dewbook_dev.company_tool.order_form import LinesForm
from dewbook_dev.company_tool.page import Page

PPM_PER_PERCENT = 10_000

router = APIRouter()


class WebOrderForm(LinesForm):
    order_number: int
    first_name: str
    last_name: str = ""
    email: str = ""
    phone: str = ""
    tax_percent: Decimal = Field(ge=0, le=100, decimal_places=4)
    shipping: Decimal = Field(ge=0, max_digits=7, decimal_places=2)
    is_prepaid: bool = False


@router.get("")
async def show_web_order_form(page: Page) -> Response:
    products = await page.load_products()
    order_number = 100_000 + randbelow(900_000)
    return page.render_page("web_order.html", products=products.values(), order_number=order_number)


@router.post("")
async def place_web_order(page: Page, form: Annotated[WebOrderForm, Form()]) -> Response:
    order = _build_order(form, await page.load_products())
    await page.client.send_request(
        "PUT", f"{page.api_path}/web-orders/{form.order_number}", body=order
    )
    return page.redirect_to("/tickets", notice=f"Web order W-{form.order_number} placed")


def _build_order(form: WebOrderForm, products: dict[str, JsonObject]) -> JsonObject:
    lines = form.list_lines()
    for line in lines:
        if line["sku"] not in products:
            raise InvalidInputError(f"Item {line['sku']} is not in the catalog.")
        line["unitPriceCents"] = products[line["sku"]]["retailPriceCents"]
    tax_rate_ppm = int(form.tax_percent * PPM_PER_PERCENT)
    shipping_cents = int(form.shipping * 100)
    totals = calculate_ticket_totals(
        subtotal_cents=sum(line["quantity"] * line["unitPriceCents"] for line in lines),
        discount_cents=0,
        tax_rate_ppm=tax_rate_ppm,
        shipping_cents=shipping_cents,
    )
    return {
        "orderNumber": str(form.order_number),
        "placedAt": datetime.now().astimezone().isoformat(),
        "customer": {
            "firstName": form.first_name,
            "lastName": form.last_name or None,
            "email": form.email or None,
            "phone": form.phone or None,
        },
        "lines": lines,
        "taxRatePpm": tax_rate_ppm,
        "taxCents": totals.tax_cents,
        "shippingCents": shipping_cents,
        "totalCents": totals.total_cents,
        "payment": {"method": "card", "amountCents": totals.total_cents}
        if form.is_prepaid
        else None,
    }
