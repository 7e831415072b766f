from sqlmodel import Session

from dewbook.company.order_lines import require_line_products
from dewbook.company.schemas import OrderedLine
from dewbook.core.errors import ConflictError, InvalidInputError
from dewbook.core.limits import MAX_IDENTIFIER_LENGTH
from dewbook.inventory.schemas import Shipment, ShipmentLine
from dewbook.inventory.sync import SHIPMENT
from dewbook.inventory.tracking_number import normalize_tracking_number
from dewbook.sync.service import write_records


def register_shipment(
    session: Session, *, consultant_id: str, number: str, lines: list[OrderedLine]
) -> Shipment:
    """Create a shipment, or replace its lines until it is added to the stock."""
    number = normalize_tracking_number(number)
    if not 1 <= len(number) <= MAX_IDENTIFIER_LENGTH:
        message = f"number needs 1 to {MAX_IDENTIFIER_LENGTH} characters other than spaces"
        raise InvalidInputError(message, field="number")
    require_line_products(session, lines)
    quantities = [(line.sku, line.quantity) for line in lines]
    with write_records(session, consultant_id=consultant_id) as unit:
        stored = unit.get_record(SHIPMENT, number)
        if stored and [(line.sku, line.quantity) for line in stored.lines] == quantities:
            return stored
        if stored and stored.applied_at:
            message = f"Shipment {number} was added to stock with other lines"
            raise ConflictError(message, code="shipment_already_applied", field="lines")
        shipment = Shipment(
            number=number,
            lines=[ShipmentLine(sku=sku, quantity=quantity) for sku, quantity in quantities],
            updated_at=unit.now,
        )
        unit.put_record(SHIPMENT, shipment)
        return shipment
