"""Rewriting of prices and clock times into the words and order in which they are spoken."""

import regex
from babel.numbers import get_currency_name

from tablemate.languages import Language
from tablemate.text.number_words import load_lexicon

# espeak-ng omits these symbols in most languages.
_CURRENCY_CODES = {
    "€": "EUR",
    "£": "GBP",
    "¥": "JPY",
    "￥": "JPY",
    "₹": "INR",
    "₩": "KRW",
    "₽": "RUB",
    "₺": "TRY",
    "₴": "UAH",
    "₫": "VND",
    "₪": "ILS",
    "฿": "THB",
}
# Elsewhere it reads "$" as "dollar", which does not presume a country.
_LANGUAGES_WITHOUT_DOLLAR = frozenset({"az", "be", "cy", "eu", "ht", "kk", "ko", "mi", "uk", "uz"})
# People use these names, not CLDR's formal ones.
_SHORT_CURRENCY_NAMES = {
    "ja": {"$": "ドル", "¥": "円", "￥": "円", "€": "ユーロ", "£": "ポンド"},
    "yue": {"$": "蚊", "¥": "元", "￥": "元", "€": "歐元", "£": "英鎊"},
    "zh": {"$": "美元", "¥": "元", "￥": "元", "€": "欧元", "£": "英镑"},
}
_LANGUAGES_WITH_LEADING_CURRENCY = frozenset({"sw"})
_PRICE_PATTERN = regex.compile(
    r"(?<![a-zA-Z]|\d\s?)(?<symbol>\p{Sc})\s?"
    r"(?<amount>(?:\d++(?:[.,]\d++|\s\d{3}(?!\d))*+[千万萬亿億천만억]*+)++)(?![a-zA-Z])"
    r"(?<next_word> [\p{L}\p{M}]+)?"
)
_HOUR_WORDS = {"ja": "時", "yue": "點", "zh": "点"}
_CLOCK_TIME_PATTERN = regex.compile(r"(?<![\d:])([01]?\d|2[0-4]):([0-5]\d)(?![\d:])")


def rewrite_units(text: str, language: Language) -> str:
    """Return `text` with "€5" as "5 euros", and in Chinese and Japanese "7:45" as "7時45分"."""
    subtag = language.primary_subtag
    if subtag not in _LANGUAGES_WITH_LEADING_CURRENCY:
        text = _PRICE_PATTERN.sub(lambda price: _move_currency_symbol(price, subtag), text)
    text = regex.sub(r"\p{Sc}", lambda symbol: _read_currency_symbol(symbol[0], language), text)
    if hour_word := _HOUR_WORDS.get(subtag):
        text = _CLOCK_TIME_PATTERN.sub(lambda time: _read_clock_time(time, hour_word), text)
    return text


def _move_currency_symbol(price: regex.Match[str], language_subtag: str) -> str:
    """Put the symbol after the amount, which can end in a scale word: "$5 million"."""
    next_word = price["next_word"] or ""
    number_word = load_lexicon(language_subtag).words.get(next_word.strip().casefold())
    if number_word and number_word.is_scale:
        return f"{price['amount']}{next_word} {price['symbol']}"
    return f"{price['amount']}{price['symbol']}{next_word}"


def _read_currency_symbol(symbol: str, language: Language) -> str:
    if short_name := _SHORT_CURRENCY_NAMES.get(language.primary_subtag, {}).get(symbol):
        return short_name
    is_omitted_dollar = symbol == "$" and language.primary_subtag in _LANGUAGES_WITHOUT_DOLLAR
    code = "USD" if is_omitted_dollar else _CURRENCY_CODES.get(symbol)
    if code is None:
        return symbol
    # The count selects the plural form that most prices take.
    return f" {get_currency_name(code, count=100, locale=language.locale_identifier)} "


def _read_clock_time(time: regex.Match[str], hour_word: str) -> str:
    hour, minute = int(time[1]), int(time[2])
    return f"{hour}{hour_word}{minute}分" if minute else f"{hour}{hour_word}"
