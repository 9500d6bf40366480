"""Every failure becomes an `ErrorBody`."""

import logging
from http import HTTPStatus

import psycopg
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from tickertile.errors import (
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    TickertileError,
    UnauthorizedError,
    UnavailableError,
)
from tickertile.schemas.base import ErrorBody

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError, psycopg.OperationalError)

# The codes of the errors that the framework raises.
_HTTP_ERROR_CODES: dict[int, str] = {
    HTTPStatus.UNAUTHORIZED: UnauthorizedError.code,
    HTTPStatus.NOT_FOUND: NotFoundError.code,
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: PayloadTooLargeError.code,
}


def add_error_handlers(app: FastAPI) -> None:
    expected_errors = (TickertileError, RequestValidationError, HTTPException)
    for error_type in (*expected_errors, *DATABASE_OUTAGE_ERRORS, Exception):
        app.add_exception_handler(error_type, handle_error)


async def handle_error(_request: Request, error: Exception) -> Response:
    if isinstance(error, HTTPException):
        code = _HTTP_ERROR_CODES.get(error.status_code, "bad_request")
        body = ErrorBody(code=code, message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
    failure = _to_tickertile_error(error)
    # A message can quote input that contains lone surrogates, which UTF-8 cannot encode.
    body = ErrorBody(code=failure.code, message=failure.message.encode(errors="replace").decode())
    return JSONResponse(body.model_dump(), failure.status, failure.headers)


def _to_tickertile_error(error: Exception) -> TickertileError:
    if isinstance(error, TickertileError):
        return error
    if isinstance(error, RequestValidationError):
        problems = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        return InvalidInputError("; ".join(problems))
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        logger.warning("The database is unavailable: %s", type(error).__name__)
        return UnavailableError("The database is unavailable")
    return TickertileError("The server failed to handle the request")
