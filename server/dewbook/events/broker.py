"""Distributes the change events from Redis to the event streams of one API process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from dewbook.core.change_events import BROADCAST_TOPIC, get_channel_name
from dewbook.core.resources import REDIS_TIMEOUT_SECONDS
from dewbook.core.settings import Settings

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


class EventBroker:
    """Each stream waits on a flag, so a slow client buffers at most one event."""

    def __init__(self) -> None:
        self._flags_by_consultant: dict[str, set[asyncio.Event]] = {}

    def count_streams(self, consultant_id: str) -> int:
        return len(self._flags_by_consultant.get(consultant_id, ()))

    @contextmanager
    def watch_changes(self, consultant_id: str) -> Iterator[asyncio.Event]:
        """Yield a flag that is set after each change that concerns `consultant_id`."""
        flag = asyncio.Event()
        flags = self._flags_by_consultant.setdefault(consultant_id, set())
        flags.add(flag)
        try:
            yield flag
        finally:
            flags.remove(flag)
            if not flags:
                del self._flags_by_consultant[consultant_id]

    def notify_streams(self, topic: str) -> None:
        for consultant_id in self._flags_by_consultant if topic == BROADCAST_TOPIC else [topic]:
            for flag in self._flags_by_consultant.get(consultant_id, ()):
                flag.set()


@asynccontextmanager
async def run_event_broker(settings: Settings) -> AsyncIterator[EventBroker]:
    """Yield a broker that is fed by one Redis subscription, whatever the number of streams."""
    broker = EventBroker()
    task = asyncio.create_task(_maintain_subscription(settings, broker))
    try:
        yield broker
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def _maintain_subscription(settings: Settings, broker: EventBroker) -> None:
    async with Redis.from_url(
        str(settings.redis_url),
        decode_responses=True,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_keepalive=True,
        health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
    ) as redis:
        while True:
            try:
                async with redis.pubsub() as subscription:
                    await subscription.subscribe(get_channel_name(settings))
                    await _forward_messages(subscription, broker)
            except RedisError as error:
                logger.warning("The subscription to change events failed: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _forward_messages(subscription: PubSub, broker: EventBroker) -> None:
    while True:
        message = await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
        if message is None:
            continue
        if message["type"] == "message":
            broker.notify_streams(message["data"])
        elif message["type"] == "subscribe":
            # Redis does not keep the events that were published before this subscription.
            broker.notify_streams(BROADCAST_TOPIC)
