"""Japanese speech from Open JTalk and its Mei voice."""

import threading
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import numpy as np

from tablemate.audio.encoding import SPEECH_SAMPLE_RATE
from tablemate.audio.resampling import resample_waveform
from tablemate.audio.voice_analysis import get_semitones
from tablemate.audio.voice_features import VoiceFeatures
from tablemate.audio.voice_matching import get_speed
from tablemate.audio.waveform import Samples, Waveform
from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.engines.synthesis.base import INT16_FULL_SCALE, MAX_SPEECH_SECONDS, BaseSpeaker
from tablemate.languages import Language
from tablemate.text.japanese import create_labels, split_segments

# Each thread retains about 40 MB once it has synthesized a long sentence.
MAX_THREAD_COUNT = 3

_MEI_PITCH_HZ = 356
# A lower voice has a longer vocal tract. Formants below 0.8 of Mei's lose intelligibility.
_FORMANT_PITCHES_HZ = (110, 200, 280)
_FORMANT_RATIOS = (0.8, 0.93, 1.0)
# The synthesis filter diverges on a long run of one sound, such as laughter; shorter runs are safe.
_MAX_STABLE_AMPLITUDE = 4
_WARM_UP_TIMEOUT_SECONDS = 60


class OpenJTalkSpeaker(BaseSpeaker):
    """Synthesizes sentences in parallel, on threads that each have their own engine."""

    name = "Open JTalk"

    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(MAX_THREAD_COUNT, thread_name_prefix="open-jtalk")
        self._thread_state = threading.local()

    def can_speak(self, language: Language) -> bool:
        return language.primary_subtag == "ja"

    def warm_up(self, language: Language) -> None:
        if self.can_speak(language):
            self.synthesize("何", language, None, Deadline.from_timeout(_WARM_UP_TIMEOUT_SECONDS))

    def _generate_speech(
        self, text: str, language: Language, voice: VoiceFeatures | None, deadline: Deadline
    ) -> Waveform:
        blocks: list[Samples] = []
        try:
            # The iterator cancels the segments that are still queued when it is abandoned.
            for block in self._executor.map(
                partial(self._synthesize_segment, voice=voice),
                split_segments(text),
                timeout=deadline.remaining_seconds,
            ):
                blocks.append(block)
                if sum(map(len, blocks)) > MAX_SPEECH_SECONDS * SPEECH_SAMPLE_RATE:
                    raise EngineError(f"The speech is longer than {MAX_SPEECH_SECONDS} seconds")
        except (TimeoutError, RuntimeError, ValueError) as error:
            # The library's messages can quote the text.
            raise EngineError(f"{self.name} failed with {type(error).__name__}") from None
        return Waveform(np.concatenate(blocks), SPEECH_SAMPLE_RATE)

    def _synthesize_segment(self, segment: str, voice: VoiceFeatures | None) -> Samples:
        # Imported on first use, as in tablemate.text.japanese.
        from pyopenjtalk import DEFAULT_HTS_VOICE
        from pyopenjtalk.htsengine import HTSEngine

        labels = create_labels(segment)
        if not labels:
            return np.empty(0, np.float32)
        if not hasattr(self._thread_state, "engine"):
            self._thread_state.engine = HTSEngine(DEFAULT_HTS_VOICE)
        engine = self._thread_state.engine

        # Resampling lowers the formants, and with them the pitch and speed: the engine compensates.
        pitch_hz = _MEI_PITCH_HZ if voice is None else voice.pitch_hz
        formant_ratio = float(np.interp(pitch_hz, _FORMANT_PITCHES_HZ, _FORMANT_RATIOS))
        engine.set_speed(get_speed(voice) / formant_ratio)
        engine.add_half_tone(get_semitones(_MEI_PITCH_HZ * formant_ratio, pitch_hz))
        samples = engine.synthesize(labels) / INT16_FULL_SCALE
        if not np.abs(samples).max() < _MAX_STABLE_AMPLITUDE:
            return self._synthesize_halves(segment, voice)
        speech = Waveform(samples.astype(np.float32), engine.get_sampling_frequency())
        return resample_waveform(speech, SPEECH_SAMPLE_RATE, speed=formant_ratio).samples

    def _synthesize_halves(self, segment: str, voice: VoiceFeatures | None) -> Samples:
        middle_index = len(segment) // 2
        if middle_index == 0:
            return np.empty(0, np.float32)
        halves = segment[:middle_index], segment[middle_index:]
        return np.concatenate([self._synthesize_segment(half, voice) for half in halves])
