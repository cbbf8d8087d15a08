import numpy as np
import pytest

from tablemate.audio.voice_features import VoiceFeatures
from tablemate.audio.waveform import Waveform
from test.api_client import VOICE_FEATURES, get_error
from test.recordings import (
    BECKETT_SPEECH,
    DICKENS_SPEECH,
    create_silence,
    encode_aac,
    load_speech,
    slice_waveform,
)


@pytest.fixture(scope="module")
def speech():
    return encode_aac(load_speech(BECKETT_SPEECH))


def get_spoken_voice(api, speaker, response):
    api.get(response.json()["audioUrl"])
    return speaker.calls[-1]["voice"]


def test_nothing_is_derived_without_match_voice(api, speaker, speech):
    response = api.post_turn(speech)

    assert response.json()["voiceFeatures"] is None
    assert get_spoken_voice(api, speaker, response) is None


def test_match_voice_returns_the_features_and_speaks_with_them(api, speaker, speech):
    response = api.post_turn(speech, matchVoice="true")

    returned_voice = VoiceFeatures.model_validate(response.json()["voiceFeatures"])
    assert get_spoken_voice(api, speaker, response) == returned_voice


def test_match_voice_without_voiced_speech_uses_the_standard_voice(api, speaker):
    response = api.post_turn(encode_aac(create_silence(2)), matchVoice="true")

    assert response.json()["voiceFeatures"] is None
    assert get_spoken_voice(api, speaker, response) is None


def test_sent_features_take_precedence_over_match_voice(api, speaker, speech):
    response = api.post_turn(speech, matchVoice="true", voiceFeatures=VOICE_FEATURES)

    assert get_spoken_voice(api, speaker, response).model_dump() == VOICE_FEATURES


@pytest.mark.parametrize("method_name", ["post_turn", "post_retranslate", "post_speech"])
def test_sent_features_apply_to_their_request_only(api, speaker, method_name):
    post = getattr(api, method_name)

    matched_voice = get_spoken_voice(api, speaker, post(voiceFeatures=VOICE_FEATURES))

    assert matched_voice.model_dump() == VOICE_FEATURES
    assert get_spoken_voice(api, speaker, post()) is None


def test_voice_sample_yields_features_that_the_api_accepts(api, speech):
    features = api.post_voice_sample(speech).json()["voiceFeatures"]

    assert api.post_speech(voiceFeatures=features).status_code == 200
    assert api.get_free_seconds() == 300


@pytest.mark.parametrize(
    "create_sample",
    [
        lambda: create_silence(5),
        lambda: Waveform(np.sin(np.arange(80_000, dtype=np.float32) * 0.08) / 2, 16_000),
        lambda: slice_waveform(load_speech(DICKENS_SPEECH), 1, 2),
    ],
    ids=["silence", "tone", "one second of speech"],
)
def test_voice_sample_without_enough_speech_is_refused(api, create_sample):
    response = api.post_voice_sample(encode_aac(create_sample()))

    assert get_error(response) == (422, "notEnoughSpeech")
