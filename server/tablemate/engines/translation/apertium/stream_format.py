"""Converts between plain text and Apertium's stream format.

The analyser copies a superblank, `[...]`, unchanged, and writes each other word as a lexical unit,
`^Rose/rose<n><sg>/Rose<np><ant><f><sg>$`: the surface form, then every reading, with its lemma in
the dictionary's letter case. The user's symbols enter in superblanks and continue as placeholders,
so a symbol in the output is the engine's own markup.
"""

from dataclasses import dataclass

import regex

RESERVED_CHARACTERS = r"\\\[\]^$@/<>{}"
SYMBOLS = rf"{RESERVED_CHARACTERS}*#~|+_"
RESERVED_PATTERN = regex.compile(f"[{RESERVED_CHARACTERS}]")
CLOCK_TIME = r"(?i:\d\d?(?::\d\d)? ?[ap](?:m\b|\.m\.))"
TOKEN_PATTERN = regex.compile(rf"""{CLOCK_TIME}|[^\s("«“¿¡](?:\S*[^\s.,;:!?)"»”])?""")
ALTERNATIVES_PATTERN = regex.compile(r"\p{L}+(/\p{L}+)+")
# Tokens that are copied whole.
LITERAL_PATTERN = regex.compile(
    rf"[{SYMBOLS}\p{{Symbol}}]|^\p{{Dash}}+$"  # $5, an emoji, a dash
    r"|^www\.|^--\w|^O'\p{Lu}"  # www.example.org, --help, O'Neill
    rf"|\d[:\p{{Lu}}]|[-\p{{L}}]\d|{CLOCK_TIME}"  # 3:30, 9B, AB12, 10 am
)
ANALYSIS_PATTERN = regex.compile(
    r"(?P<blank>[^\[^]*)(?:\^(?P<unit>[^$]+)\$|\[(?P<literal>(?:\\.|[^\\\]])*)\])"
)
MARKUP_PATTERN = regex.compile(
    r"\\?<[^<>\s]*>"  # A tag of a word that could not be generated.
    r"|\\?/[\w'-]*"  # A second surface form of the same word.
    rf"|[{SYMBOLS}]"
)
ESCAPE_PATTERN = regex.compile(r"\\(.)")
# In lowercase, because the transfer rules copy a capital to the next word.
PLACEHOLDER_PREFIX = "zq"
PLACEHOLDER_PATTERN = regex.compile(rf"{PLACEHOLDER_PREFIX}(\d+)x", regex.IGNORECASE)


@dataclass(frozen=True)
class LexicalUnit:
    """One word or punctuation mark, and the `blank` before it.

    A unit with `placeholder_tags` is a literal: its surface form is copied, not translated. The
    tags make the rules for possessives and agreement apply. With "", it is an unknown word.
    """

    blank: str
    surface: str
    readings: tuple[str, ...] = ()
    placeholder_tags: str | None = None

    @property
    def is_word(self) -> bool:
        return self.placeholder_tags is None and self.surface[0].isalpha()

    def has_reading(self, pattern: regex.Pattern[str]) -> bool:
        return any(pattern.search(reading) for reading in self.readings)


def encode_text(text: str) -> str:
    """Return normalized `text` as analyser input."""
    return TOKEN_PATTERN.sub(_encode_token, text)


def parse_analysis(stream: str) -> list[LexicalUnit]:
    """Return the units of the analyser's output, which must end with a punctuation unit."""
    return [_parse_unit(match) for match in ANALYSIS_PATTERN.finditer(stream)]


def encode_units(units: list[LexicalUnit]) -> str:
    """Return `units` as tagger input. A literal becomes a placeholder that holds its index.

    Unlike a superblank, a placeholder moves with its phrase when the transfer reorders words.
    """
    return "".join(f"{unit.blank}^{_encode_unit(unit, index)}$" for index, unit in enumerate(units))


def decode_text(stream: str, units: list[LexicalUnit]) -> str:
    """Return the generator's output for `units` as plain text, with its literals restored."""
    surfaces = {str(index): unit.surface for index, unit in enumerate(units)}
    text = MARKUP_PATTERN.sub("", stream)
    return PLACEHOLDER_PATTERN.sub(lambda match: surfaces.get(match[1], match[0]), text)


def _encode_token(token: regex.Match[str]) -> str:
    if ALTERNATIVES_PATTERN.fullmatch(token[0]):
        return token[0].replace("/", _create_superblank("/"))
    return _create_superblank(token[0]) if LITERAL_PATTERN.search(token[0]) else token[0]


def _create_superblank(text: str) -> str:
    return "[" + RESERVED_PATTERN.sub(r"\\\g<0>", text) + "]"


def _parse_unit(match: regex.Match[str]) -> LexicalUnit:
    if match["unit"] is None:
        surface = ESCAPE_PATTERN.sub(r"\1", match["literal"])
        tags = "<num>" if regex.search(r"\d", surface) else ""
        return LexicalUnit(match["blank"], surface, placeholder_tags=tags)
    surface, *readings = match["unit"].split("/")
    return LexicalUnit(match["blank"], surface, tuple(filter(None, readings)))


def _encode_unit(unit: LexicalUnit, index: int) -> str:
    if unit.placeholder_tags is None:
        return "/".join([unit.surface, *unit.readings])
    placeholder = f"{PLACEHOLDER_PREFIX}{index}x"
    reading = placeholder + unit.placeholder_tags if unit.placeholder_tags else f"*{placeholder}"
    return f"{placeholder}/{reading}"
