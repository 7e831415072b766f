"""A change between the request and the delivery. No worker runs until the test steps one."""

import pytest

from dewbook.core.database import begin_transaction
from dewbook.messages.subscriptions import issue_tokens
from dewbook.outbound.dispatcher import Dispatcher
from dewbook.worker import MESSAGE_KINDS
from tests.messaging import (
    add_recipient,
    build_send,
    build_text_send,
    list_results,
    post_messages,
    update_customer,
)


@pytest.fixture
def process_send(resources, device):
    def process_and_list_results():
        dispatcher = Dispatcher(resources, None, MESSAGE_KINDS)
        while dispatcher.process_next_message():
            pass
        return list_results(device.pull_record("messageSend"))

    return process_and_list_results


def test_queued_email_is_skipped_after_an_unsubscribe(client, resources, device, process_send):
    customer = add_recipient(device)
    post_messages(device, "send", build_send(customer))
    with begin_transaction(resources.engine) as session:
        consultant_id = device.session["consultantId"]
        tokens = issue_tokens(session, consultant_id=consultant_id, addresses=[customer["email"]])

    client.post(f"/unsubscribe/{tokens[customer['email']]}")

    assert process_send() == [("skipped", "unsubscribed")]


def test_queued_text_is_skipped_after_an_opt_out(device, process_send):
    customer = add_recipient(device, phones=["202-555-0173"])
    post_messages(device, "send", build_text_send(customer))

    update_customer(device, customer, isSmsOptedOut=True)

    assert process_send() == [("skipped", "sms_opted_out")]


def test_queued_email_is_skipped_after_its_customer_is_deleted(device, process_send):
    customer = add_recipient(device)
    post_messages(device, "send", build_send(customer))

    device.delete_record("customer", customer["id"])

    assert process_send() == [("skipped", "customer_deleted")]
