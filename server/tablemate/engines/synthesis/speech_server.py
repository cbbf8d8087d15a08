"""Speech from a self-hosted server with the /v1/audio/speech API."""

from tablemate.audio.voice_features import VoiceFeatures
from tablemate.audio.waveform import Waveform
from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.engines.server_client import ServerClient
from tablemate.engines.synthesis.base import BaseSpeaker, decode_wav
from tablemate.languages import Language


class ServerSpeaker(BaseSpeaker):
    """Sends only the text: voice features stay in this process and are applied to the response."""

    name = "Speech server"

    def __init__(
        self, client: ServerClient, model: str, voice_name: str, language_codes: frozenset[str]
    ) -> None:
        """An empty `model` or `voice_name` selects the server's default."""
        self._client = client
        self._language_codes = language_codes
        parameters = {"model": model, "voice": voice_name, "response_format": "wav"}
        self._parameters = {key: value for key, value in parameters.items() if value}

    def can_speak(self, language: Language) -> bool:
        return language.code in self._language_codes

    def warm_up(self, language: Language) -> None:
        """The server loads its own model."""

    def _generate_speech(
        self, text: str, language: Language, voice: VoiceFeatures | None, deadline: Deadline
    ) -> Waveform:
        request_body = self._parameters | {"input": text}
        response_body = self._client.post("/v1/audio/speech", deadline, json=request_body)
        speech = decode_wav(response_body, self.name)
        if len(speech.samples) == 0:
            raise EngineError(f"{self.name} returned no samples")
        return speech
