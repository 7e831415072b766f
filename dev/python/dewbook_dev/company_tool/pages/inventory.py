from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Form, Response

from dewbook.core.clock import format_timestamp, get_current_time
from dewbook_dev.company_tool.formatting import format_product_name
from dewbook_dev.company_tool.page import Page

router = APIRouter()


@router.get("")
async def show_inventory(page: Page, search: str = "") -> Response:
    records = await page.load_records()
    products = [
        product
        for product in (await page.load_products()).values()
        if search.casefold() in f"{format_product_name(product)} {product['sku']}".casefold()
    ]
    return page.render_page(
        "inventory.html",
        products=products,
        on_hand=records.count_on_hand(),
        items=records.records_by_entity["inventoryItem"],
        search=search,
    )


@router.post("")
async def adjust_stock(
    page: Page, sku: Annotated[str, Form()], delta: Annotated[int, Form()], search: str = ""
) -> Response:
    timestamp = format_timestamp(get_current_time())
    movement = {
        "id": str(uuid4()),
        "sku": sku,
        "delta": delta,
        "reason": "manual",
        "occurredAt": timestamp,
        "updatedAt": timestamp,
    }
    await page.client.push_record(page.api_path, "movement", movement)
    return page.redirect_to("/inventory", notice=f"Stock of item {sku} adjusted", search=search)
