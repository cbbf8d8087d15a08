"""The size limit of uploaded recordings."""

from werkzeug.datastructures import FileStorage

from tablemate.turns.errors import RequestTooLargeError
from tablemate.turns.fields import MAX_AUDIO_BYTES

# The margin is for the form fields and the multipart framing.
MAX_BODY_BYTES = MAX_AUDIO_BYTES + 64 * 1024


def read_audio(upload: FileStorage) -> bytes:
    audio: bytes = upload.read()
    if len(audio) > MAX_AUDIO_BYTES:
        raise RequestTooLargeError
    return audio
