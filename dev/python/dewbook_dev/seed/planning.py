from datetime import timedelta

from dewbook.core.identifiers import derive_id
from dewbook.customers.schemas import Customer
from dewbook.planning.schemas import Reminder, SixThingsItem, SixThingsList
from dewbook.planning.sync import REMINDER, SIX_THINGS_LIST
from dewbook.tickets.schemas import Ticket
from dewbook_dev.seed.context import SeedContext

FOLLOW_UP_DELAY_DAYS = {"2-day": 2, "2-week": 14, "2-month": 61}
# Days ago -> text -> whether it is done.
LISTS = {
    1: {"Restock sample cards": True, "Thank Saturday's hostess": False},
    0: {
        "Call Maria about her serum": False,
        "Pack party kit": True,
        "Confirm Friday with Denise": False,
        "Mail samples": True,
        "Book two facials": False,
        "Place my order": False,
    },
}
# Title, days ago, hour, customer index.
REMINDERS = [
    ("Order more gift bags", 2, 9, None),
    ("Drop off her samples", -1, 16, 1),
    ("Confirm the guest list", -3, 9, 3),
    ("File quarterly sales tax", -12, 9, None),
]


def seed_planning(context: SeedContext, customers: list[Customer], tickets: list[Ticket]) -> None:
    """Write two lists, a few reminders and each customer's follow-ups. Past ones are done."""
    _seed_lists(context)
    for title, days_ago, hour, customer_index in REMINDERS:
        reminder = Reminder(
            id=context.create_id(),
            title=title,
            due_at=context.get_local_time(days_ago, hour),
            customer_id=None if customer_index is None else customers[customer_index].id,
            kind="custom",
            is_done=days_ago > 0,
            updated_at=context.unit.now,
        )
        context.unit.put_record(REMINDER, reminder)
    latest_sales = {sale.customer_id: sale for sale in tickets if sale.status == "completed"}
    for sale in latest_sales.values():
        _seed_follow_ups(context, sale)


def _seed_lists(context: SeedContext) -> None:
    for days_ago, items in LISTS.items():
        six_things = SixThingsList(
            id=context.create_id(),
            date=context.get_local_date(days_ago),
            items=[SixThingsItem(text=text, is_done=is_done) for text, is_done in items.items()],
            created_at=context.get_past_time(days_ago, 7),
            updated_at=context.unit.now,
        )
        context.unit.put_record(SIX_THINGS_LIST, six_things)


def _seed_follow_ups(context: SeedContext, sale: Ticket) -> None:
    sale_age = context.get_local_date(0) - sale.sale_date
    if sale_age > timedelta(days=90):
        return
    product_name = max(sale.lines, key=lambda line: line.unit_price_cents).name
    for stage, delay_days in FOLLOW_UP_DELAY_DAYS.items():
        days_ago = sale_age.days - delay_days
        follow_up = Reminder(
            id=derive_id("followUp", sale.id, stage),
            title=f"{stage} check-in · {product_name}",
            due_at=context.get_local_time(days_ago, 9),
            customer_id=sale.customer_id,
            ticket_id=sale.id,
            kind="followUp",
            is_done=days_ago > 0,
            updated_at=context.unit.now,
        )
        context.unit.put_record(REMINDER, follow_up)
