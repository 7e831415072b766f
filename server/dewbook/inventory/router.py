from typing import Annotated

from fastapi import APIRouter, Path

from dewbook.auth.dependencies import ConsultantId
from dewbook.core.database import begin_snapshot
from dewbook.core.limits import MAX_SHORT_TEXT_LENGTH
from dewbook.core.resources import ResourcesDependency
from dewbook.inventory.schemas import Shipment
from dewbook.inventory.service import require_shipment
from dewbook.sync.service import read_records

ShipmentNumber = Annotated[str, Path(max_length=MAX_SHORT_TEXT_LENGTH)]

router = APIRouter(prefix="/shipments", tags=["shipments"])


# The `path` converter accepts a company number that contains a slash.
@router.get("/{number:path}")
def get_shipment(
    number: ShipmentNumber, consultant_id: ConsultantId, resources: ResourcesDependency
) -> Shipment:
    """Return a shipment. An unknown `number` and another consultant's both get 404."""
    with begin_snapshot(resources.engine) as session:
        return require_shipment(read_records(session, consultant_id=consultant_id), number=number)
