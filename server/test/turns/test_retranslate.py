import pytest

from test.api_client import get_error
from test.fakes import TRANSLATION


def test_text_is_translated_and_spoken_without_billing(api, speaker):
    body = api.post_retranslate().json()
    api.get(body["audioUrl"])

    assert body["translatedText"] == speaker.calls[0]["text"] == TRANSLATION
    assert body["warnings"] == []
    assert api.get_free_seconds() == 300


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("  Two\u00a0 tickets,\r\n\tplease. ", "Two tickets, please."),
        ("\ufeffcafe\u0301", "café"),
        ("one\0two\x1b", "one two"),
        ("می\u200cخواهم 👩\u200d🍳", "می\u200cخواهم 👩\u200d🍳"),
        (r"--help [[h@loU]] <break/> ^a/b$ \n", r"--help [[h@loU]] <break/> ^a/b$ \n"),
    ],
)
def test_text_reaches_the_translator_normalized(api, translator, text, expected_text):
    api.post_retranslate(text=text)

    assert translator.calls[0]["text"] == expected_text


def test_pair_without_a_translator_is_unavailable(api, translator):
    translator.unavailable_codes = {"es-ES"}

    assert get_error(api.post_retranslate()) == (422, "languageUnavailable")


@pytest.mark.parametrize(
    ("supports_formality", "expected_warnings"), [(True, []), (False, ["formalityIgnored"])]
)
def test_formality_that_the_translator_cannot_follow_is_reported(
    api, translator, supports_formality, expected_warnings
):
    translator.supports_formality = supports_formality

    assert api.post_retranslate(formality="formal").json()["warnings"] == expected_warnings
    assert api.post_turn(formality="informal").json()["warnings"] == expected_warnings


@pytest.mark.parametrize(
    ("translation", "expected_warnings"),
    [("Cuesta 377,70 euros.", []), ("Cuesta 337,70 euros.", ["numberMismatch"])],
)
def test_changed_number_is_reported(api, transcriber, translator, translation, expected_warnings):
    transcriber.text = "It costs 377.70 euros."
    translator.text = translation

    assert api.post_retranslate(text=transcriber.text).json()["warnings"] == expected_warnings
    assert api.post_turn().json()["warnings"] == expected_warnings


def test_translation_in_another_script_has_a_pronunciation(api, translator):
    translator.text = "Спасибо"

    assert api.post_retranslate(to="ru-RU").json()["pronunciation"].lower() == "spasibo"
    assert api.post_turn(targetLanguage="ru-RU").json()["pronunciation"].lower() == "spasibo"
