import pytest

from tablemate.languages import LANGUAGES
from tablemate.text.spoken_numbers import rewrite_numbers


def rewrite(text, code):
    return " ".join(rewrite_numbers(text, LANGUAGES[code]).split())


@pytest.mark.parametrize(
    ("code", "text", "expected"),
    [
        ("yue-HK", "20000", "二萬"),
        ("zh-CN", "20,000", "二万"),
        ("zh-CN", "２００００", "二万"),
        ("zh-CN", "3000000000", "三十亿"),
        ("ne-NP", "२००००", "बिस हजार"),
        ("ru-RU", "1 000 000", "один миллион"),
        ("cs-CZ", "15000000", "patnáct miliónů"),
        ("sw-KE", "2000000", "milioni mbili"),
    ],
)
def test_amounts_that_espeak_misreads_are_spelled_out(code, text, expected):
    assert rewrite(text, code) == expected


@pytest.mark.parametrize(
    ("code", "text", "expected"),
    [
        ("es-MX", "1,500", "1500"),
        ("es-ES", "1.500,75", "1500,75"),
        ("es-ES", "20 000", "20000"),
        ("es-ES", "1,500,000", "1500000"),
        ("fr-FR", "21\u202f500", "21500"),
        ("ru-RU", "21 500", "21500"),
        ("hi-IN", "3,50,000", "350000"),
    ],
)
def test_group_separators_are_removed(code, text, expected):
    assert rewrite(text, code) == expected


@pytest.mark.parametrize(
    ("code", "text"),
    [
        ("en-US", "It costs 377.70, or 1, 2 or 3 at 10:30."),
        ("de-DE", "1,500 kg am 3.10.2025"),
        ("fr-FR", "0655 500 118"),
        ("fr-FR", "555 123 4567"),
    ],
)
def test_decimals_dates_and_telephone_numbers_are_unchanged(code, text):
    assert rewrite(text, code) == text


@pytest.mark.parametrize(
    ("code", "text", "expected"),
    [
        ("ko-KR", "3.05", "3 점 0 5"),
        ("yue-HK", "377.70", "三百七十七點七零"),
        ("uk-UA", "2,5", "два кома пʼять"),
    ],
)
def test_decimal_separator_is_named_where_espeak_omits_it(code, text, expected):
    assert rewrite(text, code) == expected


@pytest.mark.parametrize(
    ("code", "text", "expected"),
    [
        ("ru-RU", "20 €", "20 евро"),
        ("zh-CN", "€1,500", "一千五百欧元"),
        ("ko-KR", "$", "미국 달러"),
        ("es-ES", "Son €12,50 hoy", "Son 12,50 euros hoy"),
        ("es-ES", "€5 millones", "5 millones euros"),
        ("es-ES", "20 € 50", "20 euros 50"),
        ("es-MX", "$1,250.99.", "1250.99$."),
        ("pt-BR", "R$ 12", "R$ 12"),
        ("zh-CN", "¥2万5千", "两万五千元"),
    ],
)
def test_currency_is_named_after_its_amount(code, text, expected):
    assert rewrite(text, code) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("50%", "百分之五十"),
        ("1998年", "一九九八年"),
        ("2个", "两个"),
        ("2:30", "两点三十分"),
        ("第2个", "第二个"),
        ("13912345678", "一三九一二三四五六七八"),
    ],
)
def test_mandarin_reading_depends_on_what_the_number_counts(text, expected):
    assert rewrite(text, "zh-CN") == expected


def test_number_too_long_for_an_amount_is_read_by_digit():
    assert rewrite("9" * 2_000, "yue-HK") == "九" * 2_000
