"""The errors of the conversation routes, and those that engine exceptions become."""

from apiflask import APIFlask
from flask import Response, current_app
from werkzeug.exceptions import RequestEntityTooLarge

from tablemate.audio.decoding import AudioTooLongError, UndecodableAudioError
from tablemate.engines.interfaces import EngineError
from tablemate.engines.selection import LanguageUnavailableError
from tablemate.errors import ApiError, ErrorCode, render_error
from tablemate.turns.fields import MAX_AUDIO_BYTES, MAX_TEXT_LENGTH


class AudioExpiredError(ApiError):
    status_code = 404
    code = "audioExpired"
    message = "token: expired or invalid. POST /v1/speech returns a new audioUrl."


class EngineFailedError(ApiError):
    status_code = 503
    code = "engineFailed"
    message = "An engine failed or timed out. Nothing was billed."


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "requestTooLarge"
    message = (
        f"The body is too large: audio is limited to {MAX_AUDIO_BYTES // 2**20} MB, "
        f"and text to {MAX_TEXT_LENGTH} characters."
    )


class UnprocessableParameterError(ApiError):
    """A well-formed parameter that this server cannot process."""

    status_code = 422

    def __init__(self, code: ErrorCode, parameter_name: str, reason: object) -> None:
        super().__init__(f"{parameter_name}: {reason}")
        self.code = code


def register_error_handlers(app: APIFlask) -> None:
    @app.errorhandler(RequestEntityTooLarge)
    def render_large_request(_error: RequestEntityTooLarge) -> Response:
        return render_error(RequestTooLargeError())

    @app.errorhandler(AudioTooLongError)
    def render_long_audio(error: AudioTooLongError) -> Response:
        return render_error(UnprocessableParameterError("audioTooLong", "audio", error))

    @app.errorhandler(UndecodableAudioError)
    def render_undecodable_audio(error: UndecodableAudioError) -> Response:
        return render_error(UnprocessableParameterError("audioUndecodable", "audio", error))

    @app.errorhandler(LanguageUnavailableError)
    def render_unavailable_language(error: LanguageUnavailableError) -> Response:
        return render_error(UnprocessableParameterError("languageUnavailable", "language", error))

    @app.errorhandler(EngineError)
    def render_engine_failure(error: EngineError) -> Response:
        current_app.logger.error("An engine failed: %s", error)
        return render_error(EngineFailedError())
