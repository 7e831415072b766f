from collections.abc import Callable
from dataclasses import dataclass

from sqlmodel import Session

from dewbook.outbound.models import OutboundMessageRow
from dewbook.outbound.schemas import DeliveryResult, SkipCode
from dewbook.sync.unit_of_work import UnitOfWork


@dataclass(frozen=True)
class MessageKind:
    """A domain's use of the outbox. `dewbook.worker` lists every kind."""

    name: str
    # Called once for each message, with its final result.
    record_result: Callable[[UnitOfWork, DeliveryResult], None]
    # Called before each attempt. A code cancels the message.
    find_skip_code: Callable[[Session, OutboundMessageRow], SkipCode | None] | None = None
