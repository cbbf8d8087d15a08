import pytest

from tablemate.engines.transcription.transcripts import (
    clean_transcript,
    collapse_loops,
    join_transcripts,
)
from tablemate.languages import LANGUAGES


@pytest.mark.parametrize("text", ["", " ... ", "[BLANK_AUDIO]", " (música) ", "♪♪", "*coughs*"])
def test_a_description_of_a_sound_is_not_speech(text):
    assert clean_transcript(text) == ""


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" [Music] Two  tickets,\tplease. ", "Two tickets, please."),
        ("Call (555) 0100.", "Call (555) 0100."),
        ("In short,, yes..", "In short, yes."),
        ("Well... 42", "Well... 42"),
    ],
)
def test_cleaning_keeps_the_spoken_words(text, expected):
    assert clean_transcript(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Where is the train station? " * 3, "Where is the train station?"),
        ("Hello. " + "I am glad. " * 9 + "I am", "Hello. I am glad."),
        ("It is " + "very " * 30 + "far.", "It is very far."),
        ("谢谢。" * 20, "谢谢。"),
    ],
)
def test_a_decoder_loop_is_reduced_to_one_occurrence(text, expected):
    assert collapse_loops(text.strip()) == expected


@pytest.mark.parametrize(
    "text",
    [
        "No, no, no!",
        "Go away! Go away! Go away!",
        "I want to speak to your manager, please. I want to speak to your manager, please.",
        "はい、はい、はい、はい。",
        "It costs 1000000000000 dong.",
        "zero, zero, zero, zero, zero, zero, one",
    ],
)
def test_a_repetition_that_people_say_is_kept(text):
    assert collapse_loops(text) == text


@pytest.mark.parametrize(
    ("code", "transcripts", "expected"),
    [
        ("en-US", ["One.", "", "Two."], "One. Two."),
        ("ja-JP", ["東京駅です。", "電車で行きます。"], "東京駅です。電車で行きます。"),
        ("zh-CN", ["請問去火車站怎么走"], "请问去火车站怎么走"),
        ("yue-HK", ["請問火车站点去"], "請問火車站點去"),
    ],
)
def test_segments_are_joined_in_the_script_of_their_language(code, transcripts, expected):
    assert join_transcripts(transcripts, LANGUAGES[code]) == expected
