"""The rules of a group send. The real API and the fake API share them."""

from collections.abc import Sequence

from dewbook.core.errors import ConflictError, NotFoundError
from dewbook.core.identifiers import derive_id
from dewbook.customers.sync import CUSTOMER
from dewbook.messages.backend import SendBackend
from dewbook.messages.content import build_email_content, personalize_text
from dewbook.messages.recipients import find_address, find_skip_code
from dewbook.messages.schemas import (
    CheckedRecipient,
    CheckRequest,
    CheckResponse,
    DeliveryMethod,
    MessageRecipient,
    MessageSend,
    SendRequest,
)
from dewbook.messages.sync import MESSAGE_SEND
from dewbook.outbound.outbox import ChannelUnavailableError
from dewbook.outbound.schemas import (
    Channel,
    DeliveryResult,
    EmailContent,
    OutboundMessage,
    SmsContent,
)
from dewbook.profiles.sync import get_profile
from dewbook.sync.unit_of_work import UnitOfWork


def check_send(unit: UnitOfWork, backend: SendBackend, request: CheckRequest) -> CheckResponse:
    return CheckResponse(
        delivery_method=_choose_delivery_method(backend, request.channel),
        remaining_quota=backend.get_remaining_quota(),
        recipients=_check_recipients(unit, backend, request.channel, request.customer_ids),
    )


def create_send(unit: UnitOfWork, backend: SendBackend, request: SendRequest) -> MessageSend:
    if existing := unit.get_record(MESSAGE_SEND, request.id):
        if not _is_same_send(existing, request):
            raise ConflictError("id belongs to a different send", code="send_exists", field="id")
        return existing
    send = MessageSend(
        id=request.id,
        channel=request.channel,
        delivery_method=_choose_delivery_method(backend, request.channel),
        subject=request.subject,
        body=request.body,
        recipients=[
            MessageRecipient(customer_id=customer_id, status="queued")
            for customer_id in request.customer_ids
        ],
        created_at=unit.now,
        updated_at=unit.now,
    )
    _queue_recipients(unit, backend, send, send.recipients)
    return send


def retry_send(unit: UnitOfWork, backend: SendBackend, send_id: str) -> MessageSend:
    """Queue the failed recipients again, at their current addresses."""
    send = unit.get_record(MESSAGE_SEND, send_id)
    if send is None:
        raise NotFoundError("sendId refers to no send")
    failed_recipients = [recipient for recipient in send.recipients if recipient.status == "failed"]
    for recipient in failed_recipients:
        recipient.retry_count += 1
    _queue_recipients(unit, backend, send, failed_recipients)
    return send


def record_delivery_result(unit: UnitOfWork, result: DeliveryResult) -> None:
    send = unit.get_record(MESSAGE_SEND, result.reference_id)
    assert send is not None, "A send is stored with its messages and cannot be deleted"
    for recipient in send.recipients:
        if recipient.customer_id == result.customer_id:
            recipient.status, recipient.error_code = result.status, result.error_code
    send.updated_at = unit.now
    unit.put_record(MESSAGE_SEND, send)


def _is_same_send(send: MessageSend, request: SendRequest) -> bool:
    fields = {"channel", "subject", "body"}
    customer_ids = [recipient.customer_id for recipient in send.recipients]
    has_same_text = send.model_dump(include=fields) == request.model_dump(include=fields)
    return has_same_text and customer_ids == request.customer_ids


def _choose_delivery_method(backend: SendBackend, channel: Channel) -> DeliveryMethod:
    if backend.is_available(channel):
        return "server"
    if channel == "sms":
        return "device"
    raise ChannelUnavailableError(channel)


def _check_recipients(
    unit: UnitOfWork, backend: SendBackend, channel: Channel, customer_ids: Sequence[str]
) -> list[CheckedRecipient]:
    unit.prefetch_records(CUSTOMER, customer_ids)
    customers = [unit.get_record(CUSTOMER, customer_id) for customer_id in customer_ids]
    addresses = [
        find_address(customer, channel, backend.phone_region) if customer else None
        for customer in customers
    ]
    unsubscribed_addresses = backend.find_unsubscribed_addresses(set(filter(None, addresses)))
    recipients = []
    for customer_id, customer, address in zip(customer_ids, customers, addresses, strict=True):
        skip_code = find_skip_code(customer, channel, address, unsubscribed_addresses)
        recipients.append(
            CheckedRecipient(
                customer_id=customer_id, address=None if skip_code else address, skip_code=skip_code
            )
        )
    return recipients


def _queue_recipients(
    unit: UnitOfWork, backend: SendBackend, send: MessageSend, recipients: list[MessageRecipient]
) -> None:
    """Mark each of `recipients` as queued or skipped, queue their messages and store `send`."""
    customer_ids = [recipient.customer_id for recipient in recipients]
    checks = _check_recipients(unit, backend, send.channel, customer_ids)
    for recipient, check in zip(recipients, checks, strict=True):
        recipient.status = "skipped" if check.skip_code else "queued"
        recipient.error_code = check.skip_code
    if send.delivery_method == "server":
        addresses = {check.customer_id: check.address for check in checks if check.address}
        backend.queue_messages(_build_messages(unit, backend, send, addresses))
    send.updated_at = unit.now
    unit.put_record(MESSAGE_SEND, send)


def _build_messages(
    unit: UnitOfWork, backend: SendBackend, send: MessageSend, addresses: dict[str, str]
) -> list[OutboundMessage]:
    """Build one message for each entry of `addresses`, which is keyed by customer ID."""
    sender = get_profile(unit)
    is_email = send.channel == "email"
    urls = backend.issue_unsubscribe_urls(addresses.values()) if is_email else {}
    messages = []
    for recipient in send.recipients:
        address = addresses.get(recipient.customer_id)
        customer = unit.get_record(CUSTOMER, recipient.customer_id) if address else None
        if address is None or customer is None:
            continue
        content: EmailContent | SmsContent = (
            build_email_content(
                send, sender, customer, address=address, unsubscribe_url=urls[address]
            )
            if is_email
            else SmsContent(phone_number=address, text=personalize_text(send.body, customer))
        )
        message_id = derive_id("groupMessage", send.id, customer.id, recipient.retry_count)
        messages.append(OutboundMessage(message_id, send.id, customer.id, content))
    return messages
