"""The trained files are a download, so a stub replaces sherpa-onnx's recognizer here."""

from types import SimpleNamespace

import pytest
from sherpa_onnx import OfflineRecognizer

from tablemate.audio.speech_detection import detect_speech
from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.engines.selection import Engines
from tablemate.engines.settings import EngineSettings
from tablemate.engines.transcription import create_transcribers
from tablemate.engines.transcription.whisper import WHISPER_FILE_NAMES, get_whisper_directory
from tablemate.languages import ENGLISH, LANGUAGES
from test.recordings import DICKENS_SPEECH, create_noise, load_speech

JAPANESE = LANGUAGES["ja-JP"]


class StubStream:
    def __init__(self):
        self.options = {}
        self.result = SimpleNamespace(text="", lang="")

    def set_option(self, key, value):
        self.options[key] = value

    def accept_waveform(self, sample_rate, samples):
        self.duration_seconds = len(samples) / sample_rate


class StubWhisper:
    """Leaves the result unset when `text` is None, as sherpa-onnx does after a runtime error."""

    def __init__(self):
        self.text = "こんにちは。"
        self.streams = []

    def create_stream(self):
        return StubStream()

    def decode_stream(self, stream):
        self.streams.append(stream)
        if self.text is not None:
            language_code = stream.options.get("language", "en")
            stream.result = SimpleNamespace(text=self.text, lang=language_code)


def write_whisper_files(model_directory, file_names):
    directory = get_whisper_directory(model_directory)
    directory.mkdir(exist_ok=True)
    for file_name in file_names:
        (directory / file_name).write_text("a 0\n")


def create_engines(model_directory):
    return Engines(create_transcribers(EngineSettings(model_directory=model_directory)), [], [])


@pytest.fixture
def whisper(monkeypatch):
    stub = StubWhisper()
    monkeypatch.setattr(OfflineRecognizer, "from_whisper", lambda **arguments: stub)
    return stub


@pytest.fixture
def engines(tmp_path, whisper):
    write_whisper_files(tmp_path, WHISPER_FILE_NAMES.values())
    return create_engines(tmp_path)


def transcribe(engines, code, recording=None):
    recording = recording or load_speech()
    return engines.transcribe(recording, LANGUAGES[code], Deadline.from_timeout(120))


def test_every_language_is_offered_as_soon_as_the_last_file_is_there(tmp_path):
    engines = create_engines(tmp_path)
    *first_file_names, last_file_name = WHISPER_FILE_NAMES.values()
    write_whisper_files(tmp_path, first_file_names)
    assert not engines.can_transcribe(JAPANESE)

    write_whisper_files(tmp_path, [last_file_name])

    assert all(engines.can_transcribe(language) for language in LANGUAGES.values())


@pytest.mark.parametrize(
    ("code", "expected"),
    [("ja-JP", "ja"), ("yue-HK", "zh"), ("fil-PH", "tl"), ("jv-ID", "jw"), ("nb-NO", "no")],
)
def test_each_segment_is_decoded_in_the_language_of_its_turn(engines, whisper, code, expected):
    transcribe(engines, code)

    assert [stream.options["language"] for stream in whisper.streams] == [expected]


@pytest.mark.parametrize(
    ("code", "tokens_per_second"), [("es-MX", 8), ("ja-JP", 14), ("hi-IN", 25), ("my-MM", 50)]
)
def test_a_long_turn_reaches_neither_the_audio_limit_nor_a_token_limit(
    engines, whisper, code, tokens_per_second
):
    recording = load_speech(DICKENS_SPEECH)

    transcribe(engines, code, recording)

    decoded_seconds = sum(stream.duration_seconds for stream in whisper.streams)
    assert decoded_seconds == pytest.approx(detect_speech(recording).duration_seconds)
    for stream in whisper.streams:
        max_token_count = int(stream.options["max_context_tokens"])
        assert stream.duration_seconds < 29.5
        assert int(stream.options["max_tokens_per_second"]) >= tokens_per_second
        assert stream.duration_seconds * tokens_per_second <= max_token_count < 444


def test_noise_is_silence(engines):
    assert transcribe(engines, "ja-JP", create_noise(3)) == ""


def test_a_runtime_error_is_a_failure_and_not_silence(engines, whisper):
    whisper.text = None

    with pytest.raises(EngineError, match="failed to decode"):
        transcribe(engines, "ja-JP")


def test_mandarin_is_written_in_simplified_characters(engines, whisper):
    whisper.text = "請問去火車站怎么走"

    assert transcribe(engines, "zh-CN") == "请问去火车站怎么走"


@pytest.mark.parametrize(
    ("code", "expected"),
    [("en-US", False), ("ja-JP", False), ("jv-ID", True), ("my-MM", True), ("yue-HK", True)],
)
def test_poorly_recognized_languages_are_experimental(engines, code, expected):
    assert engines.is_experimental(LANGUAGES[code]) == expected


def test_warm_up_runs_the_model_once(engines, whisper):
    engines.warm_up([JAPANESE, LANGUAGES["de-DE"]])

    assert len(whisper.streams) == 1


def test_english_does_not_load_whisper(engines, whisper):
    engines.warm_up([ENGLISH])

    assert "America" in transcribe(engines, "en-US")
    assert whisper.streams == []


def test_a_corrupt_model_file_fails_the_turn_and_not_the_process(tmp_path):
    write_whisper_files(tmp_path, WHISPER_FILE_NAMES.values())

    with pytest.raises(EngineError, match="failed to load"):
        transcribe(create_engines(tmp_path), "ja-JP")
