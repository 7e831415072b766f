from collections.abc import Collection, Sequence
from typing import Protocol

from dewbook.outbound.schemas import Channel, OutboundMessage


class SendBackend(Protocol):
    """The I/O that the rules of `sending` need, scoped to one consultant and transaction."""

    @property
    def phone_region(self) -> str: ...

    def is_available(self, channel: Channel) -> bool: ...

    def get_remaining_quota(self) -> int: ...

    def find_unsubscribed_addresses(self, addresses: Collection[str]) -> set[str]: ...

    def issue_unsubscribe_urls(self, addresses: Collection[str]) -> dict[str, str]: ...

    def queue_messages(self, messages: Sequence[OutboundMessage]) -> None: ...
