"""Keeps Apertium from translating names, by editing the analyser's output.

The analyser writes each word as a lexical unit, `^Rose/rose<n><sg>/Rose<np><ant><f><sg>$`: the
surface form, then every reading, with its lemma in the dictionary's letter case.
"""

from dataclasses import dataclass
from itertools import groupby

import regex
from babel import Locale

from tablemate.engines.translation.apertium.stream_format import SUPERBLANK

UNIT = r"\^(?P<unit>[^$]+)\$"
UNIT_PATTERN = regex.compile(rf"{SUPERBLANK}(*SKIP)(*FAIL)|{UNIT}")
UNIT_RUN_PATTERN = regex.compile(rf"{SUPERBLANK}(*SKIP)(*FAIL)|{UNIT}(?: {UNIT})*")
PLACEHOLDER_PREFIX = "Zq"
PLACEHOLDER_PATTERN = regex.compile(rf"{PLACEHOLDER_PREFIX}(\d+)x", regex.IGNORECASE)
PERSON_PATTERN = regex.compile(r"<np><(ant|cog)>[^+]*")
PLACE_PATTERN = regex.compile(r"<np><(loc|top)>")
FUNCTION_WORD_PATTERN = regex.compile(r"<(det|prn|pr|cnjcoo|cnjsub|itg|vbser|vbhaver|vbdo|ij)>")
MODAL_VERB_PATTERN = regex.compile(r"<(vaux|vbmod)>")
SENTENCE_BOUNDARIES = frozenset([*".!?:¿¡", "..."])
# A longer text without one lowercase word is in title case, so its capitals mark no names.
MAX_CAPITALIZED_WORD_COUNT = 3
# Words that English capitalizes and that the dictionaries list in lowercase.
ENGLISH_CAPITALIZED_WORDS = frozenset(
    {*Locale("en").languages.values(), "Christmas", "Easter", "Internet"}
    | {"Mom", "Mum", "Dad", "Grandma", "Grandpa", "Sir", "Madam"}
)


@dataclass(frozen=True)
class LexicalUnit:
    surface: str
    readings: tuple[str, ...]

    def has_reading(self, pattern: regex.Pattern[str]) -> bool:
        return any(pattern.search(reading) for reading in self.readings)

    def find_person_tags(self) -> str | None:
        matches = filter(None, map(PERSON_PATTERN.search, self.readings))
        return next((match[0] for match in matches), None)

    @property
    def is_capitalized(self) -> bool:
        return self.surface[0].isupper() and not self.surface.isupper()

    @property
    def is_capitalized_common_word(self) -> bool:
        """Whether the language always capitalizes the word, as English does "Monday"."""
        return self.surface in ENGLISH_CAPITALIZED_WORDS or any(
            reading[0].isupper() and "<np>" not in reading for reading in self.readings
        )

    @property
    def is_place_or_nationality(self) -> bool:
        is_adjective = all("<adj>" in reading for reading in self.readings)
        return is_adjective or self.has_reading(PLACE_PATTERN)

    @property
    def is_title(self) -> bool:
        return self.surface.endswith(".")


def find_names(analysis: str) -> frozenset[str]:
    """Return the surface forms of the words in `analysis` that belong to a name."""
    units = [_parse_unit(match["unit"]) for match in UNIT_PATTERN.finditer(analysis)]
    words = [unit.surface for unit in units if unit.surface[0].isalpha()]
    if len(words) > MAX_CAPITALIZED_WORD_COUNT and not any(word[0].islower() for word in words):
        return frozenset()
    names: set[str] = set()
    for is_name, indexes in groupby(range(len(units)), lambda index: _is_name(units, index)):
        name_units = [units[index] for index in indexes]
        # A place on its own is translated: "London" is "Londres", but not in "Jack London".
        if is_name and not (len(name_units) == 1 and name_units[0].is_place_or_nationality):
            names.update(unit.surface for unit in name_units)
    return frozenset(names)


def replace_names(analysis: str, names: frozenset[str], person_tags: str) -> tuple[str, list[str]]:
    """Return `analysis` with a placeholder for each run of `names`, and the replaced texts.

    A placeholder is a proper noun that no dictionary has. It is copied like an unknown word, but
    the rules for possessives and agreement still apply. `person_tags` are its default tags.
    """
    replaced_texts: list[str] = []

    def rewrite_units(match: regex.Match[str]) -> str:
        units = [_parse_unit(text) for text in match.captures("unit")]
        rewritten_units: list[LexicalUnit] = []
        for is_name, group in groupby(units, lambda unit: unit.surface in names):
            if is_name:
                name_units = list(group)
                placeholder = f"{PLACEHOLDER_PREFIX}{len(replaced_texts)}x"
                tags = name_units[0].find_person_tags() or person_tags
                rewritten_units.append(LexicalUnit(placeholder, (placeholder + tags,)))
                replaced_texts.append(" ".join(unit.surface for unit in name_units))
            else:
                rewritten_units.extend(map(_remove_numeral_reading, group))
        return " ".join(f"^{unit.surface}/{'/'.join(unit.readings)}$" for unit in rewritten_units)

    return UNIT_RUN_PATTERN.sub(rewrite_units, analysis), replaced_texts


def restore_names(text: str, replaced_texts: list[str]) -> str:
    """Return the translated `text` with the names that `replace_names` took out."""
    texts_by_index = {str(index): name for index, name in enumerate(replaced_texts)}
    return PLACEHOLDER_PATTERN.sub(lambda match: texts_by_index.get(match[1], match[0]), text)


def _parse_unit(text: str) -> LexicalUnit:
    surface, *readings = text.split("/")
    return LexicalUnit(surface, tuple(filter(None, readings)))


def _remove_numeral_reading(unit: LexicalUnit) -> LexicalUnit:
    """Keep the English tagger from taking the pronoun "I" for a Roman numeral."""
    pronoun_readings = tuple(reading for reading in unit.readings if "<prn>" in reading)
    return LexicalUnit("I", pronoun_readings) if unit.surface == "I" and pronoun_readings else unit


def _is_name(units: list[LexicalUnit], index: int) -> bool:
    unit = units[index]
    if not unit.is_capitalized or unit.is_title or unit.has_reading(FUNCTION_WORD_PATTERN):
        return False
    if index > 0 and units[index - 1].surface not in SENTENCE_BOUNDARIES:
        return not unit.is_capitalized_common_word
    if all(PERSON_PATTERN.search(reading) or reading[0] == "*" for reading in unit.readings):
        return True
    is_before_name = index + 1 < len(units) and _is_name(units, index + 1)
    is_modal_verb = unit.has_reading(MODAL_VERB_PATTERN)
    return unit.has_reading(PERSON_PATTERN) and is_before_name and not is_modal_verb
