import pytest

from tablemate.audio.voice_matching import PITCH_TOLERANCE_SEMITONES
from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.engines.settings import EngineSettings
from tablemate.engines.synthesis import create_speakers
from tablemate.languages import LANGUAGES
from test.recordings import encode_wav
from test.voices import create_voice, create_voiced_sound, measure_pitch_error

THAI = LANGUAGES["th-TH"]
SOUND = create_voiced_sound(200, seconds=2)
WAV_HEADER_LENGTH = 44


@pytest.fixture
def speaker(httpserver):
    settings = EngineSettings(
        synthesis_server_url=httpserver.url_for("/v1"),
        synthesis_model="example-model",
        synthesis_voice="example-voice",
        synthesis_languages="th-TH",
    )
    return create_speakers(settings)[0]


@pytest.fixture
def endpoint(httpserver):
    return httpserver.expect_request("/v1/audio/speech", method="POST")


def synthesize_thai(speaker, voice=None):
    return speaker.synthesize("สวัสดี", THAI, voice, Deadline.from_timeout(60))


def test_server_is_preferred_for_the_configured_languages_only(speaker):
    assert speaker.can_speak(THAI)
    assert not speaker.can_speak(LANGUAGES["en-US"])


def test_request_has_the_text_and_no_voice_features(speaker, endpoint, httpserver):
    endpoint.respond_with_data(encode_wav(SOUND))

    synthesize_thai(speaker, create_voice())

    [(request, _)] = httpserver.log
    assert request.json == {
        "input": "สวัสดี",
        "model": "example-model",
        "voice": "example-voice",
        "response_format": "wav",
    }


@pytest.mark.parametrize(("sample_rate", "layout"), [(24_000, "mono"), (44_100, "stereo")])
def test_response_keeps_its_duration_and_pitch(speaker, endpoint, sample_rate, layout):
    endpoint.respond_with_data(encode_wav(SOUND, sample_rate, layout))

    speech = synthesize_thai(speaker)

    assert speech.duration_seconds == pytest.approx(2, abs=0.01)
    assert measure_pitch_error(speech, 200) < 0.1


def test_response_is_moved_towards_the_speaker(speaker, endpoint):
    endpoint.respond_with_data(encode_wav(SOUND))

    speech = synthesize_thai(speaker, create_voice(pitch_hz=185))

    assert measure_pitch_error(speech, 185) < PITCH_TOLERANCE_SEMITONES + 0.1


@pytest.mark.parametrize(
    ("body", "status"),
    [
        pytest.param("สวัสดี", 500, id="server error"),
        pytest.param("สวัสดี", 200, id="text"),
        pytest.param("", 200, id="empty"),
        pytest.param(encode_wav(SOUND)[:WAV_HEADER_LENGTH], 200, id="truncated"),
        pytest.param(encode_wav(SOUND, codec="pcm_u8"), 200, id="8-bit"),
    ],
)
def test_unusable_response_is_an_engine_error_without_the_text(speaker, endpoint, body, status):
    endpoint.respond_with_data(body, status)

    with pytest.raises(EngineError) as error_info:
        synthesize_thai(speaker)
    assert str(error_info.value).isascii()
