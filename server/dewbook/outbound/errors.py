from dewbook.outbound.schemas import FailureCode


class TemporaryDeliveryError(Exception):
    """The attempt can be repeated. The text is logged, so it holds no address or credential."""


class PermanentDeliveryError(Exception):
    """The attempt is final. The text is logged, so it holds no address or credential."""

    def __init__(self, message: str, *, code: FailureCode) -> None:
        super().__init__(message)
        self.code = code
