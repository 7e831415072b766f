from dewbook.customers.schemas import Customer
from dewbook.messages.schemas import MessageRecipient, MessageSend
from dewbook.messages.sync import MESSAGE_SEND
from dewbook_dev.seed.context import SeedContext

RECIPIENT_COUNT = 24
# The days ago, subject and body of each past email.
EMAILS = [
    (
        9,
        "Running low on anything?",
        "Hi {firstName}, I'm placing an order on Friday. Need anything?",
    ),
    (34, "You're invited", "Hi {firstName}, join me for a pampering party on Saturday at 2!"),
]


def seed_messages(context: SeedContext, customers: list[Customer]) -> None:
    for days_ago, subject, body in EMAILS:
        created_at = context.get_past_time(days_ago, 10)
        send = MessageSend(
            id=context.create_id(),
            channel="email",
            delivery_method="server",
            subject=subject,
            body=body,
            recipients=[_build_recipient(customer) for customer in customers[:RECIPIENT_COUNT]],
            created_at=created_at,
            updated_at=created_at,
        )
        context.unit.put_record(MESSAGE_SEND, send)


def _build_recipient(customer: Customer) -> MessageRecipient:
    if customer.email:
        return MessageRecipient(customer_id=customer.id, status="sent")
    return MessageRecipient(customer_id=customer.id, status="skipped", error_code="no_address")
