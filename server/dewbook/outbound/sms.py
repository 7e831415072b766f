from typing import Protocol


class SmsGateway(Protocol):
    def send_sms(self, *, phone_number: str, text: str) -> None:
        """Submit `text` for one E.164 `phone_number`.

        Raises `TemporaryDeliveryError` or `PermanentDeliveryError`.
        """
