"""English to Japanese and back with trained weights.

Run `flask models download en-US ja-JP`, then `pytest -m downloaded_models`.
"""

import pytest

from tablemate.audio.decoding import decode_recording
from tablemate.deadline import Deadline
from tablemate.engines.factory import create_engines
from tablemate.engines.settings import EngineSettings
from tablemate.languages import ENGLISH, LANGUAGES
from test.recordings import BECKETT_SPEECH, encode_aac, load_speech

pytestmark = pytest.mark.downloaded_models

JAPANESE = LANGUAGES["ja-JP"]


@pytest.fixture(scope="module")
def engines():
    engines = create_engines(
        EngineSettings(
            transcription_server_url=None, translation_server_url=None, synthesis_server_url=None
        )
    )
    has_models = (
        engines.can_transcribe(JAPANESE)
        and engines.can_translate(ENGLISH, JAPANESE)
        and engines.can_translate(JAPANESE, ENGLISH)
    )
    if not has_models:
        pytest.fail("Run `flask models download en-US ja-JP` first.", pytrace=False)
    return engines


def speak(engines, text, language):
    return engines.synthesize(text, language, None, Deadline.from_timeout(60))


def interpret(engines, speech, source, target):
    """Return the transcript and the translation of `speech`, recorded as a phone would."""
    deadline = Deadline.from_timeout(120)
    transcript = engines.transcribe(decode_recording(encode_aac(speech)), source, deadline)
    return transcript, engines.translate(transcript, source, target, "auto", deadline).text


def test_english_speech_is_interpreted_into_japanese_and_back(engines):
    _, japanese = interpret(engines, load_speech(BECKETT_SPEECH), ENGLISH, JAPANESE)
    _, english = interpret(engines, speak(engines, japanese, JAPANESE), JAPANESE, ENGLISH)

    assert "失敗" in japanese
    assert "fail" in english.lower()


def test_a_japanese_question_is_interpreted_into_english(engines):
    speech = speak(engines, "すみません、駅はどこですか。", JAPANESE)

    transcript, translation = interpret(engines, speech, JAPANESE, ENGLISH)

    assert "駅" in transcript
    assert "station" in translation.lower()


def test_a_japanese_turn_longer_than_one_whisper_window_keeps_both_ends(engines):
    sentences = [
        "私は昨日、飛行機で東京に来ました。",
        "今日は朝から雨が降っていたので、美術館へ行って古い絵をたくさん見ました。",
        "お昼には、友達が教えてくれた小さな店で、おいしいラーメンを食べました。",
        "午後は家族へのお土産を探しましたが、どれも高くて何も買えませんでした。",
        "夜は疲れていたので、ホテルに戻って、ゆっくりお風呂に入りました。",
        "天気予報によると、週末は晴れて暖かくなるそうです。",
        "明日は新幹線で京都へ行きます。",
    ]
    speech = speak(engines, "".join(sentences), JAPANESE)
    assert speech.duration_seconds > 30

    _, translation = interpret(engines, speech, JAPANESE, ENGLISH)

    assert "Tokyo" in translation
    assert "Kyoto" in translation
