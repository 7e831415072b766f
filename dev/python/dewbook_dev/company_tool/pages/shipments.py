from base64 import b64encode
from secrets import randbelow
from typing import Annotated
from urllib.parse import quote

from barcode import Code128  # type: ignore[import-untyped]
from fastapi import APIRouter, Form, Response

from dewbook_dev.company_tool.order_form import LinesForm
from dewbook_dev.company_tool.page import Page

UPS_NUMBER_PREFIX = "1Z4M7V21"
BARCODE_OPTIONS = {"module_width": 0.45, "module_height": 26, "quiet_zone": 6, "write_text": False}

router = APIRouter()


class ShipmentForm(LinesForm):
    number: str


@router.get("")
async def show_shipments(page: Page) -> Response:
    shipments = (await page.load_records()).list_records("shipment")
    shipments.sort(key=lambda shipment: shipment["updatedAt"], reverse=True)
    return page.render_page(
        "shipments.html",
        shipments=shipments,
        products=(await page.load_products()).values(),
        new_number=f"{UPS_NUMBER_PREFIX}{randbelow(10**10):010}",
    )


@router.post("")
async def create_shipment(page: Page, form: Annotated[ShipmentForm, Form()]) -> Response:
    shipment = await page.client.send_request(
        "PUT",
        f"{page.api_path}/shipments/{quote(form.number, safe='')}",
        body={"lines": form.list_lines()},
    )
    return page.redirect_to(f"/shipments/{quote(shipment['number'])}", notice="Shipment created")


@router.get("/{number:path}")
async def show_label(page: Page, number: str) -> Response:
    shipment = (await page.load_records()).require_record("shipment", number)
    # Code 128 encodes only ASCII.
    barcode_svg = Code128(number).render(BARCODE_OPTIONS) if number.isascii() else b""
    return page.render_page(
        "shipment.html",
        shipment=shipment,
        products=await page.load_products(),
        barcode_base64=b64encode(barcode_svg).decode(),
    )
