"""Turns every exception into a response with the body `ErrorResponse`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from dewbook.core.errors import (
    ApiError,
    ErrorResponse,
    ServiceUnavailableError,
    convert_request_error,
)

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return create_error_response(convert_request_error(error))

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
