"""Fundamental frequency estimation with the YIN algorithm (de Cheveigné and Kawahara, 2002)."""

import numpy as np
from numpy.typing import NDArray

from tablemate.audio.voice_features import MAX_PITCH_HZ, MIN_PITCH_HZ
from tablemate.audio.waveform import Samples

FRAME_SAMPLE_RATE = 8_000
FRAME_LENGTH = 384

_MIN_LAG = FRAME_SAMPLE_RATE // MAX_PITCH_HZ
_MAX_LAG = FRAME_SAMPLE_RATE // MIN_PITCH_HZ
# The minimum at _MAX_LAG needs a neighbour on each side.
_LAG_COUNT = _MAX_LAG + 2
_WINDOW_LENGTH = FRAME_LENGTH - _LAG_COUNT
# Without the upper harmonics, a period that falls between two lags still gives a deep minimum.
_LOW_PASS_RESPONSE = 1 / (1 + (np.fft.rfftfreq(FRAME_LENGTH, 1 / FRAME_SAMPLE_RATE) / 1_600) ** 4)
_MAX_APERIODICITY = 0.3
_OCTAVE_COST = 0.015
_USUAL_DEVIATION_OCTAVES = 2 / 3
_DEVIATION_COST = 0.4


def estimate_pitches(frames: Samples) -> NDArray[np.float64]:
    """Return the pitch in Hz of each row of `frames`, or NaN where it is unvoiced.

    The rows are of one voice, and each has FRAME_LENGTH samples at FRAME_SAMPLE_RATE.
    """
    periods, depths = _find_minima(frames)
    # Every multiple of the period is a minimum too, so a longer period must be clearly deeper.
    costs = depths + _OCTAVE_COST * np.log2(periods)
    voiced_periods = _select_periods(periods, depths, costs)
    if not np.isnan(voiced_periods).all():
        # If the microphone cuts the fundamental, the second harmonic wins in some frames. So a
        # period that is far from the voice's median must be clearly deeper too.
        deviations = np.abs(np.log2(periods / np.nanmedian(voiced_periods)))
        costs += _DEVIATION_COST * np.maximum(0, deviations - _USUAL_DEVIATION_OCTAVES)
        voiced_periods = _select_periods(periods, depths, costs)
    return FRAME_SAMPLE_RATE / voiced_periods


def _find_minima(frames: Samples) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
    """Return the period and depth at each frame and lag. Only a minimum has a finite depth."""
    aperiodicity = _compute_aperiodicity(frames)
    before = aperiodicity[:, _MIN_LAG - 1 : -2]
    centre = aperiodicity[:, _MIN_LAG:-1]
    after = aperiodicity[:, _MIN_LAG + 1 :]

    # The vertex of a parabola through three lags locates a minimum to a fraction of a sample.
    is_minimum = (centre < before) & (centre <= after)
    offsets = (before - after) / np.where(is_minimum, 2 * (before - 2 * centre + after), np.inf)
    periods = np.arange(_MIN_LAG, _MAX_LAG + 1) + offsets
    depths = np.where(is_minimum, centre - (before - after) * offsets / 4, np.inf)
    return periods, depths


def _select_periods(
    periods: NDArray[np.float64], depths: NDArray[np.float64], costs: NDArray[np.float64]
) -> NDArray[np.float64]:
    """Return each frame's period of the lowest cost, or NaN if that minimum is too shallow."""
    selection = np.arange(len(costs)), costs.argmin(axis=1)
    return np.where(depths[selection] < _MAX_APERIODICITY, periods[selection], np.nan)


def _compute_aperiodicity(frames: Samples) -> NDArray[np.float64]:
    """Return YIN's cumulative mean normalized difference for each frame and lag."""
    spectra = np.fft.rfft(frames) * _LOW_PASS_RESPONSE
    filtered_frames = np.fft.irfft(spectra)
    window_spectra = np.fft.rfft(filtered_frames[:, :_WINDOW_LENGTH], FRAME_LENGTH)
    correlation = np.fft.irfft(spectra * window_spectra.conj())[:, :_LAG_COUNT]

    cumulative_energy = np.pad(np.cumsum(filtered_frames**2, axis=1), ((0, 0), (1, 0)))
    energy = cumulative_energy[:, _WINDOW_LENGTH:-1] - cumulative_energy[:, :_LAG_COUNT]
    difference = np.maximum(energy[:, :1] + energy - 2 * correlation, 1e-12)
    return np.asarray(difference * np.arange(_LAG_COUNT) / np.cumsum(difference, axis=1))
