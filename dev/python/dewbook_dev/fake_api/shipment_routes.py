from fastapi import APIRouter

from dewbook.inventory.router import ShipmentNumber
from dewbook.inventory.schemas import Shipment
from dewbook.inventory.service import require_shipment
from dewbook_dev.fake_api.state import Store

router = APIRouter(prefix="/shipments")


@router.get("/{number:path}")
async def get_shipment(number: ShipmentNumber, store: Store) -> Shipment:
    with store.write_records() as unit:
        return require_shipment(unit, number=number)
