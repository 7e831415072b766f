from dewbook.customers.models import CustomerRow, CustomerTagRow, NoteRow, TagRow
from dewbook.customers.schemas import Customer, CustomerTag, Note, Tag
from dewbook.sync.entity import SyncEntity, allow_deletion
from dewbook.sync.field_merge import merge_fields

CUSTOMER = SyncEntity("customer", Customer, CustomerRow, merge_fields, is_deletable=allow_deletion)
CUSTOMER_PARENT = (CUSTOMER, "customer_id")

TAG = SyncEntity("tag", Tag, TagRow, merge_fields)
CUSTOMER_TAG = SyncEntity(
    "customerTag",
    CustomerTag,
    CustomerTagRow,
    merge_fields,
    is_deletable=allow_deletion,
    parent=CUSTOMER_PARENT,
)
NOTE = SyncEntity(
    "note", Note, NoteRow, merge_fields, is_deletable=allow_deletion, parent=CUSTOMER_PARENT
)
