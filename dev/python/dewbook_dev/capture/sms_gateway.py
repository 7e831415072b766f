from dataclasses import dataclass

from dewbook.core.clock import get_current_time
from dewbook_dev.capture.store import CapturedMessage, CaptureStore


@dataclass(frozen=True)
class CapturingSmsGateway:
    """An `SmsGateway` that stores texts instead of sending them."""

    store: CaptureStore

    def send_sms(self, *, phone_number: str, text: str) -> None:
        self.store.add_message(
            CapturedMessage(
                channel="sms", recipients=[phone_number], received_at=get_current_time(), text=text
            )
        )
