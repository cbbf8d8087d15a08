"""Separates the speech in a recording from silence, noise and music."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from tablemate.audio.speech_probability import (
    FRAME_LENGTH,
    FRAME_SECONDS,
    compute_speech_probabilities,
)
from tablemate.audio.waveform import RECORDING_SAMPLE_RATE, Samples, Waveform

FrameMask = NDArray[np.bool_]

POSSIBLE_SPEECH_PROBABILITY = 0.35
CERTAIN_SPEECH_PROBABILITY = 0.9
# Audio that is kept before and after speech. A longer pause is shortened to twice this value.
PADDING_SECONDS = 0.2
SUSTAINED_SPEECH_SECONDS = 0.8
BRIEF_SPEECH_SECONDS = 0.09
BRIEF_SPEECH_LEVEL_RATIO = 2.25  # 7 dB above the background

NORMALIZED_PEAK = 0.5
MAX_GAIN = 10_000
# The loudest frames do not set the gain, because they may be a finger tapping on the phone.
IGNORED_PEAK_FRAME_COUNT = 5


@dataclass(frozen=True)
class Speech:
    """The speech in a recording, at a normalized level and with long pauses shortened."""

    frames: Samples
    probabilities: Samples

    @property
    def duration_seconds(self) -> float:
        return len(self.frames) * FRAME_SECONDS

    @property
    def waveform(self) -> Waveform:
        return Waveform(self.frames.ravel(), RECORDING_SAMPLE_RATE)

    def split_at_pause(self) -> tuple["Speech", "Speech"]:
        """Split at the clearest pause in the middle half, or else at the quietest point there."""
        activity = _compute_levels(self.frames) * self.probabilities
        # The short window finds a gap between words, and the long one prefers a longer gap.
        costs = _average_over(activity, 0.1) * _average_over(activity, 0.6)
        margin = len(costs) // 4
        index = margin + int(costs[margin:-margin].argmin())
        return (
            Speech(self.frames[:index], self.probabilities[:index]),
            Speech(self.frames[index:], self.probabilities[index:]),
        )

    def split_into_segments(self, max_seconds: float) -> list["Speech"]:
        """Return consecutive segments of at most `max_seconds` that contain every frame."""
        if self.duration_seconds <= max_seconds:
            return [self]
        first, second = self.split_at_pause()
        return first.split_into_segments(max_seconds) + second.split_into_segments(max_seconds)


def detect_speech(recording: Waveform) -> Speech | None:
    """Return the speech in `recording`, which has RECORDING_SAMPLE_RATE, or None if it has none."""
    if not recording.samples.any():
        return None
    # A microphone's DC offset would otherwise set the gain.
    samples = recording.samples - recording.samples.mean()
    samples = np.pad(samples, (0, -len(samples) % FRAME_LENGTH))
    frames = _normalize_level(samples.reshape(-1, FRAME_LENGTH))
    probabilities = compute_speech_probabilities(frames)
    is_speech = _find_speech_frames(probabilities, _compute_levels(frames))
    return Speech(frames[is_speech], probabilities[is_speech]) if is_speech.any() else None


def warm_up_speech_detection() -> None:
    """Load the model, and the modules that NumPy imports on first use."""
    ramp = np.linspace(-1, 1, FRAME_LENGTH, dtype=np.float32)
    detect_speech(Waveform(ramp, RECORDING_SAMPLE_RATE))


def _normalize_level(frames: Samples) -> Samples:
    highest_peaks = np.sort(np.abs(frames).max(axis=1))[-IGNORED_PEAK_FRAME_COUNT - 1 :]
    gain = NORMALIZED_PEAK / max(float(highest_peaks[0]), NORMALIZED_PEAK / MAX_GAIN)
    return (frames * np.float32(gain)).clip(-1, 1)


def _find_speech_frames(probabilities: Samples, levels: Samples) -> FrameMask:
    """Return which frames belong to speech or to its padding.

    The model also responds briefly to a musical note or a splash. So a region counts as speech
    only if it is sustained, or if it is clearly louder than the rest of the recording.
    """
    is_possible = probabilities > POSSIBLE_SPEECH_PROBABILITY
    is_certain = probabilities > CERTAIN_SPEECH_PROBABILITY
    background_level = 0.0 if is_possible.all() else np.percentile(levels[~is_possible], 75)
    is_prominent = is_certain & (levels > background_level * BRIEF_SPEECH_LEVEL_RATIO)

    is_speech = _average_over(is_possible.astype(np.float32), 2 * PADDING_SECONDS) > 0
    for region in _find_runs(is_speech):
        is_speech[region] = (
            is_certain[region].sum() * FRAME_SECONDS >= SUSTAINED_SPEECH_SECONDS
            or is_prominent[region].sum() * FRAME_SECONDS >= BRIEF_SPEECH_SECONDS
        )
    return is_speech


def _find_runs(mask: FrameMask) -> list[slice]:
    """Return a slice for each run of true values in `mask`."""
    edges = np.flatnonzero(np.diff(mask, prepend=False, append=False))
    return [slice(start, stop) for start, stop in edges.reshape(-1, 2)]


def _compute_levels(frames: Samples) -> Samples:
    return np.asarray(frames.std(axis=1), np.float32)


def _average_over(values: Samples, window_seconds: float) -> Samples:
    """Return the centered moving average of `values`, which has one value for each frame."""
    radius = int(window_seconds / 2 / FRAME_SECONDS)
    window = np.full(2 * radius + 1, 1 / (2 * radius + 1), np.float32)
    return np.asarray(np.convolve(np.pad(values, radius), window, "valid"), np.float32)
