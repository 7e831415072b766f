import asyncio
import os
import socket
import subprocess
import sys
from contextlib import ExitStack, closing, contextmanager
from pathlib import Path

import httpx2
import pytest

from dewbook.core.change_events import BROADCAST_TOPIC, get_channel_name, mark_changed
from dewbook.core.database import begin_transaction
from dewbook.core.resources import create_resources
from dewbook.events.broker import EventBroker
from dewbook.events.router import generate_events
from dewbook.sync.service import push_changes
from tests.device import build_upsert
from tests.factories import build_customer
from tests.polling import wait_until


@pytest.fixture(scope="module")
def second_api(settings, real_client):
    """A client of another API process on the same PostgreSQL and Redis."""
    environment = os.environ | {
        "DATABASE_URL": str(settings.database_url),
        "REDIS_URL": str(settings.redis_url),
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
    }
    redis, channel_name = real_client.app.state.resources.redis, get_channel_name(settings)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["--factory", "dewbook.app:create_app", "--fd", str(listener.fileno())]
        with subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments, "--log-level", "warning"],
            cwd=Path(__file__).parents[1],
            env=environment,
            pass_fds=[listener.fileno()],
        ) as process:
            try:
                wait_until(lambda: redis.pubsub_numsub(channel_name)[0][1] == 2)
                base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
                with httpx2.Client(base_url=base_url, timeout=10, trust_env=False) as client:
                    yield client
            finally:
                process.terminate()


@contextmanager
def open_events(client, device):
    """Yield the stream's `event:` lines."""
    with client.stream("GET", "/events", headers=device.headers) as response:
        yield (line for line in response.iter_lines() if line.startswith("event:"))


@pytest.fixture
def published_topics(resources, monkeypatch):
    topics = []
    monkeypatch.setattr(resources.redis, "publish", lambda _, topic: topics.append(topic))
    return topics


def test_write_in_one_process_reaches_a_stream_of_another(second_api, company, device):
    with open_events(second_api, device) as events:
        next(events)
        company.push_record("customer", build_customer())
        assert next(events) == "event: sync"


def test_deactivation_reaches_an_open_stream(second_api, company, device):
    with open_events(second_api, device) as events:
        next(events)
        company.save_account(isActive=False)
        assert next(events) == "event: sync"


def test_stream_above_the_limit_is_refused(second_api, device):
    with ExitStack() as stack:
        streams = [stack.enter_context(open_events(second_api, device)) for _ in range(20)]
        for events in streams:
            next(events)
        assert second_api.get("/events", headers=device.headers).status_code == 429


def test_topic_is_published_only_after_the_commit(resources, published_topics):
    with begin_transaction(resources.engine) as session:
        mark_changed(session, "consultant")
        assert published_topics == []
    assert published_topics == ["consultant"]


def test_refused_write_publishes_nothing(device, published_topics):
    device.push_record("customer", build_customer(email="invalid"))
    assert published_topics == []


def test_write_commits_while_redis_is_down(settings, device, tmp_path):
    offline_settings = settings.model_copy(update={"redis_url": f"unix://{tmp_path}/missing"})
    changes = [build_upsert("customer", build_customer())]
    with (
        closing(create_resources(offline_settings)) as resources,
        begin_transaction(resources.engine) as session,
    ):
        push_changes(session, consultant_id=device.session["consultantId"], raw_changes=changes)
    assert device.pull_record("customer")["firstName"] == "Maria"


@pytest.mark.parametrize(
    ("topic", "expected"), [("joanna", (True, False)), (BROADCAST_TOPIC, (True, True))]
)
def test_broker_notifies_only_the_streams_of_the_topic(topic, expected):
    broker = EventBroker()
    with broker.watch_changes("joanna") as joanna_flag, broker.watch_changes("nina") as nina_flag:
        broker.notify_streams(topic)
        assert (joanna_flag.is_set(), nina_flag.is_set()) == expected


def test_stream_ends_and_unregisters_after_its_lifetime():
    broker = EventBroker()

    async def list_event_names():
        return [event.event async for event in generate_events(broker, "joanna", 0.01)]

    assert (asyncio.run(list_event_names()), broker.count_streams("joanna")) == (["sync"], 0)
