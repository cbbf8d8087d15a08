"""Seeded worst-case input for the length of speech tokens."""

import random

CODE_POINT_RANGES = {
    "Latin": range(0x21, 0x7F),
    "Arabic": range(0x621, 0x64B),
    "Thai": range(0xE01, 0xE2F),
    "Ethiopic": range(0x1200, 0x135B),
    "Han": range(0x4E00, 0xA000),
    "Hangul": range(0xAC00, 0xD7A4),
    "Han Extension B": range(0x20000, 0x2A6E0),
}


def create_random_text(script, length):
    """Return text that compresses worse than any sentence in `script`."""
    return "".join(map(chr, random.Random(0).choices(CODE_POINT_RANGES[script], k=length)))
