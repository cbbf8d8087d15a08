"""Recognition on a self-hosted /v1/audio/transcriptions server, such as vLLM or whisper.cpp."""

import wave
from io import BytesIO

from pydantic import BaseModel, HttpUrl, SecretStr, ValidationError

from tablemate.audio.waveform import Waveform
from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.engines.server_client import ServerClient
from tablemate.engines.transcription import whisper_languages
from tablemate.languages import Language


class TranscriptionResponse(BaseModel):
    text: str


class ServerRecognizer:
    """Assumes a model of the Whisper family, with its language codes and segment limits."""

    name = "Transcription server"
    max_concurrency = 64

    def __init__(self, server_url: HttpUrl, model: str, api_key: SecretStr | None = None) -> None:
        self._client = ServerClient(server_url, api_key)
        self._model = model

    def can_recognize(self, language: Language) -> bool:
        return True

    def is_experimental(self, language: Language) -> bool:
        return whisper_languages.is_experimental(language)

    def get_max_segment_seconds(self, language: Language) -> float:
        return whisper_languages.get_max_segment_seconds(language)

    def warm_up(self, language: Language) -> None:
        """Do nothing: the server keeps its model loaded."""

    def recognize(self, segment: Waveform, language: Language, deadline: Deadline) -> str:
        body = self._client.post(
            "/v1/audio/transcriptions",
            deadline,
            data={
                "model": self._model,
                "language": whisper_languages.get_language_code(language),
                "response_format": "json",
                "temperature": "0",
            },
            files={"file": ("speech.wav", _encode_wav(segment), "audio/wav")},
        )
        try:
            text = TranscriptionResponse.model_validate_json(body).text
        except ValidationError:
            raise EngineError("The transcription response is not JSON with a text field") from None
        # whisper.cpp wraps its text inside words too. A line that starts a word has its own space.
        return text.replace("\n", "")


def _encode_wav(waveform: Waveform) -> bytes:
    output = BytesIO()
    with wave.open(output, "wb") as file:
        file.setnchannels(1)
        file.setsampwidth(2)
        file.setframerate(waveform.sample_rate)
        file.writeframes((waveform.samples * 32767).astype("int16").tobytes())
    return output.getvalue()
