import pytest
from werkzeug import Response

from tablemate.audio.decoding import decode_recording
from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.engines.selection import Engines
from tablemate.engines.settings import EngineSettings
from tablemate.engines.transcription import create_transcribers
from tablemate.languages import LANGUAGES
from test.recordings import create_noise, load_speech

PATH = "/v1/audio/transcriptions"


@pytest.fixture
def engines(httpserver, tmp_path):
    settings = EngineSettings(
        model_directory=tmp_path,
        transcription_server_url=httpserver.url_for("/v1"),
        transcription_model="whisper-large-v3",
        transcription_api_key="test-key",
    )
    return Engines(create_transcribers(settings), [], [])


def transcribe(engines, code, recording=None):
    recording = recording or load_speech()
    return engines.transcribe(recording, LANGUAGES[code], Deadline.from_timeout(120))


def test_the_server_offers_every_language(engines):
    assert all(engines.can_transcribe(language) for language in LANGUAGES.values())


def test_the_request_holds_the_speech_as_wav_with_its_model_and_language(engines, httpserver):
    received = {}

    def record_request(request):
        received.update(request.form.to_dict(), audio=request.files["file"].read())
        return Response('{"text": " Hola."}')

    httpserver.expect_request(
        PATH, "POST", headers={"Authorization": "Bearer test-key"}
    ).respond_with_handler(record_request)

    assert transcribe(engines, "es-MX") == "Hola."
    assert 2 < decode_recording(received.pop("audio")).duration_seconds < 4.2
    assert received == {
        "model": "whisper-large-v3",
        "language": "es",
        "response_format": "json",
        "temperature": "0",
    }


def test_noise_is_silence_without_a_request(engines, httpserver):
    assert transcribe(engines, "es-MX", create_noise(3)) == ""
    assert httpserver.log == []


def test_a_line_break_inside_a_word_is_removed(engines, httpserver):
    httpserver.expect_request(PATH).respond_with_json({"text": " Bitte ein\nschalten.\n Danke.\n"})

    assert transcribe(engines, "de-DE") == "Bitte einschalten. Danke."


@pytest.mark.parametrize(
    ("body", "status"),
    [("private words", 200), ('{"error": "private words"}', 200), ("private words", 500)],
)
def test_a_bad_response_is_a_failure_that_repeats_no_text(engines, httpserver, body, status):
    httpserver.expect_request(PATH).respond_with_data(body, status)

    with pytest.raises(EngineError) as error:
        transcribe(engines, "es-MX")

    assert "private words" not in str(error.value)


def test_moonshine_serves_english_when_the_server_fails(engines, httpserver):
    httpserver.expect_request(PATH).respond_with_data("", 503)

    assert "America" in transcribe(engines, "en-US")
