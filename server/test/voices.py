"""Generated voices and voice features for tests."""

import numpy as np

from tablemate.audio.voice_analysis import extract_voice_features, get_semitones
from tablemate.audio.voice_features import TIMBRE_COEFFICIENT_COUNT, VoiceFeatures
from tablemate.audio.waveform import RECORDING_SAMPLE_RATE, Waveform


def create_voiced_sound(pitch_hz, seconds=2, harmonic_decay=1, syllables_per_second=None):
    """Return a harmonic sound, in which harmonic n has the amplitude 1 / n ** harmonic_decay."""
    times = np.arange(round(seconds * RECORDING_SAMPLE_RATE)) / RECORDING_SAMPLE_RATE
    samples = sum(
        np.sin(2 * np.pi * pitch_hz * number * times) / number**harmonic_decay
        for number in range(1, int(7_000 / pitch_hz))
    )
    if syllables_per_second is not None:
        samples *= 1.1 + np.sin(2 * np.pi * syllables_per_second * times)
    samples *= 0.5 / np.abs(samples).max()
    return Waveform(samples.astype(np.float32), RECORDING_SAMPLE_RATE)


def create_voice(**overrides):
    defaults = {
        "pitch_hz": 120,
        "pitch_spread_semitones": 3.5,
        "timbre": [20] + [0] * (TIMBRE_COEFFICIENT_COUNT - 1),
    }
    return VoiceFeatures(**defaults | overrides)


def measure_pitch_error(speech, expected_pitch_hz):
    """Return the distance in semitones of the median pitch of `speech` from the expected one."""
    return abs(get_semitones(expected_pitch_hz, extract_voice_features(speech).pitch_hz))
