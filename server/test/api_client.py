"""Calls the API as the app does, in process or over a socket."""

import json
from functools import cache
from typing import Any, Self
from uuid import UUID, uuid4

import httpx
from flask import Flask

from test.recordings import create_noise, encode_aac

VOICE_FEATURES = {
    "pitchHz": 187.25,
    "pitchSpreadSemitones": 2.5,
    "syllablesPerSecond": None,
    "timbre": [index - 5.5 for index in range(12)],
}


@cache
def create_recording(seconds: float = 4) -> bytes:
    """Return a recording in which the fake transcriber recognizes its fixed text."""
    return encode_aac(create_noise(seconds))


class ApiClient(httpx.Client):
    """Keyword arguments replace or add parameters, by their names in the API. None omits one."""

    def __init__(self, base_url: str, install_id: UUID | None = None, **options: Any) -> None:
        self.install_id = install_id or uuid4()
        headers = {"X-Install-Id": str(self.install_id)}
        super().__init__(base_url=base_url, headers=headers, timeout=60, trust_env=False, **options)

    @classmethod
    def from_app(
        cls, app: Flask, install_id: UUID | None = None, address: str = "127.0.0.1"
    ) -> Self:
        transport = httpx.WSGITransport(app, remote_addr=address)
        return cls("http://localhost", install_id, transport=transport)

    def build_turn(self, audio: bytes | None = None, **parameters: object) -> httpx.Request:
        defaults = {"sourceLanguage": "en-US", "targetLanguage": "es-ES", "turnId": uuid4()}
        fields = {
            name: json.dumps(value) if isinstance(value, dict) else str(value)
            for name, value in _merge_parameters(defaults, parameters).items()
        }
        files = {"audio": ("turn.m4a", create_recording() if audio is None else audio)}
        return self.build_request("POST", "/v1/turn", data=fields, files=files)

    def post_turn(self, audio: bytes | None = None, **parameters: object) -> httpx.Response:
        return self.send(self.build_turn(audio, **parameters))

    def post_retranslate(self, **parameters: object) -> httpx.Response:
        defaults = {"text": "Good morning.", "from": "en-US", "to": "es-ES"}
        return self.post("/v1/retranslate", json=_merge_parameters(defaults, parameters))

    def post_speech(self, **parameters: object) -> httpx.Response:
        defaults = {"text": "Buenos días.", "language": "es-ES"}
        return self.post("/v1/speech", json=_merge_parameters(defaults, parameters))

    def post_voice_sample(self, audio: bytes) -> httpx.Response:
        return self.post("/v1/voice-features", files={"audio": ("sample.m4a", audio)})

    def get_free_seconds(self) -> int:
        return int(self.get("/v1/entitlement").json()["freeSecondsLeft"])


def get_error(response: httpx.Response) -> tuple[int, str | None]:
    """Return the status and the error code of `response`."""
    return response.status_code, response.json().get("code")


def _merge_parameters(defaults: dict[str, Any], parameters: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in (defaults | parameters).items() if value is not None}
