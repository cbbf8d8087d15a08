import shutil
from concurrent.futures import ThreadPoolExecutor
from itertools import permutations

import psutil
import pytest

from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.engines.translation.apertium import modes
from tablemate.engines.translation.apertium.modes import find_modes
from tablemate.engines.translation.apertium.spelling import normalize_spelling
from tablemate.engines.translation.apertium.stream_format import LexicalUnit, decode_text
from tablemate.engines.translation.apertium.translator import ApertiumTranslator
from tablemate.languages import ENGLISH, LANGUAGES
from test.engines.translation.helpers import can_translate, translate_text

WORDS_FOR_WATER = {
    "en-US": "water",
    "es-MX": "agua",
    "ca-ES": "aigua",
    "gl-ES": "auga",
    "pt-BR": "água",
    "fr-FR": "eau",
    "it-IT": "acqua",
}
TARGET_CODES = list(WORDS_FOR_WATER)[1:]


@pytest.fixture(scope="module")
def translator():
    translator = ApertiumTranslator(find_modes(), max_running_modes=12)
    yield translator
    translator.close()


@pytest.fixture
def small_translator():
    translator = ApertiumTranslator(find_modes(), max_running_modes=1)
    yield translator
    translator.close()


def start_spanish_processes(translator):
    earlier_processes = set(psutil.Process().children())
    translator.warm_up(ENGLISH, LANGUAGES["es-MX"])
    return sorted(set(psutil.Process().children()) - earlier_processes, key=psutil.Process.name)


def translate_to_spanish(translator, text):
    return translate_text(translator, text, "en-US", "es-MX")


@pytest.mark.parametrize(("source_code", "target_code"), list(permutations(WORDS_FOR_WATER, 2)))
def test_every_pair_translates(translator, source_code, target_code):
    text = f"2 {WORDS_FOR_WATER[source_code]}"

    translation = translate_text(translator, text, source_code, target_code)

    assert WORDS_FOR_WATER[target_code] in translation.lower()


def test_other_pairs_are_unavailable(translator):
    assert not can_translate(translator, "en-US", "de-DE")
    assert not can_translate(translator, "es-MX", "es-ES")


@pytest.mark.parametrize("target_code", TARGET_CODES)
def test_names_are_kept(translator, target_code):
    text = "I am Rose Baker and I stay at the Green Door."

    translation = translate_text(translator, text, "en-US", target_code)

    assert "Rose Baker" in translation
    assert "Green Door" in translation


@pytest.mark.parametrize(
    ("text", "expected_phrase"),
    [
        ("Rose Baker is here.", "Rose Baker es"),
        ("Hello! Rose Baker is here.", "Rose Baker es"),
        ("I saw Baker's dog.", "el perro de Baker"),
        ("I read Jack London.", "Jack London"),
        ("I go to London on Monday.", "Londres el lunes"),
        ("We like Mexican food.", "comida mexicana"),
        ("Call Baker.", "Llama"),
        ("The Red Car Is Big.", "coche rojo"),
        ("THE RED CAR IS BIG.", "coche rojo"),
        ("Two Beers Please", "dos cervezas"),
        ("I am in Room 12.", "sala 12"),
        ("Good — Bring water.", "trae"),
        ("We leave at 9 a.m. Bring water.", "trae"),
    ],
)
def test_only_names_are_exempt_from_translation(translator, text, expected_phrase):
    assert expected_phrase.lower() in translate_to_spanish(translator, text).lower()


def test_spanish_names_are_kept(translator):
    translation = translate_text(translator, "Soy Blanca Herrero.", "es-MX", "en-US")

    assert translation == "I am Blanca Herrero."


@pytest.mark.parametrize("target_code", TARGET_CODES)
def test_no_markup_is_added(translator, target_code):
    translation = translate_text(translator, "The zorblat is in room #5.", "en-US", target_code)

    assert translation.endswith(" #5.")
    assert " zorblat " in translation
    assert not set("*#@~") & set(translation.removesuffix("#5."))


def test_markup_outside_a_literal_is_removed():
    literal = LexicalUnit("", "#5/", placeholder_tags="<num>")

    assert decode_text(r"*a #b<n> @c ~d e/f Zq0x", [literal]) == "a b c d e #5/"


@pytest.mark.parametrize("target_code", TARGET_CODES)
def test_numbers_and_addresses_are_kept(translator, target_code):
    literals = ["377.70", "0655 500 118", "3:30", "AB12", "$5", "rose@green.example"]
    text = "It costs {} euros; call {} at {}, with code {}, {} and {}.".format(*literals)

    translation = translate_text(translator, text, "en-US", target_code)

    assert [literal for literal in literals if literal not in translation] == []


@pytest.mark.parametrize(
    "text", ["--help", "[[h@loU]]", "<break/>", "^a/b$", "\\", "[", "]", "{a}", "~*", "$(id)", "😀"]
)
def test_symbols_stay_text_and_leave_the_next_request_unaffected(translator, text):
    assert translate_text(translator, text, "en-US", "fr-FR") == text
    assert translate_text(translator, "The dog.", "en-US", "fr-FR") == "Le chien."


@pytest.mark.parametrize("separator", ["\0", "\n", " \t ", "\uffff", "\u00a0"])
def test_control_characters_and_whitespace_are_one_space(translator, separator):
    assert translate_to_spanish(translator, f"The{separator}dog.") == "El perro."


def test_typographic_apostrophes_and_decomposed_accents_are_understood(translator):
    assert translate_to_spanish(translator, "I can’t go.") == "No puedo ir."
    assert translate_text(translator, "El a\u0301rbol.", "es-MX", "en-US") == "The tree."


@pytest.mark.parametrize("text", ["Sorry.", "I'm sorry.", "excuse me."])
@pytest.mark.parametrize(
    ("target_code", "expected_text"), [("es-MX", "Perdón."), ("fr-FR", "Pardon.")]
)
def test_apology_is_translated_as_an_apology(translator, text, target_code, expected_text):
    assert translate_text(translator, text, "en-US", target_code) == expected_text


def test_sorry_inside_a_clause_is_not_rewritten():
    assert normalize_spelling("He felt sorry.", "en") == "He felt sorry."


@pytest.mark.parametrize(
    ("typed_text", "clean_text"),
    [
        ("i don't know if i can come", "I don't know if I can come"),
        ("i'd like a coffee", "I'd like a coffee"),
        ("im here and i dont understand", "I'm here and I don't understand"),
        ("That'll be all.", "That will be all."),
        ("My name's Will Smith.", "My name is Will Smith."),
        ("Hello,how are you?I am here.", "Hello, how are you? I am here."),
    ],
)
def test_informal_spelling_translates_like_clean_text(translator, typed_text, clean_text):
    expected_translation = translate_to_spanish(translator, clean_text)

    assert translate_to_spanish(translator, typed_text) == expected_translation


@pytest.mark.parametrize(
    ("text", "source_code", "target_code", "expected_translation"),
    [
        ("No.", "en-US", "es-MX", "No."),
        ("No, no, no.", "en-US", "es-MX", "No, no, no."),
        ("Two tickets, please.", "en-US", "es-MX", "Dos entradas, por favor."),
        ("Yes, thank you.", "en-US", "fr-FR", "Oui, merci."),
        ("Vale", "es-MX", "en-US", "Okay"),
        ("El mar.", "es-MX", "en-US", "The sea."),
    ],
)
def test_short_answers_have_their_spoken_sense(
    translator, text, source_code, target_code, expected_translation
):
    assert translate_text(translator, text, source_code, target_code) == expected_translation


@pytest.mark.parametrize(
    ("text", "expected_phrase"),
    [
        ("It's €12.50.", "est €12.50."),
        ("I want 3-4 apples.", "veux 3-4 pommes"),
        ("We arrive at 10 am.", " 10 am."),
        ("Milk and/or coffee.", "et/ou"),
        ("I saw Mr. O'Neill.", "O'Neill"),
        ("The zq0x and zq9x", "zq0x et zq9x"),
        ("Rose Baker is here.", "Rose Baker est ici"),
    ],
)
def test_literals_stay_whole_and_in_their_phrase(translator, text, expected_phrase):
    assert expected_phrase in translate_text(translator, text, "en-US", "fr-FR")


def test_no_stray_punctuation_is_left(translator):
    assert "-" not in translate_text(translator, "Avez-vous de l'eau ?", "fr-FR", "en-US")
    assert ".." not in translate_to_spanish(translator, "I live in the USA.")


def test_dropped_words_leave_no_spaces_and_questions_open_as_in_spanish(translator):
    translation = translate_to_spanish(translator, "I have a dog. Do you speak English?")

    assert translation == "Tengo un perro. ¿Hablas inglés?"


def test_the_longest_text_is_translated_whole(translator):
    assert translate_to_spanish(translator, "The dog. " * 222) == " ".join(["El perro."] * 222)


def test_an_unusual_sentence_does_not_change_later_translations(translator):
    texts = ["Não nos dê nada, pois todos sós somos mais.", "A dama é a peça mais poderosa."]

    first, second = (
        [translate_text(translator, text, "pt-BR", "es-MX") for text in texts] for _ in range(2)
    )

    assert first == second
    assert first[1].startswith("La dama")


def test_concurrent_requests_get_their_own_translations(translator):
    numbers = range(100, 150)

    with ThreadPoolExecutor(8) as executor:
        results = executor.map(lambda n: translate_to_spanish(translator, f"{n} dogs"), numbers)

    assert list(results) == [f"{number} perros" for number in numbers]


@pytest.mark.parametrize("process_index", [0, 2, 4, -1])
def test_a_request_succeeds_after_a_process_dies(small_translator, process_index):
    start_spanish_processes(small_translator)[process_index].kill()

    assert translate_to_spanish(small_translator, "The dog.") == "El perro."


def test_a_hung_pipeline_fails_at_the_deadline_and_is_replaced(small_translator):
    for process in start_spanish_processes(small_translator):
        if process.name() == "apertium-transfer":
            process.suspend()
    deadline = Deadline.from_timeout(1)

    with pytest.raises(EngineError):
        small_translator.translate("The cat.", ENGLISH, LANGUAGES["es-MX"], "auto", deadline)

    assert translate_to_spanish(small_translator, "The dog.") == "El perro."


def test_the_least_recently_used_mode_is_stopped(small_translator):
    processes = start_spanish_processes(small_translator)

    translate_text(small_translator, "O cão.", "pt-BR", "es-MX")

    assert processes
    assert not any(process.is_running() for process in processes)


def test_a_missing_pair_costs_only_its_languages(monkeypatch, caplog):
    monkeypatch.setitem(modes.MODE_NAMES_BY_PACKAGE, "apertium-fr-es", {("es", "fr"): "absent"})

    translator = ApertiumTranslator(find_modes())

    assert not can_translate(translator, "en-US", "fr-FR")
    assert can_translate(translator, "en-US", "it-IT")
    assert caplog.messages == ["Apertium lacks languages; install: apertium-fr-es"]


def test_a_missing_program_is_reported_in_one_line(monkeypatch, caplog):
    monkeypatch.setattr(shutil, "which", lambda program: None)

    assert find_modes() == {}
    assert len(caplog.messages) == 1
    assert "install: apertium apertium-eng-spa" in caplog.messages[0]
