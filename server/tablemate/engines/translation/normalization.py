"""Brings typed and recognized text into the form that the embedded translators expect."""

import unicodedata

import regex

SEPARATOR_PATTERN = regex.compile(r"[\s\p{Control}\p{Surrogate}\p{Noncharacter_Code_Point}]+")


def normalize_text(text: str) -> str:
    """Return `text` in NFC, with one space for each run of whitespace and control characters."""
    return SEPARATOR_PATTERN.sub(" ", unicodedata.normalize("NFC", text)).strip()
