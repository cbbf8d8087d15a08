"""Builds the production engines from the settings."""

from tablemate.engines.selection import Engines
from tablemate.engines.settings import EngineSettings
from tablemate.engines.synthesis import create_speakers
from tablemate.engines.transcription import create_transcribers
from tablemate.engines.translation import create_translators


def create_engines(settings: EngineSettings) -> Engines:
    """Return every engine that this host can run. Models load on warm-up or first use."""
    return Engines(
        transcribers=create_transcribers(settings),
        translators=create_translators(settings),
        speakers=create_speakers(settings),
    )
