import asyncio
from collections.abc import AsyncIterator

from fastapi import APIRouter, Request
from sse_starlette import EventSourceResponse, ServerSentEvent

from dewbook.auth.dependencies import ConsultantId
from dewbook.core.errors import RateLimitError
from dewbook.core.limits import EVENT_HEARTBEAT_SECONDS
from dewbook.core.resources import ResourcesDependency
from dewbook.events.broker import EventBroker

MAX_STREAM_COUNT = 20
SYNC_EVENT = ServerSentEvent(event="sync", data="{}")

router = APIRouter(tags=["events"])


@router.get("/events", response_class=EventSourceResponse, status_code=200)
async def stream_events(
    request: Request, consultant_id: ConsultantId, resources: ResourcesDependency
) -> EventSourceResponse:
    """Send a `sync` event on connection and after each change. It only means "pull".

    The stream ends after one access token lifetime, so that the client authenticates again.
    """
    broker: EventBroker = request.app.state.event_broker
    if broker.count_streams(consultant_id) >= MAX_STREAM_COUNT:
        message = f"The consultant has {MAX_STREAM_COUNT} open event streams"
        raise RateLimitError(message, retry_after_seconds=EVENT_HEARTBEAT_SECONDS)
    return EventSourceResponse(
        generate_events(broker, consultant_id, resources.settings.access_token_ttl_seconds),
        ping=EVENT_HEARTBEAT_SECONDS,
        send_timeout=EVENT_HEARTBEAT_SECONDS,
    )


async def generate_events(
    broker: EventBroker, consultant_id: str, lifetime_seconds: float
) -> AsyncIterator[ServerSentEvent]:
    deadline = asyncio.get_running_loop().time() + lifetime_seconds
    with broker.watch_changes(consultant_id) as has_changes:
        while True:
            has_changes.clear()
            yield SYNC_EVENT
            try:
                async with asyncio.timeout_at(deadline):
                    await has_changes.wait()
            except TimeoutError:
                return
