"""Audio URLs. Each carries its text and voice, so nothing is stored and any replica serves it."""

from flask import url_for
from pydantic import BaseModel

from tablemate.audio.voice_features import VoiceFeatures
from tablemate.config import MAX_REQUEST_LINE_BYTES
from tablemate.languages import Language
from tablemate.tokens import InvalidTokenError, decode_token, encode_token
from tablemate.turns.errors import AudioExpiredError
from tablemate.turns.fields import LanguageField
from tablemate.turns.pipeline import get_pipeline

TOKEN_PURPOSE = "speech"
TOKEN_LIFETIME_SECONDS = 10 * 60
# The margin is for the method, the rest of the path and the HTTP version.
MAX_TOKEN_LENGTH = MAX_REQUEST_LINE_BYTES - 100


class SpeechToken(BaseModel):
    text: str
    language: LanguageField
    voice: VoiceFeatures | None


def create_audio_url(text: str, language: Language, voice: VoiceFeatures | None) -> str | None:
    """Return the URL that speaks `text`, or None if it has no voice or fits no request line."""
    if not get_pipeline().engines.can_speak(language):
        return None
    token = encode_token(SpeechToken(text=text, language=language, voice=voice), TOKEN_PURPOSE)
    if len(token) > MAX_TOKEN_LENGTH:
        return None
    return url_for("speech.get_audio", token=token, _external=True)


def read_speech_token(token: str) -> SpeechToken:
    try:
        return decode_token(token, SpeechToken, TOKEN_PURPOSE, TOKEN_LIFETIME_SECONDS)
    except InvalidTokenError:
        raise AudioExpiredError from None
