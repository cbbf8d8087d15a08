import pytest

from tablemate.languages import LANGUAGES
from tablemate.text.japanese import MAX_SEGMENT_LENGTH, split_segments
from tablemate.text.pronunciation import get_pronunciation

JAPANESE = LANGUAGES["ja-JP"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("駅は3番出口の近くです", "eki wa sanban deguchi no chikaku desu"),
        ("今何時ですか？", "ima nanji desu ka?"),
        ("私は東京へ行きます。", "watashi wa Tōkyō e ikimasu."),
        ("コーヒーを一杯ください。", "kōhī o ippai kudasai."),
        ("先生、抹茶はおいしいです。", "sensei, matcha wa oishii desu."),
        ("ちょっと待って！", "chotto matte!"),
        ("今夜パーティーで会いましょう", "kon'ya pātī de aimashō"),
        ("20,000円です", "niman en desu"),
        ("¥20,000です", "niman en desu"),
        ("€5です", "go yūro desu"),
        ("9:00です", "kuji desu"),
        ("「Rose Baker」です", "“Rose Baker” desu"),
        ("ｺｰﾋｰ\x00😀", "kōhī"),
    ],
)
def test_japanese_is_hepburn_as_spoken(text, expected):
    assert get_pronunciation(text, JAPANESE) == expected


def test_longest_japanese_text_is_romanized_whole():
    assert get_pronunciation("駅です。" * 500, JAPANESE) == " ".join(["eki desu."] * 500)


@pytest.mark.parametrize("text", ["あ" * 200, "駅は近くです、" * 30, "はい。いいえ！？" * 20])
def test_segments_are_bounded_and_lose_no_text(text):
    segments = list(split_segments(text))

    assert "".join(segments) == text.replace("！？", "!?")
    assert max(map(len, segments)) <= MAX_SEGMENT_LENGTH


@pytest.mark.parametrize(
    ("code", "text", "expected"),
    [
        ("zh-CN", "请问，银行在哪里？", "qǐng wèn, yín háng zài nǎ lǐ?"),
        ("zh-CN", "我要2杯，WiFi呢？", "wǒ yào liǎng bēi, WiFi ne?"),
        ("yue-HK", "唔該，$20000？OK", "m4 goi1, ji6 maan6 man1? OK"),
        ("ru-RU", "Счёт, пожалуйста. Café №5", "Schyot, pozhaluysta. Café №5"),
        ("uk-UA", "Григорій, де Київ?", "Hryhoriy, de Kyyiv?"),
        ("bg-BG", "Къде е пощата?", "Kăde e poshtata?"),
        ("sr-RS", "Хвала, Јоване", "Hvala, Yovane"),
        ("ka-GE", "გამარჯობა", "gamarjoba"),
    ],
)
def test_other_scripts_are_romanized_by_the_rules_of_their_language(code, text, expected):
    assert get_pronunciation(text, LANGUAGES[code]) == expected


@pytest.mark.parametrize(
    ("code", "text"),
    [
        ("ar-SA", "مرحبا"),
        ("he-IL", "שלום"),
        ("ko-KR", "감사합니다"),
        ("el-GR", "ευχαριστώ"),
        ("th-TH", "สวัสดี"),
        ("en-US", "Go to 東京"),
    ],
)
def test_language_without_a_reliable_romanizer_has_no_pronunciation(code, text):
    assert get_pronunciation(text, LANGUAGES[code]) is None


@pytest.mark.parametrize(("code", "text"), [("sr-RS", "Hvala"), ("ja-JP", "OK。"), ("zh-CN", "")])
def test_text_in_latin_letters_has_no_pronunciation(code, text):
    assert get_pronunciation(text, LANGUAGES[code]) is None
