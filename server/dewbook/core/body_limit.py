from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dewbook.core.limits import MAX_REQUEST_BYTES


class BodyLimitMiddleware:
    """Refuses a body above `MAX_REQUEST_BYTES`, whether declared or streamed.

    Starlette's own middleware answers in plain text, without the API's error code.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_body_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)


def _check_body_size(byte_count: int) -> None:
    if byte_count > MAX_REQUEST_BYTES:
        # FastAPI turns any other exception that occurs while it reads the body into a 400.
        message = f"The request body exceeds {MAX_REQUEST_BYTES} bytes"
        raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, message)
