"""The routes that read and write one consultant's records."""

from typing import Annotated

from fastapi import APIRouter, Path, Response

from dewbook.company.dependencies import PathConsultantId
from dewbook.company.schemas import CompanyPullResponse, ShipmentInput
from dewbook.company.shipments import register_shipment
from dewbook.company.web_order_schemas import WebOrder, WebOrderResult
from dewbook.company.web_orders import receive_web_order
from dewbook.core.database import begin_snapshot, begin_transaction
from dewbook.core.resources import ResourcesDependency
from dewbook.core.schemas import Identifier
from dewbook.customers.sync import CUSTOMER
from dewbook.inventory.router import ShipmentNumber
from dewbook.inventory.schemas import Shipment
from dewbook.inventory.sync import INVENTORY_ITEM, MOVEMENT, SHIPMENT
from dewbook.payments.sync import PAYMENT
from dewbook.sync.pull import read_page_json
from dewbook.sync.router import DEFAULT_PAGE_SIZE, PageSize
from dewbook.sync.schemas import PushRequest, PushResponse
from dewbook.sync.service import push_changes
from dewbook.sync.unit_of_work import AnyEntity
from dewbook.tickets.sync import TICKET

# Notes, tags, reminders, lists, messages and settings are private.
WRITABLE_ENTITIES: list[AnyEntity] = [CUSTOMER, INVENTORY_ITEM, MOVEMENT, TICKET, PAYMENT]
READABLE_ENTITIES: list[AnyEntity] = [*WRITABLE_ENTITIES, SHIPMENT]

router = APIRouter(prefix="/consultants/{companyAccountId}")


@router.post("/sync/push")
def push_company_records(
    body: PushRequest, consultant_id: PathConsultantId, resources: ResourcesDependency
) -> PushResponse:
    """Apply changes under the same conflict rules as a phone's."""
    with begin_transaction(resources.engine) as session:
        return push_changes(
            session,
            consultant_id=consultant_id,
            raw_changes=body.changes,
            entities=WRITABLE_ENTITIES,
        )


@router.get("/sync/pull", response_model=CompanyPullResponse)
def pull_company_records(
    consultant_id: PathConsultantId,
    resources: ResourcesDependency,
    since: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    """Return at most `limit` records and tombstones that changed after the cursor `since`."""
    with begin_snapshot(resources.engine) as session:
        body = read_page_json(
            session,
            consultant_id=consultant_id,
            since=since,
            page_size=limit,
            entities=READABLE_ENTITIES,
            includes_catalog=False,
        )
    return Response(body, media_type="application/json")


@router.put("/shipments/{number:path}")
def save_shipment(
    number: ShipmentNumber,
    body: ShipmentInput,
    consultant_id: PathConsultantId,
    resources: ResourcesDependency,
) -> Shipment:
    """Register a shipment under its tracking number or the company's own number."""
    with begin_transaction(resources.engine) as session:
        return register_shipment(
            session, consultant_id=consultant_id, number=number, lines=body.lines
        )


@router.put("/web-orders/{remoteId}")
def submit_web_order(
    remote_id: Annotated[Identifier, Path(alias="remoteId")],
    body: WebOrder,
    consultant_id: PathConsultantId,
    resources: ResourcesDependency,
) -> WebOrderResult:
    """Create a `webSite` draft. The first submission of a `remoteId` is final."""
    with begin_transaction(resources.engine) as session:
        return receive_web_order(
            session,
            consultant_id=consultant_id,
            remote_id=remote_id,
            order=body,
            phone_region=resources.settings.phone_region,
        )
