"""The SMTP adapter against a real server that drops the connection at a chosen command."""

import pytest
from aiosmtpd.controller import Controller

from dewbook.outbound.errors import PermanentDeliveryError, TemporaryDeliveryError
from dewbook.outbound.mime import build_email
from dewbook.outbound.schemas import EmailContent
from dewbook.outbound.smtp import send_email
from dewbook_dev.capture.smtp_receiver import HOST, find_free_port

CONTENT = EmailContent(
    to_address="maria@example.com",
    to_name="Maria Alvarez",
    sender_name="Joanna Reed",
    reply_to_address=None,
    subject="Hello",
    text="Hi Maria",
)


class DisconnectingHandler:
    def __init__(self, command):
        self.message_count = 0
        self._command = command

    def build_reply(self, server, command):
        if command == self._command:
            server.transport.abort()
        return "221 Bye" if command == "QUIT" else "250 OK"

    async def handle_RCPT(self, server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.build_reply(server, "RCPT")

    async def handle_DATA(self, server, *_):  # noqa: N802
        self.message_count += 1
        return self.build_reply(server, "DATA")

    async def handle_QUIT(self, server, *_):  # noqa: N802
        return self.build_reply(server, "QUIT")


def send_to_handler(settings, handler):
    port = find_free_port()
    email = build_email(CONTENT, None, message_id="1", from_address="mail@example.com")
    controller = Controller(handler, HOST, port, server_hostname="localhost", ready_timeout=30)
    controller.start()
    try:
        send_email(settings.model_copy(update={"smtp_host": HOST, "smtp_port": port}), email)
    finally:
        controller.stop()


def test_connection_lost_before_data_is_temporary(settings):
    with pytest.raises(TemporaryDeliveryError):
        send_to_handler(settings, DisconnectingHandler("RCPT"))


def test_connection_lost_before_the_final_reply_is_unconfirmed_and_not_retried(settings):
    handler = DisconnectingHandler("DATA")

    with pytest.raises(PermanentDeliveryError) as caught:
        send_to_handler(settings, handler)

    assert (caught.value.code, handler.message_count) == ("unconfirmed", 1)


def test_connection_lost_after_the_final_reply_is_a_success(settings):
    handler = DisconnectingHandler("QUIT")

    send_to_handler(settings, handler)

    assert handler.message_count == 1
