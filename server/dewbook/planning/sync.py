"""The merge rules of reminders and lists. A customer has at most one series of follow-ups."""

from dataclasses import replace

from dewbook.customers.sync import CUSTOMER_PARENT
from dewbook.planning.models import ReminderRow, ReorderDismissalRow, SixThingsListRow
from dewbook.planning.schemas import Reminder, ReorderDismissal, SixThingsList
from dewbook.sync.entity import SUPERSEDED, MergeResult, SyncEntity, Upsert, allow_deletion
from dewbook.sync.field_merge import merge_fields
from dewbook.sync.unit_of_work import UnitOfWork
from dewbook.tickets.sync import TICKET


def merge_reminder(unit: UnitOfWork, upsert: Upsert[Reminder]) -> MergeResult:
    reminder = upsert.record
    result = merge_fields(unit, upsert)
    if reminder.ticket_id and reminder.customer_id:
        _prune_follow_ups(unit, reminder.customer_id)
    return SUPERSEDED if unit.is_deleted(REMINDER, reminder.id) else result


def prune_voided_series(unit: UnitOfWork, ticket_id: str) -> None:
    """Covers a void by a client that does not hold the follow-ups, such as the company's tool."""
    ticket = unit.get_record(TICKET, ticket_id)
    if ticket and ticket.status == "voided":
        _prune_follow_ups(unit, ticket.customer_id)


def _prune_follow_ups(unit: UnitOfWork, customer_id: str) -> None:
    """Delete the customer's follow-ups, except those of the latest ticket that is completed."""
    reminders = unit.find_records(REMINDER, "customer_id", customer_id)
    tickets = [unit.get_record(TICKET, r.ticket_id) for r in reminders if r.ticket_id]
    sales = [ticket for ticket in tickets if ticket and ticket.status == "completed"]
    latest_sale = max(sales, key=lambda sale: (sale.completed_at, sale.id), default=None)
    for reminder in reminders:
        if reminder.ticket_id and (latest_sale is None or reminder.ticket_id != latest_sale.id):
            unit.put_tombstone(REMINDER, reminder.id)


def merge_six_things_list(unit: UnitOfWork, upsert: Upsert[SixThingsList]) -> MergeResult:
    """`completed_at` is a function of `items`, so both come from the same write."""
    if "items" in upsert.changed_fields:
        upsert = replace(upsert, changed_fields=[*upsert.changed_fields, "completed_at"])
    return merge_fields(unit, upsert)


REMINDER: SyncEntity[Reminder] = SyncEntity(
    "reminder",
    Reminder,
    ReminderRow,
    merge_reminder,
    is_deletable=allow_deletion,
    parent=CUSTOMER_PARENT,
)
SIX_THINGS_LIST = SyncEntity(
    "sixThingsList",
    SixThingsList,
    SixThingsListRow,
    merge_six_things_list,
    is_deletable=allow_deletion,
)
REORDER_DISMISSAL = SyncEntity(
    "reorderDismissal",
    ReorderDismissal,
    ReorderDismissalRow,
    merge_fields,
    is_deletable=allow_deletion,
    parent=CUSTOMER_PARENT,
)
