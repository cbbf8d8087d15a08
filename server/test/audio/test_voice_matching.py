import numpy as np
import pytest

from tablemate.audio.timbre import MAX_EQUALIZER_GAIN_DB, equalize_timbre
from tablemate.audio.voice_analysis import extract_voice_features
from tablemate.audio.voice_matching import (
    MAX_PITCH_CORRECTION_RATIO,
    PITCH_TOLERANCE_SEMITONES,
    get_speed,
    match_voice,
)
from tablemate.audio.waveform import Waveform
from test.recordings import create_noise
from test.voices import create_voice, create_voiced_sound, measure_pitch_error


def test_pitch_error_is_reduced_to_the_tolerance():
    speech = match_voice(create_voiced_sound(130), create_voice(pitch_hz=120))

    assert measure_pitch_error(speech, 120) == pytest.approx(PITCH_TOLERANCE_SEMITONES, abs=0.1)


def test_large_pitch_error_changes_the_tempo_only_up_to_the_limit():
    speech = match_voice(create_voiced_sound(300, seconds=2), create_voice(pitch_hz=100))

    assert speech.duration_seconds == pytest.approx(2 * MAX_PITCH_CORRECTION_RATIO, abs=0.01)


@pytest.mark.parametrize("harmonic_decay", [0.5, 1.2])
def test_timbre_moves_towards_a_brighter_or_darker_speaker(harmonic_decay):
    speech = create_voiced_sound(120, harmonic_decay=1)
    voice = extract_voice_features(create_voiced_sound(120, harmonic_decay=harmonic_decay))

    def measure_distance(waveform):
        return np.linalg.norm(np.subtract(extract_voice_features(waveform).timbre, voice.timbre))

    assert measure_distance(match_voice(speech, voice)) < 0.6 * measure_distance(speech)


def test_equalizer_gain_is_bounded_for_any_timbre():
    impulse = np.zeros(1_024, np.float32)
    impulse[512] = 1

    response = equalize_timbre(Waveform(impulse, 22_050), [0] * 12, [-500, 500] * 6)

    gains_db = 20 * np.log10(np.abs(np.fft.rfft(response.samples)))
    assert np.abs(gains_db).max() == pytest.approx(MAX_EQUALIZER_GAIN_DB, abs=0.2)


def test_unvoiced_speech_is_unchanged():
    noise = create_noise(1)

    assert match_voice(noise, create_voice()) is noise


@pytest.mark.parametrize(("rate", "expected_speed"), [(None, 1), (0.5, 0.9), (12, 1.1)])
def test_speed_follows_the_syllable_rate_within_bounds(rate, expected_speed):
    assert get_speed(create_voice(syllables_per_second=rate)) == pytest.approx(expected_speed)
