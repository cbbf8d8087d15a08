"""Timbre as cepstral coefficients of the mean mel spectrum, and the equalizer that changes it."""

import numpy as np
from numpy.typing import ArrayLike, NDArray

from tablemate.audio.pitch import FRAME_LENGTH, FRAME_SAMPLE_RATE
from tablemate.audio.voice_features import TIMBRE_COEFFICIENT_COUNT
from tablemate.audio.waveform import Samples, Waveform

MAX_EQUALIZER_GAIN_DB = 6

# Every microphone path, a headset's included, passes this range. Stored voice profiles depend on
# these three values.
_MIN_FREQUENCY_HZ = 150
_MAX_FREQUENCY_HZ = 3_800
_BAND_COUNT = 20

_DYNAMIC_RANGE_DB = 60
_EQUALIZER_TAP_COUNT = 257
# The first coefficient is the spectral tilt. A much darker voice has muffled consonants.
_MAX_TILT_INCREASE = 4


def _convert_to_band_index(frequencies_hz: ArrayLike) -> NDArray[np.float64]:
    """Map frequencies to the mel scale, on which the band centres are 0 to _BAND_COUNT - 1."""
    mels = np.log1p(np.divide(frequencies_hz, 700))
    min_mel, max_mel = np.log1p(_MIN_FREQUENCY_HZ / 700), np.log1p(_MAX_FREQUENCY_HZ / 700)
    return np.asarray((mels - min_mel) / (max_mel - min_mel) * (_BAND_COUNT + 1) - 1)


_BAND_INDICES = np.arange(_BAND_COUNT)
_BIN_BAND_INDICES = _convert_to_band_index(np.fft.rfftfreq(FRAME_LENGTH, 1 / FRAME_SAMPLE_RATE))
_MEL_FILTERS = np.maximum(0, 1 - np.abs(_BIN_BAND_INDICES - _BAND_INDICES[:, np.newaxis]))
# The orthonormal DCT-II without its first row, which is the loudness.
_DCT_MATRIX = np.sqrt(2 / _BAND_COUNT) * np.cos(
    np.pi / _BAND_COUNT * np.outer(np.arange(1, TIMBRE_COEFFICIENT_COUNT + 1), _BAND_INDICES + 0.5)
)
# The higher coefficients describe a sentence's vowels more than its speaker. Matching them in full
# would move the formants that tell words apart.
_LIFTER = np.linspace(1, 0, TIMBRE_COEFFICIENT_COUNT, endpoint=False) ** 2


def measure_timbre(frames: Samples) -> list[float]:
    """Return the cepstral coefficients, in dB, of the mean spectrum of voiced `frames`."""
    power_spectra = np.abs(np.fft.rfft(frames * np.hanning(FRAME_LENGTH))) ** 2
    band_powers = _MEL_FILTERS @ power_spectra.mean(axis=0)
    band_levels_db = 10 * np.log10(np.maximum(band_powers, np.finfo(np.float64).tiny))
    band_levels_db = np.maximum(band_levels_db - band_levels_db.max(), -_DYNAMIC_RANGE_DB)
    return [round(float(coefficient), 1) for coefficient in _DCT_MATRIX @ band_levels_db]


def equalize_timbre(
    speech: Waveform, source_timbre: list[float], target_timbre: list[float]
) -> Waveform:
    """Filter `speech` from `source_timbre` towards `target_timbre`, within the gain limit."""
    difference = np.subtract(target_timbre, source_timbre) * _LIFTER
    difference[0] = min(difference[0], _MAX_TILT_INCREASE)
    band_gains_db = difference @ _DCT_MATRIX
    band_gains_db = band_gains_db.clip(-MAX_EQUALIZER_GAIN_DB, MAX_EQUALIZER_GAIN_DB)
    frequencies_hz = np.fft.rfftfreq(_EQUALIZER_TAP_COUNT, 1 / speech.sample_rate)
    # Above the measured bands are the fricatives, which keep their level.
    gains_db = np.interp(
        _convert_to_band_index(frequencies_hz),
        np.append(_BAND_INDICES, _BAND_COUNT + 1),
        np.append(band_gains_db, 0),
    )
    taps = np.fft.fftshift(np.fft.irfft(10 ** (gains_db / 20), _EQUALIZER_TAP_COUNT))
    taps = (taps * np.hanning(_EQUALIZER_TAP_COUNT)).astype(np.float32)
    samples = np.asarray(np.convolve(speech.samples, taps, "same"), np.float32)
    return Waveform(samples, speech.sample_rate)
