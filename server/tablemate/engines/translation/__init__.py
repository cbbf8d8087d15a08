"""The translators."""

from tablemate.engines.interfaces import Translator
from tablemate.engines.settings import EngineSettings


def create_translators(settings: EngineSettings) -> list[Translator]:
    return []
