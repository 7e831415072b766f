from collections import Counter, defaultdict

from dewbook.catalog.schemas import Product
from dewbook.core.identifiers import derive_id
from dewbook.core.limits import MAX_LINE_COUNT
from dewbook.inventory.schemas import InventoryItem, Movement, Shipment, ShipmentLine
from dewbook.inventory.sync import INVENTORY_ITEM, MOVEMENT, SHIPMENT
from dewbook.tickets.schemas import Ticket
from dewbook_dev.seed.context import SeedContext


def seed_inventory(context: SeedContext, products: list[Product], tickets: list[Ticket]) -> None:
    """Write shipments that cover each period's sales and leave a buffer on hand."""
    size, unit, random = context.size, context.unit, context.random
    first_date = context.get_local_date(size.history_days)
    quantities_by_period: dict[int, Counter[str]] = defaultdict(Counter)
    for ticket in tickets:
        period_index = (ticket.sale_date - first_date).days // size.restock_interval_days
        for movement in ticket.movements:
            quantities_by_period[period_index][movement.sku] -= movement.delta

    sold_skus = {line.sku for ticket in tickets for line in ticket.lines}
    for product in products:
        if product.sku in sold_skus or product.shade is None:
            is_low = product.shade is not None and random.random() < 0.06
            item = InventoryItem(sku=product.sku, low_threshold=2, updated_at=unit.now)
            unit.put_record(INVENTORY_ITEM, item)
            quantities_by_period[0][product.sku] += 1 if is_low else random.randint(4, 9)

    for period_index, quantities in quantities_by_period.items():
        days_ago = size.history_days - period_index * size.restock_interval_days
        lines = [
            ShipmentLine(sku=sku, quantity=quantity, received_quantity=quantity)
            for sku, quantity in (+quantities).items()
        ]
        for start_index in range(0, len(lines), MAX_LINE_COUNT):
            _write_shipment(context, lines[start_index : start_index + MAX_LINE_COUNT], days_ago)


def _write_shipment(context: SeedContext, lines: list[ShipmentLine], days_ago: int) -> None:
    number = f"1Z4M7V21{context.random.randrange(10**10):010}"
    applied_at = context.get_past_time(days_ago, 0)
    movements = [
        Movement(
            id=derive_id("shipmentMovement", number, line_index),
            sku=line.sku,
            delta=line.quantity,
            reason="shipment",
            reference_id=number,
            occurred_at=applied_at,
            updated_at=applied_at,
        )
        for line_index, line in enumerate(lines)
    ]
    shipment = Shipment(
        number=number,
        lines=lines,
        applied_at=applied_at,
        movements=movements,
        updated_at=applied_at,
    )
    context.unit.put_record(SHIPMENT, shipment)
    for movement in movements:
        context.unit.put_record(MOVEMENT, movement, is_embedded=True)
