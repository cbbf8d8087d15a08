"""The API's errors. Every error response is `{code, message}`."""

from collections.abc import Mapping
from typing import Literal

from apiflask import APIFlask, HTTPError
from flask import Response, current_app
from pydantic import Field
from sqlalchemy import exc

from tablemate.camel_model import CamelModel

RETRY_AFTER_SECONDS = 3

ErrorCode = Literal[
    "amountMismatch",
    "audioExpired",
    "audioTooLong",
    "audioUndecodable",
    "dailyLimitReached",
    "databaseUnavailable",
    "engineFailed",
    "internalError",
    "invalidOrder",
    "invalidRequest",
    "invalidSignature",
    "languageUnavailable",
    "methodNotAllowed",
    "notEnoughSpeech",
    "notFound",
    "outOfMinutes",
    "paymentsUnavailable",
    "rateLimited",
    "requestTooLarge",
    "serverBusy",
    "unauthorized",
]

_CODES_BY_STATUS: dict[int, ErrorCode] = {
    404: "notFound",
    405: "methodNotAllowed",
    500: "internalError",
}


class ErrorBody(CamelModel):
    code: ErrorCode
    message: str = Field(description="For developers. The app words its own text from `code`.")


class ApiError(HTTPError):
    """An error with its own code. A subclass sets `status_code`, `code` and a default `message`.

    `message` is sent to the client, so it names parameters and never repeats their values.
    """

    code: ErrorCode

    def __init__(self, message: str | None = None, retry_after_seconds: int | None = None) -> None:
        super().__init__(message=message)
        if retry_after_seconds is None and self.status_code == 503:
            retry_after_seconds = RETRY_AFTER_SECONDS
        if retry_after_seconds is not None:
            self.headers = {"Retry-After": str(retry_after_seconds)}


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "databaseUnavailable"
    message = "The database did not respond."


class ServerBusyError(ApiError):
    status_code = 503
    code = "serverBusy"
    message = "The server is at capacity."


def render_error(error: HTTPError) -> Response:
    """Return the response for an error of ours, of APIFlask's validation or of Werkzeug."""
    if isinstance(error, ApiError):
        code = error.code
    else:
        code = _CODES_BY_STATUS.get(error.status_code, "invalidRequest")
    message = _describe_invalid_parameters(error.detail) or str(error.message)
    body = ErrorBody(code=code, message=message)
    return current_app.make_response((body.model_dump(), error.status_code, error.headers))


def _describe_invalid_parameters(detail: Mapping[str, Mapping[str, list[str]]]) -> str:
    """Join validation messages, which APIFlask groups by location and then by parameter."""
    return "; ".join(
        f"{'body' if name == '_schema' else name}: {messages[0].removeprefix('Value error, ')}"
        for messages_by_name in detail.values()
        for name, messages in messages_by_name.items()
    )


def _render_database_error(error: exc.SQLAlchemyError) -> Response:
    current_app.logger.error("The database is unavailable: %s", type(error).__name__)
    return render_error(DatabaseUnavailableError())


def init_errors(app: APIFlask) -> None:
    app.error_processor(render_error)
    app.register_error_handler(exc.OperationalError, _render_database_error)
    app.register_error_handler(exc.TimeoutError, _render_database_error)
