"""Group messages through the real API, a real Celery worker and a real SMTP server."""

import pytest
from fastapi.testclient import TestClient

from dewbook.app import create_app
from tests.device import Device, create_account
from tests.messaging import (
    POSTAL_ADDRESS,
    add_recipient,
    build_send,
    build_text_send,
    deliver_send,
    post_messages,
    update_profile,
)

pytestmark = pytest.mark.usefixtures("worker")


@pytest.fixture
def receive_email(device, captured):
    """Send to one new customer, and return the customer and the email."""

    def send_to_new_customer(**customer_values):
        customer = add_recipient(device, **customer_values)
        deliver_send(device, build_send(customer))
        (email,) = captured.list_messages(customer["email"])
        return customer, email

    return send_to_new_customer


def get_unsubscribe_url(email):
    return email.headers["List-Unsubscribe"].strip("<>")


def unsubscribe_by_one_click(client, email):
    return client.post(get_unsubscribe_url(email), data={"List-Unsubscribe": "One-Click"})


def test_acceptance_9_each_email_holds_only_its_own_recipient(device, captured):
    maria = add_recipient(device, firstName="Maria", lastName="Alvarez")
    priya = add_recipient(device, firstName="Priya", lastName="Chandra")
    tessa = add_recipient(device, firstName="Tessa", lastName="Abbott", email=None)

    results = deliver_send(device, build_send(maria, priya, tessa))

    assert results == [("sent", None), ("sent", None), ("skipped", "no_address")]
    for customer, other in [(maria, priya), (priya, maria)]:
        (email,) = captured.list_messages(customer["email"])
        assert email.text.startswith(f"Hi {customer['firstName']}!")
        for text in [other["firstName"], other["lastName"], other["email"], "Tessa"]:
            assert text not in email.model_dump_json()


def test_email_has_the_consultants_name_and_reply_to(receive_email):
    _, email = receive_email()

    assert email.headers["From"] == "Joanna Reed <mail@dewbook.example.com>"
    assert email.headers["Reply-To"] == "Joanna Reed <joanna@example.com>"


def test_both_parts_have_the_postal_address_and_the_unsubscribe_link(receive_email):
    _, email = receive_email()

    for part in [email.text, email.html]:
        assert "418 Larkspur Way, Austin, TX 78748" in part
        assert get_unsubscribe_url(email) in part


@pytest.mark.parametrize(
    ("first_name", "expected_subject", "expected_html"),
    [
        ("$&", "For $&", "Hi $&amp;!"),
        ("A & B <Salon>", "For A & B <Salon>", "Hi A &amp; B &lt;Salon&gt;!"),
        ("{{ 1 + 1 }}", "For {{ 1 + 1 }}", "Hi {{ 1 + 1 }}!"),
        ("Úrsula 💄", "For Úrsula 💄", "Hi Úrsula 💄!"),
        ("Ann\nBcc: x@example.com", "For Ann Bcc: x@example.com", "Hi Ann<br />"),
    ],
)
def test_name_stays_text(receive_email, first_name, expected_subject, expected_html):
    customer, email = receive_email(firstName=first_name)

    assert email.text.startswith(f"Hi {first_name}!")
    assert email.headers["Subject"] == expected_subject
    assert expected_html in email.html
    assert (email.recipients, email.headers.get("Bcc")) == ([customer["email"]], None)


def test_repeated_request_sends_nothing_twice(device, captured):
    customer = add_recipient(device)
    body = build_send(customer)

    post_messages(device, "send", body)
    deliver_send(device, body)
    post_messages(device, f"{body['id']}/retry")
    deliver_send(device, build_send(add_recipient(device)))

    assert len(captured.list_messages(customer["email"])) == 1


def test_text_goes_through_the_gateway(device, captured):
    customer = add_recipient(device, phones=["(202) 555-0171"])

    deliver_send(device, build_text_send(customer))

    assert [text.text for text in captured.list_messages("+12025550171")] == ["Hi Maria!"]


def test_text_is_left_to_the_phone_without_a_gateway(settings, device):
    body = build_text_send(add_recipient(device, phones=["(202) 555-0172"]))

    with TestClient(create_app(settings)) as device.client:
        response = post_messages(device, "send", body)

    assert response.json()["deliveryMethod"] == "device"


def test_send_beyond_the_daily_quota_is_refused_whole(device, resources, monkeypatch):
    monkeypatch.setattr(resources.settings, "daily_message_quota", 1)

    response = post_messages(
        device, "send", build_send(add_recipient(device), add_recipient(device))
    )

    assert (response.status_code, response.json()["code"]) == (429, "quota_exceeded")
    assert device.pull_records()["messageSend"] == []


def test_one_click_request_unsubscribes(client, device, receive_email):
    customer, email = receive_email()

    unsubscribe_by_one_click(client, email)

    assert email.headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"
    assert deliver_send(device, build_send(customer)) == [("skipped", "unsubscribed")]


def test_opening_the_link_does_not_unsubscribe(client, device, receive_email):
    customer, email = receive_email()

    assert "Joanna Reed" in client.get(get_unsubscribe_url(email)).text
    assert deliver_send(device, build_send(customer)) == [("sent", None)]


def test_opt_out_survives_a_deletion_and_a_new_import(client, device, receive_email):
    customer, email = receive_email()
    unsubscribe_by_one_click(client, email)
    device.delete_record("customer", customer["id"])

    imported_customer = add_recipient(device, email=customer["email"].upper())

    assert deliver_send(device, build_send(imported_customer)) == [("skipped", "unsubscribed")]


def test_opt_out_applies_to_one_consultant(client, receive_email):
    customer, email = receive_email()
    unsubscribe_by_one_click(client, email)
    other_device = Device(client, create_account(client))
    update_profile(other_device, address=POSTAL_ADDRESS)

    body = build_send(add_recipient(other_device, email=customer["email"]))

    assert deliver_send(other_device, body) == [("sent", None)]


def test_customer_can_subscribe_again(client, device, receive_email):
    customer, email = receive_email()
    unsubscribe_by_one_click(client, email)

    client.post(get_unsubscribe_url(email), data={"choice": "subscribe"})

    assert deliver_send(device, build_send(customer)) == [("sent", None)]


@pytest.mark.parametrize("token", ["unknown", "%00"])
def test_unknown_token_shows_an_error_page(client, token):
    response = client.post(f"/unsubscribe/{token}")

    assert (response.status_code, "This link is not valid" in response.text) == (404, True)


def test_company_tool_shows_a_captured_text(client, account, device):
    customer = add_recipient(device, firstName="<Ann>", phones=["(202) 555-0174"])
    deliver_send(device, build_text_send(customer))

    page = client.get(f"/tool/{account['companyAccountId']}/mail", params={"search": "5550174"})

    assert "Hi &lt;Ann&gt;!" in page.text
