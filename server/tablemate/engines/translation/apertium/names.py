"""Keeps Apertium from translating names, by turning them into literals."""

from itertools import groupby

import regex
from babel import Locale

from tablemate.engines.translation.apertium.stream_format import LexicalUnit

PERSON_PATTERN = regex.compile(r"<np><(ant|cog)>[^+]*")
PLACE_PATTERN = regex.compile(r"<np><(loc|top)>")
FUNCTION_WORD_PATTERN = regex.compile(r"<(det|prn|pr|cnjcoo|cnjsub|itg|vbser|vbhaver|vbdo|ij)>")
MODAL_VERB_PATTERN = regex.compile(r"<(vaux|vbmod)>")
SENTENCE_BOUNDARIES = frozenset([*".!?:¿¡", "..."])
# A longer text without one lowercase word is in title case, so its capitals mark no names.
MAX_CAPITALIZED_WORD_COUNT = 3
# Words that people capitalize and that the dictionaries list in lowercase.
CAPITALIZED_COMMON_WORDS = frozenset(
    {*Locale("en").languages.values(), "Christmas", "Easter", "Internet"}
    | {"Mom", "Mum", "Dad", "Grandma", "Grandpa", "Sir", "Madam"}
)


def find_names(units: list[LexicalUnit]) -> frozenset[str]:
    """Return the surface forms of the `units` that belong to a name."""
    if _is_title_case(units):
        return frozenset()
    names: set[str] = set()
    for is_name, group in groupby(range(len(units)), lambda index: _is_name(units, index)):
        indexes = list(group)
        if is_name and (len(indexes) > 1 or _is_one_word_name(units, indexes[0])):
            names.update(units[index].surface for index in indexes)
    return frozenset(names)


def protect_names(
    units: list[LexicalUnit], names: frozenset[str], person_tags: str
) -> list[LexicalUnit]:
    """Return `units` with one literal for each run of `names`. `person_tags` are its default."""
    protected_units: list[LexicalUnit] = []
    for is_name, group in groupby(units, lambda unit: unit.is_word and unit.surface in names):
        if is_name:
            first, *others = group
            name = first.surface + "".join(unit.blank + unit.surface for unit in others)
            tags = _find_person_tags(first) or person_tags
            protected_units.append(LexicalUnit(first.blank, name, placeholder_tags=tags))
        else:
            protected_units.extend(group)
    return protected_units


def _is_title_case(units: list[LexicalUnit]) -> bool:
    words = [unit for unit in units if unit.is_word]
    if any(word.surface[0].islower() for word in words):
        return False
    return len(words) > MAX_CAPITALIZED_WORD_COUNT or any(
        _is_capitalized(unit) and _is_function_word(unit) and not _starts_sentence(units, index)
        for index, unit in enumerate(units)
    )


def _is_name(units: list[LexicalUnit], index: int) -> bool:
    unit = units[index]
    is_abbreviation = unit.surface.endswith(".")
    if not _is_capitalized(unit) or is_abbreviation or _is_function_word(unit):
        return False
    if not _starts_sentence(units, index):
        return not _is_capitalized_common_word(unit)
    if all(PERSON_PATTERN.search(reading) or reading[0] == "*" for reading in unit.readings):
        return True
    is_before_name = index + 1 < len(units) and _is_name(units, index + 1)
    is_modal_verb = unit.has_reading(MODAL_VERB_PATTERN)
    return unit.has_reading(PERSON_PATTERN) and is_before_name and not is_modal_verb


def _is_one_word_name(units: list[LexicalUnit], index: int) -> bool:
    """A place ("London", but not "Jack London"), a nationality and "Room 12" are translated."""
    unit = units[index]
    is_adjective = all("<adj>" in reading for reading in unit.readings)
    is_before_number = index + 1 < len(units) and units[index + 1].surface[0].isdigit()
    is_label = is_before_number and not unit.has_reading(PERSON_PATTERN)
    return not (is_adjective or is_label or unit.has_reading(PLACE_PATTERN))


def _starts_sentence(units: list[LexicalUnit], index: int) -> bool:
    if index == 0:
        return True
    previous = units[index - 1]
    if previous.placeholder_tags is None:
        return previous.surface in SENTENCE_BOUNDARIES
    # A dash, an emoji or "3 p.m." can end a sentence too.
    return previous.surface.endswith(".") or not any(map(str.isalnum, previous.surface))


def _is_capitalized(unit: LexicalUnit) -> bool:
    return unit.is_word and unit.surface[0].isupper() and not unit.surface.isupper()


def _is_function_word(unit: LexicalUnit) -> bool:
    is_adverb = all("<adv>" in reading for reading in unit.readings)
    return is_adverb or unit.has_reading(FUNCTION_WORD_PATTERN)


def _is_capitalized_common_word(unit: LexicalUnit) -> bool:
    """Return whether the language always capitalizes the word, as English does "Monday"."""
    return unit.surface in CAPITALIZED_COMMON_WORDS or any(
        reading[0].isupper() and "<np>" not in reading for reading in unit.readings
    )


def _find_person_tags(unit: LexicalUnit) -> str | None:
    matches = filter(None, map(PERSON_PATTERN.search, unit.readings))
    return next((match[0] for match in matches), None)
