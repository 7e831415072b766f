"""Every synced entity that belongs to a consultant."""

from collections.abc import Callable

from dewbook.customers.sync import CUSTOMER, CUSTOMER_TAG, NOTE, TAG
from dewbook.inventory.sync import INVENTORY_ITEM, MOVEMENT, SHIPMENT
from dewbook.messages.sync import MESSAGE_SEND
from dewbook.payments.sync import PAYMENT
from dewbook.planning.sync import REMINDER, REORDER_DISMISSAL, SIX_THINGS_LIST, prune_voided_series
from dewbook.profiles.sync import PROFILE
from dewbook.sync.unit_of_work import AnyEntity, UnitOfWork
from dewbook.tickets.sync import TICKET

ENTITIES: list[AnyEntity] = [
    PROFILE,
    CUSTOMER,
    TAG,
    CUSTOMER_TAG,
    NOTE,
    INVENTORY_ITEM,
    MOVEMENT,
    SHIPMENT,
    TICKET,
    PAYMENT,
    REMINDER,
    SIX_THINGS_LIST,
    REORDER_DISMISSAL,
    MESSAGE_SEND,
]

# Rules of other packages that run after a record is merged. Each receives the record's key.
POST_MERGE_RULES: dict[AnyEntity, list[Callable[[UnitOfWork, str], None]]] = {
    TICKET: [prune_voided_series],
}
