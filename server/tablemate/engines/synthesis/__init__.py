"""The speech engines."""

import logging
import shutil

from tablemate.engines.interfaces import Speaker
from tablemate.engines.server_client import ServerClient
from tablemate.engines.settings import EngineSettings
from tablemate.engines.synthesis.espeak import EspeakSpeaker
from tablemate.engines.synthesis.open_jtalk import OpenJTalkSpeaker
from tablemate.engines.synthesis.speech_server import ServerSpeaker

logger = logging.getLogger(__name__)


def create_speakers(settings: EngineSettings) -> list[Speaker]:
    """Return the available speakers in order of preference."""
    speakers: list[Speaker] = []
    if settings.synthesis_server_url is not None:
        speakers.append(
            ServerSpeaker(
                ServerClient(settings.synthesis_server_url, settings.synthesis_api_key),
                model=settings.synthesis_model,
                voice_name=settings.synthesis_voice,
                language_codes=settings.synthesis_languages,
            )
        )
    speakers.append(OpenJTalkSpeaker())
    if espeak_path := shutil.which("espeak-ng"):
        speakers.append(EspeakSpeaker(espeak_path))
    else:
        logger.warning("Most languages are text only: install the espeak-ng package for speech.")
    return speakers
