"""Converts between plain text and Apertium's stream format.

Every stage copies a superblank, `[...]`, unchanged. The user's symbols travel in superblanks, so
a symbol outside one is the engine's own markup.
"""

import regex

RESERVED_CHARACTERS = r"\\\[\]^$@/<>{}"
SYMBOLS = rf"{RESERVED_CHARACTERS}*#~|+_"
RESERVED_PATTERN = regex.compile(f"[{RESERVED_CHARACTERS}]")
TOKEN_PATTERN = regex.compile(r"""[^\s("«“¿¡](?:\S*[^\s.,;:!?)"»”])?""")
ALTERNATIVES_PATTERN = regex.compile(r"\p{L}+(/\p{L}+)+")
# Tokens that are copied whole: those with a symbol, web addresses, and codes such as AB12 or 3:30.
LITERAL_PATTERN = regex.compile(rf"[{SYMBOLS}]|^www\.|^--\w|\d[:\p{{Lu}}]|[-\p{{L}}]\d")
SUPERBLANK = r"\[(?:\\.|[^\\\]])*\]"
OUTPUT_PATTERN = regex.compile(
    rf"(?P<superblank>{SUPERBLANK})"
    r"|\\?<[^<>\s]*>"  # A tag of a word that could not be generated.
    r"|\\?/[\w'-]*"  # A second surface form of the same word.
    rf"|[{SYMBOLS}]"
)
ESCAPE_PATTERN = regex.compile(r"\\(.)")


def encode_text(text: str) -> str:
    """Return normalized `text` as analyser input."""
    return TOKEN_PATTERN.sub(_encode_token, text.replace("’", "'"))


def decode_text(stream: str) -> str:
    """Return generator output as plain text, without the engine's markup."""
    return OUTPUT_PATTERN.sub(_decode_markup, stream)


def _encode_token(token: regex.Match[str]) -> str:
    if ALTERNATIVES_PATTERN.fullmatch(token[0]):
        return token[0].replace("/", _create_superblank("/"))
    return _create_superblank(token[0]) if LITERAL_PATTERN.search(token[0]) else token[0]


def _create_superblank(text: str) -> str:
    return "[" + RESERVED_PATTERN.sub(r"\\\g<0>", text) + "]"


def _decode_markup(match: regex.Match[str]) -> str:
    return ESCAPE_PATTERN.sub(r"\1", match[0][1:-1]) if match["superblank"] else ""
