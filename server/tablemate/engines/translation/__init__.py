"""The translators, one module or package per engine."""

from tablemate.engines.interfaces import Translator
from tablemate.engines.server_client import ServerClient
from tablemate.engines.settings import EngineSettings
from tablemate.engines.translation.apertium.modes import find_modes
from tablemate.engines.translation.apertium.translator import ApertiumTranslator
from tablemate.engines.translation.chat_completions import ChatCompletionsTranslator
from tablemate.engines.translation.firefox import FirefoxTranslator


def create_translators(settings: EngineSettings) -> list[Translator]:
    """Return the translators in order of preference."""
    translators: list[Translator] = []
    if settings.translation_server_url:
        client = ServerClient(settings.translation_server_url, settings.translation_api_key)
        translators.append(ChatCompletionsTranslator(client, settings.translation_model))
    translators.append(FirefoxTranslator(settings.model_directory))
    if modes := find_modes():
        translators.append(ApertiumTranslator(modes))
    return translators
