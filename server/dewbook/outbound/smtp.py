from email.message import EmailMessage

import aiosmtplib

from dewbook.core.settings import Settings
from dewbook.outbound.errors import PermanentDeliveryError, TemporaryDeliveryError
from dewbook.outbound.schemas import FailureCode

SMTP_TIMEOUT_SECONDS = 30
FIRST_PERMANENT_REPLY_CODE = 500


def send_email(settings: Settings, email: EmailMessage) -> None:
    """Submit `email`. A 5xx reply is permanent; any other failure is temporary."""
    try:
        aiosmtplib.send_sync(
            email.as_bytes(),
            sender=email["From"].addresses[0].addr_spec,
            recipients=[email["To"].addresses[0].addr_spec],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            local_hostname=email["From"].addresses[0].domain,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except aiosmtplib.SMTPRecipientsRefused as error:
        raise _convert_reply(error.recipients[0].code, "address_refused") from error
    except aiosmtplib.SMTPResponseException as error:
        raise _convert_reply(error.code, "message_refused") from error
    except (aiosmtplib.SMTPException, OSError) as error:
        raise TemporaryDeliveryError(f"The SMTP connection failed: {error}") from error


def _convert_reply(reply_code: int, failure_code: FailureCode) -> Exception:
    message = f"The SMTP server replied {reply_code}"
    if reply_code >= FIRST_PERMANENT_REPLY_CODE:
        return PermanentDeliveryError(message, code=failure_code)
    return TemporaryDeliveryError(message)
