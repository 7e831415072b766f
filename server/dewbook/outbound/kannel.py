import logging
import re
from dataclasses import dataclass
from http import HTTPStatus

import httpx2

from dewbook.core.limits import GSM_BASIC_CHARACTERS, GSM_EXTENSION_CHARACTERS
from dewbook.core.settings import Settings
from dewbook.outbound.errors import PermanentDeliveryError, TemporaryDeliveryError

KANNEL_TIMEOUT_SECONDS = 30
GSM_CHARACTERS = frozenset(GSM_BASIC_CHARACTERS + GSM_EXTENSION_CHARACTERS)
GSM_CODING = 0
UCS2_CODING = 2

# At level INFO the client logs each URL, which holds the password, the number and the text.
logging.getLogger("httpx2").setLevel(logging.WARNING)


@dataclass(frozen=True)
class KannelGateway:
    """An `SmsGateway` that calls the sendsms interface of Kannel's smsbox."""

    settings: Settings

    def send_sms(self, *, phone_number: str, text: str) -> None:
        # Kannel splits `to` into several recipients at whitespace.
        if not re.fullmatch(r"\+[0-9]+", phone_number):
            raise PermanentDeliveryError("phone_number is not E.164", code="invalid_address")
        status_code = self._request_send(phone_number, text)
        if status_code == HTTPStatus.ACCEPTED:
            return
        message = f"Kannel replied {status_code}"
        if status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
            raise TemporaryDeliveryError(message)
        raise PermanentDeliveryError(message, code="message_refused")

    def _request_send(self, phone_number: str, text: str) -> int:
        settings = self.settings
        password = settings.kannel_password
        try:
            return httpx2.get(
                str(settings.kannel_url),
                params={
                    "username": settings.kannel_username,
                    "password": password.get_secret_value() if password else None,
                    "from": settings.sms_sender,
                    "to": phone_number,
                    "text": text,
                    "charset": "UTF-8",
                    "coding": GSM_CODING if GSM_CHARACTERS.issuperset(text) else UCS2_CODING,
                },
                timeout=KANNEL_TIMEOUT_SECONDS,
                # A proxy from the environment would see the password.
                trust_env=False,
            ).status_code
        except (httpx2.ConnectError, httpx2.ConnectTimeout):
            raise TemporaryDeliveryError("The connection to Kannel failed") from None
        except httpx2.TransportError:
            # Kannel may have accepted the text, and it cannot recognize a repeat.
            raise PermanentDeliveryError("Kannel did not reply", code="unconfirmed") from None


def create_kannel_gateway(settings: Settings) -> KannelGateway | None:
    return KannelGateway(settings) if settings.kannel_url else None
