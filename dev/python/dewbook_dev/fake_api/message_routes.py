"""Group messages without a worker: each message gets its result after the reply is built."""

from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass, field

from fastapi import APIRouter

from dewbook.messages.router import SendId
from dewbook.messages.schemas import CheckRequest, CheckResponse, MessageSend, SendRequest
from dewbook.messages.sending import check_send, create_send, record_delivery_result, retry_send
from dewbook.outbound.schemas import Channel, DeliveryResult, EmailContent, OutboundMessage
from dewbook.sync.unit_of_work import UnitOfWork
from dewbook_dev.capture.smtp_receiver import REFUSED_DOMAIN
from dewbook_dev.fake_api.memory_store import MemoryStore
from dewbook_dev.fake_api.state import Store

router = APIRouter(prefix="/messages")


@dataclass
class MemoryBackend:
    """A `SendBackend` with no SMS gateway and no unsubscribe page. Its quota never falls."""

    phone_region: str = "US"
    messages: list[OutboundMessage] = field(default_factory=list)

    def is_available(self, channel: Channel) -> bool:
        return channel == "email"

    def get_remaining_quota(self) -> int:
        return 1000

    def find_unsubscribed_addresses(self, addresses: Collection[str]) -> set[str]:
        return set()

    def issue_unsubscribe_urls(self, addresses: Collection[str]) -> dict[str, str]:
        return dict.fromkeys(addresses, "https://example.com/unsubscribe")

    def queue_messages(self, messages: Sequence[OutboundMessage]) -> None:
        self.messages += messages


@router.post("/check")
async def check_messages(body: CheckRequest, store: Store) -> CheckResponse:
    with store.write_records() as unit:
        return check_send(unit, MemoryBackend(), body)


@router.post("/send")
async def send_messages(body: SendRequest, store: Store) -> MessageSend:
    return _deliver_send(store, lambda unit, backend: create_send(unit, backend, body))


@router.post("/{sendId}/retry")
async def retry_messages(send_id: SendId, store: Store) -> MessageSend:
    return _deliver_send(store, lambda unit, backend: retry_send(unit, backend, send_id))


def _deliver_send(
    store: MemoryStore, queue_send: Callable[[UnitOfWork, MemoryBackend], MessageSend]
) -> MessageSend:
    backend = MemoryBackend()
    with store.write_records() as unit:
        send = queue_send(unit, backend)
    with store.write_records() as unit:
        for message in backend.messages:
            record_delivery_result(unit, _simulate_delivery(message))
    return send


def _simulate_delivery(message: OutboundMessage) -> DeliveryResult:
    identity = (message.id, message.reference_id, message.customer_id)
    content = message.content
    if isinstance(content, EmailContent) and content.to_address.endswith(f"@{REFUSED_DOMAIN}"):
        return DeliveryResult(*identity, "failed", "address_refused")
    return DeliveryResult(*identity, "sent")
