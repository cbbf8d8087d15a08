"""The steps from a recording or a text to its translation, and from a text to speech."""

from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import Literal

from flask import current_app

from tablemate.audio.decoding import decode_recording
from tablemate.audio.encoding import encode_mp3
from tablemate.audio.speech_detection import detect_speech
from tablemate.audio.voice_analysis import extract_voice_features
from tablemate.audio.voice_features import VoiceFeatures
from tablemate.config import Settings
from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError, Formality
from tablemate.engines.selection import Engines
from tablemate.languages import Language
from tablemate.text.normalization import normalize_text
from tablemate.text.number_words import load_lexicon
from tablemate.text.numbers import has_number_mismatch
from tablemate.text.pronunciation import get_pronunciation, warm_up_pronunciation
from tablemate.turns.work_queue import WorkQueue

MIN_RECORDING_SECONDS = 0.5
MIN_VOICE_SAMPLE_VOICED_SECONDS = 1.5
# About two minutes of speech. UTF-8 size predicts the duration better than the character count.
LONG_SPEECH_TEXT_BYTES = 1500

TranslationWarning = Literal["numberMismatch", "formalityIgnored"]


@dataclass(frozen=True)
class TranslationOptions:
    source: Language
    target: Language
    formality: Formality


@dataclass(frozen=True)
class AnnotatedTranslation:
    text: str
    pronunciation: str | None
    warnings: list[TranslationWarning]


@dataclass(frozen=True)
class Interpretation:
    transcript: str
    translation: AnnotatedTranslation
    audio_seconds: float
    derived_voice: VoiceFeatures | None


class Pipeline:
    """Runs the engines for the routes. Each call has its own deadline and is never billed here."""

    def __init__(self, engines: Engines, settings: Settings) -> None:
        self.engines = engines
        self._timeout_seconds = settings.turn_timeout_seconds
        queue_limits = (settings.engine_thread_count, settings.engine_queue_size)
        self._interpretation_queue = WorkQueue("interpretation", *queue_limits)
        # With a queue of its own, the audio of a billed turn never waits behind new turns.
        self._synthesis_queue = WorkQueue("synthesis", *queue_limits)
        # The longest text takes 150 MB while it is synthesized, so long ones run one at a time.
        self._long_synthesis_queue = WorkQueue("long-synthesis", 1, settings.engine_queue_size)
        self._voice_executor = ThreadPoolExecutor(settings.engine_thread_count, "voice-analysis")

    def interpret_recording(
        self,
        audio: bytes,
        options: TranslationOptions,
        should_derive_voice: bool,
        on_transcript: Callable[[str], None],
    ) -> Interpretation | None:
        """Return the transcript and translation of `audio`, or None if it is short or silent."""
        deadline = self._create_deadline()

        def interpret() -> Interpretation | None:
            recording = decode_recording(audio)
            if recording.duration_seconds < MIN_RECORDING_SECONDS:
                return None
            voice_future = None
            if should_derive_voice:
                voice_future = self._voice_executor.submit(extract_voice_features, recording)
            transcript = self.engines.transcribe(recording, options.source, deadline)
            transcript = normalize_text(transcript)
            if not any(character.isalnum() for character in transcript):
                return None
            on_transcript(transcript)
            return Interpretation(
                transcript=transcript,
                translation=self._translate_and_annotate(transcript, options, deadline),
                audio_seconds=recording.duration_seconds,
                derived_voice=voice_future.result() if voice_future else None,
            )

        return self._interpretation_queue.run(interpret, deadline)

    def translate_text(self, text: str, options: TranslationOptions) -> AnnotatedTranslation:
        deadline = self._create_deadline()
        return self._interpretation_queue.run(
            lambda: self._translate_and_annotate(text, options, deadline), deadline
        )

    def analyze_voice(self, audio: bytes) -> VoiceFeatures | None:
        """Return the features of the voice in `audio`, or None without enough voiced speech."""

        def analyze() -> VoiceFeatures | None:
            recording = decode_recording(audio)
            # Music has a pitch too, so only speech detection can rule it out.
            if detect_speech(recording) is None:
                return None
            return extract_voice_features(recording, MIN_VOICE_SAMPLE_VOICED_SECONDS)

        return self._interpretation_queue.run(analyze, self._create_deadline())

    def synthesize_mp3(self, text: str, language: Language, voice: VoiceFeatures | None) -> bytes:
        deadline = self._create_deadline()
        is_long = len(text.encode()) > LONG_SPEECH_TEXT_BYTES
        queue = self._long_synthesis_queue if is_long else self._synthesis_queue
        return queue.run(
            lambda: encode_mp3(self.engines.synthesize(text, language, voice, deadline)), deadline
        )

    def warm_up(self, languages: Sequence[Language]) -> None:
        """Load the models and dictionaries of `languages`. Blocks until done."""
        self.engines.warm_up(languages)
        for language in languages:
            warm_up_pronunciation(language)
            load_lexicon(language.primary_subtag)

    def _create_deadline(self) -> Deadline:
        return Deadline.from_timeout(self._timeout_seconds)

    def _translate_and_annotate(
        self, text: str, options: TranslationOptions, deadline: Deadline
    ) -> AnnotatedTranslation:
        source, target = options.source, options.target
        translation = self.engines.translate(text, source, target, options.formality, deadline)
        translated_text = normalize_text(translation.text)
        if not translated_text:
            raise EngineError("The translation is empty")
        warnings: list[TranslationWarning] = []
        if has_number_mismatch(text, translated_text, source, target):
            warnings.append("numberMismatch")
        if not translation.is_formality_applied:
            warnings.append("formalityIgnored")
        pronunciation = get_pronunciation(translated_text, target)
        return AnnotatedTranslation(translated_text, pronunciation, warnings)


def get_pipeline() -> Pipeline:
    """Return the pipeline of the current application."""
    pipeline: Pipeline = current_app.extensions["pipeline"]
    return pipeline
