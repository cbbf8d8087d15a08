"""What the Whisper family of models needs to know about each language."""

from tablemate.languages import Language

# The decoder's context has 448 positions, and its prompt takes a few.
MAX_TOKEN_COUNT = 440

# Upper bounds for fast speech. The vocabulary spells some scripts byte by byte. With the default
# rate, a segment also stays below the 29.5 s past which sherpa-onnx drops audio.
DEFAULT_TOKENS_PER_SECOND = 20
_TOKENS_PER_SECOND = {
    **dict.fromkeys(["hi", "hy", "mr", "ne", "ta", "th"], 32),
    **dict.fromkeys(["am", "bn", "gu", "ka", "km", "kn", "lo", "ml", "my", "pa", "si", "te"], 60),
}

# Published error rates are high or missing. Cantonese is recognized as Mandarin.
_EXPERIMENTAL_SUBTAGS = frozenset(
    "am ha ht jv ka km lo mg ml mn my ps sd si so su tg uz yo yue".split()  # noqa: SIM905
)


def get_language_code(language: Language) -> str:
    """Return a code that every multilingual Whisper model has. Only large-v3 added "yue"."""
    return "zh" if language.whisper_code == "yue" else language.whisper_code


def get_max_tokens_per_second(language: Language) -> int:
    return _TOKENS_PER_SECOND.get(language.whisper_code, DEFAULT_TOKENS_PER_SECOND)


def get_max_segment_seconds(language: Language) -> float:
    """Return the duration whose text is certain to fit the decoder's context."""
    return MAX_TOKEN_COUNT / get_max_tokens_per_second(language)


def is_experimental(language: Language) -> bool:
    return language.primary_subtag in _EXPERIMENTAL_SUBTAGS
