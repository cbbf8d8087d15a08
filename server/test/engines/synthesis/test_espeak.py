import numpy as np
import pytest

from tablemate.audio.voice_analysis import extract_voice_features
from test.voices import create_voice


@pytest.mark.parametrize("text", ["--help", "-w out.wav", "<break/>", "^a/b$", "a\\b", "$(id)"])
def test_options_and_markup_are_spoken_as_text(synthesize, text):
    speech = synthesize(text, "en-US")

    assert 0.5 < speech.duration_seconds < 4
    assert speech.samples.std() > 0.03


@pytest.mark.parametrize("text", ["[[h@loU]]", "[\u00ad[h@loU]]"])
def test_phoneme_codes_are_spoken_as_text(synthesize, text):
    speech = synthesize(text, "en-US")

    assert np.array_equal(speech.samples, synthesize("((h@loU))", "en-US").samples)


@pytest.mark.parametrize(
    ("code", "amount", "words"),
    [("yue-HK", "20000", "二萬"), ("zh-CN", "20000", "二万"), ("ru-RU", "1000000", "один миллион")],
)
def test_amount_sounds_like_its_words(synthesize, code, amount, words):
    assert np.array_equal(synthesize(amount, code).samples, synthesize(words, code).samples)


def test_longest_text_is_spoken_whole(synthesize):
    sentence = "The train leaves at nine every morning. "
    sentence_seconds = synthesize(sentence, "en-US").duration_seconds

    speech = synthesize(sentence * 50, "en-US")

    assert speech.duration_seconds == pytest.approx(50 * sentence_seconds, rel=0.05)


def test_lively_speaker_gets_a_wider_pitch_range(synthesize):
    def measure_spread(spread_semitones):
        voice = create_voice(pitch_spread_semitones=spread_semitones)
        speech = synthesize("Really? I thought that we had agreed on Monday!", "en-US", voice)
        return extract_voice_features(speech).pitch_spread_semitones

    assert measure_spread(7) > measure_spread(1)
