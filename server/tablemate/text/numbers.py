"""Checks that a translation has the numbers that were spoken."""

from dataclasses import dataclass
from difflib import get_close_matches

import regex

from tablemate.languages import Language
from tablemate.text.clock_times import normalize_dotted_times, widen_clock_times
from tablemate.text.number_mentions import Mention, can_read_words, find_mentions
from tablemate.text.number_words import fold_text, spell_number

# Languages also say one and two as an article, a dual or a word such as "both".
MAX_IMPLICIT_VALUE = 2
# A translator keeps a number with this many significant digits as a numeral.
MIN_UNSPELLED_DIGIT_COUNT = 3
MIN_SPELLING_SIMILARITY = 0.75
MAX_SPELLING_SEARCH_COUNT = 8
MAX_SPELLED_VALUE = 10**12
ABBREVIATED_YEARS = range(1900, 2100)


@dataclass
class Passage:
    """A folded text, its numbers, and those that the other text is not yet known to have."""

    text: str
    language_subtag: str
    mentions: list[Mention]
    unmatched_mentions: list[Mention]


def has_number_mismatch(
    original: str, translation: str, source: Language, target: Language
) -> bool:
    """Return whether `translation` changes, drops or adds a number.

    Separators, scripts, digit grouping, digits or words, and the 12- or 24-hour clock may differ.
    In a language whose number words cannot be read, a short number may be there as a word.
    """
    original, translation = fold_text(original), fold_text(translation)
    spoken = _read_passage(original, source, translation)
    translated = _read_passage(translation, target, original)
    _match_values(spoken, translated)
    if _is_regrouped(spoken.mentions, translated.mentions):
        return False
    _match_inflected_words(spoken, translated)
    _match_inflected_words(translated, spoken)
    if _is_regrouped(spoken.unmatched_mentions, translated.unmatched_mentions):
        return False
    if _has_unmatched_number(spoken) and _has_unmatched_number(translated):
        return True
    if _find_missing_numerals(translated, spoken) and can_read_words(spoken.language_subtag):
        return True
    return any(
        can_read_words(translated.language_subtag)
        or len(numeral.digits.strip("0")) >= MIN_UNSPELLED_DIGIT_COUNT
        for numeral in _find_missing_numerals(spoken, translated)
    )


def _read_passage(text: str, language: Language, other_text: str) -> Passage:
    text = normalize_dotted_times(text, other_text)
    mentions = widen_clock_times(find_mentions(text, language.primary_subtag), text, other_text)
    return Passage(text, language.primary_subtag, mentions, list(mentions))


def _match_values(first: Passage, second: Passage) -> None:
    """Pair equal numbers one to one, the certain ones first."""
    candidates = sorted(second.mentions, key=lambda mention: not mention.is_certain)
    for mention in sorted(first.mentions, key=lambda mention: not mention.is_certain):
        if match := next((each for each in candidates if _is_same_number(mention, each)), None):
            candidates.remove(match)
            first.unmatched_mentions.remove(mention)
            second.unmatched_mentions.remove(match)


def _is_same_number(first: Mention, second: Mention) -> bool:
    if _is_code(first) or _is_code(second):
        return first.digits == second.digits
    if first.values & second.values:
        return True
    short_value, long_value = sorted((first.value, second.value))
    return long_value in ABBREVIATED_YEARS and short_value == long_value % 100 >= 10


def _is_code(mention: Mention) -> bool:
    """Return whether the leading zero is significant, as in the area code 0655."""
    return mention.digits[0] == "0" and len(mention.digits) > 2 and mention.value >= 1


def _match_inflected_words(numeral_passage: Passage, word_passage: Passage) -> None:
    """Pair a numeral with words that resemble its spelling and were not read as another number."""
    for numeral in numeral_passage.unmatched_mentions[:MAX_SPELLING_SEARCH_COUNT]:
        if not numeral.is_numeral or numeral.value > MAX_SPELLED_VALUE or numeral.value % 1:
            continue
        if span := _find_similar_spelling(int(numeral.value), word_passage):
            numeral_passage.unmatched_mentions.remove(numeral)
            word_passage.unmatched_mentions = [
                mention for mention in word_passage.unmatched_mentions if mention.start not in span
            ]


def _find_similar_spelling(value: int, passage: Passage) -> range | None:
    for spelling in sorted(spell_number(value, passage.language_subtag)):
        phrase_pattern = r"\b" + " ".join([r"[\p{L}\p{M}]+"] * len(spelling.split()))
        spans = {
            phrase[0]: range(*phrase.span())
            for phrase in regex.finditer(phrase_pattern, passage.text, overlapped=True)
        }
        for phrase in get_close_matches(spelling, spans, cutoff=MIN_SPELLING_SIMILARITY):
            span = spans[phrase]
            if not any(
                each.start <= span.start < span.stop <= each.end for each in passage.mentions
            ):
                return span
    return None


def _is_regrouped(first: list[Mention], second: list[Mention]) -> bool:
    """Return whether the same digits are split differently: 1984 and "nineteen eighty-four"."""
    for should_skip_uncertain in (False, True):
        first_digits, second_digits = (
            [each.digits for each in mentions if each.is_certain or not should_skip_uncertain]
            for mentions in (first, second)
        )
        # Equal groups with unequal values differ in the decimal separator: 1.5 and 15.
        if first_digits != second_digits and "".join(first_digits) == "".join(second_digits):
            return True
    return False


def _has_unmatched_number(passage: Passage) -> bool:
    return any(
        mention.is_numeral
        or (mention.is_certain and mention.value > 1 and can_read_words(passage.language_subtag))
        for mention in passage.unmatched_mentions
    )


def _find_missing_numerals(passage: Passage, other_passage: Passage) -> list[Mention]:
    return [
        mention
        for mention in passage.unmatched_mentions
        if mention.is_numeral
        and not mention.is_implicit
        and mention.value not in range(MAX_IMPLICIT_VALUE + 1)
        and not any(_is_same_number(mention, other) for other in other_passage.mentions)
    ]
