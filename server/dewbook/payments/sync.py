from dewbook.core.errors import InvalidInputError
from dewbook.payments.models import PaymentRow
from dewbook.payments.schemas import Payment
from dewbook.sync.entity import SUPERSEDED, MergeResult, SyncEntity, Upsert, allow_deletion
from dewbook.sync.field_merge import merge_fields
from dewbook.sync.unit_of_work import UnitOfWork
from dewbook.tickets.sync import TICKET


class TicketNotFoundError(InvalidInputError):
    code = "ticket_not_found"


def merge_payment(unit: UnitOfWork, upsert: Upsert[Payment]) -> MergeResult:
    """A payment that a completion recorded wins or loses with that completion."""
    payment = upsert.record
    stored = unit.get_record(PAYMENT, payment.id)
    if stored and stored.ticket_id != payment.ticket_id:
        raise InvalidInputError("A payment's ticketId cannot change", field="ticketId")
    ticket = unit.get_record(TICKET, payment.ticket_id)
    if payment.completion_id is None:
        # A deleted draft keeps its prepayment, because another device may still complete it.
        if ticket is None and not unit.is_deleted(TICKET, payment.ticket_id):
            raise TicketNotFoundError("ticketId refers to no ticket", field="ticketId")
    elif ticket is None or ticket.status == "draft":
        raise TicketNotFoundError("ticketId refers to no completed ticket", field="ticketId")
    elif payment.completion_id != ticket.completion_id:
        unit.put_tombstone(PAYMENT, payment.id)
        return SUPERSEDED
    return merge_fields(unit, upsert)


PAYMENT: SyncEntity[Payment] = SyncEntity(
    "payment", Payment, PaymentRow, merge_payment, is_deletable=allow_deletion
)
