from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tablemate.database import db
from tablemate.engines.interfaces import EngineError
from test.api_client import create_recording, get_error
from test.fakes import TRANSCRIPT, TRANSLATION
from test.recordings import create_noise, encode_aac, encode_wav, encode_webm
from test.waiting import wait_until


def spend_free_seconds(api):
    for _ in range(5):
        api.post_turn(create_recording(60))


def test_turn_returns_the_transcript_and_its_translation(api, translator):
    body = api.post_turn().json()

    assert (body["originalText"], body["translatedText"]) == (TRANSCRIPT, TRANSLATION)
    assert translator.calls == [
        {"text": TRANSCRIPT, "source": "en-US", "target": "es-ES", "formality": "auto"}
    ]


@pytest.mark.parametrize(
    ("encode", "sample_rate", "layout"),
    [(encode_aac, 44_100, "stereo"), (encode_webm, 48_000, "mono"), (encode_wav, 8_000, "mono")],
)
def test_four_seconds_in_any_format_leave_296(api, encode, sample_rate, layout):
    body = api.post_turn(encode(create_noise(4), sample_rate, layout)).json()

    assert body["billedSeconds"] == 4
    assert body["entitlement"]["freeSecondsLeft"] == api.get_free_seconds() == 296


def test_nothing_is_synthesized_until_the_audio_is_requested(api, speaker):
    audio_url = api.post_turn().json()["audioUrl"]
    assert speaker.calls == []

    api.get(audio_url)

    assert speaker.calls == [{"text": TRANSLATION, "language": "es-ES", "voice": None}]


def test_target_without_a_voice_gets_text_only(api, speaker):
    speaker.unavailable_codes = {"th-TH"}

    body = api.post_turn(targetLanguage="th-TH").json()

    assert (body["translatedText"], body["audioUrl"]) == (TRANSLATION, None)


def test_recording_under_half_a_second_is_discarded_unbilled(api, transcriber):
    response = api.post_turn(encode_wav(create_noise(0.49)))

    assert response.json() == {"silence": True}
    assert transcriber.calls == []
    assert api.get_free_seconds() == 300


def test_recording_of_half_a_second_is_billed_one_second(api):
    assert api.post_turn(encode_wav(create_noise(0.5))).json()["billedSeconds"] == 1


@pytest.mark.parametrize("transcript", ["", " \n", "...", "♪"])
def test_recording_without_words_is_silence_and_unbilled(api, transcriber, transcript):
    transcriber.text = transcript

    assert api.post_turn().json() == {"silence": True}
    assert api.get_free_seconds() == 300


def test_repeated_request_is_billed_once(api):
    turn_id = uuid4()

    billed_seconds = [api.post_turn(turnId=turn_id).json()["billedSeconds"] for _ in range(2)]

    assert billed_seconds == [4, 0]


def test_other_audio_under_the_same_turn_id_is_billed(api):
    turn_id = uuid4()
    api.post_turn(turnId=turn_id)

    assert api.post_turn(create_recording(2), turnId=turn_id).json()["billedSeconds"] == 2


def test_turn_at_zero_balance_is_refused_before_any_engine_runs(api, transcriber):
    spend_free_seconds(api)
    transcriber.calls.clear()

    assert get_error(api.post_turn()) == (402, "outOfMinutes")
    assert transcriber.calls == []


def test_billed_turn_can_be_repeated_at_zero_balance(api):
    turn_id = uuid4()
    api.post_turn(turnId=turn_id)
    spend_free_seconds(api)

    assert api.post_turn(turnId=turn_id).json()["translatedText"] == TRANSLATION


def test_editing_and_replay_work_at_zero_balance(api):
    spend_free_seconds(api)

    assert (api.post_retranslate().status_code, api.post_speech().status_code) == (200, 200)


@pytest.mark.parametrize("role", ["transcriber", "translator"])
def test_failed_engine_fails_the_turn_unbilled(api, request, role):
    request.getfixturevalue(role).error = EngineError("The process exited")

    response = api.post_turn()

    assert get_error(response) == (503, "engineFailed")
    assert int(response.headers["Retry-After"]) > 0
    assert api.get_free_seconds() == 300


def test_empty_translation_fails_the_turn_unbilled(api, translator):
    translator.text = " "

    assert get_error(api.post_turn()) == (503, "engineFailed")
    assert api.get_free_seconds() == 300


def test_no_database_connection_is_held_while_an_engine_runs(app, api, translator):
    translator.pause()
    with ThreadPoolExecutor() as executor, app.app_context():
        executor.submit(api.post_turn)
        wait_until(lambda: translator.calls)
        connection_count = db.engine.pool.checkedout()
        translator.resume()

    assert connection_count == 0
