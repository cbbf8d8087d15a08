import pytest

from dev.sample_dialogue import LINES, SAMPLE_DIALOGUE_COOKIE
from test.fakes import TRANSCRIPT, TRANSLATION


@pytest.fixture
def sample_api(api):
    api.cookies[SAMPLE_DIALOGUE_COOKIE] = "on"
    return api


def record_line(api, line_index, seconds=4):
    query = {"side": "A", "seconds": seconds, "lineIndex": line_index}
    return api.get("/dev/sample-recording", params=query).content


def test_every_line_has_all_six_languages():
    assert {frozenset(line) for line in LINES} == {frozenset(["en", "ja", "es", "ar", "de", "th"])}


def test_a_sample_recording_is_answered_with_its_line(sample_api):
    turn = sample_api.post_turn(record_line(sample_api, 2), targetLanguage="ja-JP").json()

    assert (turn["originalText"], turn["translatedText"]) == (LINES[2]["en"], LINES[2]["ja"])


def test_a_sample_recording_is_billed_by_its_length(sample_api):
    turn = sample_api.post_turn(record_line(sample_api, 0, seconds=6.5)).json()

    assert turn["billedSeconds"] == 7


def test_the_dialogue_restarts_after_its_last_line(sample_api):
    turn = sample_api.post_turn(record_line(sample_api, len(LINES))).json()

    assert turn["originalText"] == LINES[0]["en"]


def test_other_audio_is_never_answered_with_a_line(sample_api):
    assert sample_api.post_turn().json() == {"silence": True}


def test_other_text_is_marked_as_untranslated(sample_api):
    response = sample_api.post_retranslate(text="Two tickets, please.")

    assert response.json()["translatedText"] == "[untranslated] Two tickets, please."


def test_a_client_without_the_cookie_gets_the_real_engines(api):
    turn = api.post_turn(record_line(api, 0)).json()

    assert (turn["originalText"], turn["translatedText"]) == (TRANSCRIPT, TRANSLATION)


def test_the_engine_report_names_only_real_engines(sample_api, translator):
    translator.unavailable_codes = {"ja-JP"}

    report = sample_api.get("/dev/engines?languageA=en-US&languageB=ja-JP").json()

    assert report["sideA"] == {"transcriber": "Fake", "translator": None, "speaker": "Fake"}
