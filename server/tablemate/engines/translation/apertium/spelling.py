"""Rewrites typed and recognized text into the spellings that the dictionaries list."""

import regex

Rewrite = tuple[regex.Pattern[str], str]


def _compile_word_rewrite(pattern: str, replacement: str) -> Rewrite:
    """Match `pattern` in any letter case, as whole words and never inside an address or code."""
    word_pattern = rf"""(?<![^\s("“«¿¡])(?:{pattern})(?=[.,;:!?)"”»]*(?:\s|$))"""
    return regex.compile(word_pattern, regex.IGNORECASE), replacement


REWRITES: list[Rewrite] = [
    (regex.compile("’"), "'"),
    # A missing space after punctuation.
    (
        regex.compile(r"(?<=(?:^|\s)[\p{L}',!?]*\p{L})[,!?](?=\p{L}[\p{L}',!?.]*(?:\s|$))"),
        r"\g<0> ",
    ),
    # With a period, the dictionaries read these words as "number", "March" and "unit".
    (regex.compile(r"\b(no|mar|un)\.(?= \D|$)", regex.IGNORECASE), r"\1 ."),
]
ENGLISH_REWRITES = [
    _compile_word_rewrite(
        "(do|does|did|is|are|was|were|has|have|had|ca|wo|could|would|should)nt", r"\1n't"
    ),
    _compile_word_rewrite("(you|they)(re|ve|ll)", r"\1'\2"),
    _compile_word_rewrite("(that|there|what|where)s", r"\1's"),
    _compile_word_rewrite("i'?m", "I am"),
    _compile_word_rewrite("i'?ve", "I've"),
    _compile_word_rewrite("i('d|'ll)?", r"I\1"),
    _compile_word_rewrite(r"(\p{L}+)'ll", r"\1 will"),
    # Before a proper noun, the tagger takes this for a possessive.
    _compile_word_rewrite("(name)'s", r"\1 is"),
    # As a clause of their own, these become "sad", "I seat it" or "I excuse myself myself".
    (
        regex.compile(
            r"(?<=^|[.,;:!?] )(?:(?:I am )?sorry|excuse me)(?=[.,;:!?](?: |$)|$)", regex.IGNORECASE
        ),
        "pardon",
    ),
]


def normalize_spelling(text: str, language_subtag: str) -> str:
    for pattern, replacement in REWRITES + (ENGLISH_REWRITES if language_subtag == "en" else []):
        text = pattern.sub(replacement, text)
    return text
