import pytest

from tests.device import Device, create_account
from tests.factories import create_id, get_timestamp
from tests.messaging import (
    POSTAL_ADDRESS,
    add_recipient,
    build_send,
    build_text_send,
    deliver_send,
    list_results,
    post_messages,
    pull_send,
    update_customer,
    update_profile,
    wait_for_results,
)

pytestmark = pytest.mark.usefixtures("worker")


@pytest.fixture
def device(device):
    update_profile(device, address=POSTAL_ADDRESS)
    return device


def test_send_returns_a_status_for_each_recipient_at_once(device):
    body = build_send(add_recipient(device), add_recipient(device, email=None))

    response = post_messages(device, "send", body)

    assert list_results(response.json()) == [("queued", None), ("skipped", "no_address")]


def test_results_arrive_by_pull(device):
    customers = [add_recipient(device), add_recipient(device, email="a@refused.example.com")]

    results = deliver_send(device, build_send(*customers))

    assert results == [("sent", None), ("failed", "address_refused")]


def test_repeated_request_returns_the_existing_send(device):
    body = build_send(add_recipient(device))
    deliver_send(device, body)

    assert list_results(post_messages(device, "send", body).json()) == [("sent", None)]


def test_reused_id_with_another_text_is_refused(device):
    body = build_send(add_recipient(device))
    deliver_send(device, body)

    response = post_messages(device, "send", body | {"body": "Changed"})

    assert (response.status_code, response.json()["code"]) == (409, "send_exists")


def test_customer_listed_twice_is_one_recipient(device):
    customer = add_recipient(device)

    assert deliver_send(device, build_send(customer, customer)) == [("sent", None)]


def test_another_consultants_customer_is_skipped(client, device):
    customer = add_recipient(Device(client, create_account(client)))

    assert deliver_send(device, build_send(customer)) == [("skipped", "customer_deleted")]


def test_retry_queues_only_failed_recipients_at_their_current_address(device):
    refused_customer = add_recipient(device, email="a@refused.example.com")
    body = build_send(add_recipient(device), refused_customer)
    deliver_send(device, body)
    update_customer(device, refused_customer, email="corrected@example.com")

    response = post_messages(device, f"{body['id']}/retry")

    assert list_results(response.json()) == [("sent", None), ("queued", None)]
    assert wait_for_results(device, body["id"]) == [("sent", None), ("sent", None)]


def test_retry_of_another_consultants_send_is_not_found(client, device):
    body = build_send(add_recipient(device))
    deliver_send(device, body)

    response = post_messages(Device(client, create_account(client)), f"{body['id']}/retry")

    assert response.status_code == 404


def test_check_reports_each_phone_number_or_skip_code(device):
    customers = [
        add_recipient(device, phones=["555-0143", "(202) 555-0143"]),
        add_recipient(device, phones=["202-555-0144"], isSmsOptedOut=True),
        add_recipient(device, phones=[]),
    ]

    recipients = post_messages(device, "check", build_text_send(*customers)).json()["recipients"]

    assert [(recipient["address"], recipient["skipCode"]) for recipient in recipients] == [
        ("+12025550143", None),
        (None, "sms_opted_out"),
        (None, "no_address"),
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"customerIds": [create_id() for _ in range(201)]}, "customerIds"),
        ({"customerIds": []}, "customerIds"),
        ({"body": "Hi {lastName}"}, "body"),
        ({"body": " "}, "body"),
        ({"subject": "Hi {{firstName}}"}, "subject"),
        ({"subject": None}, None),
        ({"channel": "sms", "subject": None, "body": "x" * 501}, None),
    ],
)
def test_invalid_request_is_refused(device, overrides, expected_field):
    response = post_messages(device, "send", build_send(add_recipient(device), **overrides))

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


@pytest.mark.parametrize("values", [{"address": POSTAL_ADDRESS | {"city": None}}, {"email": None}])
def test_email_needs_the_senders_address_and_email(device, values):
    update_profile(device, **values)

    response = post_messages(device, "send", build_send(add_recipient(device)))

    assert response.json()["code"] == "sender_incomplete"
    assert device.pull_records()["messageSend"] == []


def test_push_cannot_change_a_send_that_the_server_delivers(device):
    customer = add_recipient(device)
    body = build_send(customer)
    deliver_send(device, body)
    recipients = [{"customerId": customer["id"], "status": "failed"}]

    device.push_record("messageSend", pull_send(device, body["id"]) | {"recipients": recipients})

    assert list_results(pull_send(device, body["id"])) == [("sent", None)]


def build_pushed_send(delivery_method, **statuses_by_customer_id):
    return {
        "id": "0b0e7a52-6f0e-4c5d-9d57-3f1f6f1f0001",
        "channel": "sms",
        "deliveryMethod": delivery_method,
        "body": "Hi",
        "recipients": [
            {"customerId": customer_id, "status": status}
            for customer_id, status in statuses_by_customer_id.items()
        ],
        "createdAt": get_timestamp(),
        "updatedAt": get_timestamp(),
    }


def test_results_from_two_phones_are_merged_by_recipient(device):
    first_id, second_id = create_id(), create_id()

    for statuses in [
        {first_id: "sent", second_id: "queued"},
        {first_id: "queued", second_id: "opened"},
    ]:
        device.push_record("messageSend", build_pushed_send("device", **statuses))

    assert list_results(device.pull_record("messageSend")) == [("sent", None), ("opened", None)]


@pytest.mark.parametrize(
    ("stale_status", "expected_status"), [("skipped", "queued"), ("sent", "sent")]
)
def test_stale_phone_changes_an_undone_skip_only_with_a_text(device, stale_status, expected_status):
    customer_id = create_id()
    send = build_pushed_send("device", **{customer_id: "skipped"})
    device.push_record("messageSend", send)
    requeued_recipient = {"customerId": customer_id, "status": "queued", "retryCount": 1}
    device.push_record("messageSend", send | {"recipients": [requeued_recipient]})

    device.push_record("messageSend", build_pushed_send("device", **{customer_id: stale_status}))

    assert list_results(device.pull_record("messageSend")) == [(expected_status, None)]


def test_send_pushed_after_a_restore_is_not_left_queued(device):
    device.push_record("messageSend", build_pushed_send("server", **{create_id(): "queued"}))

    assert list_results(device.pull_record("messageSend")) == [("failed", "unconfirmed")]
