"""One canonical form for typed, pasted and recognized text."""

import re
import unicodedata

# White space, control characters and the byte order mark.
_SEPARATOR_PATTERN = re.compile(r"[\s\x00-\x1f\x7f-\x9f\ufeff]+")
_ZERO_WIDTH_SPACE = "\u200b"


def normalize_text(text: str) -> str:
    """Return `text` in NFC on one line, with single spaces and no control characters.

    Joiners and inner zero-width spaces stay: Persian, Khmer and emoji depend on them.
    """
    single_line = _SEPARATOR_PATTERN.sub(" ", text).strip(f" {_ZERO_WIDTH_SPACE}")
    return unicodedata.normalize("NFC", single_line)
