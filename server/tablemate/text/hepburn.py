"""Japanese in modified Hepburn romanization, as it is spoken."""

import unicodedata
from typing import TYPE_CHECKING

import regex
from anyascii import anyascii

from tablemate.text.japanese import analyze_segment, split_segments

if TYPE_CHECKING:
    from pyopenjtalk.types import NJDFeature as Morpheme

_COMBINING_MACRON = "\u0304"
_UNVOICED_MARK = "’"
_MORA_PATTERN = regex.compile("([ァ-ヺ](?<![ッン]))([ァィゥェォャュョ]?)")
_SEMIVOWELS = {"u": "w", "i": "y", "ku": "kw", "gu": "gw"}
_POWERS_OF_TEN = frozenset("十百千万億兆")
_COPULAS = frozenset({"特殊・ダ", "特殊・デス"})
_VERB_ENDINGS = frozenset({"て", "で", "ば", "たり", "だり", "ちゃ", "じゃ", "ながら"})
_INFLECTED_PARTS_OF_SPEECH = frozenset({"動詞", "形容詞", "助動詞"})


def romanize_japanese(text: str) -> str:
    """Return `text` in Latin letters. Spaces separate words; punctuation is left as written."""
    words: list[list[Morpheme]] = []
    for segment in split_segments(text):
        for morpheme in analyze_segment(segment):
            if words and _continues_word(words[-1][-1], morpheme):
                words[-1].append(morpheme)
            else:
                words.append([morpheme])
    return " ".join(map(_romanize_word, words))


def _continues_word(previous: "Morpheme", morpheme: "Morpheme") -> bool:
    if _is_verbatim(previous) or _is_verbatim(morpheme):
        return False
    if previous["pos"] == "接頭詞" or previous["pron"].endswith("ッ"):
        return True
    if morpheme["pron"].startswith("ー"):
        return True
    if morpheme["pos_group1"] == "接尾":
        is_word = morpheme["pos_group2"] in {"人名", "助動詞語幹"}
        return not is_word and morpheme["string"] not in {"円", "．"}
    if previous["pos_group1"] == "数":
        return morpheme["string"] in _POWERS_OF_TEN
    is_ending = (morpheme["pos"] == "助動詞" and morpheme["ctype"] not in _COPULAS) or (
        morpheme["pos"] == "助詞" and morpheme["string"] in _VERB_ENDINGS
    )
    return is_ending and previous["pos"] in _INFLECTED_PARTS_OF_SPEECH


def _is_verbatim(morpheme: "Morpheme") -> bool:
    """Return whether `morpheme` is punctuation, a symbol or a word in Latin letters."""
    has_reading = regex.match("[ァ-ヺー]", morpheme["pron"])
    return not has_reading or bool(regex.match(r"\p{Latin}", morpheme["string"]))


def _romanize_word(morphemes: "list[Morpheme]") -> str:
    if _is_verbatim(morphemes[0]):
        return unicodedata.normalize("NFKC", morphemes[0]["string"])
    word = _romanize_katakana("".join(map(_get_katakana, morphemes)))
    return word.capitalize() if morphemes[0]["pos_group1"] == "固有名詞" else word


def _get_katakana(morpheme: "Morpheme") -> str:
    """Return the spoken form, but with the イ that Hepburn writes in "sensei" and "oishii"."""
    spoken, written = morpheme["pron"].replace(_UNVOICED_MARK, ""), morpheme["read"]
    if len(spoken) != len(written):
        return spoken
    return "".join(
        "イ" if written_kana == "イ" and spoken_kana == "ー" else spoken_kana
        for spoken_kana, written_kana in zip(spoken, written, strict=True)
    )


def _romanize_katakana(katakana: str) -> str:
    word = _MORA_PATTERN.sub(lambda match: _romanize_mora(match[1], match[2]), katakana)
    word = regex.sub("ン(?=[aeiouy])", "n'", word).replace("ン", "n")
    word = regex.sub("ッ(?=([^aeiouッー]))", r"\1", word.replace("ッch", "tch")).replace("ッ", "")
    word = regex.sub("(?<=[aeiou])ー", _COMBINING_MACRON, word).replace("ー", "")
    return unicodedata.normalize("NFC", word)


def _romanize_mora(kana: str, small_kana: str) -> str:
    syllable, ending = anyascii(kana), anyascii(small_kana)
    if not ending or syllable.endswith(ending):
        return syllable + ending
    consonant = _SEMIVOWELS.get(syllable, syllable[:-1])
    return consonant + (ending[-1] if consonant in {"sh", "ch", "j", "y"} else ending)
