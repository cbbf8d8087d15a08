"""The steps before and after synthesis that every speech engine shares."""

import wave
from abc import ABC, abstractmethod
from io import BytesIO

import numpy as np

from tablemate.audio.encoding import SPEECH_SAMPLE_RATE
from tablemate.audio.resampling import resample_waveform
from tablemate.audio.voice_features import VoiceFeatures
from tablemate.audio.voice_matching import match_voice
from tablemate.audio.waveform import Waveform
from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.languages import Language
from tablemate.text.normalization import convert_to_plain_text

INT16_FULL_SCALE = 32_768
# The longest allowed text is about 9 minutes of Mandarin. Symbols that an engine names one by one
# would be an hour, and take the process's memory.
MAX_SPEECH_SECONDS = 720
MIN_SPEECH_SECONDS = 0.25
# MP3 decoding overshoots the encoded peak.
PEAK_AMPLITUDE = 0.85

_SILENCE_AMPLITUDE = 0.01


class BaseSpeaker(ABC):
    """Gives an engine plain text, and matches and normalizes the speech that it returns."""

    name: str

    def synthesize(
        self, text: str, language: Language, voice: VoiceFeatures | None, deadline: Deadline
    ) -> Waveform:
        if deadline.is_expired:
            raise EngineError(f"The deadline passed before {self.name} started")
        text = convert_to_plain_text(text)
        speech = Waveform(np.empty(0, np.float32), SPEECH_SAMPLE_RATE)
        if any(character.isalnum() for character in text):
            speech = self._generate_speech(text, language, voice, deadline)
        speech = resample_waveform(speech, SPEECH_SAMPLE_RATE)
        if voice is not None:
            speech = match_voice(speech, voice)
        return _normalize_speech(speech)

    @abstractmethod
    def _generate_speech(
        self, text: str, language: Language, voice: VoiceFeatures | None, deadline: Deadline
    ) -> Waveform:
        """Return the plain `text` as speech, as close to `voice` as the engine's settings allow."""


def decode_wav(data: bytes, engine_name: str) -> Waveform:
    """Return the first channel of an engine's output. A streamed header may state any length."""
    message = f"{engine_name} did not return a 16-bit PCM WAV file"
    try:
        with wave.open(BytesIO(data)) as file:
            parameters = file.getparams()
            samples = np.frombuffer(file.readframes(len(data)), np.int16)[:: parameters.nchannels]
    except (wave.Error, EOFError, ValueError) as error:
        raise EngineError(message) from error
    if parameters.sampwidth != 2 or parameters.framerate == 0:
        raise EngineError(message)
    return Waveform(np.divide(samples, INT16_FULL_SCALE, dtype=np.float32), parameters.framerate)


def _normalize_speech(speech: Waveform) -> Waveform:
    """Scale `speech` in place to PEAK_AMPLITUDE and pad it, since players reject an empty file."""
    missing_sample_count = round(MIN_SPEECH_SECONDS * speech.sample_rate) - len(speech.samples)
    samples = speech.samples
    if missing_sample_count > 0:
        samples = np.pad(samples, (0, missing_sample_count))
    samples *= PEAK_AMPLITUDE / max(samples.max(), -samples.min(), _SILENCE_AMPLITUDE)
    return Waveform(samples, speech.sample_rate)
