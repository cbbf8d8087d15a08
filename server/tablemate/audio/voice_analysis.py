"""Measurement of a voice's pitch, rate and timbre."""

import math

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from tablemate.audio.pitch import FRAME_LENGTH, FRAME_SAMPLE_RATE, estimate_pitches
from tablemate.audio.resampling import resample_waveform
from tablemate.audio.timbre import measure_timbre
from tablemate.audio.voice_features import (
    MAX_PITCH_HZ,
    MAX_PITCH_SPREAD_SEMITONES,
    MAX_SYLLABLES_PER_SECOND,
    MIN_PITCH_HZ,
    MIN_SYLLABLES_PER_SECOND,
    VoiceFeatures,
)
from tablemate.audio.waveform import Samples, Waveform

MIN_VOICED_SECONDS = 0.4
# The syllable rate of a shorter sample depends more on its words than on its speaker.
MIN_SPEECH_SECONDS_FOR_RATE = 8

_FRAMES_PER_SECOND = 50
_MAX_ANALYZED_FRAME_COUNT = 600
_MIN_SPEECH_RANGE_DB = 10
_MAX_SPEECH_RANGE_DB = 25
_BACKGROUND_MARGIN_DB = 9
_MAX_PAUSE_SECONDS = 0.5
_MIN_SYLLABLE_PROMINENCE_DB = 2


def extract_voice_features(
    recording: Waveform, min_voiced_seconds: float = MIN_VOICED_SECONDS
) -> VoiceFeatures | None:
    """Return the features of the voice in `recording`, or None without enough voiced speech."""
    samples = resample_waveform(recording, FRAME_SAMPLE_RATE).samples
    if len(samples) < FRAME_LENGTH:
        return None
    frames = sliding_window_view(samples, FRAME_LENGTH)[:: FRAME_SAMPLE_RATE // _FRAMES_PER_SECOND]
    # Unlike frames.var, this does not copy the overlapping frames.
    variances = np.einsum("ij,ij->i", frames, frames) / FRAME_LENGTH - frames.mean(axis=1) ** 2
    levels_db = 10 * np.log10(np.maximum(variances, 1e-12))
    speech_threshold_db = _compute_speech_threshold(levels_db)
    loud_indices = np.flatnonzero(levels_db > speech_threshold_db)

    stride = math.ceil(len(loud_indices) / _MAX_ANALYZED_FRAME_COUNT)
    analyzed_frames = frames[loud_indices[::stride]]
    pitches_hz = estimate_pitches(analyzed_frames)
    is_voiced = ~np.isnan(pitches_hz)
    if is_voiced.sum() * stride / _FRAMES_PER_SECOND < min_voiced_seconds:
        return None

    lower_hz, median_hz, upper_hz = np.percentile(pitches_hz[is_voiced], [25, 50, 75])
    return VoiceFeatures(
        pitch_hz=round(float(np.clip(median_hz, MIN_PITCH_HZ, MAX_PITCH_HZ)), 1),
        pitch_spread_semitones=round(
            min(get_semitones(lower_hz, upper_hz), MAX_PITCH_SPREAD_SEMITONES), 1
        ),
        syllables_per_second=_measure_syllable_rate(levels_db, speech_threshold_db),
        timbre=measure_timbre(analyzed_frames[is_voiced]),
    )


def get_semitones(from_hz: float, to_hz: float) -> float:
    """Return the interval from `from_hz` to `to_hz`, negative if the pitch falls."""
    return 12 * math.log2(to_hz / from_hz)


def _compute_speech_threshold(levels_db: Samples) -> float:
    """Return the level in dB that separates the speaker from pauses and from background music."""
    background_db, peak_db = np.percentile(levels_db, [10, 98])
    return float(
        np.clip(
            background_db + _BACKGROUND_MARGIN_DB,
            peak_db - _MAX_SPEECH_RANGE_DB,
            peak_db - _MIN_SPEECH_RANGE_DB,
        )
    )


def _measure_syllable_rate(levels_db: Samples, speech_threshold_db: float) -> float | None:
    """Return the number of level peaks per second of speech, long pauses excluded."""
    neighbourhoods = sliding_window_view(np.pad(levels_db, 3, "edge"), 7)
    is_peak = (
        (levels_db > speech_threshold_db)
        & (levels_db == neighbourhoods[:, 1:-1].max(axis=1))
        & (levels_db - neighbourhoods.min(axis=1) > _MIN_SYLLABLE_PROMINENCE_DB)
    )
    intervals_seconds = np.diff(np.flatnonzero(is_peak)) / _FRAMES_PER_SECOND
    intervals_seconds = intervals_seconds[intervals_seconds < _MAX_PAUSE_SECONDS]
    if intervals_seconds.sum() < MIN_SPEECH_SECONDS_FOR_RATE:
        return None
    rate = 1 / intervals_seconds.mean()
    return round(float(np.clip(rate, MIN_SYLLABLES_PER_SECOND, MAX_SYLLABLES_PER_SECOND)), 1)
