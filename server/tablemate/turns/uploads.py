"""Uploaded recordings, which stay in memory."""

from io import BytesIO
from typing import IO

from flask import Request
from werkzeug.datastructures import FileStorage

from tablemate.turns.errors import RequestTooLargeError
from tablemate.turns.fields import MAX_AUDIO_BYTES

# The margin is for the form fields and the multipart framing.
MAX_BODY_BYTES = MAX_AUDIO_BYTES + 64 * 1024


class InMemoryUploadRequest(Request):
    """Werkzeug's default writes an upload over 500 kB to a temporary file."""

    def _get_file_stream(
        self,
        total_content_length: int | None,
        content_type: str | None,
        filename: str | None = None,
        content_length: int | None = None,
    ) -> IO[bytes]:
        return BytesIO()


def read_audio(upload: FileStorage) -> bytes:
    audio: bytes = upload.read()
    if len(audio) > MAX_AUDIO_BYTES:
        raise RequestTooLargeError
    return audio
