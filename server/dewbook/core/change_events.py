"""Publishes to Redis, after a commit, whose records changed. An event carries no record."""

import logging
from collections.abc import Collection

from redis import Redis, RedisError
from sqlmodel import Session

from dewbook.core.settings import Settings

# A topic is a consultant ID, or this value for a change that concerns every consultant.
BROADCAST_TOPIC = "*"
PUBLISHER_OPTION = "change_publisher"
_TOPICS_KEY = "changed_topics"

logger = logging.getLogger(__name__)


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:changes"


def mark_changed(session: Session, topic: str) -> None:
    """Publish `topic` when the `begin_transaction` block that owns `session` commits."""
    session.info.setdefault(_TOPICS_KEY, set()).add(topic)


def get_changed_topics(session: Session) -> set[str]:
    topics: set[str] = session.info.get(_TOPICS_KEY, set())
    return topics


class ChangePublisher:
    def __init__(self, redis: Redis, settings: Settings) -> None:
        self._redis = redis
        self._channel_name = get_channel_name(settings)

    def publish_topics(self, topics: Collection[str]) -> None:
        """A failure is only logged: the data is committed, and the next pull returns it."""
        try:
            for topic in topics:
                self._redis.publish(self._channel_name, topic)
        except RedisError as error:
            logger.warning("Publishing %d change events failed: %s", len(topics), error)
