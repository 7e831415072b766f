"""Every synced entity that belongs to a consultant."""

from dewbook.customers.sync import CUSTOMER, CUSTOMER_TAG, NOTE, TAG
from dewbook.inventory.sync import INVENTORY_ITEM, MOVEMENT, SHIPMENT
from dewbook.payments.sync import PAYMENT
from dewbook.planning.sync import REMINDER, SIX_THINGS_LIST
from dewbook.profiles.sync import PROFILE
from dewbook.sync.unit_of_work import AnyEntity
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
]
