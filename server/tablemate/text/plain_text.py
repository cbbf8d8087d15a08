"""Removal of the characters that a speech engine must not receive."""

import regex

from tablemate.text.normalization import normalize_text

# The two joiners are part of the spelling of Persian and Indic words.
_INVISIBLE_PATTERN = regex.compile(r"(?![\u200c\u200d])[\p{Cf}\p{Variation_Selector}]")
_UNSPOKEN_PATTERN = regex.compile(
    r"[\p{Cs}\p{Co}\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]"
)


def convert_to_plain_text(text: str) -> str:
    """Return `text` as one line without control characters, invisible characters or emoji."""
    return normalize_text(_UNSPOKEN_PATTERN.sub(" ", _INVISIBLE_PATTERN.sub("", text)))
