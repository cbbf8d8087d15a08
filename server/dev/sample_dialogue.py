"""Stand-in engines that answer from a model-written dialogue instead of a model.

They serve only requests with SAMPLE_DIALOGUE_COOKIE, which the preview sets while it shows the
"Sample dialogue" label. Billing and speech synthesis stay real.
"""

import json
from pathlib import Path

from flask import has_request_context, request

from dev.sample_recordings import read_line_index
from tablemate.audio.waveform import Waveform
from tablemate.deadline import Deadline
from tablemate.engines.interfaces import Formality
from tablemate.engines.selection import Engines
from tablemate.languages import Language

SAMPLE_DIALOGUE_COOKIE = "sampleDialogue"
ENGINE_NAME = "Sample dialogue"
UNTRANSLATED_MARK = "[untranslated]"

# Each line maps a primary language subtag to its text. Side A speaks the even lines.
LINES: list[dict[str, str]] = json.loads(Path(__file__).with_suffix(".json").read_bytes())


def has_sample_dialogue(*languages: Language) -> bool:
    return all(language.primary_subtag in LINES[0] for language in languages)


def _is_requested() -> bool:
    return has_request_context() and request.cookies.get(SAMPLE_DIALOGUE_COOKIE) == "on"


class SampleTranscriber:
    """Returns the line whose index `create_sample_recording` wrote into the audio."""

    name = ENGINE_NAME

    def can_transcribe(self, language: Language) -> bool:
        return _is_requested() and has_sample_dialogue(language)

    def is_experimental(self, language: Language) -> bool:
        return False

    def warm_up(self, language: Language) -> None:
        pass

    def transcribe(self, recording: Waveform, language: Language, deadline: Deadline) -> str:
        line_index = read_line_index(recording)
        return "" if line_index is None else LINES[line_index % len(LINES)][language.primary_subtag]


class SampleTranslator:
    """Translates the dialogue's lines, and marks any other text as untranslated."""

    name = ENGINE_NAME
    supports_formality = False

    def can_translate(self, source: Language, target: Language) -> bool:
        return _is_requested() and has_sample_dialogue(source, target)

    def warm_up(self, source: Language, target: Language) -> None:
        pass

    def translate(
        self,
        text: str,
        source: Language,
        target: Language,
        formality: Formality,
        deadline: Deadline,
    ) -> str:
        translations = {line[source.primary_subtag]: line[target.primary_subtag] for line in LINES}
        return translations.get(text, f"{UNTRANSLATED_MARK} {text}")


def add_sample_dialogue(engines: Engines) -> Engines:
    """Return `engines` with the stand-ins ahead of the real transcribers and translators."""
    return Engines(
        transcribers=[SampleTranscriber(), *engines.transcribers],
        translators=[SampleTranslator(), *engines.translators],
        speakers=engines.speakers,
    )
