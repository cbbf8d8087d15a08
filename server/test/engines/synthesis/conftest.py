import pytest

from tablemate.deadline import Deadline
from tablemate.engines.settings import EngineSettings
from tablemate.engines.synthesis import create_speakers
from tablemate.languages import LANGUAGES


@pytest.fixture(scope="package")
def speakers():
    return create_speakers(EngineSettings(synthesis_server_url=None))


@pytest.fixture
def synthesize(speakers):
    """Synthesizes with the embedded engine for the language."""

    def synthesize_text(text, code, voice=None, timeout_seconds=120):
        language = LANGUAGES[code]
        speaker = next(speaker for speaker in speakers if speaker.can_speak(language))
        return speaker.synthesize(text, language, voice, Deadline.from_timeout(timeout_seconds))

    return synthesize_text
