from email import message_from_bytes, policy

import pytest

from dewbook.outbound.errors import PermanentDeliveryError
from dewbook.outbound.mime import build_email
from dewbook.outbound.schemas import EmailContent


def build_source(**overrides):
    values = {
        "to_address": "maria@example.com",
        "to_name": "Maria",
        "sender_name": "Joanna",
        "reply_to_address": None,
        "subject": "Hello",
        "text": "Hi",
    }
    content = EmailContent(**values | overrides)
    return build_email(content, None, message_id="1", from_address="mail@example.com").as_bytes()


def parse_email(**overrides):
    return message_from_bytes(build_source(**overrides), policy=policy.default)


def test_long_unsubscribe_url_stays_on_one_unencoded_line():
    url = f"https://example.com/unsubscribe/{'a' * 90}"

    assert f"List-Unsubscribe: <{url}>\r\n".encode() in build_source(unsubscribe_url=url)


@pytest.mark.parametrize(
    "name",
    [
        'Ann" <x@example.com>, "Bea',
        "Ann\r\nBcc: x@example.com",
        "Ann\u2028Bcc: x@example.com",
        "=?utf-8?q?Ann=0ABcc:_x@example.com?=",
        "Úrsula, x@example.com, " * 8,
        "Ann, x@example.com, " * 9,
    ],
)
def test_name_adds_no_address_or_header(name):
    email = parse_email(to_name=name, subject=name)

    assert [address.addr_spec for address in email["To"].addresses] == ["maria@example.com"]
    assert email["Bcc"] is None


def test_short_international_name_arrives_as_typed():
    assert parse_email(to_name="Úrsula O'Neil")["To"].addresses[0].display_name == "Úrsula O'Neil"


def test_international_domain_is_encoded():
    assert parse_email(to_address="a@bücher.example")["To"] == "Maria <a@xn--bcher-kva.example>"


@pytest.mark.parametrize("address", ["ü@example.com", "a[b@example.com", "a@[example.com"])
def test_malformed_address_fails_permanently(address):
    with pytest.raises(PermanentDeliveryError):
        build_source(to_address=address)
