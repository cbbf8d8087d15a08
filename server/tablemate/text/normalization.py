"""The canonical forms of typed, pasted and recognized text."""

import unicodedata

import regex

# White space, control characters, the byte order mark and noncharacters such as U+FFFF.
_SEPARATOR_PATTERN = regex.compile(r"[\s\p{Control}\ufeff\p{Noncharacter_Code_Point}]+")
_ZERO_WIDTH_SPACE = "\u200b"
# The two joiners are part of the spelling of Persian and Indic words.
_INVISIBLE_PATTERN = regex.compile(r"(?![\u200c\u200d])[\p{Cf}\p{Variation_Selector}]")
_UNSPOKEN_PATTERN = regex.compile(
    r"[\p{Cs}\p{Co}\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]"
)


def normalize_text(text: str) -> str:
    """Return `text` in NFC on one line, with single spaces and no control characters.

    Joiners and inner zero-width spaces stay: Persian, Khmer and emoji depend on them.
    """
    single_line = _SEPARATOR_PATTERN.sub(" ", text).strip(f" {_ZERO_WIDTH_SPACE}")
    return unicodedata.normalize("NFC", single_line)


def convert_to_ascii_digits(text: str) -> str:
    return regex.sub(r"\d", lambda digit: str(unicodedata.decimal(digit[0], 0)), text)


def convert_to_plain_text(text: str) -> str:
    """Return `text` normalized, and without the invisible characters and emoji that nobody says."""
    return normalize_text(_UNSPOKEN_PATTERN.sub(" ", _INVISIBLE_PATTERN.sub("", text)))
