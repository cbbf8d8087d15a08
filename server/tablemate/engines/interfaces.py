"""The three engine roles. Every implementation is safe to call from several threads."""

from typing import Literal, Protocol

from tablemate.audio.voice_features import VoiceFeatures
from tablemate.audio.waveform import Waveform
from tablemate.deadline import Deadline
from tablemate.languages import Language

Formality = Literal["auto", "formal", "informal"]


class EngineError(Exception):
    """An engine failed or passed its deadline. The message never contains user text."""


class Transcriber(Protocol):
    name: str

    def can_transcribe(self, language: Language) -> bool:
        """Return whether `language` can be served now. Does not block."""

    def is_experimental(self, language: Language) -> bool:
        """Return whether recognition of `language` is poor or unmeasured."""

    def warm_up(self, language: Language) -> None:
        """Load what `language` needs, so that its first turn is as fast as later ones."""

    def transcribe(self, recording: Waveform, language: Language, deadline: Deadline) -> str:
        """Return the words in `recording`, or "" if it holds no speech."""


class Translator(Protocol):
    name: str
    supports_formality: bool

    def can_translate(self, source: Language, target: Language) -> bool:
        """Return whether the pair can be served now. Does not block."""

    def warm_up(self, source: Language, target: Language) -> None:
        """Load what the pair needs, so that its first turn is as fast as later ones."""

    def translate(
        self,
        text: str,
        source: Language,
        target: Language,
        formality: Formality,
        deadline: Deadline,
    ) -> str:
        """Return `text` in the `target` language."""


class Speaker(Protocol):
    name: str

    def can_speak(self, language: Language) -> bool:
        """Return whether `language` can be served now. Does not block."""

    def warm_up(self, language: Language) -> None:
        """Load what `language` needs, so that its first turn is as fast as later ones."""

    def synthesize(
        self, text: str, language: Language, voice: VoiceFeatures | None, deadline: Deadline
    ) -> Waveform:
        """Return `text` as speech, matched to `voice`, or in the standard voice for None."""
