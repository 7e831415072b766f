from typing import Annotated, Literal, get_args

from fastapi import APIRouter, Form, Response

from dewbook.core.schemas import Uuid
from dewbook.delivery_orders.schemas import DeliveryOrderStatus
from dewbook_dev.company_tool.page import Page

router = APIRouter()


@router.get("")
async def show_orders(page: Page) -> Response:
    account_id = page.consultant["companyAccountId"]
    orders = [
        order
        for status in get_args(DeliveryOrderStatus)
        for order in await page.client.list_items(
            "/delivery-orders", status=status, companyAccountId=account_id
        )
    ]
    orders.sort(
        key=lambda order: (order["status"] == "submitted", order["submittedAt"]), reverse=True
    )
    return page.render_page("delivery_orders.html", orders=orders)


@router.post("/{order_id}")
async def decide_order(
    page: Page,
    order_id: Uuid,
    status: Annotated[Literal["accepted", "rejected"], Form()],
    reason: Annotated[str | None, Form()] = None,
) -> Response:
    order = await page.client.send_request(
        "POST", f"/delivery-orders/{order_id}/decision", body={"status": status, "reason": reason}
    )
    return page.redirect_to("/delivery-orders", notice=f"Order {order['ticketNumber']} {status}")
