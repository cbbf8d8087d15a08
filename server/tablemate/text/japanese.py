"""Japanese text analysis with Open JTalk, for both speech and pronunciation."""

import unicodedata
from collections.abc import Iterator
from typing import TYPE_CHECKING

import regex

from tablemate.languages import LANGUAGES
from tablemate.text.spoken_units import rewrite_units

if TYPE_CHECKING:
    from pyopenjtalk.types import NJDFeature as Morpheme

# Open JTalk has fixed-size buffers, and its time and memory grow faster than a sentence's length.
MAX_SEGMENT_LENGTH = 60

_KANA = "ァ-ヴ"
_PAUSE_READINGS = frozenset("、？！")
_UP_TO_LIMIT = f".{{1,{MAX_SEGMENT_LENGTH}}}"
_SEGMENT_PATTERN = regex.compile(
    "|".join(
        [
            rf"{_UP_TO_LIMIT}?(?<=[。!?])(?![。!?」』)])",  # one sentence
            rf"{_UP_TO_LIMIT}$",
            rf"{_UP_TO_LIMIT}(?<=[、 ])",  # else as many clauses as fit
            rf"{_UP_TO_LIMIT}(?<=\p{{Hiragana}})(?!\p{{Hiragana}})",  # else up to a word's start
            _UP_TO_LIMIT,
        ]
    )
)


def split_segments(text: str) -> Iterator[str]:
    """Yield the sentences of the single line `text`, split further where they are too long."""
    text = rewrite_units(unicodedata.normalize("NFKC", text), LANGUAGES["ja-JP"])
    for match in _SEGMENT_PATTERN.finditer(text):
        yield match[0]


def analyze_segment(segment: str) -> "list[Morpheme]":
    """Return the morphemes of one of the results of `split_segments`, with their readings."""
    # The import takes a second and 110 MB, so a server that never meets Japanese does without it.
    import pyopenjtalk

    # Sudachi's second dictionary would take 140 MB more, and rarely changes a reading.
    return pyopenjtalk.run_frontend(segment, use_sudachi_kanji_yomi=False)


def create_labels(segment: str) -> list[str]:
    """Return the input of the speech synthesizer for `segment`; none if it has no speech sound."""
    import pyopenjtalk

    morphemes = analyze_segment(segment)
    # Open JTalk prints a reading that has any other character, and so user text, to stderr.
    for morpheme in morphemes:
        if morpheme["pron"] not in _PAUSE_READINGS:
            morpheme["pron"] = regex.sub(rf"[^{_KANA}ー’]", "", morpheme["pron"]) or "、"
    if not any(regex.search(f"[{_KANA}]", morpheme["pron"]) for morpheme in morphemes):
        return []
    return pyopenjtalk.make_label(morphemes)
