import numpy as np
import pytest

from tablemate.audio.speech_detection import Speech, detect_speech
from tablemate.audio.speech_probability import FRAME_LENGTH, FRAME_SECONDS
from tablemate.audio.waveform import RECORDING_SAMPLE_RATE, Waveform
from test.recordings import (
    BECKETT_SPEECH,
    DICKENS_SPEECH,
    create_noise,
    create_silence,
    join_waveforms,
    load_speech,
    scale_to_peak,
    slice_waveform,
)


def create_hum(seconds):
    times = np.arange(seconds * RECORDING_SAMPLE_RATE, dtype=np.float32) / RECORDING_SAMPLE_RATE
    return Waveform(0.3 * np.sin(2 * np.pi * 120 * times), RECORDING_SAMPLE_RATE)


def create_speech(frame_count, pauses=()):
    """Return constant activity, except for a pause at each (start, stop) range of frames."""
    frames = np.random.default_rng(0).standard_normal((frame_count, FRAME_LENGTH), np.float32)
    probabilities = np.ones(frame_count, np.float32)
    for start, stop in pauses:
        frames[start:stop] *= 0.01
        probabilities[start:stop] = 0.05
    return Speech(frames, probabilities)


@pytest.mark.parametrize(
    "recording",
    [
        pytest.param(create_silence(0), id="no samples"),
        pytest.param(create_noise(0.01), id="less than a frame"),
        pytest.param(create_silence(3), id="zeros"),
        pytest.param(create_noise(3), id="pink noise"),
        pytest.param(create_noise(60, peak=0.001), id="a minute of room noise"),
        pytest.param(create_hum(3), id="hum"),
        pytest.param(
            join_waveforms(create_silence(1), create_noise(0.02, peak=1), create_silence(1)),
            id="a tap",
        ),
    ],
)
def test_a_recording_without_a_voice_has_no_speech(recording):
    assert detect_speech(recording) is None


def test_quiet_speech_is_detected_like_loud_speech():
    loud_speech = detect_speech(load_speech())

    quiet_speech = detect_speech(scale_to_peak(load_speech(), 0.001))

    np.testing.assert_allclose(quiet_speech.frames, loud_speech.frames, atol=1e-4)


def test_a_tap_on_the_phone_does_not_keep_quiet_speech_quiet():
    tap = create_noise(0.02, peak=1)
    recording = join_waveforms(tap, create_silence(1), scale_to_peak(load_speech(), 0.001))

    speech = detect_speech(recording)

    assert np.abs(speech.frames[len(speech.frames) // 2 :]).max() > 0.1


def test_sustained_speech_is_detected_in_equally_loud_noise():
    speech = slice_waveform(load_speech(DICKENS_SPEECH), 0, 6)
    noise = create_noise(6).samples
    samples = speech.samples + noise * (speech.samples.std() / noise.std())

    assert detect_speech(Waveform(samples, RECORDING_SAMPLE_RATE)).duration_seconds > 3


@pytest.mark.parametrize(("voice_peak", "is_speech"), [(0.9, True), (0.02, False)])
def test_a_brief_sound_is_speech_only_if_it_stands_out_from_the_background(voice_peak, is_speech):
    word = scale_to_peak(slice_waveform(load_speech(BECKETT_SPEECH), 4.9, 5.6), voice_peak)
    recording = join_waveforms(create_silence(1), word, create_silence(1), create_noise(5))

    assert (detect_speech(recording) is not None) == is_speech


def test_long_pauses_around_and_inside_speech_are_removed():
    utterance = load_speech()
    pause = create_noise(10, peak=0.01)

    speech = detect_speech(join_waveforms(pause, utterance, pause, utterance, pause))

    expected_seconds = 2 * detect_speech(utterance).duration_seconds
    assert speech.duration_seconds == pytest.approx(expected_seconds, abs=0.6)


def test_a_split_prefers_the_longer_pause():
    first, _ = create_speech(400, pauses=[(195, 199), (250, 262)]).split_at_pause()

    assert 250 <= len(first.frames) < 262


def test_a_split_without_a_long_pause_falls_between_words():
    first, _ = create_speech(400, pauses=[(130, 133)]).split_at_pause()

    assert 130 <= len(first.frames) < 133


@pytest.mark.parametrize("max_seconds", [7, 9, 22])
def test_segments_keep_every_frame_in_order_within_the_limit(max_seconds):
    speech = create_speech(round(65 / FRAME_SECONDS))

    segments = speech.split_into_segments(max_seconds)

    assert max(segment.duration_seconds for segment in segments) <= max_seconds
    assert np.array_equal(np.concatenate([segment.frames for segment in segments]), speech.frames)


def test_quiet_speech_on_a_dc_offset_is_detected():
    speech = scale_to_peak(load_speech(), 0.002)

    assert detect_speech(Waveform(speech.samples + 0.05, speech.sample_rate)) is not None


def test_a_dc_offset_alone_is_silence():
    silence = create_silence(3)

    assert detect_speech(Waveform(silence.samples + 0.05, silence.sample_rate)) is None
