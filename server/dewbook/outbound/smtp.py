import asyncio
from contextlib import closing, suppress
from email.message import EmailMessage

import aiosmtplib

from dewbook.core.settings import Settings
from dewbook.outbound.errors import PermanentDeliveryError, TemporaryDeliveryError
from dewbook.outbound.schemas import FailureCode

COMMAND_TIMEOUT_SECONDS = 30
# Longer, because a relay scans the message before it replies, and this timeout is not retried.
DATA_TIMEOUT_SECONDS = 120
FIRST_PERMANENT_REPLY_CODE = 500
CLIENT_ERRORS = (aiosmtplib.SMTPException, OSError)


def send_email(settings: Settings, email: EmailMessage) -> None:
    """Submit `email`. Raises `TemporaryDeliveryError` only if the server did not accept it."""
    try:
        asyncio.run(_submit_email(settings, email))
    except aiosmtplib.SMTPRecipientRefused as error:
        raise _convert_reply(error.code, "address_refused") from error
    except aiosmtplib.SMTPResponseException as error:
        raise _convert_reply(error.code, "message_refused") from error
    except CLIENT_ERRORS as error:
        raise TemporaryDeliveryError(f"The SMTP connection failed: {error}") from error


async def _submit_email(settings: Settings, email: EmailMessage) -> None:
    sender = email["From"].addresses[0]
    client = aiosmtplib.SMTP(
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        local_hostname=sender.domain,
        timeout=COMMAND_TIMEOUT_SECONDS,
    )
    with closing(client):
        await client.connect()
        await client.mail(sender.addr_spec)
        await client.rcpt(email["To"].addresses[0].addr_spec)
        await _send_data(client, email)
        # The message is accepted, so a failure of QUIT must not cause a retry.
        with suppress(*CLIENT_ERRORS):
            await client.quit()


async def _send_data(client: aiosmtplib.SMTP, email: EmailMessage) -> None:
    try:
        await client.data(email.as_bytes(), timeout=DATA_TIMEOUT_SECONDS)
    except OSError as error:
        # A lost connection or a timeout. The server may have accepted the message.
        raise PermanentDeliveryError(
            "The SMTP server did not reply to DATA", code="unconfirmed"
        ) from error


def _convert_reply(reply_code: int, failure_code: FailureCode) -> Exception:
    message = f"The SMTP server replied {reply_code}"
    if reply_code >= FIRST_PERMANENT_REPLY_CODE:
        return PermanentDeliveryError(message, code=failure_code)
    return TemporaryDeliveryError(message)
