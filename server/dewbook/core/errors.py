"""Typed errors. Every error response has the body `ErrorResponse` and a stable `code`."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi.exceptions import RequestValidationError

from dewbook.core.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str
    field: str | None = None

    def format_text(self) -> str:
        return f"{self.field}: {self.message}" if self.field else self.message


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


def convert_request_error(error: RequestValidationError) -> InvalidInputError:
    # The first part of `loc` is the input's source, such as "body" or "query".
    return convert_validation_errors(
        [{**details, "loc": details["loc"][1:]} for details in error.errors()]
    )
