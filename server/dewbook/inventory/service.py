from dewbook.core.errors import NotFoundError
from dewbook.inventory.schemas import Shipment
from dewbook.inventory.sync import SHIPMENT
from dewbook.inventory.tracking_number import normalize_tracking_number
from dewbook.sync.unit_of_work import UnitOfWork


def require_shipment(unit: UnitOfWork, *, number: str) -> Shipment:
    """Return the consultant's shipment for a scanned or printed `number`."""
    shipment = unit.get_record(SHIPMENT, normalize_tracking_number(number))
    if shipment is None:
        message = "The consultant has no shipment with this number"
        raise NotFoundError(message, code="shipment_not_found", field="number")
    return shipment
