from concurrent.futures import ThreadPoolExecutor

import pytest

from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.engines.translation.firefox import FirefoxTranslator
from tablemate.engines.translation.firefox_models import get_model_pairs
from tablemate.languages import ENGLISH, LANGUAGES
from test.engines.translation.helpers import can_translate, translate_text
from test.engines.translation.marian_model import create_tensors, serialize_model, write_model

MAX_OUTPUT_TOKEN_COUNT = 256


@pytest.fixture
def translator(tmp_path):
    return FirefoxTranslator(tmp_path, max_loaded_models=2)


def get_model_path(pair_directory):
    return next(pair_directory.glob("model.*"))


@pytest.mark.parametrize(
    ("source_code", "target_code", "expected"),
    [
        ("en-US", "zh-CN", [("en", "zh-Hans")]),
        ("nb-NO", "en-US", [("nb", "en")]),
        ("ja-JP", "pt-BR", [("ja", "en"), ("en", "pt")]),
        ("es-MX", "es-ES", []),
        ("en-US", "yue-HK", []),
    ],
)
def test_a_pair_maps_to_models_through_english(source_code, target_code, expected):
    assert get_model_pairs(LANGUAGES[source_code], LANGUAGES[target_code]) == expected


def test_a_pair_is_served_as_soon_as_its_files_are_there(tmp_path, translator):
    translator.warm_up(ENGLISH, LANGUAGES["de-DE"])
    assert not can_translate(translator, "en-US", "de-DE")

    write_model(tmp_path, "en-de", "d")

    assert can_translate(translator, "en-US", "de-DE")
    assert not can_translate(translator, "de-DE", "en-US")
    assert set(translate_text(translator, "hello", "en-US", "de-DE")) == {"d"}


def test_a_pair_with_an_unfinished_download_is_unavailable(tmp_path, translator):
    pair_directory = write_model(tmp_path, "en-ja", "j", has_split_vocabulary=True)
    (pair_directory / "trgvocab.test.spm").rename(pair_directory / ".trgvocab.test.spm.partial")

    assert not can_translate(translator, "en-US", "ja-JP")


def test_a_pivot_feeds_the_english_text_to_the_second_model(tmp_path, translator):
    write_model(tmp_path, "de-en", "e")
    write_model(tmp_path, "en-ja", "j", has_split_vocabulary=True)
    english = translate_text(translator, "hallo", "de-DE", "en-US")

    japanese = translate_text(translator, "hallo", "de-DE", "ja-JP")

    assert japanese == translate_text(translator, english, "en-US", "ja-JP")


def test_sentences_are_spaced_as_the_target_language_requires(tmp_path, translator):
    write_model(tmp_path, "ja-en", "e")
    write_model(tmp_path, "en-ja", "j", has_split_vocabulary=True)

    assert translate_text(translator, "はい。どうぞ。", "ja-JP", "en-US").count(" ") == 1
    assert set(translate_text(translator, "Yes. Please.", "en-US", "ja-JP")) == {"j"}


def test_a_long_sentence_is_not_truncated(tmp_path, translator):
    write_model(tmp_path, "en-de", "d")

    translation = translate_text(translator, "and so on " * 100, "en-US", "de-DE")

    assert len(translation) > 4 * MAX_OUTPUT_TOKEN_COUNT


def test_any_thread_may_translate_while_models_are_evicted(tmp_path, translator):
    codes = ["de-DE", "fr-FR", "it-IT"] * 10
    for code in set(codes):
        write_model(tmp_path, f"en-{code[:2]}", code[0])

    with ThreadPoolExecutor(8) as executor:
        results = executor.map(lambda code: translate_text(translator, "hi", "en-US", code), codes)

    assert [set(result) for result in results] == [{code[0]} for code in codes]


def test_only_the_most_recently_used_models_stay_loaded(tmp_path, translator):
    for code in ("de-DE", "fr-FR", "it-IT"):
        pair_directory = write_model(tmp_path, f"en-{code[:2]}", code[0])
        translator.warm_up(ENGLISH, LANGUAGES[code])
        get_model_path(pair_directory).unlink()

    assert translate_text(translator, "hi", "en-US", "fr-FR").startswith("f")
    with pytest.raises(EngineError):
        translate_text(translator, "hi", "en-US", "de-DE")


def create_model_that_panics():
    tensors = create_tensors(29, has_split_vocabulary=False)
    del tensors["decoder_l1_rnn_W"]
    return serialize_model(tensors)


@pytest.mark.parametrize("model", [b"corrupt", create_model_that_panics()], ids=["load", "panic"])
def test_a_broken_model_fails_only_its_own_pair(tmp_path, translator, model):
    get_model_path(write_model(tmp_path, "en-de", "d")).write_bytes(model)
    write_model(tmp_path, "en-fr", "f")

    with pytest.raises(EngineError, match="en-de"):
        translate_text(translator, "hi", "en-US", "de-DE")
    assert translate_text(translator, "hi", "en-US", "fr-FR").startswith("f")


def test_a_model_that_returns_no_text_fails(tmp_path, translator):
    write_model(tmp_path, "en-de", "</s>")

    with pytest.raises(EngineError, match="no text"):
        translate_text(translator, "hi", "en-US", "de-DE")


def test_translation_stops_at_the_deadline(tmp_path, translator):
    write_model(tmp_path, "en-de", "d")

    with pytest.raises(EngineError, match="deadline"):
        translator.translate("hi", ENGLISH, LANGUAGES["de-DE"], "auto", Deadline.from_timeout(0))
