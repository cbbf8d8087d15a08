"""Selects the engines for a language or pair. For each role, the first available engine serves."""

import logging
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import partial
from itertools import permutations

from tablemate.audio.voice_features import VoiceFeatures
from tablemate.audio.waveform import Waveform
from tablemate.deadline import Deadline
from tablemate.engines.fallback import Attempt, FallbackRunner
from tablemate.engines.interfaces import EngineError, Formality, Speaker, Transcriber, Translator
from tablemate.languages import ENGLISH, LANGUAGES, Language

logger = logging.getLogger(__name__)


class LanguageUnavailableError(Exception):
    """No engine serves the language or pair now."""


@dataclass(frozen=True)
class Translation:
    """`is_formality_applied` is false only if "formal" or "informal" was requested and ignored."""

    text: str
    is_formality_applied: bool


@dataclass(frozen=True)
class TranslationStep:
    translator: Translator
    source: Language
    target: Language


# No step returns the text unchanged, one step is a direct pair, two steps pivot through English.
TranslationRoute = tuple[TranslationStep, ...]


class Engines:
    """The engines of each role, in order of preference. Safe to call from several threads.

    `transcribe`, `translate` and `synthesize` raise LanguageUnavailableError if no engine has the
    language, and EngineError if every engine that has it fails.
    """

    def __init__(
        self,
        transcribers: Sequence[Transcriber],
        translators: Sequence[Translator],
        speakers: Sequence[Speaker],
    ) -> None:
        self.transcribers = list(transcribers)
        self.translators = list(translators)
        self.speakers = list(speakers)
        self._transcription_runner = FallbackRunner()
        self._translation_runner = FallbackRunner()
        self._synthesis_runner = FallbackRunner()

    @property
    def supports_formality(self) -> bool:
        return any(translator.supports_formality for translator in self.translators)

    def can_transcribe(self, language: Language) -> bool:
        return bool(self._find_transcribers(language))

    def is_experimental(self, language: Language) -> bool:
        """Return whether the preferred transcriber for `language` recognizes it poorly."""
        transcribers = self._find_transcribers(language)
        return bool(transcribers) and transcribers[0].is_experimental(language)

    def can_translate(self, source: Language, target: Language) -> bool:
        return bool(self._find_routes(source, target))

    def get_translatable_languages(self) -> list[Language]:
        """Return the languages that translate to and from English, and so to each other."""
        languages = [
            language
            for language in LANGUAGES.values()
            if self.can_translate(language, ENGLISH) and self.can_translate(ENGLISH, language)
        ]
        return [] if languages == [ENGLISH] else languages

    def can_speak(self, language: Language) -> bool:
        return bool(self._find_speakers(language))

    def warm_up(self, languages: Iterable[Language]) -> None:
        """Call `warm_up` on every engine, also on those that cannot serve `languages` yet.

        Pairs are warmed in both directions. Blocks until done; an EngineError is only logged.
        """
        unique_languages = list(dict.fromkeys(languages))
        for language in unique_languages:
            for transcriber in self.transcribers:
                _warm_up_engine(transcriber.name, transcriber.warm_up, language)
        for source, target in permutations(unique_languages, 2):
            direct_steps = [TranslationStep(engine, source, target) for engine in self.translators]
            for step in (*direct_steps, *self._find_pivot_route(source, target)):
                translator = step.translator
                _warm_up_engine(translator.name, translator.warm_up, step.source, step.target)
        for language in unique_languages:
            for speaker in self.speakers:
                _warm_up_engine(speaker.name, speaker.warm_up, language)

    def transcribe(self, recording: Waveform, language: Language, deadline: Deadline) -> str:
        attempts = [
            Attempt(transcriber.name, partial(transcriber.transcribe, recording, language))
            for transcriber in self._find_transcribers(language)
        ]
        if not attempts:
            raise LanguageUnavailableError(f"No engine transcribes {language.code}")
        return self._transcription_runner.run_attempts(attempts, deadline)

    def translate(
        self,
        text: str,
        source: Language,
        target: Language,
        formality: Formality,
        deadline: Deadline,
    ) -> Translation:
        attempts = [
            Attempt(
                " + ".join(step.translator.name for step in route),
                partial(_translate_along_route, route, text, formality),
            )
            for route in self._find_routes(source, target)
        ]
        if not attempts:
            raise LanguageUnavailableError(f"No engine translates {source.code} to {target.code}")
        return self._translation_runner.run_attempts(attempts, deadline)

    def synthesize(
        self, text: str, language: Language, voice: VoiceFeatures | None, deadline: Deadline
    ) -> Waveform:
        attempts = [
            Attempt(speaker.name, partial(speaker.synthesize, text, language, voice))
            for speaker in self._find_speakers(language)
        ]
        if not attempts:
            raise LanguageUnavailableError(f"No engine speaks {language.code}")
        return self._synthesis_runner.run_attempts(attempts, deadline)

    def _find_transcribers(self, language: Language) -> list[Transcriber]:
        return [engine for engine in self.transcribers if engine.can_transcribe(language)]

    def _find_speakers(self, language: Language) -> list[Speaker]:
        return [engine for engine in self.speakers if engine.can_speak(language)]

    def _find_routes(self, source: Language, target: Language) -> list[TranslationRoute]:
        routes: list[TranslationRoute] = [
            (TranslationStep(translator, source, target),)
            for translator in self.translators
            if translator.can_translate(source, target)
        ]
        if source.primary_subtag == target.primary_subtag:
            routes.append(())
        elif pivot_route := self._find_pivot_route(source, target):
            routes.append(pivot_route)
        return routes

    def _find_pivot_route(self, source: Language, target: Language) -> TranslationRoute:
        """Return two steps through English on engines that lack the pair, or () if none exist."""
        if source.primary_subtag == target.primary_subtag:
            return ()
        translators = [
            engine for engine in self.translators if not engine.can_translate(source, target)
        ]
        first = next((each for each in translators if each.can_translate(source, ENGLISH)), None)
        second = next((each for each in translators if each.can_translate(ENGLISH, target)), None)
        if first is None or second is None:
            return ()
        return TranslationStep(first, source, ENGLISH), TranslationStep(second, ENGLISH, target)


def _translate_along_route(
    route: TranslationRoute, text: str, formality: Formality, deadline: Deadline
) -> Translation:
    for step in route:
        text = step.translator.translate(text, step.source, step.target, formality, deadline)
    supports_formality = bool(route) and route[-1].translator.supports_formality
    return Translation(text, is_formality_applied=formality == "auto" or supports_formality)


def _warm_up_engine(engine_name: str, warm_up: Callable[..., None], *languages: Language) -> None:
    try:
        warm_up(*languages)
    except EngineError as error:
        logger.warning("%s failed to warm up: %s", engine_name, error)
