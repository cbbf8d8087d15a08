"""Keeps users' data out of the logs.

Exception messages repeat their input (text, tokens, email addresses), so a logged exception keeps
only its type and its frames.
"""

import logging
import traceback
from typing import Any

LOG_FORMAT = "[%(asctime)s] [%(process)d] [%(levelname)s] %(name)s: %(message)s"

# gunicorn appends the client's address or the request's URI to these messages.
_GUNICORN_REQUEST_MESSAGES = ("Invalid request", "Error handling request")


class RedactedLogRecord(logging.LogRecord):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.exc_info and self.exc_info[1] is not None:
            self.exc_text = _format_without_messages(self.exc_info[1])
            self.exc_info = None
        if self.name == "gunicorn.error":
            for prefix in _GUNICORN_REQUEST_MESSAGES:
                if str(self.msg).startswith(prefix):
                    self.msg, self.args = prefix, ()


def _format_without_messages(error: BaseException) -> str:
    """Return the types and frames of `error` and of the exceptions that led to it."""
    exception_chain: list[BaseException] = []
    current: BaseException | None = error
    while current is not None and current not in exception_chain:
        exception_chain.append(current)
        current = current.__cause__ or current.__context__
    return "Caused by ".join(
        f"{type(each).__name__}:\n{''.join(traceback.format_tb(each.__traceback__))}"
        for each in exception_chain
    ).rstrip()


def configure_logging() -> None:
    """Redact every logger of this process, and log warnings and our own notices to stderr."""
    logging.setLogRecordFactory(RedactedLogRecord)
    logging.basicConfig(format=LOG_FORMAT)
    logging.getLogger("tablemate").setLevel(logging.INFO)
    # Werkzeug's development server logs each request's address and URL at the INFO level.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
