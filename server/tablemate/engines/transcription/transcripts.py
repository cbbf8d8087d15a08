"""Corrections for the faults that speech models leave in their text."""

from collections.abc import Iterable
from functools import cache

import regex
from opencc import OpenCC

from tablemate.languages import Language

# People repeat themselves ("No, no, no!"). A repetition is a decoder loop only past these sizes.
MIN_LOOP_REPETITION_COUNT = 12
MIN_LOOP_LENGTH = 72
# A shorter one can be either. It is never collapsed, but is worth recognizing again.
MIN_SUSPECTED_LOOP_LENGTH = 36

# Models that learned from subtitles describe sounds: "[BLANK_AUDIO]", "(música)", "♪".
_SOUND_DESCRIPTION = regex.compile(r"\[[^\]]*\]|^\s*[(（*][^)）*]*[)）*]\s*$|[♪♫]")
# Moonshine sometimes doubles a comma or a full stop. An ellipsis has three dots and is kept.
_DOUBLED_PUNCTUATION = regex.compile(r"(?<![.,])([.,])\1(?![.,])")
_LETTER_OR_DIGIT = regex.compile(r"[\p{L}\p{N}]")
_LETTER = regex.compile(r"\p{L}")
_REPETITION = regex.compile(r"(?P<unit>\w.{0,200}?)(?P=unit){2,}")

_LANGUAGES_WITHOUT_SPACES = {"ja", "yue", "zh"}
_OPENCC_CONFIGURATIONS = {"zh-CN": "t2s", "yue-HK": "s2hk"}


def clean_transcript(text: str) -> str:
    """Return `text` on one line without sound descriptions, or "" if no word remains."""
    text = " ".join(_SOUND_DESCRIPTION.sub(" ", text).split())
    text = _DOUBLED_PUNCTUATION.sub(r"\1", text)
    return text if _LETTER_OR_DIGIT.search(text) else ""


def may_have_loop(text: str) -> bool:
    lengths = (len(match[0]) for match in _REPETITION.finditer(f"{text} "))
    return max(lengths, default=0) >= MIN_SUSPECTED_LOOP_LENGTH or collapse_loops(text) != text


def collapse_loops(text: str) -> str:
    """Return the one-line `text` with each decoder loop reduced to a single occurrence."""
    # The added space lets the last repetition match a unit that ends with one.
    text += " "
    for match in reversed(list(_REPETITION.finditer(text))):
        unit = match["unit"]
        if _is_loop(unit, len(match[0]) // len(unit)):
            remainder = text[match.end() :]
            is_cut_off_repetition = unit.startswith(remainder.rstrip())
            text = text[: match.start()] + unit + ("" if is_cut_off_repetition else remainder)
    return text.strip()


def join_transcripts(transcripts: Iterable[str], language: Language) -> str:
    """Join the text of consecutive segments, in the one script that `language` is written in."""
    separator = "" if language.primary_subtag in _LANGUAGES_WITHOUT_SPACES else " "
    text = separator.join(filter(None, transcripts))
    configuration = _OPENCC_CONFIGURATIONS.get(language.code)
    return str(_load_converter(configuration).convert(text)) if configuration else text


def _is_loop(unit: str, repetition_count: int) -> bool:
    if repetition_count * len(unit) >= MIN_LOOP_LENGTH:
        return True
    # Repeated digits are an amount or a phone number.
    return repetition_count >= MIN_LOOP_REPETITION_COUNT and bool(_LETTER.search(unit))


@cache
def _load_converter(configuration: str) -> OpenCC:
    return OpenCC(configuration)
