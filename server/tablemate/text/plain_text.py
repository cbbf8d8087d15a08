"""Removal of the characters that a speech engine must not receive."""

import unicodedata

import regex

# The two joiners are part of the spelling of Persian and Indic words.
_INVISIBLE_PATTERN = regex.compile(r"(?![\u200c\u200d])[\p{Cf}\p{Variation_Selector}]")
_SEPARATOR_PATTERN = regex.compile(
    r"[\p{Cc}\p{Cs}\p{Co}\p{Zl}\p{Zp}\p{Extended_Pictographic}\p{Emoji_Modifier}"
    r"\p{Regional_Indicator} ]+"
)


def convert_to_plain_text(text: str) -> str:
    """Return `text` as one line without control characters, invisible characters or emoji."""
    text = _SEPARATOR_PATTERN.sub(" ", _INVISIBLE_PATTERN.sub("", text))
    return unicodedata.normalize("NFC", text).strip()
