"""The outbox and the dispatcher, stepped by hand against a real SMTP server."""

import asyncio
from base64 import b64decode
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from fastapi import BackgroundTasks
from sqlmodel import delete, select

from dewbook.core.celery_app import create_celery_app
from dewbook.core.database import begin_transaction
from dewbook.outbound.dispatcher import MAX_ATTEMPT_COUNT, Dispatcher
from dewbook.outbound.kinds import MessageKind
from dewbook.outbound.models import OutboundMessageRow
from dewbook.outbound.outbox import ChannelUnavailableError, Outbox, QuotaExceededError
from dewbook.outbound.schemas import Attachment, EmailContent, OutboundMessage
from dewbook_dev.capture.smtp_receiver import find_free_port, run_smtp_receiver
from tests.factories import create_id
from tests.messaging import add_recipient
from tests.polling import wait_until


def build_message(domain="example.com", **overrides):
    content = EmailContent(
        to_address=f"{create_id()}@{domain}",
        to_name="Maria Alvarez",
        sender_name="Joanna Reed",
        reply_to_address="joanna@example.com",
        subject="Hello",
        text="Hi Maria",
    )
    return OutboundMessage(create_id(), "reference", create_id(), content, **overrides)


class Harness:
    def __init__(self, resources, consultant_id, smtp_port):
        self.resources = resources
        self.consultant_id = consultant_id
        self.results = []
        self.kind = MessageKind("test", lambda _, result: self.results.append(result))
        self.change_settings(smtp_port=smtp_port, outbound_retry_seconds=0.0001)

    def change_settings(self, **values):
        settings = self.resources.settings.model_copy(update=values)
        self.resources = replace(self.resources, settings=settings)

    def queue_messages(self, *messages):
        settings = self.resources.settings
        outbox = Outbox(settings, False, create_celery_app(settings), BackgroundTasks())
        with begin_transaction(self.resources.engine) as session:
            outbox.queue_messages(
                session, self.kind, consultant_id=self.consultant_id, messages=messages
            )
        return outbox.background_tasks

    def process_messages(self):
        dispatcher = Dispatcher(self.resources, None, [self.kind])
        while dispatcher.process_next_message():
            pass

    def cancel_messages_to_deleted_customers(self):
        Dispatcher(self.resources, None, [self.kind]).cancel_messages_to_deleted_customers()

    def wait_for_result(self):
        (result,) = wait_until(lambda: self.process_messages() or self.results)
        return result.status, result.error_code

    def get_row(self):
        with begin_transaction(self.resources.engine) as session:
            return session.exec(select(OutboundMessageRow)).one()


def delete_messages(resources):
    with begin_transaction(resources.engine) as session:
        session.exec(delete(OutboundMessageRow))


@pytest.fixture
def harness(resources, device, captured):
    port = find_free_port()
    delete_messages(resources)
    with run_smtp_receiver(captured, port):
        yield Harness(resources, device.session["consultantId"], port)
    delete_messages(resources)


def test_attachment_arrives_unchanged(harness, captured):
    message = build_message(attachment=Attachment("A-1.pdf", "application/pdf", b"%PDF-\x00\xff"))
    harness.queue_messages(message)

    assert harness.wait_for_result() == ("sent", None)
    (attachment,) = captured.list_messages(message.content.to_address)[0].attachments
    assert (attachment.filename, b64decode(attachment.base64_data)) == ("A-1.pdf", b"%PDF-\x00\xff")


def test_content_is_erased_after_delivery(harness):
    harness.queue_messages(build_message(attachment=Attachment("a.pdf", "application/pdf", b"1")))
    harness.wait_for_result()

    assert (harness.get_row().content, harness.get_row().attachment_data) == (None, None)


def test_deferred_message_is_erased_when_its_customer_is_deleted(harness, device):
    harness.change_settings(outbound_retry_seconds=3600)
    customer_id = add_recipient(device)["id"]
    harness.queue_messages(replace(build_message("deferred.example.com"), customer_id=customer_id))
    harness.process_messages()
    device.delete_record("customer", customer_id)

    harness.cancel_messages_to_deleted_customers()

    assert harness.get_row().content is None
    assert harness.wait_for_result() == ("skipped", "customer_deleted")


def test_message_stays_queued_when_another_customer_is_deleted(harness, device):
    harness.queue_messages(replace(build_message(), customer_id=add_recipient(device)["id"]))
    device.delete_record("customer", add_recipient(device)["id"])

    harness.cancel_messages_to_deleted_customers()

    assert harness.get_row().status == "queued"


def test_repeated_message_id_is_delivered_once(harness, captured):
    message = build_message()
    for _ in range(2):
        harness.queue_messages(message)
        harness.process_messages()

    assert len(captured.list_messages(message.content.to_address)) == 1


def test_concurrent_workers_deliver_each_message_once(harness, captured):
    messages = [build_message() for _ in range(12)]
    harness.queue_messages(*messages)

    with ThreadPoolExecutor() as executor:
        for future in [executor.submit(harness.process_messages) for _ in range(4)]:
            future.result()

    counts = [len(captured.list_messages(message.content.to_address)) for message in messages]
    assert (counts, len(harness.results)) == ([1] * 12, 12)


def test_permanent_refusal_is_not_retried(harness):
    harness.queue_messages(build_message("refused.example.com"))

    assert harness.wait_for_result() == ("failed", "address_refused")
    assert harness.get_row().attempt_count == 0


def test_temporary_refusal_fails_after_the_last_attempt(harness):
    harness.queue_messages(build_message("deferred.example.com"))

    assert harness.wait_for_result() == ("failed", "service_unavailable")
    assert harness.get_row().attempt_count == MAX_ATTEMPT_COUNT


def test_starttls_is_required_when_configured(harness, captured):
    harness.change_settings(smtp_security="starttls")
    message = build_message()
    harness.queue_messages(message)

    assert harness.wait_for_result() == ("failed", "service_unavailable")
    assert captured.list_messages(message.content.to_address) == []


def test_failure_to_record_a_result_does_not_repeat_the_message(harness, captured):
    def record_result(_, result):
        if harness.get_row().attempt_count == 0:
            raise RuntimeError("The first call fails")
        harness.results.append(result)

    harness.kind = MessageKind("test", record_result)
    message = build_message()
    harness.queue_messages(message)

    assert harness.wait_for_result() == ("sent", None)
    assert len(captured.list_messages(message.content.to_address)) == 1


def test_messages_beyond_the_quota_are_refused(harness):
    harness.change_settings(daily_message_quota=2)
    harness.queue_messages(build_message())

    with pytest.raises(QuotaExceededError):
        harness.queue_messages(build_message(), build_message())


def test_unreachable_redis_does_not_fail_the_request(harness):
    harness.change_settings(redis_url=f"redis://127.0.0.1:{find_free_port()}/0")

    background_tasks = harness.queue_messages(build_message())
    asyncio.run(background_tasks())

    assert harness.get_row().status == "queued"


def test_email_is_refused_without_an_smtp_host(harness):
    harness.change_settings(smtp_host=None)

    with pytest.raises(ChannelUnavailableError):
        harness.queue_messages(build_message())
