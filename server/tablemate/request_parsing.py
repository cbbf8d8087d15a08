"""Where reading uploads and JSON differs from Flask's defaults."""

from io import BytesIO
from typing import IO, Any, NoReturn

from flask import Request
from flask.json.provider import DefaultJSONProvider

from tablemate.errors import ApiError


class MalformedBodyError(ApiError):
    status_code = 400
    code = "invalidRequest"
    message = "body: expected a JSON object in UTF-8."


class ApiRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> NoReturn:
        raise MalformedBodyError

    def _get_file_stream(
        self,
        total_content_length: int | None,
        content_type: str | None,
        filename: str | None = None,
        content_length: int | None = None,
    ) -> IO[bytes]:
        """Keep uploads in memory. Werkzeug writes those over 500 kB to a temporary file."""
        return BytesIO()


class ApiJsonProvider(DefaultJSONProvider):
    ensure_ascii = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            raise ValueError("The JSON document is nested too deeply") from None
