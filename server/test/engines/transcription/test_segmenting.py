import threading

import pytest

from tablemate.audio.speech_detection import detect_speech
from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.engines.transcription.segmenting import SegmentingTranscriber
from tablemate.languages import ENGLISH
from test.recordings import BECKETT_SPEECH, DICKENS_SPEECH, create_noise, load_speech

LOOP = "Where is the station? " * 10


class StubRecognizer:
    name = "Stub"

    def __init__(self, get_text, max_concurrency=1):
        self.max_concurrency = max_concurrency
        self.segments = []
        self.warm_up_count = 0
        self._get_text = get_text

    def can_recognize(self, language):
        return True

    def get_max_segment_seconds(self, language):
        return 10

    def warm_up(self, language):
        self.warm_up_count += 1

    def recognize(self, segment, language, deadline):
        self.segments.append(segment)
        return self._get_text(segment)


def create_scripted_recognizer(*texts):
    remaining_texts = iter(texts)
    return StubRecognizer(lambda segment: next(remaining_texts))


def transcribe(recognizer, recording, timeout_seconds=120):
    deadline = Deadline.from_timeout(timeout_seconds)
    return SegmentingTranscriber(recognizer).transcribe(recording, ENGLISH, deadline)


def test_noise_never_reaches_the_recognizer():
    recognizer = create_scripted_recognizer("Thank you for watching.")

    assert transcribe(recognizer, create_noise(3)) == ""
    assert recognizer.segments == []


def test_a_short_turn_is_recognized_whole():
    assert transcribe(create_scripted_recognizer(" Hello. "), load_speech()) == "Hello."


def test_segments_run_in_parallel_and_are_joined_in_order():
    recording = load_speech(DICKENS_SPEECH)
    segments = detect_speech(recording).split_into_segments(10)
    barrier = threading.Barrier(len(segments), timeout=60)

    def get_sample_count(segment):
        barrier.wait()
        return str(len(segment.samples))

    text = transcribe(StubRecognizer(get_sample_count, len(segments)), recording)

    assert text.split() == [str(len(segment.waveform.samples)) for segment in segments]


@pytest.mark.parametrize("faulty_text", [LOOP, ""], ids=["loop", "no text"])
def test_a_segment_with_a_faulty_result_is_recognized_again_in_two_parts(faulty_text):
    recognizer = create_scripted_recognizer(faulty_text, "Where is the station?", "Is it far?")

    assert transcribe(recognizer, load_speech(BECKETT_SPEECH)) == "Where is the station? Is it far?"


def test_a_loop_that_recurs_is_collapsed():
    recognizer = create_scripted_recognizer(LOOP, LOOP, "Is it far?")

    assert transcribe(recognizer, load_speech(BECKETT_SPEECH)) == "Where is the station? Is it far?"


def test_a_suspected_loop_is_recognized_again_and_never_collapsed():
    repetition = "I am so sorry, I am so sorry, I am so sorry,"
    recognizer = create_scripted_recognizer(repetition, repetition, "it broke.")

    assert transcribe(recognizer, load_speech()) == f"{repetition} it broke."


def test_a_real_repetition_is_kept():
    assert transcribe(create_scripted_recognizer("No, no, no!"), load_speech()) == "No, no, no!"


def test_one_failed_segment_fails_the_turn_instead_of_dropping_its_words():
    def fail_after_first_segment(segment):
        if len(recognizer.segments) > 1:
            raise EngineError("The model failed")
        return "It was the best of times."

    recognizer = StubRecognizer(fail_after_first_segment)

    with pytest.raises(EngineError, match="The model failed"):
        transcribe(recognizer, load_speech(DICKENS_SPEECH))


def test_a_recognizer_that_hangs_fails_at_the_deadline():
    release = threading.Event()
    recognizer = StubRecognizer(lambda segment: release.wait() and "Too late.")

    try:
        with pytest.raises(EngineError, match="deadline"):
            transcribe(recognizer, load_speech(), timeout_seconds=0.5)
    finally:
        release.set()


def test_no_segment_starts_after_the_deadline():
    recognizer = create_scripted_recognizer("Too late.")

    with pytest.raises(EngineError, match="deadline"):
        transcribe(recognizer, load_speech(), timeout_seconds=0)

    assert recognizer.segments == []


def test_only_the_preferred_recognizer_is_warmed_up():
    preferred, fallback = create_scripted_recognizer(), create_scripted_recognizer()

    SegmentingTranscriber(preferred).warm_up(ENGLISH)
    SegmentingTranscriber(fallback, [preferred]).warm_up(ENGLISH)

    assert (preferred.warm_up_count, fallback.warm_up_count) == (1, 0)
