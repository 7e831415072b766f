"""The Kannel adapter against a local HTTP server that gives Kannel's documented replies."""

import logging
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

import pytest
from pydantic import ValidationError

from dewbook.outbound.errors import PermanentDeliveryError, TemporaryDeliveryError
from dewbook.outbound.kannel import create_kannel_gateway
from dewbook_dev.capture.smtp_receiver import find_free_port
from dewbook_dev.databases import create_dev_settings


class SendSmsHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.queries.append(dict(parse_qsl(urlsplit(self.path).query)))
        if self.server.reply_status:
            self.send_response_only(self.server.reply_status)
            self.end_headers()


@pytest.fixture
def kannel():
    with HTTPServer(("127.0.0.1", 0), SendSmsHandler) as server:
        server.queries, server.reply_status = [], 202
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


def send_text(port, text="Hi", phone_number="+12025550143"):
    settings = create_dev_settings(
        kannel_url=f"http://127.0.0.1:{port}/cgi-bin/sendsms",
        kannel_username="dewbook",
        kannel_password="secret-value",
        sms_sender="+15125550100",
    )
    create_kannel_gateway(settings).send_sms(phone_number=phone_number, text=text)


def test_text_is_one_encoded_parameter(kannel):
    send_text(kannel.server_port, "Café&to=1 + €5")

    assert kannel.queries == [
        {
            "username": "dewbook",
            "password": "secret-value",
            "from": "+15125550100",
            "to": "+12025550143",
            "text": "Café&to=1 + €5",
            "charset": "UTF-8",
            "coding": "0",
        }
    ]


def test_emoji_selects_ucs2(kannel):
    send_text(kannel.server_port, "Hi 💄")

    assert (kannel.queries[0]["text"], kannel.queries[0]["coding"]) == ("Hi 💄", "2")


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [(400, PermanentDeliveryError), (403, PermanentDeliveryError), (503, TemporaryDeliveryError)],
)
def test_reply_status_decides_whether_to_retry(kannel, status, expected_error):
    kannel.reply_status = status

    with pytest.raises(expected_error):
        send_text(kannel.server_port)


def test_refused_connection_is_temporary():
    with pytest.raises(TemporaryDeliveryError):
        send_text(find_free_port())


def test_lost_reply_is_unconfirmed_and_not_retried(kannel):
    kannel.reply_status = None

    with pytest.raises(PermanentDeliveryError) as caught:
        send_text(kannel.server_port)

    assert caught.value.code == "unconfirmed"


def test_number_with_whitespace_is_not_submitted(kannel):
    with pytest.raises(PermanentDeliveryError):
        send_text(kannel.server_port, phone_number="+12025550143 +12025550144")

    assert kannel.queries == []


def test_password_is_not_logged(kannel, caplog):
    caplog.set_level(logging.DEBUG)

    send_text(kannel.server_port)

    assert "secret-value" not in caplog.text


def test_url_without_credentials_is_refused_at_startup():
    with pytest.raises(ValidationError, match="KANNEL_URL requires KANNEL_USERNAME"):
        create_dev_settings(kannel_url="http://127.0.0.1:1/cgi-bin/sendsms")
