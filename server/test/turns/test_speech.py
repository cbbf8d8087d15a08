from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import BytesIO
from urllib.parse import urlsplit

import av
import pytest

from tablemate.config import MAX_REQUEST_LINE_BYTES
from tablemate.engines.interfaces import EngineError
from test.api_client import VOICE_FEATURES, get_error
from test.fakes import SILENCE
from test.random_text import CODE_POINT_RANGES, create_random_text
from test.waiting import wait_until


@pytest.fixture
def audio_url(api):
    return api.post_speech().json()["audioUrl"]


def test_audio_url_serves_an_mp3_without_an_install_id(client, audio_url):
    response = client.get(audio_url)

    assert response.content_type == "audio/mpeg"
    assert response.content_length == len(response.data)
    with av.open(BytesIO(response.data)) as container:
        assert container.format.name == "mp3"
        assert container.duration / av.time_base == pytest.approx(SILENCE.duration_seconds, abs=0.2)


def test_audio_url_is_absolute_and_has_the_extension_that_players_expect(audio_url):
    assert audio_url.startswith("http://localhost/")
    assert audio_url.endswith(".mp3")


def test_audio_is_not_cached(api, audio_url):
    assert api.get(audio_url).headers["Cache-Control"] == "no-store"


def test_byte_range_is_served(api, audio_url):
    mp3 = api.get(audio_url).content

    response = api.get(audio_url, headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, mp3[:2])
    assert response.headers["Content-Range"] == f"bytes 0-1/{len(mp3)}"


def test_range_of_another_rendering_gets_the_whole_file(api, audio_url):
    response = api.get(audio_url, headers={"Range": "bytes=100-", "If-Range": '"other"'})

    assert response.status_code == 200


def test_audio_url_expires_after_ten_minutes(api, time_machine):
    time_machine.move_to(1_800_000_000, tick=False)
    audio_url = api.post_speech().json()["audioUrl"]

    time_machine.shift(timedelta(minutes=10))
    assert api.get(audio_url).status_code == 200
    time_machine.shift(timedelta(seconds=1))
    assert get_error(api.get(audio_url)) == (404, "audioExpired")


def test_altered_token_is_refused(api, speaker, audio_url):
    altered_url = audio_url[:-30] + audio_url[-30:-10].swapcase() + audio_url[-10:]

    assert get_error(api.get(altered_url)) == (404, "audioExpired")
    assert speaker.calls == []


def test_failed_synthesis_can_be_retried_at_the_same_url(api, speaker, audio_url):
    speaker.error = EngineError("The process exited")
    assert get_error(api.get(audio_url)) == (503, "engineFailed")

    speaker.error = None
    assert api.get(audio_url).status_code == 200


def test_language_without_a_voice_has_no_audio_url(api, speaker):
    speaker.unavailable_codes = {"es-ES"}

    assert api.post_speech().json() == {"audioUrl": None}


@pytest.mark.parametrize("script", CODE_POINT_RANGES)
def test_longest_text_fits_the_request_line(api, speaker, script):
    text = create_random_text(script, 2000)

    audio_url = api.post_speech(text=text, voiceFeatures=VOICE_FEATURES).json()["audioUrl"]
    api.get(audio_url)

    assert len(f"GET {urlsplit(audio_url).path} HTTP/1.1\r\n") <= MAX_REQUEST_LINE_BYTES
    assert speaker.calls[0]["text"] == text


class TestWithoutWaitingRequests:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"engine_queue_size": 0})

    def test_long_texts_are_synthesized_one_at_a_time_beside_short_ones(
        self, api, speaker, audio_url
    ):
        long_audio_url = api.post_speech(text="a" * 2000).json()["audioUrl"]
        speaker.pause()

        with ThreadPoolExecutor() as executor:
            responses = executor.map(api.get, [long_audio_url, audio_url])
            wait_until(lambda: len(speaker.calls) == 2)
            second_long_response = api.get(long_audio_url)
            speaker.resume()

        assert get_error(second_long_response) == (503, "serverBusy")
        assert [response.status_code for response in responses] == [200, 200]


def test_translation_that_grew_past_the_text_limit_is_spoken_whole(api, translator, speaker):
    translator.text = create_random_text("Thai", 5000)

    api.get(api.post_retranslate().json()["audioUrl"])

    assert speaker.calls[0]["text"] == translator.text


def test_translation_that_fits_no_request_line_has_no_audio_url(api, translator):
    translator.text = create_random_text("Han", 5000)

    body = api.post_retranslate().json()

    assert (body["translatedText"], body["audioUrl"]) == (translator.text, None)
