from itertools import permutations
from unittest.mock import Mock, call, sentinel

import pytest

from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.engines.selection import Engines, LanguageUnavailableError
from tablemate.languages import ENGLISH, LANGUAGES

JAPANESE, FRENCH, THAI = LANGUAGES["ja-JP"], LANGUAGES["fr-FR"], LANGUAGES["th-TH"]
MEXICAN_SPANISH, EUROPEAN_SPANISH = LANGUAGES["es-MX"], LANGUAGES["es-ES"]
DEADLINE = Deadline.from_timeout(10_000)


def create_translator(name, languages, supports_formality=False):
    pairs = set(permutations(languages, 2))
    translator = Mock(supports_formality=supports_formality)
    translator.name = name
    translator.can_translate = lambda source, target: (source, target) in pairs
    translator.translate.side_effect = lambda text, source, target, *_: (
        f"{text} > {name}:{target.code}"
    )
    return translator


def create_speech_engine(name, languages):
    """Return a double that is both a transcriber and a speaker, and answers with `name`."""
    engine = Mock()
    engine.name = engine.transcribe.return_value = engine.synthesize.return_value = name
    engine.can_transcribe = engine.can_speak = lambda language: language in languages
    return engine


def translate_text(translators, source, target, formality="auto"):
    return Engines([], translators, []).translate("text", source, target, formality, DEADLINE)


def test_the_first_engine_that_has_the_language_serves():
    speech_engines = [
        create_speech_engine("english", [ENGLISH]),
        create_speech_engine("both", [ENGLISH, JAPANESE]),
    ]
    engines = Engines(speech_engines, [], speech_engines)

    assert engines.transcribe(sentinel.recording, ENGLISH, DEADLINE) == "english"
    assert engines.transcribe(sentinel.recording, JAPANESE, DEADLINE) == "both"
    assert engines.synthesize("text", JAPANESE, None, DEADLINE) == "both"


def test_the_next_engine_serves_each_role_after_a_failure():
    broken, spare = create_speech_engine("broken", [THAI]), create_speech_engine("spare", [THAI])
    translators = [create_translator(name, [ENGLISH, THAI]) for name in ("broken", "spare")]
    for method in (broken.transcribe, broken.synthesize, translators[0].translate):
        method.side_effect = EngineError()
    engines = Engines([broken, spare], translators, [broken, spare])

    assert engines.transcribe(sentinel.recording, THAI, DEADLINE) == "spare"
    assert engines.translate("text", ENGLISH, THAI, "auto", DEADLINE).text == "text > spare:th-TH"
    assert engines.synthesize("text", THAI, None, DEADLINE) == "spare"


def test_a_language_without_an_engine_is_unavailable():
    engines = Engines([], [], [])

    with pytest.raises(LanguageUnavailableError):
        engines.transcribe(sentinel.recording, THAI, DEADLINE)
    with pytest.raises(LanguageUnavailableError):
        engines.translate("text", ENGLISH, THAI, "auto", DEADLINE)
    with pytest.raises(LanguageUnavailableError):
        engines.synthesize("text", THAI, None, DEADLINE)
    assert engines.get_translatable_languages() == []


def test_the_preferred_transcriber_decides_whether_a_language_is_experimental():
    good, poor = create_speech_engine("good", [ENGLISH]), create_speech_engine("poor", [ENGLISH])
    good.is_experimental.return_value, poor.is_experimental.return_value = False, True

    assert not Engines([good, poor], [], []).is_experimental(ENGLISH)
    assert Engines([poor], [], []).is_experimental(ENGLISH)


def test_a_pair_pivots_through_english_across_engines():
    translators = [
        create_translator("neural", [ENGLISH, JAPANESE]),
        create_translator("rules", [ENGLISH, FRENCH]),
    ]

    translation = translate_text(translators, JAPANESE, FRENCH)

    assert translation.text == "text > neural:en-US > rules:fr-FR"


def test_any_two_translatable_languages_form_a_pair():
    one_way = create_translator("one way", [])
    one_way.can_translate = lambda source, target: (source, target) == (THAI, ENGLISH)
    translators = [create_translator(each.code, [ENGLISH, each]) for each in (JAPANESE, FRENCH)]
    engines = Engines([], [*translators, one_way], [])

    languages = engines.get_translatable_languages()

    assert set(languages) == {ENGLISH, JAPANESE, FRENCH}
    assert all(engines.can_translate(*pair) for pair in permutations(languages, 2))


def test_two_regions_of_one_language_keep_the_text_without_an_engine_for_the_pair():
    translators = [
        create_translator(each.code, [ENGLISH, each])
        for each in (MEXICAN_SPANISH, EUROPEAN_SPANISH)
    ]

    assert translate_text(translators, MEXICAN_SPANISH, EUROPEAN_SPANISH).text == "text"


def test_two_regions_of_one_language_use_an_engine_that_has_the_pair():
    translator = create_translator("chat", [MEXICAN_SPANISH, EUROPEAN_SPANISH])

    translation = translate_text([translator], MEXICAN_SPANISH, EUROPEAN_SPANISH)

    assert translation.text == "text > chat:es-ES"


@pytest.mark.parametrize(
    ("formality", "supports_formality", "expected"),
    [("formal", True, True), ("formal", False, False), ("auto", False, True)],
)
def test_a_translation_reports_ignored_formality(formality, supports_formality, expected):
    translator = create_translator("only", [ENGLISH, FRENCH], supports_formality)

    translation = translate_text([translator], ENGLISH, FRENCH, formality)

    assert translation.is_formality_applied is expected


def test_warm_up_reaches_engines_that_cannot_serve_the_languages_yet():
    transcriber, speaker = create_speech_engine("a", []), create_speech_engine("b", [])
    translator = create_translator("c", [])

    Engines([transcriber], [translator], [speaker]).warm_up([ENGLISH, THAI])

    assert transcriber.warm_up.mock_calls == [call(ENGLISH), call(THAI)]
    assert translator.warm_up.mock_calls == [call(ENGLISH, THAI), call(THAI, ENGLISH)]
    assert speaker.warm_up.mock_calls == [call(ENGLISH), call(THAI)]


def test_warm_up_loads_both_steps_of_a_pivot_across_engines():
    neural = create_translator("neural", [ENGLISH, JAPANESE])
    rules = create_translator("rules", [ENGLISH, FRENCH])

    Engines([], [neural, rules], []).warm_up([JAPANESE, FRENCH])

    neural.warm_up.assert_any_call(JAPANESE, ENGLISH)
    rules.warm_up.assert_any_call(ENGLISH, FRENCH)


def test_warm_up_continues_after_an_engine_fails():
    broken, speaker = create_speech_engine("broken", [THAI]), create_speech_engine("b", [THAI])
    broken.warm_up.side_effect = EngineError()

    Engines([broken], [], [speaker]).warm_up([THAI])

    speaker.warm_up.assert_called_once_with(THAI)
