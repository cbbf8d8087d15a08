"""The number words of a language, generated from Unicode CLDR's spell-out rules and formats."""

import unicodedata
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from functools import cache, cached_property

import regex
from babel import Locale
from unicode_rbnf import FormatPurpose, RbnfEngine
from unicode_rbnf.engine import RbnfError

from tablemate.text.normalization import convert_to_ascii_digits

RULE_CODES = {"nb": "no"}
# Every other number is a sum or product of these.
BASIC_VALUES = (*range(100), *range(100, 1000, 100), 1000, 2000)
SCALE_VALUES = (100, 1000, 10**4, 10**5, 10**6, 10**7, 10**8, 10**9)
MAX_ORDINAL_VALUE = 31


@dataclass(frozen=True)
class NumberWord:
    """A scale, such as "thousand" or 万, multiplies the number before it."""

    value: int
    is_scale: bool = False
    is_cardinal: bool = True


# Number words that the spell-out rules never produce on their own.
EXTRA_WORDS = {
    "en": {
        "dozen": NumberWord(12, is_scale=True),
        **dict.fromkeys(
            ["half an hour", "half hour", "hour and a half", "and a half hours"],
            NumberWord(30, is_cardinal=False),
        ),
    },
    "hu": {"két": NumberWord(2)},
}


@dataclass(frozen=True)
class Lexicon:
    """`words` is keyed by folded text. Without spell-out rules it holds only scales and months."""

    words: dict[str, NumberWord]

    @cached_property
    def prefixes(self) -> frozenset[str]:
        return frozenset(word[:end] for word in self.words for end in range(1, len(word) + 1))


def fold_text(text: str) -> str:
    """Return `text` in lowercase, with ASCII digits, and spaces for hyphens between letters."""
    # Other numbers, such as the exponent of m², would normalize to digits.
    text = regex.sub(r"[\p{Format}\p{Other_Number}]", "", text)
    text = convert_to_ascii_digits(unicodedata.normalize("NFKC", text).casefold())
    return regex.sub(r"\s+|(?<=\p{L})-(?=\p{L})", " ", text)


@cache
def load_lexicon(language_subtag: str) -> Lexicon:
    locale = Locale(language_subtag)
    scales = dict(_generate_spelled_scales(language_subtag)) | dict(
        _generate_compact_scales(locale)
    )
    words = dict(_generate_month_names(locale))
    for text, word in _generate_spellings(language_subtag):
        # "two thousand" stays two words, since it also ends "one hundred two thousand".
        if word.value < 1000 or not text.endswith(tuple(scales)):
            words[text] = word
    return Lexicon(words | scales | EXTRA_WORDS.get(language_subtag, {}))


def spell_number(
    value: int, language_subtag: str, purpose: FormatPurpose = FormatPurpose.CARDINAL
) -> set[str]:
    """Return every gender and case of `value` as folded text; none if no rule covers it."""
    if _has_spelling_rules(language_subtag):
        engine = load_spelling_rules(language_subtag)
        with suppress(RbnfError, ValueError):
            spellings = set(engine.format_number(value, purpose).text_by_ruleset.values())
            return {fold_text(text) for text in spellings if text and not regex.search(r"\d", text)}
    return set()


@cache
def load_spelling_rules(language_subtag: str) -> RbnfEngine:
    return RbnfEngine.for_language(RULE_CODES.get(language_subtag, language_subtag))


@cache
def _has_spelling_rules(language_subtag: str) -> bool:
    return RULE_CODES.get(language_subtag, language_subtag) in RbnfEngine.get_supported_languages()


def _generate_spellings(language_subtag: str) -> Iterator[tuple[str, NumberWord]]:
    for value in range(1, MAX_ORDINAL_VALUE + 1):
        for text in spell_number(value, language_subtag, FormatPurpose.ORDINAL):
            yield text, NumberWord(value, is_cardinal=False)
    for value in BASIC_VALUES:
        for text in spell_number(value, language_subtag):
            yield text, NumberWord(value)


def _generate_spelled_scales(language_subtag: str) -> Iterator[tuple[str, NumberWord]]:
    """Find "hundred" as what follows "three" in "three hundred" and "four" in "four hundred"."""
    for scale in SCALE_VALUES:
        suffixes = _find_suffixes(3, scale, language_subtag)
        for text in suffixes & _find_suffixes(4, scale, language_subtag):
            yield text, NumberWord(scale, is_scale=True)
            # French and Catalan drop the plural ending inside a number: "trois cent dix".
            if text[:-1] in spell_number(scale, language_subtag):
                yield text[:-1], NumberWord(scale, is_scale=True)


def _find_suffixes(multiplier: int, scale: int, language_subtag: str) -> set[str]:
    prefixes = spell_number(multiplier, language_subtag)
    return {
        text.removeprefix(prefix).strip()
        for text in spell_number(multiplier * scale, language_subtag)
        for prefix in prefixes
        if text.startswith(prefix) and text != prefix
    }


def _generate_compact_scales(locale: Locale) -> Iterator[tuple[str, NumberWord]]:
    """Find "million" in the pattern "0 million", for each plural form."""
    for patterns in locale.compact_decimal_formats["long"].values():
        for magnitude, pattern in patterns.items():
            if match := regex.fullmatch(r"0 ?([\p{L}\p{M} ]+)", fold_text(pattern.pattern)):
                yield match[1], NumberWord(int(magnitude), is_scale=True)


def _generate_month_names(locale: Locale) -> Iterator[tuple[str, NumberWord]]:
    """Japanese, Korean and Chinese write a month as its number."""
    for context in ("format", "stand-alone"):
        for month, name in locale.months[context]["wide"].items():
            if not regex.search(r"\d", name):
                yield fold_text(name), NumberWord(month, is_cardinal=False)
