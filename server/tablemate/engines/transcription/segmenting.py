"""The steps that every transcriber shares: detect speech, segment, recognize, join."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import Protocol

from tablemate.audio.speech_detection import Speech, detect_speech, warm_up_speech_detection
from tablemate.audio.waveform import Waveform
from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.engines.transcription.transcripts import (
    clean_transcript,
    collapse_loops,
    join_transcripts,
    may_have_loop,
)
from tablemate.languages import Language

MIN_RETRY_SECONDS = 3.0


class Recognizer(Protocol):
    """A model that turns one segment of speech into text."""

    name: str
    max_concurrency: int

    def can_recognize(self, language: Language) -> bool:
        """Return whether `language` can be served now. Does not block."""

    def is_experimental(self, language: Language) -> bool:
        """Return whether recognition of `language` is poor or unmeasured."""

    def get_max_segment_seconds(self, language: Language) -> float:
        """Return the duration of the longest segment that `recognize` accepts."""

    def warm_up(self, language: Language) -> None:
        """Load the model and run it once."""

    def recognize(self, segment: Waveform, language: Language, deadline: Deadline) -> str:
        """Return the model's text for `segment`, or raise EngineError."""


class SegmentingTranscriber:
    """A Transcriber that passes only speech to `recognizer`, as segments that run in parallel.

    A language that one of `preferred_recognizers` serves is not warmed up, so a fallback model
    takes no memory until it is needed.
    """

    def __init__(
        self, recognizer: Recognizer, preferred_recognizers: Sequence[Recognizer] = ()
    ) -> None:
        self.name = recognizer.name
        self._recognizer = recognizer
        self._preferred_recognizers = preferred_recognizers
        self._executor = ThreadPoolExecutor(recognizer.max_concurrency, recognizer.name)

    def can_transcribe(self, language: Language) -> bool:
        return self._recognizer.can_recognize(language)

    def is_experimental(self, language: Language) -> bool:
        return self._recognizer.is_experimental(language)

    def warm_up(self, language: Language) -> None:
        is_fallback = any(other.can_recognize(language) for other in self._preferred_recognizers)
        if self.can_transcribe(language) and not is_fallback:
            warm_up_speech_detection()
            self._recognizer.warm_up(language)

    def transcribe(self, recording: Waveform, language: Language, deadline: Deadline) -> str:
        speech = detect_speech(recording)
        if speech is None:
            return ""
        segments = speech.split_into_segments(self._recognizer.get_max_segment_seconds(language))
        # The longest segments start first, so that the threads finish at about the same time.
        indices = sorted(range(len(segments)), key=lambda index: -segments[index].duration_seconds)
        # On a timeout or an error, `map` cancels the segments that have not started.
        transcripts = self._executor.map(
            lambda index: self._transcribe_segment(segments[index], language, deadline),
            indices,
            timeout=deadline.remaining_seconds,
        )
        try:
            indexed_transcripts = sorted(zip(indices, transcripts, strict=True))
        except TimeoutError:
            raise EngineError(f"The deadline passed during recognition by {self.name}") from None
        return join_transcripts((text for _, text in indexed_transcripts), language)

    def _transcribe_segment(self, segment: Speech, language: Language, deadline: Deadline) -> str:
        """Recognize `segment`, again in two parts if the model looped or returned nothing.

        Either fault loses the words after it, and seldom recurs on a different span of audio.
        """
        text = self._recognize(segment, language, deadline)
        if (not text or may_have_loop(text)) and segment.duration_seconds >= MIN_RETRY_SECONDS:
            texts = (self._recognize(part, language, deadline) for part in segment.split_at_pause())
            return join_transcripts(map(collapse_loops, texts), language)
        return collapse_loops(text)

    def _recognize(self, segment: Speech, language: Language, deadline: Deadline) -> str:
        if deadline.is_expired:
            raise TimeoutError
        return clean_transcript(self._recognizer.recognize(segment.waveform, language, deadline))
