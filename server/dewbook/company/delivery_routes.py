from typing import Annotated

from fastapi import APIRouter, Path, Query

from dewbook.auth.schemas import CompanyAccountId
from dewbook.company.dependencies import DEFAULT_LIST_LIMIT, ListLimit
from dewbook.company.schemas import Page
from dewbook.core.database import begin_transaction
from dewbook.core.resources import ResourcesDependency
from dewbook.core.schemas import Uuid
from dewbook.delivery_orders import service
from dewbook.delivery_orders.schemas import (
    CompanyDeliveryOrder,
    DeliveryDecision,
    DeliveryOrder,
    DeliveryOrderStatus,
)

router = APIRouter(prefix="/delivery-orders")


@router.get("")
def list_delivery_orders(
    resources: ResourcesDependency,
    status: DeliveryOrderStatus = "submitted",
    company_account_id: Annotated[CompanyAccountId | None, Query(alias="companyAccountId")] = None,
    after: Uuid | None = None,
    limit: ListLimit = DEFAULT_LIST_LIMIT,
) -> Page[CompanyDeliveryOrder]:
    """List the orders that have `status`, of one consultant or of all, oldest first."""
    with begin_transaction(resources.engine) as session:
        orders = service.list_orders(
            session,
            status=status,
            company_account_id=company_account_id,
            after_id=after,
            limit=limit + 1,
        )
    return Page[CompanyDeliveryOrder].build_page(
        orders, limit=limit, get_key=lambda order: order.id
    )


@router.post("/{orderId}/decision")
def decide_delivery_order(
    order_id: Annotated[Uuid, Path(alias="orderId")],
    body: DeliveryDecision,
    resources: ResourcesDependency,
) -> DeliveryOrder:
    """Accept or reject an order. A decision is final, and its repeat has no effect."""
    with begin_transaction(resources.engine) as session:
        return service.decide_order(session, order_id=order_id, decision=body)
