from dewbook.customers.sync import CUSTOMER_PARENT
from dewbook.planning.models import ReminderRow, SixThingsListRow
from dewbook.planning.schemas import Reminder, SixThingsList
from dewbook.sync.entity import SyncEntity, allow_deletion
from dewbook.sync.field_merge import merge_fields

REMINDER = SyncEntity(
    "reminder",
    Reminder,
    ReminderRow,
    merge_fields,
    is_deletable=allow_deletion,
    parent=CUSTOMER_PARENT,
)
SIX_THINGS_LIST = SyncEntity(
    "sixThingsList", SixThingsList, SixThingsListRow, merge_fields, is_deletable=allow_deletion
)
