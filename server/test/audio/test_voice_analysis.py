import pytest
from pydantic import ValidationError

from tablemate.audio.voice_analysis import extract_voice_features
from tablemate.audio.waveform import Waveform
from test.recordings import (
    DICKENS_SPEECH,
    add_background,
    create_noise,
    create_silence,
    join_waveforms,
    load_speech,
    scale_to_peak,
    slice_waveform,
)
from test.voices import create_voice, create_voiced_sound, measure_pitch_error


@pytest.mark.parametrize("pitch_hz", [55, 85, 123, 170, 233, 310, 390, 480])
@pytest.mark.parametrize("harmonic_decay", [0.5, 2])
def test_pitch_is_measured_across_the_range_of_human_voices(pitch_hz, harmonic_decay):
    sound = create_voiced_sound(pitch_hz, harmonic_decay=harmonic_decay)

    assert measure_pitch_error(sound, pitch_hz) < 0.2


@pytest.mark.parametrize("pitch_hz", [100, 220])
def test_pitch_is_measured_in_noise(pitch_hz):
    sound = create_voiced_sound(pitch_hz)
    noisy_samples = sound.samples + create_noise(2, peak=0.15).samples

    assert measure_pitch_error(Waveform(noisy_samples, sound.sample_rate), pitch_hz) < 0.5


@pytest.mark.parametrize("pitch_hz", [130, 220])
def test_music_in_the_pauses_is_not_taken_for_the_voice(pitch_hz):
    speech = join_waveforms(create_silence(2), create_voiced_sound(pitch_hz), create_silence(2))
    recording = add_background(speech, create_voiced_sound(82), signal_to_noise_db=15)

    assert measure_pitch_error(recording, pitch_hz) < 0.5


def test_vowels_with_a_dominant_second_harmonic_do_not_raise_the_pitch():
    vowels = [create_voiced_sound(pitch_hz, seconds=0.4) for pitch_hz in (100, 110, 120, 130, 140)]
    # The even harmonics of 120 Hz, with the odd ones 26 dB lower.
    filtered_vowel = add_background(
        create_voiced_sound(240, seconds=1.2), create_voiced_sound(120), signal_to_noise_db=26
    )

    assert measure_pitch_error(join_waveforms(*vowels, filtered_vowel), 120) < 0.5


def test_spread_is_the_interval_between_low_and_high_notes():
    sound = join_waveforms(create_voiced_sound(100), create_voiced_sound(150))

    assert extract_voice_features(sound).pitch_spread_semitones == pytest.approx(7, abs=0.2)


def test_features_do_not_depend_on_loudness():
    loud_voice = extract_voice_features(scale_to_peak(load_speech(), 0.9))
    quiet_voice = extract_voice_features(scale_to_peak(load_speech(), 0.001))

    assert quiet_voice.pitch_hz == pytest.approx(loud_voice.pitch_hz, abs=1)
    assert quiet_voice.timbre == pytest.approx(loud_voice.timbre, abs=0.5)


def test_two_samples_of_one_speaker_have_the_same_pitch():
    speech = load_speech(DICKENS_SPEECH)
    first_voice = extract_voice_features(slice_waveform(speech, 0, 22))

    assert measure_pitch_error(slice_waveform(speech, 22, 44), first_voice.pitch_hz) < 2


@pytest.mark.parametrize("expected_rate", [3, 6])
def test_syllable_rate_is_measured_in_a_long_sample(expected_rate):
    sound = create_voiced_sound(150, seconds=12, syllables_per_second=expected_rate)

    rate = extract_voice_features(sound).syllables_per_second

    assert rate == pytest.approx(expected_rate, abs=0.3)


def test_short_sample_has_no_syllable_rate():
    assert extract_voice_features(load_speech()).syllables_per_second is None


@pytest.mark.parametrize(
    "recording",
    [
        pytest.param(create_silence(0), id="empty"),
        pytest.param(create_silence(3), id="silence"),
        pytest.param(create_noise(3), id="noise"),
        pytest.param(
            join_waveforms(create_voiced_sound(120, seconds=0.2), create_silence(3)), id="syllable"
        ),
    ],
)
def test_recording_without_enough_voiced_speech_has_no_features(recording):
    assert extract_voice_features(recording) is None


@pytest.mark.parametrize(
    "overrides",
    [
        {"pitch_hz": float("nan")},
        {"pitch_hz": 0},
        {"pitch_spread_semitones": float("inf")},
        {"syllables_per_second": 100},
        {"timbre": [float("nan")] * 12},
        {"timbre": [0] * 11},
    ],
)
def test_invalid_features_are_rejected(overrides):
    with pytest.raises(ValidationError):
        create_voice(**overrides)
