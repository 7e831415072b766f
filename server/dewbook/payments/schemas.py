from pydantic import Field

from dewbook.core.schemas import ShortText, Timestamp, TotalCents, Uuid
from dewbook.sync.entity import SyncedRecord
from dewbook.tickets.schemas import PaymentMethod


class Payment(SyncedRecord):
    id: Uuid
    ticket_id: Uuid
    amount_cents: TotalCents = Field(ge=1)
    method: PaymentMethod
    note: ShortText | None = None
    paid_at: Timestamp
    completion_id: Uuid | None = Field(
        default=None, description="Set when the payment was recorded by completing the ticket."
    )
