import wave
from io import BytesIO

import numpy as np
import pytest

from tablemate.audio.decoding import AudioTooLongError, UndecodableAudioError, decode_recording
from tablemate.audio.waveform import RECORDING_SAMPLE_RATE, Waveform
from test.recordings import create_silence, encode_aac, encode_wav, encode_webm, load_speech


def create_wav(sample_rate, sample_count):
    output = BytesIO()
    with wave.open(output, "wb") as file:
        file.setparams((1, 2, sample_rate, 0, "NONE", ""))
        file.writeframes(bytes(2 * sample_count))
    return output.getvalue()


@pytest.mark.parametrize(
    ("encode", "sample_rate", "layout"),
    [
        (encode_aac, 22_050, "mono"),
        (encode_aac, 48_000, "stereo"),
        (encode_webm, 48_000, "mono"),
        (encode_webm, 48_000, "stereo"),
        (encode_wav, 8_000, "mono"),
        (encode_wav, 44_100, "stereo"),
        (encode_wav, 96_000, "5.1"),
    ],
)
def test_every_container_rate_and_layout_decodes_to_the_same_speech(encode, sample_rate, layout):
    speech = load_speech()

    recording = decode_recording(encode(speech, sample_rate, layout))

    assert recording.sample_rate == RECORDING_SAMPLE_RATE
    assert recording.duration_seconds == pytest.approx(speech.duration_seconds, abs=0.05)
    assert np.corrcoef(recording.samples[:60_000], speech.samples[:60_000])[0, 1] > 0.9


def test_float_samples_out_of_range_are_made_finite_and_clipped():
    samples = np.array([0.5, np.nan, np.inf, -7], np.float32)
    data = encode_wav(Waveform(samples, RECORDING_SAMPLE_RATE), codec="pcm_f32le")

    assert decode_recording(data).samples.tolist() == [0.5, 0, 1, -1]


def test_a_recording_without_samples_has_no_duration():
    assert decode_recording(create_wav(16_000, 0)).duration_seconds == 0


def test_a_recording_of_exactly_the_limit_is_accepted():
    assert decode_recording(encode_wav(create_silence(65))).duration_seconds == 65


@pytest.mark.parametrize("encode", [encode_aac, encode_webm, encode_wav])
def test_a_recording_over_the_limit_is_refused(encode):
    with pytest.raises(AudioTooLongError, match="65 seconds"):
        decode_recording(encode(create_silence(66)))


def test_a_small_file_that_would_resample_to_hours_is_refused():
    with pytest.raises(AudioTooLongError):
        decode_recording(create_wav(sample_rate=1, sample_count=100_000))


def test_an_implausible_sample_rate_is_refused():
    with pytest.raises(UndecodableAudioError, match="sample rate"):
        decode_recording(create_wav(sample_rate=100_000_007, sample_count=4_000))


@pytest.mark.parametrize("data", [b"", b"not audio", b"RIFF\x00\x00\x00\x00WAVE"])
def test_data_that_is_not_audio_is_refused(data):
    with pytest.raises(UndecodableAudioError):
        decode_recording(data)


def test_an_mp4_file_whose_recorder_never_finished_is_refused():
    data = encode_aac(load_speech())

    with pytest.raises(UndecodableAudioError):
        decode_recording(data[: len(data) // 2])


def test_a_playlist_cannot_read_a_local_file(tmp_path, monkeypatch):
    (tmp_path / "private.wav").write_bytes(encode_wav(load_speech()))
    monkeypatch.chdir(tmp_path)

    with pytest.raises(UndecodableAudioError):
        decode_recording(b"ffconcat version 1.0\nfile private.wav\n")
