from io import BytesIO

import av
import numpy as np
import pytest

from tablemate.audio.encoding import SPEECH_SAMPLE_RATE, encode_mp3
from tablemate.audio.resampling import resample_waveform
from tablemate.audio.waveform import Waveform
from test.recordings import create_silence, load_speech
from test.voices import create_voiced_sound, measure_pitch_error


def decode_mp3(data):
    with av.open(BytesIO(data), format="mp3") as container:
        frames = list(container.decode(audio=0))
    samples = np.concatenate([frame.to_ndarray()[0] for frame in frames])
    return Waveform(samples, frames[0].sample_rate)


@pytest.mark.parametrize("sample_rate", [16_000, 22_050, 48_000])
def test_mp3_keeps_duration_and_pitch_at_any_sample_rate(sample_rate):
    sound = resample_waveform(create_voiced_sound(200, seconds=2), sample_rate)

    decoded = decode_mp3(encode_mp3(sound))

    assert decoded.duration_seconds == pytest.approx(2, abs=0.06)
    assert measure_pitch_error(decoded, 200) < 0.1


def test_coding_noise_is_20_db_below_the_speech():
    speech = resample_waveform(load_speech(), SPEECH_SAMPLE_RATE)

    decoded = decode_mp3(encode_mp3(speech))

    # The decoder's delay is at the start.
    noise = decoded.samples[-len(speech.samples) :] - speech.samples
    assert noise.std() < speech.samples.std() / 10


def test_short_silence_is_a_playable_file():
    decoded = decode_mp3(encode_mp3(create_silence(0.25)))

    assert decoded.duration_seconds == pytest.approx(0.25, abs=0.06)
