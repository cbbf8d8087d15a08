"""Runs the trained model on human speech."""

import re
from concurrent.futures import ThreadPoolExecutor

import pytest

from tablemate.audio.decoding import decode_recording
from tablemate.audio.speech_detection import detect_speech
from tablemate.audio.waveform import RECORDING_SAMPLE_RATE, Waveform
from tablemate.deadline import Deadline
from tablemate.engines.transcription.moonshine import MoonshineRecognizer
from tablemate.engines.transcription.segmenting import SegmentingTranscriber
from tablemate.languages import ENGLISH, LANGUAGES
from test.recordings import (
    BECKETT_SPEECH,
    DICKENS_SPEECH,
    create_noise,
    create_silence,
    encode_aac,
    encode_wav,
    encode_webm,
    join_waveforms,
    load_speech,
    scale_to_peak,
    slice_waveform,
)

BECKETT_WORDS = "ever tried ever failed no matter try again fail again fail better"


@pytest.fixture(scope="module")
def transcriber():
    return SegmentingTranscriber(MoonshineRecognizer())


@pytest.fixture
def transcribe(transcriber):
    return lambda recording: transcriber.transcribe(recording, ENGLISH, Deadline.from_timeout(120))


def get_words(text):
    return " ".join(re.findall(r"[\w']+", text.lower()))


def load_first_sentence():
    return slice_waveform(load_speech(DICKENS_SPEECH), 1, 2.95)


def remove_pauses(recording):
    speech = detect_speech(recording)
    return Waveform(speech.frames[speech.probabilities > 0.5].ravel(), RECORDING_SAMPLE_RATE)


def test_only_english_is_offered(transcriber):
    languages = [each for each in LANGUAGES.values() if transcriber.can_transcribe(each)]

    assert languages == [ENGLISH]


@pytest.mark.parametrize("encode", [encode_aac, encode_webm, encode_wav])
def test_speech_from_every_recorder_is_transcribed(transcribe, encode):
    recording = decode_recording(encode(load_speech(BECKETT_SPEECH)))

    assert get_words(transcribe(recording)) == BECKETT_WORDS


@pytest.mark.parametrize("recording", [create_silence(3), create_noise(3)], ids=["zeros", "noise"])
def test_noise_is_silence(transcribe, recording):
    assert transcribe(recording) == ""


def test_two_words_in_under_a_second_are_transcribed(transcribe):
    recording = slice_waveform(load_speech(BECKETT_SPEECH), 4.85, 5.65)

    assert get_words(transcribe(recording)) == "try again"


def test_speech_that_peaks_at_minus_60_dbfs_is_transcribed(transcribe):
    recording = decode_recording(encode_aac(scale_to_peak(load_speech(BECKETT_SPEECH), 0.001)))

    assert get_words(transcribe(recording)) == BECKETT_WORDS


def test_a_sentence_before_long_room_noise_is_transcribed_once(transcribe):
    recording = join_waveforms(load_first_sentence(), create_noise(25, peak=0.03))

    assert get_words(transcribe(recording)) == "it was the best of times"


def test_a_pause_inside_a_sentence_gives_one_sentence(transcribe):
    sentence = load_first_sentence()
    recording = join_waveforms(
        slice_waveform(sentence, 0, 0.7), create_silence(2), slice_waveform(sentence, 0.7, 2)
    )

    assert transcribe(recording).rstrip(".,") == "It was the best of times"


@pytest.mark.parametrize("has_pauses", [True, False])
def test_a_58_second_turn_keeps_its_first_middle_and_last_sentences(transcribe, has_pauses):
    first, last = load_speech(DICKENS_SPEECH), load_speech(BECKETT_SPEECH)
    if not has_pauses:
        first, last = remove_pauses(first), remove_pauses(last)
    filler_seconds = 58 - first.duration_seconds - last.duration_seconds
    filler = slice_waveform(first, 3, 3 + filler_seconds)

    words = get_words(transcribe(join_waveforms(first, filler, last)))

    assert words.startswith("it was the best of times")
    assert "we had everything before us" in words
    assert "superlative degree" in words
    assert words.endswith("fail better")


def test_concurrent_turns_do_not_affect_each_other(transcribe):
    recordings = [load_speech(BECKETT_SPEECH), load_first_sentence(), create_noise(3)] * 3

    with ThreadPoolExecutor(len(recordings)) as executor:
        words = [get_words(text) for text in executor.map(transcribe, recordings)]

    assert words == [BECKETT_WORDS, "it was the best of times", ""] * 3
