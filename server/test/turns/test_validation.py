import pytest

from tablemate.turns.fields import MAX_AUDIO_BYTES
from test.api_client import VOICE_FEATURES, create_recording, get_error
from test.recordings import create_silence, encode_wav


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("sourceLanguage", "xx-XX"),
        ("sourceLanguage", None),
        ("targetLanguage", "Spanish"),
        ("turnId", "1"),
        ("turnId", None),
        ("matchVoice", "perhaps"),
        ("formality", "rude"),
        ("voiceFeatures", "{"),
        ("voiceFeatures", VOICE_FEATURES | {"pitchHz": 5000}),
        ("voiceFeatures", VOICE_FEATURES | {"pitchHz": float("nan")}),
        ("voiceFeatures", VOICE_FEATURES | {"timbre": [0]}),
    ],
)
def test_invalid_turn_parameter_is_named(api, transcriber, name, value):
    response = api.post_turn(**{name: value})

    assert get_error(response) == (422, "invalidRequest")
    assert response.json()["message"].startswith(name)
    assert transcriber.calls == []


def test_missing_audio_is_named(api):
    response = api.post("/v1/turn", data={"sourceLanguage": "en-US"})

    assert response.json()["message"].startswith("audio")


@pytest.mark.parametrize(
    ("create_audio", "expected_error"),
    [
        (lambda: b"", (422, "audioUndecodable")),
        (lambda: b"not audio", (422, "audioUndecodable")),
        (lambda: create_recording()[:2000], (422, "audioUndecodable")),
        (lambda: encode_wav(create_silence(65.5)), (422, "audioTooLong")),
        (lambda: bytes(MAX_AUDIO_BYTES + 1), (413, "requestTooLarge")),
        (lambda: bytes(2 * MAX_AUDIO_BYTES), (413, "requestTooLarge")),
    ],
    ids=["empty", "text", "truncated", "too long", "one byte too large", "far too large"],
)
@pytest.mark.parametrize("method_name", ["post_turn", "post_voice_sample"])
def test_unusable_audio_is_named_and_unbilled(api, method_name, create_audio, expected_error):
    response = getattr(api, method_name)(create_audio())

    assert get_error(response) == expected_error
    assert "audio" in response.json()["message"]
    assert api.get_free_seconds() == 300


def test_audio_at_both_limits_is_accepted(api):
    audio = encode_wav(create_silence(65), 32_000).ljust(MAX_AUDIO_BYTES, b"\0")

    assert api.post_turn(audio).json()["billedSeconds"] == 65


@pytest.mark.parametrize(
    ("role", "code", "expected_name"),
    [("transcriber", "en-US", "sourceLanguage"), ("translator", "es-ES", "targetLanguage")],
)
def test_language_without_an_engine_is_refused_before_recognition(
    api, request, transcriber, role, code, expected_name
):
    request.getfixturevalue(role).unavailable_codes = {code}

    response = api.post_turn()

    assert get_error(response) == (422, "languageUnavailable")
    assert expected_name in response.json()["message"]
    assert transcriber.calls == []


def test_letter_case_and_outer_spaces_are_ignored_in_codes_and_keywords(api, translator):
    api.post_turn(sourceLanguage=" EN_us", targetLanguage="es-mx ", formality=" Formal")

    call = translator.calls[0]
    assert (call["source"], call["target"], call["formality"]) == ("en-US", "es-MX", "formal")


@pytest.mark.parametrize(
    "text",
    ["", " \n\0\u200b", "a" * 2001, "a" + "\u0323\u0301" * 500_000, 5, None],
    ids=["empty", "blank", "too long", "combining marks", "number", "missing"],
)
@pytest.mark.parametrize("method_name", ["post_retranslate", "post_speech"])
def test_invalid_text_is_named(api, method_name, text):
    response = getattr(api, method_name)(text=text)

    assert get_error(response) == (422, "invalidRequest")
    assert response.json()["message"].startswith("text")


def test_lone_surrogate_in_text_is_named(api):
    response = api.post("/v1/speech", content=rb'{"text": "a\ud83d", "language": "es-ES"}')

    assert response.json()["message"].startswith("text")


@pytest.mark.parametrize("text", ["😀" * 2000, "e\u0301" * 2000], ids=["emoji", "decomposed"])
def test_text_limit_counts_composed_characters(api, text):
    assert api.post_retranslate(text=text).status_code == 200


@pytest.mark.parametrize("name", ["from", "to"])
def test_unknown_retranslation_language_is_named(api, name):
    assert api.post_retranslate(**{name: "xx"}).json()["message"].startswith(name)


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000],
    ids=["empty", "truncated", "array", "binary", "deeply nested"],
)
def test_body_that_is_no_json_object_is_named(api, content):
    response = api.post("/v1/retranslate", content=content)

    assert response.json()["code"] == "invalidRequest"
    assert response.json()["message"].startswith("body")
