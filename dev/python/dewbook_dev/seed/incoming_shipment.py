from dewbook.catalog.schemas import Product
from dewbook.inventory.schemas import Shipment, ShipmentLine
from dewbook.inventory.sync import SHIPMENT
from dewbook.sync.unit_of_work import UnitOfWork

# The fake camera offers this number.
INCOMING_SHIPMENT_NUMBER = "1Z4M7V210392817465"
QUANTITIES_BY_PRODUCT_NAME = {
    "Satin Lipstick": 4,
    "Gentle Cleanser": 6,
    "Vitamin C Serum": 2,
    "Powder Blush": 3,
}


def seed_incoming_shipment(unit: UnitOfWork, products: list[Product]) -> None:
    """Write one shipment that is not applied yet."""
    lines = [
        ShipmentLine(
            sku=next(product.sku for product in products if product.name == name), quantity=quantity
        )
        for name, quantity in QUANTITIES_BY_PRODUCT_NAME.items()
    ]
    shipment = Shipment(number=INCOMING_SHIPMENT_NUMBER, lines=lines, updated_at=unit.now)
    unit.put_record(SHIPMENT, shipment)
