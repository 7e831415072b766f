"""Connects the rules of `sending` to PostgreSQL and the outbox."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from sqlmodel import Session

from dewbook.customers.sync import CUSTOMER
from dewbook.messages.recipients import find_skip_code
from dewbook.messages.sending import record_delivery_result
from dewbook.messages.subscriptions import find_unsubscribed_addresses, issue_tokens
from dewbook.outbound.kinds import MessageKind
from dewbook.outbound.models import OutboundMessageRow
from dewbook.outbound.outbox import Outbox
from dewbook.outbound.schemas import Channel, EmailContent, OutboundMessage, SkipCode, SmsContent
from dewbook.sync.service import read_records


def find_late_skip_code(session: Session, row: OutboundMessageRow) -> SkipCode | None:
    """Catch an opt-out or a deletion that happened while the message was queued."""
    unit = read_records(session, consultant_id=row.consultant_id)
    customer = unit.get_record(CUSTOMER, row.customer_id)
    if row.channel == "sms":
        phone_number = SmsContent.model_validate(row.content).phone_number
        return find_skip_code(customer, "sms", phone_number, [])
    address = EmailContent.model_validate(row.content).to_address
    unsubscribed_addresses = find_unsubscribed_addresses(
        session, consultant_id=row.consultant_id, addresses=[address]
    )
    return find_skip_code(customer, "email", address, unsubscribed_addresses)


GROUP_MESSAGE = MessageKind("groupMessage", record_delivery_result, find_late_skip_code)


@dataclass(frozen=True)
class OutboxBackend:
    """Implements `SendBackend`."""

    session: Session
    outbox: Outbox
    consultant_id: str

    @property
    def phone_region(self) -> str:
        return self.outbox.settings.phone_region

    def is_available(self, channel: Channel) -> bool:
        return self.outbox.is_available(channel)

    def get_remaining_quota(self) -> int:
        return self.outbox.get_remaining_quota(
            self.session, GROUP_MESSAGE, consultant_id=self.consultant_id
        )

    def find_unsubscribed_addresses(self, addresses: Collection[str]) -> set[str]:
        return find_unsubscribed_addresses(
            self.session, consultant_id=self.consultant_id, addresses=addresses
        )

    def issue_unsubscribe_urls(self, addresses: Collection[str]) -> dict[str, str]:
        base_url = f"{str(self.outbox.settings.public_url).rstrip('/')}/unsubscribe"
        tokens = issue_tokens(self.session, consultant_id=self.consultant_id, addresses=addresses)
        return {address: f"{base_url}/{token}" for address, token in tokens.items()}

    def queue_messages(self, messages: Sequence[OutboundMessage]) -> None:
        self.outbox.queue_messages(
            self.session, GROUP_MESSAGE, consultant_id=self.consultant_id, messages=messages
        )
