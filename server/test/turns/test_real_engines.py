"""The embedded engines through HTTP, on human speech encoded as a phone does."""

from io import BytesIO

import av
import numpy as np
import pytest

from tablemate.engines.factory import create_engines
from tablemate.engines.settings import EngineSettings
from test.recordings import DICKENS_SPEECH, create_noise, encode_aac, load_speech, slice_waveform


@pytest.fixture(scope="module")
def engines(tmp_path_factory):
    return create_engines(EngineSettings(model_directory=tmp_path_factory.mktemp("models")))


def test_english_speech_comes_back_as_spanish_text_and_audio(api):
    recording = encode_aac(slice_waveform(load_speech(DICKENS_SPEECH), 0, 6))

    body = api.post_turn(recording, matchVoice="true").json()

    assert "the best of times" in body["originalText"].lower()
    assert "el mejor de" in body["translatedText"].lower()
    assert api.get_free_seconds() == 294
    with av.open(BytesIO(api.get(body["audioUrl"]).content)) as container:
        samples = np.concatenate([frame.to_ndarray()[0] for frame in container.decode(audio=0)])
        assert container.duration / av.time_base > 2
    assert np.abs(samples).max() > 0.1


def test_noise_is_silence_and_unbilled(api):
    assert api.post_turn(encode_aac(create_noise(3))).json() == {"silence": True}
    assert api.get_free_seconds() == 300


@pytest.mark.parametrize("language", ["es-ES", "ja-JP"])
def test_punctuation_alone_yields_playable_audio(api, language):
    audio_url = api.post_speech(text="…?", language=language).json()["audioUrl"]

    with av.open(BytesIO(api.get(audio_url).content)) as container:
        assert list(container.decode(audio=0))
