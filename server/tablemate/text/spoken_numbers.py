"""Rewriting of numbers so that espeak-ng and the romanizers read them with the right value."""

from functools import cache

import regex
from babel.numbers import get_group_symbol

from tablemate.languages import Language
from tablemate.text.normalization import convert_to_ascii_digits
from tablemate.text.number_words import load_spelling_rules
from tablemate.text.spoken_units import rewrite_units

# espeak-ng misreads amounts in these languages, from the given value up: 20000 as two million in
# Cantonese, 1000000 as one thousand in Russian. They are spelled out with the CLDR rules.
_MIN_SPELLED_VALUES = {
    **dict.fromkeys(["ne", "sw", "uk", "vi", "yue", "zh"], 0),
    **dict.fromkeys(["be", "cs", "lt", "mk", "ru", "sl"], 1_000_000),
    "sv": 1_000_000_000,
}
# espeak-ng omits or misnames the decimal separator in these languages.
_DECIMAL_SEPARATOR_WORDS = {
    "af": "komma",
    "be": "коска",
    "ht": "vigil",
    "ka": "მძიმე",
    "kk": "бүтін",
    "ko": "점",
    "mi": "ira",
    "ne": "दशमलव",
    "sw": "nukta",
    "uk": "кома",
    "uz": "butun",
    "vi": "phẩy",
    "yue": "點",
    "zh": "点",
}
_CHINESE_SUBTAGS = frozenset({"yue", "zh"})
# Before these characters, 2 is a quantity, which has a word of its own.
_CHINESE_MEASURE_WORDS = "个個位人张張杯瓶碗份件只隻次间間天晚点點小分块塊蚊元美欧歐英万萬千"
# More digits without a group separator are a telephone or reference number.
_MAX_UNGROUPED_AMOUNT_DIGITS = 9
_MAX_AMOUNT_DIGITS = 12
_NO_BREAK_SPACES = "\u00a0\u202f\u2009"


def rewrite_numbers(text: str, language: Language) -> str:
    """Return `text` with its numbers in a form that is read correctly in `language`."""
    text = rewrite_units(convert_to_ascii_digits(text), language)
    if language.primary_subtag in _CHINESE_SUBTAGS:
        text = _rewrite_chinese_units(text, language)
    return _compile_number_pattern(language).sub(lambda match: _read_number(match, language), text)


@cache
def _compile_number_pattern(language: Language) -> regex.Pattern[str]:
    group_symbol = get_group_symbol(language.locale_identifier)
    separator = f"[{' ' if group_symbol.isspace() else group_symbol}{_NO_BREAK_SPACES}]"
    integer_forms = [
        rf"(?<!\d{separator})[1-9]\d{{0,2}}(?:{separator}\d{{3}})+(?! \d)",
        r"(?<!\d )[1-9]\d{0,2}(?: \d{3})* 000",
        # A repeated separator is no decimal point in any language. India writes 3,50,000.
        r"[1-9]\d{0,2}(?:(?:\.\d{3}){2,}|(?:,\d{2,3})+,\d{3})",
        r"\d+",
    ]
    return regex.compile(
        rf"(?<integer>{'|'.join(integer_forms)})(?!\d)(?:(?<point>[.,])(?<fraction>\d+))?"
    )


def _read_number(match: regex.Match[str], language: Language) -> str:
    subtag = language.primary_subtag
    reading = _read_integer(match["integer"], subtag)
    if fraction := match["fraction"]:
        if separator_word := _DECIMAL_SEPARATOR_WORDS.get(subtag):
            reading += f" {separator_word} {_read_digits(fraction, subtag)}"
        else:
            reading += match["point"] + fraction
    if subtag in _CHINESE_SUBTAGS:
        return reading.replace(" ", "")
    # A spelled number must not merge with an adjacent word, such as the unit in "5km".
    return reading if reading[0].isdigit() else f" {reading} "


def _read_integer(integer: str, subtag: str) -> str:
    digits = regex.sub(r"\D", "", integer)
    if subtag not in _MIN_SPELLED_VALUES:
        return digits
    is_grouped_or_round = digits != integer or digits.endswith("0000")
    max_digit_count = _MAX_AMOUNT_DIGITS if is_grouped_or_round else _MAX_UNGROUPED_AMOUNT_DIGITS
    if len(digits) > max_digit_count or regex.match(r"0\d", digits):
        return _read_digits(digits, subtag)
    if int(digits) < _MIN_SPELLED_VALUES[subtag]:
        return digits
    words = load_spelling_rules(subtag).format_number(int(digits)).text
    # The Belarusian rules have a Latin "i" in their word for one.
    return words.replace("i", "і") if subtag == "be" else words


def _read_digits(digits: str, subtag: str) -> str:
    return " ".join(_read_integer(digit, subtag) for digit in digits)


def _rewrite_chinese_units(text: str, language: Language) -> str:
    """Apply the readings that depend on a unit: percentages, quantities and years."""
    subtag = language.primary_subtag
    amount = r"(\d++(?:[.,]\d++)*+[万萬亿億]?)"
    text = regex.sub(rf"(?<![\d.,]){amount} ?[%％]", r"百分之\1", text)
    text = regex.sub(
        rf"(?<![\d.,第])2(?=[{_CHINESE_MEASURE_WORDS}])", "两" if subtag == "zh" else "兩", text
    )
    return regex.sub(
        r"(?<![\d.,])(?:1\d|20)\d\d(?=年)",
        lambda match: _read_digits(match[0], subtag).replace(" ", ""),
        text,
    )
