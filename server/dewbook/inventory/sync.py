from dewbook.core.errors import InvalidInputError
from dewbook.core.identifiers import derive_id
from dewbook.core.limits import MAX_QUANTITY
from dewbook.inventory.ledger import reconcile_movement
from dewbook.inventory.models import InventoryItemRow, MovementRow, ShipmentRow
from dewbook.inventory.schemas import InventoryItem, Movement, Shipment
from dewbook.sync.entity import ACCEPTED, SUPERSEDED, MergeResult, SyncEntity, Upsert
from dewbook.sync.field_merge import merge_fields
from dewbook.sync.unit_of_work import UnitOfWork


def add_movement(unit: UnitOfWork, movement: Movement) -> Movement:
    """Store `movement` and return it with the delta that the SKU's history allows."""
    movement = movement.model_copy(
        update={"occurred_at": min(movement.occurred_at, unit.now), "updated_at": unit.now}
    )
    history = unit.read_stock_history(MOVEMENT, sku=movement.sku, split_time=movement.occurred_at)
    movement, adjusted_recount = reconcile_movement(history, movement)
    unit.put_record(MOVEMENT, movement, is_embedded=movement.reference_id is not None)
    if adjusted_recount:
        unit.put_record(MOVEMENT, adjusted_recount)
    if movement.delta > 0 and unit.get_record(INVENTORY_ITEM, movement.sku) is None:
        unit.put_record(INVENTORY_ITEM, InventoryItem(sku=movement.sku, updated_at=unit.now))
    return movement


def merge_movement(unit: UnitOfWork, upsert: Upsert[Movement]) -> MergeResult:
    """A pushed movement is a manual adjustment, and is immutable once stored."""
    incoming = upsert.record
    if incoming.reason != "manual" or incoming.reference_id or incoming.line_id:
        message = "A movement outside a ticket or shipment needs reason 'manual' and no reference"
        raise InvalidInputError(message, field="reason")
    if incoming.counted_quantity is None and abs(incoming.delta) > MAX_QUANTITY:
        raise InvalidInputError(f"The magnitude of delta exceeds {MAX_QUANTITY}", field="delta")
    stored = unit.get_record(MOVEMENT, incoming.id)
    if stored:
        unit.put_record(MOVEMENT, stored, is_embedded=stored.reference_id is not None)
        return SUPERSEDED
    add_movement(unit, incoming)
    return ACCEPTED


def merge_shipment(unit: UnitOfWork, upsert: Upsert[Shipment]) -> MergeResult:
    """The first application wins. The server derives the movements from the lines."""
    incoming = upsert.record
    stored = unit.get_record(SHIPMENT, incoming.number)
    if stored and (stored.applied_at or _is_stale_shipment(incoming, stored)):
        unit.put_record(SHIPMENT, stored)
        return SUPERSEDED

    movements = []
    if incoming.applied_at:
        for line_index, line in enumerate(incoming.lines):
            quantity = line.quantity if line.received_quantity is None else line.received_quantity
            movement = Movement(
                id=derive_id("shipmentMovement", incoming.number, line_index),
                sku=line.sku,
                delta=quantity,
                reason="shipment",
                reference_id=incoming.number,
                occurred_at=incoming.applied_at,
                updated_at=unit.now,
            )
            if quantity > 0:
                movements.append(add_movement(unit, movement))
    unit.put_record(SHIPMENT, incoming.model_copy(update={"movements": movements}))
    return ACCEPTED


def _is_stale_shipment(incoming: Shipment, stored: Shipment) -> bool:
    """After a restore, a phone can upload lines that the company has corrected since."""
    return incoming.applied_at is None and incoming.updated_at < stored.updated_at


INVENTORY_ITEM: SyncEntity[InventoryItem] = SyncEntity(
    "inventoryItem", InventoryItem, InventoryItemRow, merge_fields, key_field="sku"
)
MOVEMENT: SyncEntity[Movement] = SyncEntity("movement", Movement, MovementRow, merge_movement)
SHIPMENT: SyncEntity[Shipment] = SyncEntity(
    "shipment", Shipment, ShipmentRow, merge_shipment, key_field="number", movement_entity=MOVEMENT
)
