"""What espeak-ng and Open JTalk have in common."""

import logging
from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest
from babel import Locale

from tablemate.engines.interfaces import EngineError
from tablemate.engines.settings import EngineSettings
from tablemate.engines.synthesis import create_speakers
from tablemate.engines.synthesis.base import MIN_SPEECH_SECONDS
from tablemate.languages import LANGUAGES
from test.voices import create_voice, measure_pitch_error

SENTENCES = {
    "en-US": "I would like a table for two this evening, please.",
    "es-MX": "¿Me puede decir dónde está la estación de tren?",
    "ja-JP": "今夜、二人で予約をお願いします。",
    "vi-VN": "Tôi muốn đặt một bàn cho hai người vào tối nay.",
    "yue-HK": "唔該，我想訂今晚兩個人嘅枱。",
    "zh-CN": "请问去火车站怎么走，离这里远不远？",
}
VOICED_CODES = [code for code, language in LANGUAGES.items() if language.espeak_voice] + ["ja-JP"]

for_both_engines = pytest.mark.parametrize("code", ["en-US", "ja-JP"])


def assert_audible_and_unclipped(speech):
    assert speech.samples.std() > 0.03
    assert np.abs(speech.samples).max() < 0.9


def test_68_options_have_a_voice(speakers):
    spoken_codes = {
        code
        for code, language in LANGUAGES.items()
        if any(speaker.can_speak(language) for speaker in speakers)
    }

    assert spoken_codes == set(VOICED_CODES)
    assert len(spoken_codes) == 68
    assert "th-TH" not in spoken_codes


@pytest.mark.parametrize("code", VOICED_CODES)
def test_every_voice_speaks_words_of_its_own_language(synthesize, code):
    month_names = Locale.parse(code, sep="-").months["format"]["wide"]

    speech = synthesize(" ".join(month_names[month] for month in (1, 2, 3)), code)

    assert 0.7 < speech.duration_seconds < 6
    assert_audible_and_unclipped(speech)


def test_missing_espeak_costs_only_its_languages(monkeypatch, tmp_path, caplog):
    monkeypatch.setenv("PATH", str(tmp_path))

    with caplog.at_level(logging.WARNING):
        speakers = create_speakers(EngineSettings())

    assert [speaker.name for speaker in speakers] == ["Open JTalk"]
    assert len(caplog.messages) == 1
    assert "install the espeak-ng package" in caplog.messages[0]


@for_both_engines
@pytest.mark.parametrize("text", ["", "…?!", "。、", "😀", "\x00\n", "ー"])
@pytest.mark.parametrize("voice", [None, create_voice()], ids=["standard", "matched"])
def test_text_without_words_gives_short_valid_audio(synthesize, code, text, voice):
    speech = synthesize(text, code, voice)

    assert speech.duration_seconds == pytest.approx(MIN_SPEECH_SECONDS, abs=1.5)
    assert len(speech.samples) > 0
    assert np.isfinite(speech.samples).all()


@for_both_engines
@pytest.mark.parametrize("character", ["\x00", "\x01", "\n", "\ud800", "😀"])
def test_control_characters_and_emoji_are_read_as_a_space(synthesize, code, character):
    speech = synthesize(f"1{character}200S 3", code)

    assert np.array_equal(speech.samples, synthesize("1 200S 3", code).samples)


@for_both_engines
def test_expired_deadline_is_an_engine_error(synthesize, code):
    with pytest.raises(EngineError, match="deadline"):
        synthesize(SENTENCES[code], code, timeout_seconds=0)


@for_both_engines
def test_concurrent_requests_keep_their_own_voice(synthesize, code):
    pitches_hz = [100, 250] * 4

    with ThreadPoolExecutor(len(pitches_hz)) as executor:
        speeches = executor.map(
            lambda pitch_hz: synthesize(SENTENCES[code], code, create_voice(pitch_hz=pitch_hz)),
            pitches_hz,
        )

    assert max(map(measure_pitch_error, speeches, pitches_hz)) < 2


@pytest.mark.parametrize("code", SENTENCES)
@pytest.mark.parametrize("pitch_hz", [85, 120, 155, 165, 220, 290])
def test_matched_voice_is_within_2_semitones_of_the_speaker(synthesize, code, pitch_hz):
    speech = synthesize(SENTENCES[code], code, create_voice(pitch_hz=pitch_hz))

    assert measure_pitch_error(speech, pitch_hz) < 2


@for_both_engines
def test_matched_voice_does_not_affect_the_next_request(synthesize, code):
    expected_speech = synthesize(SENTENCES[code], code)
    synthesize(SENTENCES[code], code, create_voice(pitch_hz=90, syllables_per_second=9))

    assert np.array_equal(synthesize(SENTENCES[code], code).samples, expected_speech.samples)


@for_both_engines
def test_fast_speaker_gets_faster_speech(synthesize, code):
    slow_speech = synthesize(SENTENCES[code], code, create_voice(syllables_per_second=3))
    fast_speech = synthesize(SENTENCES[code], code, create_voice(syllables_per_second=8))

    assert fast_speech.duration_seconds < 0.9 * slow_speech.duration_seconds


@for_both_engines
@pytest.mark.parametrize("pitch_hz", [50, 500])
@pytest.mark.parametrize(
    "overrides",
    [
        {"pitch_spread_semitones": 0, "syllables_per_second": 0.5, "timbre": [-500] * 12},
        {"pitch_spread_semitones": 24, "syllables_per_second": 12, "timbre": [500, -500] * 6},
    ],
)
def test_extreme_features_give_safe_audio(synthesize, code, pitch_hz, overrides):
    standard_seconds = synthesize(SENTENCES[code], code).duration_seconds

    speech = synthesize(SENTENCES[code], code, create_voice(pitch_hz=pitch_hz, **overrides))

    assert_audible_and_unclipped(speech)
    assert speech.duration_seconds == pytest.approx(standard_seconds, rel=0.4)
