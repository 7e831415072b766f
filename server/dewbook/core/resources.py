from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis
from sqlalchemy import Engine

from dewbook.core.change_events import PUBLISHER_OPTION, ChangePublisher
from dewbook.core.database import create_database_engine
from dewbook.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class Resources:
    """The settings and connection pools of one API or worker process."""

    settings: Settings
    engine: Engine
    redis: Redis
    rate_limiter: FixedWindowRateLimiter

    def close(self) -> None:
        self.engine.dispose()
        self.redis.close()


def create_resources(settings: Settings) -> Resources:
    redis = Redis.from_url(
        str(settings.redis_url),
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    engine = create_database_engine(settings)
    engine.update_execution_options(**{PUBLISHER_OPTION: ChangePublisher(redis, settings)})
    rate_storage = RedisStorage(
        str(settings.redis_url),
        connection_pool=redis.connection_pool,
        key_prefix=f"{settings.redis_key_prefix}:rate",
    )
    return Resources(settings, engine, redis, FixedWindowRateLimiter(rate_storage))


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


ResourcesDependency = Annotated[Resources, Depends(get_resources)]
