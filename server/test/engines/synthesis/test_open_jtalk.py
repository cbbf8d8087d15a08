import re
import subprocess
import sys
import threading

import numpy as np
import pytest

from tablemate.engines.interfaces import EngineError
from tablemate.engines.synthesis import open_jtalk
from tablemate.text.japanese import create_labels


def test_library_is_not_loaded_before_japanese_is_needed():
    script = (
        "import sys, tablemate.engines.synthesis as synthesis, tablemate.text.pronunciation;"
        "synthesis.create_speakers(synthesis.EngineSettings());"
        "sys.exit('pyopenjtalk' in sys.modules)"
    )

    assert subprocess.run([sys.executable, "-c", script], check=False).returncode == 0


@pytest.mark.parametrize(
    ("text", "expected_phonemes"),
    [
        ("駅は3番出口の近くです", "ekiwasanbandeguchinochikakudesu"),
        ("20,000円", "nimanen"),
        ("何時", "nanji"),
    ],
)
def test_kanji_and_amounts_are_read_as_words(text, expected_phonemes):
    phonemes = [re.search(r"-(\w+)\+", label)[1] for label in create_labels(text)]

    assert "".join(phonemes).replace("sil", "").lower() == expected_phonemes


def test_sentences_are_spoken_whole_and_in_order(synthesize):
    sentences = ["駅は三番出口の近くです。", "はい。", "ありがとうございました。"] * 2

    speech = synthesize("".join(sentences), "ja-JP")

    blocks = [synthesize(sentence, "ja-JP").samples for sentence in sentences]
    assert np.corrcoef(speech.samples, np.concatenate(blocks))[0, 1] > 0.95


def test_longest_text_without_a_sentence_end_is_spoken(synthesize):
    text = ("駅" + "・" * 99) * 20

    assert synthesize(text, "ja-JP").duration_seconds > 20 * 0.3


@pytest.mark.parametrize("text", ["は" * 30, "ア" * 40, "え" + "ー" * 30])
def test_long_run_of_one_sound_stays_audible(synthesize, text):
    speech = synthesize(text, "ja-JP")

    assert speech.duration_seconds > 1
    assert speech.samples.std() > 0.03


def test_unreadable_text_is_not_printed(synthesize, capfd):
    synthesize("𠐯ჸ駅は𠼱ᝠʉᓺカツ🬫です", "ja-JP")

    output = capfd.readouterr()
    assert (output.out + output.err).isascii()


def test_hung_engine_fails_at_the_deadline(synthesize, monkeypatch):
    release = threading.Event()
    monkeypatch.setattr(open_jtalk, "create_labels", lambda segment: release.wait() and [])

    try:
        with pytest.raises(EngineError, match="TimeoutError"):
            synthesize("駅です", "ja-JP", timeout_seconds=1)
    finally:
        release.set()


def test_library_error_does_not_quote_the_text(synthesize, monkeypatch):
    def raise_error(segment):
        raise RuntimeError(segment)

    monkeypatch.setattr(open_jtalk, "create_labels", raise_error)

    with pytest.raises(EngineError) as error_info:
        synthesize("駅です", "ja-JP")
    assert str(error_info.value).isascii()
    assert error_info.value.__suppress_context__
