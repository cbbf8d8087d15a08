"""The line in Latin letters under a translation, for the languages where it can be right."""

from collections.abc import Callable
from functools import partial

import regex
from anyascii import anyascii

from tablemate.languages import Language
from tablemate.text.hepburn import romanize_japanese
from tablemate.text.normalization import convert_to_plain_text
from tablemate.text.spoken_numbers import rewrite_numbers

_SOUTH_SLAVIC_LETTERS = {"ј": "y", "љ": "ly", "њ": "ny", "х": "h", "џ": "j"}
# anyascii has one spelling for each letter. These letters sound otherwise in the given language.
_LETTER_OVERRIDES: dict[str, dict[str, str]] = {
    "be": {"г": "h", "е": "ye", "ё": "yo", "ў": "w"},
    "bg": {"х": "h", "щ": "sht", "ъ": "ă", "ь": "y"},
    "ka": {},
    "kk": {"ә": "ä", "ё": "yo", "ө": "ö", "ү": "ü"},
    "mk": _SOUTH_SLAVIC_LETTERS | {"ѓ": "gy", "ќ": "ky"},
    "mn": {"ё": "yo", "ж": "j", "й": "i", "ө": "ö", "ү": "ü"},
    "ru": {"ё": "yo"},
    "sr": _SOUTH_SLAVIC_LETTERS | {"ђ": "j", "ћ": "ch"},
    "tg": {"ё": "yo"},
    "uk": {"г": "h", "є": "ye", "и": "y", "ї": "yi"},
}
_ALPHABET_PATTERN = regex.compile(r"[\p{Cyrillic}\p{Georgian}]")
_SCRIPT_PATTERN = regex.compile(r"[\p{Cyrillic}\p{Georgian}\p{Han}\p{Hiragana}\p{Katakana}]")
_LATIN_PUNCTUATION = str.maketrans("、。，．！？：；（）「」『』《》・−〜", ",.,.!?:;()“”“”“” -~")


def get_pronunciation(text: str, language: Language) -> str | None:
    """Return `text` in Latin letters, or None if it needs none or `language` has no romanizer."""
    romanize = _ROMANIZERS.get(language.primary_subtag)
    if romanize is None or not _SCRIPT_PATTERN.search(text):
        return None
    return romanize(convert_to_plain_text(text), language) or None


def warm_up_pronunciation(language: Language) -> None:
    """Load the dictionary for `language`, which takes up to a second on first use."""
    get_pronunciation("何1", language)


def _romanize_japanese(text: str, _language: Language) -> str:
    return _format_punctuation(romanize_japanese(text))


def _romanize_mandarin(text: str, language: Language) -> str:
    # Each dictionary takes tens of megabytes, so it is imported on first use.
    from pypinyin import Style, lazy_pinyin

    syllables = lazy_pinyin(rewrite_numbers(text, language), style=Style.TONE)
    return _format_punctuation(" ".join(syllables))


def _romanize_cantonese(text: str, language: Language) -> str:
    from ToJyutping import get_jyutping_list

    readings = get_jyutping_list(rewrite_numbers(text, language))
    return _format_punctuation(
        "".join(f" {syllable} " if syllable else character for character, syllable in readings)
    )


def _transliterate_text(overrides: dict[str, str], text: str, _language: Language) -> str:
    def transliterate_letter(match: regex.Match[str]) -> str:
        letter = match[0].lower()
        spelling = overrides.get(letter) or anyascii(letter)
        return spelling.capitalize() if match[0].isupper() else spelling

    return _ALPHABET_PATTERN.sub(transliterate_letter, text)


def _format_punctuation(text: str) -> str:
    """Convert the punctuation between space-separated words to Latin marks and spacing."""
    text = regex.sub("[、。，！？：；]", r"\g<0> ", text)
    text = " ".join(text.translate(_LATIN_PUNCTUATION).split())
    return regex.sub(r" (?=[,.!?:;)”…-])|(?<=[(“-]) ", "", text)


_ROMANIZERS: dict[str, Callable[[str, Language], str]] = {
    "ja": _romanize_japanese,
    "yue": _romanize_cantonese,
    "zh": _romanize_mandarin,
} | {subtag: partial(_transliterate_text, letters) for subtag, letters in _LETTER_OVERRIDES.items()}
