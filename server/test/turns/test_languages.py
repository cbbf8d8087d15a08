import pytest

from tablemate.languages import LANGUAGES
from tablemate.turns import warmup
from test.api_client import get_error
from test.waiting import wait_until


def get_codes(client, flag, value):
    languages = client.get("/v1/languages").json["languages"]
    return [language["code"] for language in languages if language[flag] is value]


def post_warmup(api, *codes):
    return api.post("/v1/warmup", json={"languages": codes})


def test_every_option_is_listed(client):
    assert get_codes(client, "canTranslate", True) == list(LANGUAGES)


@pytest.mark.parametrize(
    ("role", "flag"),
    [("transcriber", "canTranscribe"), ("translator", "canTranslate"), ("speaker", "canSpeak")],
)
def test_flags_follow_the_engines_while_the_server_runs(client, request, role, flag):
    assert get_codes(client, flag, False) == []

    request.getfixturevalue(role).unavailable_codes = {"th-TH"}

    assert get_codes(client, flag, False) == ["th-TH"]


def test_poorly_recognized_language_is_experimental(client, transcriber):
    transcriber.experimental_codes = {"am-ET"}

    assert get_codes(client, "isExperimental", True) == ["am-ET"]


@pytest.mark.parametrize("supports_formality", [True, False])
def test_formality_support_follows_the_translator(client, translator, supports_formality):
    translator.supports_formality = supports_formality

    assert client.get("/v1/languages").json["supportsFormality"] is supports_formality


def test_warmup_answers_at_once_and_loads_the_pair_in_the_background(api, translator):
    translator.pause()

    assert post_warmup(api, "en-US", "es-ES").status_code == 202

    translator.resume()
    wait_until(lambda: translator.warmed_up_codes == [("en-US", "es-ES"), ("es-ES", "en-US")])


@pytest.fixture
def _fill_warmup_queue(api, transcriber, monkeypatch):
    monkeypatch.setattr(warmup, "MAX_PENDING_WARMUP_COUNT", 1)
    transcriber.pause()
    post_warmup(api, "en-US", "es-ES")


@pytest.mark.usefixtures("_fill_warmup_queue")
def test_warmup_of_a_pending_pair_is_merged_with_it(api):
    assert post_warmup(api, "es-ES", "en-US").status_code == 202


@pytest.mark.usefixtures("_fill_warmup_queue")
def test_warmup_of_another_pair_is_refused_when_the_queue_is_full(api):
    assert get_error(post_warmup(api, "en-US", "fr-FR")) == (503, "serverBusy")


def test_warmup_of_an_unknown_language_names_its_index(api):
    assert post_warmup(api, "en-US", "xx").json()["message"].startswith("languages.1")
