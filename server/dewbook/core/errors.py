"""Typed errors. Every error response has the body `ErrorResponse` and a stable `code`."""

import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from dewbook.core.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str
    field: str | None = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse},
    "5XX": {"model": ErrorResponse},
}


class ApiError(Exception):
    status_code = HTTPStatus.BAD_REQUEST
    code = "bad_request"

    def __init__(self, message: str, *, code: str | None = None, field: str | None = None) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code or self.code, message=message, field=field)
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "conflict"


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_field"


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"


def convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> InvalidInputError:
    """Describe the first of Pydantic's `errors` without repeating the input value."""
    if errors[0]["type"] == "json_invalid":
        # Its `loc` is a character offset, not a field.
        return InvalidInputError("The request body is not valid JSON")
    field = ".".join(str(part) for part in errors[0]["loc"])
    # Pydantic's message for a pattern is the regular expression itself.
    is_pattern_error = errors[0]["type"] == "string_pattern_mismatch"
    message = "The value has an invalid format" if is_pattern_error else errors[0]["msg"]
    return InvalidInputError(message, field=field or None)


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The first part of `loc` is the input's source, such as "body" or "query".
        errors = [{**details, "loc": details["loc"][1:]} for details in error.errors()]
        return create_error_response(convert_validation_errors(errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
    async def handle_oversized_body(_: Request, error: HTTPException) -> JSONResponse:
        # The name of this status differs between Python versions, so it cannot be the code.
        body = ErrorResponse(code="body_too_large", message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(RedisError)
    async def handle_connection_error(_: Request, error: Exception) -> JSONResponse:
        service_name = "Redis" if isinstance(error, RedisError) else "PostgreSQL"
        logger.warning("%s is unavailable: %s", service_name, error)
        return create_error_response(ServiceUnavailableError(f"{service_name} is unavailable"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        # Starlette raises the exception again after this response, and uvicorn logs it.
        body = ErrorResponse(code="server_error", message="The request failed unexpectedly")
        return JSONResponse(body.model_dump(), HTTPStatus.INTERNAL_SERVER_ERROR)
