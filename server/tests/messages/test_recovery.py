"""The largest send, delivered by the production worker in its own process, through three faults."""

import os
import signal
import smtplib
import subprocess
import sys
from collections import Counter
from contextlib import ExitStack, contextmanager
from pathlib import Path

from redis import RedisError
from sqlmodel import func, select

from dewbook.core.database import begin_transaction
from dewbook.outbound.models import OutboundMessageRow
from dewbook_dev.capture.smtp_receiver import HOST, find_free_port, run_smtp_receiver
from tests.messaging import (
    build_recipient,
    build_send,
    post_messages,
    push_customers,
    wait_for_results,
)
from tests.polling import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def run_worker_process(settings, smtp_port, schedule_path):
    values = settings.model_dump(exclude_none=True) | {
        "jwt_secret": settings.jwt_secret.get_secret_value(),
        "smtp_port": smtp_port,
        "outbound_poll_seconds": 0.2,
        "outbound_retry_seconds": 0.2,
    }
    options = ["--beat", f"--schedule={schedule_path}", "--concurrency=2", "--without-mingle"]
    process = subprocess.Popen(
        [sys.executable, "-m", "dewbook.worker", *options],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {name.upper(): str(value) for name, value in values.items()},
        start_new_session=True,
    )
    try:
        yield
    finally:
        # A crash: the worker and its children get no chance to clean up.
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def count_attempts(resources, send_id):
    query = select(func.sum(OutboundMessageRow.attempt_count))
    with begin_transaction(resources.engine) as session:
        return session.exec(query.where(OutboundMessageRow.reference_id == send_id)).one()


def count_sent_rows(resources, send_id):
    query = select(func.count()).where(
        OutboundMessageRow.reference_id == send_id, OutboundMessageRow.status == "sent"
    )
    with begin_transaction(resources.engine) as session:
        return session.exec(query).one()


def count_emails_by_customer(captured, customers):
    email_counts = Counter(email.recipients[0] for email in captured.list_messages())
    return [email_counts[customer["email"]] for customer in customers]


def wait_for_buffered_commands(smtp_port):
    """The receiver has one event loop, so it handles earlier input before this session ends."""
    with smtplib.SMTP(HOST, smtp_port, local_hostname="localhost") as client:
        client.noop()


def flush_queue(resources):
    for key in resources.redis.scan_iter(f"{resources.settings.redis_key_prefix}:celery:*", 1000):
        resources.redis.delete(key)


class StoreWithOutage:
    """Stores `capacity` emails. After that the SMTP receiver answers each with a 4xx reply."""

    def __init__(self, store, capacity):
        self.store = store
        self.capacity = capacity
        self.refusal_count = 0

    def add_message(self, message):
        if self.capacity == 0:
            self.refusal_count += 1
            raise RedisError("The store is full")
        self.capacity -= 1
        self.store.add_message(message)


def test_200_emails_arrive_once_across_an_outage_a_crash_and_a_flushed_queue(
    device, resources, captured, tmp_path
):
    customers = push_customers(device, *(build_recipient() for _ in range(200)))
    body = build_send(*customers)
    port = find_free_port()
    store = StoreWithOutage(captured, capacity=60)
    post_messages(device, "send", body)

    with ExitStack() as receiver_stack:
        with run_worker_process(resources.settings, port, tmp_path / "first"):
            # Connections are refused until the receiver starts.
            wait_until(lambda: count_attempts(resources, body["id"]) >= 10)
            receiver_stack.enter_context(run_smtp_receiver(store, port))
            wait_until(lambda: store.refusal_count >= 10)
            # A crash between the relay's acceptance and the commit repeats that email.
            accepted_count = sum(count_emails_by_customer(captured, customers))
            wait_until(lambda: count_sent_rows(resources, body["id"]) == accepted_count)
        wait_for_buffered_commands(port)
        flush_queue(resources)
        store.capacity = 1000
        with run_worker_process(resources.settings, port, tmp_path / "second"):
            results = wait_for_results(device, body["id"])

    assert results == [("sent", None)] * 200
    assert count_emails_by_customer(captured, customers) == [1] * 200
