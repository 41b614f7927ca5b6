"""Maps every expected failure to a status code and a `{detail: string}` body."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from eurogauge.errors import (
    EurogaugeError,
    InvalidInputError,
    NoDataError,
    RejectedRequestError,
    ResponseTooLargeError,
    UnavailableError,
    UpstreamTimeoutError,
)
from eurogauge.schemas import ErrorResponse

logger = logging.getLogger(__name__)

STATUS_BY_ERROR_TYPE = {
    InvalidInputError: HTTPStatus.UNPROCESSABLE_ENTITY,
    RejectedRequestError: HTTPStatus.UNPROCESSABLE_ENTITY,
    ResponseTooLargeError: HTTPStatus.UNPROCESSABLE_ENTITY,
    NoDataError: HTTPStatus.NOT_FOUND,
    UnavailableError: HTTPStatus.SERVICE_UNAVAILABLE,
    UpstreamTimeoutError: HTTPStatus.SERVICE_UNAVAILABLE,
}

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    404: {"model": ErrorResponse, "description": "No data"},
    422: {"model": ErrorResponse, "description": "Invalid input"},
    429: {"model": ErrorResponse, "description": "Rate limit exceeded; see the Retry-After header"},
    503: {"model": ErrorResponse, "description": "The ECB or the database is unavailable"},
}


def build_error_response(status: HTTPStatus, detail: str) -> JSONResponse:
    return JSONResponse({"detail": detail}, status_code=status)


def describe_validation_error(error: dict[str, Any]) -> str:
    parameter = error["loc"][1]
    if error["type"] == "missing":
        return f"{parameter} is required"
    return f"{parameter} {error['input']!r} is invalid: {error['msg']}"


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(EurogaugeError)
    async def handle_expected_error(_request: Request, error: EurogaugeError) -> JSONResponse:
        return build_error_response(STATUS_BY_ERROR_TYPE[type(error)], str(error))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        detail = "; ".join(map(describe_validation_error, error.errors()))
        return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, detail)

    @app.exception_handler(InterfaceError)
    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.warning("Database unavailable during %s: %s", request.url.path, error)
        return build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, "the database is unavailable")
