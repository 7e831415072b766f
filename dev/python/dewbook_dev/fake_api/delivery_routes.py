from http import HTTPStatus

from fastapi import APIRouter

from dewbook.core.errors import NotFoundError
from dewbook.core.schemas import Uuid
from dewbook.customers.sync import CUSTOMER
from dewbook.delivery_orders import rules
from dewbook.delivery_orders.schemas import DeliveryDecision, DeliveryOrder, DeliveryOrderRequest
from dewbook.tickets.attempts import TicketAttempt, require_ticket
from dewbook_dev.fake_api.memory_store import MemoryStore
from dewbook_dev.fake_api.state import State, Store

router = APIRouter()


@router.post("/delivery-orders")
async def submit_delivery_order(body: DeliveryOrderRequest, store: Store) -> DeliveryOrder:
    order_id = rules.derive_order_id(store.consultant_id, body.ticket_id, body.attempt)
    if order_id in store.delivery_orders:
        rules.check_repeated_request(_get_order(store, order_id), body)
    else:
        with store.write_records() as unit:
            store.delivery_orders[order_id] = rules.create_order(unit, body)
    return _get_order(store, order_id)


@router.post("/delivery-orders/fill-from-stock", status_code=HTTPStatus.NO_CONTENT)
async def fill_order_from_stock(body: TicketAttempt, store: Store) -> None:
    with store.write_records() as unit:
        rules.fill_from_stock(unit, body)


@router.post("/company/delivery-orders/{order_id}/decision")
async def decide_delivery_order(
    order_id: Uuid, body: DeliveryDecision, state: State
) -> DeliveryOrder:
    """The fake has no API keys."""
    for store in (account.store for account in state.accounts.values()):
        if order := store.delivery_orders.get(order_id):
            with store.write_records() as unit:
                store.delivery_orders[order_id] = rules.apply_decision(unit, order, body)
            return _get_order(store, order_id)
    raise NotFoundError(f"No delivery order has the ID {order_id}")


def _get_order(store: MemoryStore, order_id: str) -> DeliveryOrder:
    """Erase the recipient of a deleted customer, as the real database's foreign key does."""
    order = store.delivery_orders[order_id]
    with store.write_records() as unit:
        if unit.is_deleted(CUSTOMER, require_ticket(unit, order.ticket_id).customer_id):
            order.recipient = None
    return order
