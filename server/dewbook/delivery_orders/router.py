from http import HTTPStatus

from fastapi import APIRouter

from dewbook.auth.dependencies import ConsultantId
from dewbook.core.database import begin_transaction
from dewbook.core.resources import ResourcesDependency
from dewbook.delivery_orders import rules, service
from dewbook.delivery_orders.schemas import DeliveryOrder, DeliveryOrderRequest
from dewbook.sync.service import write_records
from dewbook.tickets.attempts import TicketAttempt

router = APIRouter(prefix="/delivery-orders", tags=["delivery orders"])


@router.post("")
def submit_delivery_order(
    body: DeliveryOrderRequest, consultant_id: ConsultantId, resources: ResourcesDependency
) -> DeliveryOrder:
    """Order a synced ticket's products for delivery to its customer. Pull to get the ticket."""
    with begin_transaction(resources.engine) as session:
        return service.submit_order(session, consultant_id=consultant_id, request=body)


@router.post("/fill-from-stock", status_code=HTTPStatus.NO_CONTENT)
def fill_order_from_stock(
    body: TicketAttempt, consultant_id: ConsultantId, resources: ResourcesDependency
) -> None:
    """Take the products of the rejected `attempt` from the consultant's stock instead."""
    with (
        begin_transaction(resources.engine) as session,
        write_records(session, consultant_id=consultant_id) as unit,
    ):
        rules.fill_from_stock(unit, body)
