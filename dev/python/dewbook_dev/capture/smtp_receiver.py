"""A real SMTP server on loopback that stores mail instead of relaying it."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from redis import RedisError

from dewbook_dev.capture.store import CaptureStore, parse_email

HOST = "127.0.0.1"
REFUSED_DOMAIN = "refused.example.com"
REPLIES_BY_DOMAIN = {
    REFUSED_DOMAIN: "550 No such mailbox",
    "deferred.example.com": "451 Try again later",
}


class CaptureHandler:
    def __init__(self, store: CaptureStore) -> None:
        self._store = store

    async def handle_RCPT(  # noqa: N802  (aiosmtpd looks hooks up by this name)
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _: list[str]
    ) -> str:
        if reply := REPLIES_BY_DOMAIN.get(address.rpartition("@")[2]):
            return reply
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        try:
            self._store.add_message(
                parse_email(envelope.rcpt_tos, envelope.original_content or b"")
            )
        except RedisError:
            return "451 The store is unavailable"
        return "250 OK"


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_smtp_receiver(store: CaptureStore, port: int) -> Iterator[None]:
    controller = Controller(
        CaptureHandler(store), HOST, port, server_hostname="localhost", ready_timeout=30
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()
