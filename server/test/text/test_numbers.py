import pytest

from tablemate.languages import LANGUAGES
from tablemate.text.numbers import has_number_mismatch

PRICE_AND_PHONE = "It costs 377.70 euros; call 0655 500 118."

EQUIVALENT_NUMBERS = {
    "separators": [
        (PRICE_AND_PHONE, "Cuesta 377,70 euros; llame al 0655 500 118.", "es-ES"),
        ("It is 1,234,567.5 in all.", "Es sind 1.234.567,5 insgesamt.", "de-DE"),
        ("It is 12,500 euros.", "Ça fait 12\u202f500 euros.", "fr-FR"),
        ("It is 1,234,567 rupees.", "यह 12,34,567 रुपये है।", "hi-IN"),
        ("It is 3.50.", "São 3,5.", "pt-BR"),
        ("We leave on 5/12/2030.", "Wir fahren am 12.05.2030.", "de-DE"),
    ],
    "scripts": [
        (PRICE_AND_PHONE, "السعر ٣٧٧٫٧٠ يورو؛ اتصل على ٠٦٥٥ ٥٠٠ ١١٨.", "ar-SA"),
        ("Room 214.", "ห้อง ๒๑๔", "th-TH"),
        ("Room 214.", "রুম ২১৪", "bn-BD"),
        ("Room 214.", "２１４号室です。", "ja-JP"),
    ],
    "grouping": [
        (PRICE_AND_PHONE, "Ça coûte 377 euros 70 ; appelez le 06 55 50 01 18.", "fr-FR"),
        ("Call 555-0123.", "Llame al 5550123.", "es-MX"),
        ("It was nineteen eighty-four.", "Fue en 1984.", "es-ES"),
        ("Add three point five liters.", "Añade 3,5 litros.", "es-ES"),
        ("I grew up in the 1980s.", "Ich bin in den 80ern aufgewachsen.", "de-DE"),
    ],
    "words": [
        ("I am 32.", "Tengo treinta y dos años.", "es-ES"),
        ("I am 16.", "Tengo dieciseis años.", "es-ES"),
        ("It is 2,345 euros.", "Es sind zweitausenddreihundertfünfundvierzig Euro.", "de-DE"),
        ("It is 397 euros.", "C'est trois cent quatre-vingt-dix-sept euros.", "fr-FR"),
        ("A hundred and five, please.", "105, por favor.", "es-ES"),
        ("A dozen eggs.", "12 huevos.", "es-ES"),
        ("It is the 3rd street.", "È la terza strada.", "it-IT"),
        ("With 5 friends.", "С пятью друзьями.", "ru-RU"),
        ("I stay for a week.", "1週間滞在します。", "ja-JP"),
        ("It takes half an hour.", "30分かかります。", "ja-JP"),
        ("On March 5.", "3月5日に。", "ja-JP"),
        ("3 tickets.", "표 세 장이요.", "ko-KR"),
        ("I need 5 tickets.", "আমার পাঁচটি টিকিট দরকার।", "bn-BD"),
    ],
    "scales": [
        ("It is 20,000 yen.", "2万円です。", "ja-JP"),
        ("It is 25,300 yen.", "2万5300円です。", "ja-JP"),
        ("It is 1.5 million yuan.", "一百五十万元。", "zh-CN"),
        ("It is 2,005 yuan.", "两千零五元。", "zh-CN"),
        ("It is 35,000 won.", "3만 5천 원입니다.", "ko-KR"),
        ("About 3 billion.", "Unos 3000 millones.", "es-ES"),
        ("It is 200,000 rupees.", "यह 2 लाख रुपये है।", "hi-IN"),
    ],
    "clock times": [
        ("At 3 pm.", "Um 15 Uhr.", "de-DE"),
        ("At 3:30 p.m.", "À 15h30.", "fr-FR"),
        ("At 3:30 pm.", "Alle 15.30.", "it-IT"),
        ("At eight pm.", "A las 20:00.", "es-ES"),
        ("At 19:30.", "午後7時半に。", "ja-JP"),
        ("At 3:30.", "Um halb vier.", "de-DE"),
        ("At half past three.", "Om half vier.", "nl-NL"),
        ("At 3:50.", "A las cuatro menos diez.", "es-ES"),
        ("At noon.", "Um 12 Uhr.", "de-DE"),
    ],
}

DIFFERENT_NUMBERS = {
    "digit": (PRICE_AND_PHONE, "Cuesta 377,10 euros; llame al 0655 500 118.", "es-ES"),
    "phone digit": (PRICE_AND_PHONE, "Cuesta 377,70 euros; llame al 0655 500 181.", "es-ES"),
    "leading zero": (PRICE_AND_PHONE, "Cuesta 377,70 euros; llame al 655 500 118.", "es-ES"),
    "dropped number": (PRICE_AND_PHONE, "Cuesta 377,70 euros; llame.", "es-ES"),
    "dropped number without spell-out rules": ("Room 214.", "রুম", "bn-BD"),
    "added number": ("It costs a lot.", "Cuesta 40 euros.", "es-ES"),
    "decimal separator": ("It is 1.5 km.", "Son 15 km.", "es-ES"),
    "another script": ("Room 214.", "غرفة ٢٤١", "ar-SA"),
    "small number": ("2 tickets.", "1 billete.", "es-ES"),
    "similar word": ("It is 60 euros.", "Son setenta euros.", "es-ES"),
    "part of a longer number": ("It is 200 euros.", "Son doscientos cincuenta euros.", "es-ES"),
    "words on both sides": ("Two tickets.", "Tres billetes.", "es-ES"),
    "myriad": ("It is 20,000 yen.", "20万円です。", "ja-JP"),
    "scale": ("About 3 billion.", "Unos 3 billones.", "es-ES"),
    "hour": ("At 3 pm.", "Um 16 Uhr.", "de-DE"),
    "minute": ("At 3:30 pm.", "Um 15:45 Uhr.", "de-DE"),
    "twelve apart outside a time": ("I have 3 bags.", "Tengo 15 maletas.", "es-ES"),
}


def check_from_english(original, translation, target_code):
    return has_number_mismatch(original, translation, LANGUAGES["en-US"], LANGUAGES[target_code])


@pytest.mark.parametrize(
    ("english", "other", "code"),
    [pytest.param(*case, id=kind) for kind, cases in EQUIVALENT_NUMBERS.items() for case in cases],
)
def test_equivalent_numbers_match_in_both_directions(english, other, code):
    assert not check_from_english(english, other, code)
    assert not has_number_mismatch(other, english, LANGUAGES[code], LANGUAGES["en-US"])


@pytest.mark.parametrize("case", DIFFERENT_NUMBERS.values(), ids=DIFFERENT_NUMBERS)
def test_different_numbers_are_a_mismatch(case):
    assert check_from_english(*case)


def test_an_article_is_not_a_number():
    assert not check_from_english("The one with a view.", "Una con vistas.", "es-ES")


@pytest.mark.parametrize("code", LANGUAGES)
def test_every_language_distinguishes_equal_from_changed_digits(code):
    assert not check_from_english("Gate 47.", "47", code)
    assert check_from_english("Gate 47.", "74", code)


@pytest.mark.parametrize(
    "text", ["9" * 2000, "1 " * 1000, "1,0" * 600, "万" * 2000, "9" * 99 + "h"]
)
def test_very_long_numbers_are_compared(text):
    assert check_from_english(text + " 77", "58", "ja-JP")
    assert has_number_mismatch(text + " 77", "58", LANGUAGES["ja-JP"], LANGUAGES["en-US"])
