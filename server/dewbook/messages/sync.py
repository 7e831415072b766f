from dewbook.messages.models import MessageSendRow
from dewbook.messages.schemas import MessageRecipient, MessageSend
from dewbook.sync.entity import ACCEPTED, SUPERSEDED, MergeResult, SyncEntity, Upsert
from dewbook.sync.unit_of_work import UnitOfWork


def merge_message_send(unit: UnitOfWork, upsert: Upsert[MessageSend]) -> MergeResult:
    """A push never sends a message. It only reports the texts that a phone opened."""
    incoming = upsert.record
    stored = unit.get_record(MESSAGE_SEND, incoming.id)
    if stored is None:
        unit.put_record(MESSAGE_SEND, _restore_send(incoming))
        return ACCEPTED
    if stored.delivery_method == "server":
        unit.put_record(MESSAGE_SEND, stored)
        return SUPERSEDED

    incoming_by_id = {recipient.customer_id: recipient for recipient in incoming.recipients}
    stored.recipients = [
        _merge_recipient(recipient, incoming_by_id.get(recipient.customer_id, recipient))
        for recipient in stored.recipients
    ]
    stored.updated_at = max(stored.updated_at, incoming.updated_at)
    unit.put_record(MESSAGE_SEND, stored)
    return ACCEPTED


def _merge_recipient(stored: MessageRecipient, incoming: MessageRecipient) -> MessageRecipient:
    """The first result wins over a stale phone. A higher `retry_count` undoes a skip."""
    # A text from an earlier attempt still counts, so that it is not sent twice.
    if incoming.retry_count < stored.retry_count and incoming.status not in ("sent", "opened"):
        return stored
    is_skip_undone = stored.status == "skipped" and incoming.retry_count > stored.retry_count
    return incoming if stored.status == "queued" or is_skip_undone else stored


def _restore_send(send: MessageSend) -> MessageSend:
    """Accept a send that a database restore lost. Its queued messages were lost with it."""
    for recipient in send.recipients:
        if send.delivery_method == "server" and recipient.status == "queued":
            recipient.status, recipient.error_code = "failed", "unconfirmed"
    return send


MESSAGE_SEND: SyncEntity[MessageSend] = SyncEntity(
    "messageSend", MessageSend, MessageSendRow, merge_message_send
)
