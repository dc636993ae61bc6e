"""Application errors, and the one place that maps errors to HTTP responses."""

import math

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from topcard.google import errors as google_errors


class ErrorResponse(BaseModel):
    code: str
    message: str


class AppError(Exception):
    """Subclasses set `status_code` and the `code` that the app matches on."""

    status_code = 400
    code = "bad_request"


class InvalidSessionError(AppError):
    status_code = 401
    code = "invalid_session"


class NotFoundError(AppError):
    status_code = 404
    code = "not_found"


class InvalidInputError(AppError):
    status_code = 422
    code = "invalid_request"


class RateLimitError(AppError):
    status_code = 429
    code = "rate_limited"


_GOOGLE_ERROR_RESPONSES: dict[type[google_errors.GoogleError], tuple[int, str]] = {
    google_errors.ReauthRequiredError: (409, "reauth_needed"),
    google_errors.PermissionDeniedError: (403, "permission_denied"),
    google_errors.NotFoundError: (404, "not_found"),
    google_errors.FilterLimitError: (409, "filter_limit"),
    google_errors.InvalidRequestError: (400, "google_rejected"),
}


def build_error_response(status_code: int, code: str, message: str) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(_request: Request, error: AppError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, str(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = {404: "not_found", 413: "request_too_large"}.get(error.status_code, "bad_request")
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return build_error_response(422, "invalid_request", f"{location}: {first_error['msg']}")

    @app.exception_handler(google_errors.GoogleError)
    async def handle_google_error(
        _request: Request, error: google_errors.GoogleError
    ) -> JSONResponse:
        status_code, code = _GOOGLE_ERROR_RESPONSES.get(type(error), (503, "google_unavailable"))
        response = build_error_response(status_code, code, str(error))
        if isinstance(error, google_errors.TransientError):
            response.headers["Retry-After"] = str(math.ceil(error.retry_after_seconds))
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(503, "database_unavailable", "The database is unavailable.")
