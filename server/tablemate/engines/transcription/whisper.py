"""Multilingual recognition with Whisper small, once its files are in the model directory."""

from functools import partial
from pathlib import Path

from sherpa_onnx import OfflineRecognizer

from tablemate.audio.waveform import Waveform
from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.engines.transcription import whisper_languages
from tablemate.engines.transcription.sherpa_model import MAX_THREAD_COUNT, SherpaModel
from tablemate.languages import Language

# The keys are the parameter names of OfflineRecognizer.from_whisper.
WHISPER_FILE_NAMES = {
    "encoder": "small-encoder.int8.onnx",
    "decoder": "small-decoder.int8.onnx",
    "tokens": "small-tokens.txt",
}


def get_whisper_directory(model_directory: Path) -> Path:
    return model_directory / "whisper-small"


def has_whisper_files(model_directory: Path) -> bool:
    directory = get_whisper_directory(model_directory)
    return all((directory / file_name).is_file() for file_name in WHISPER_FILE_NAMES.values())


class WhisperRecognizer:
    name = "Whisper"
    max_concurrency = MAX_THREAD_COUNT

    def __init__(self, model_directory: Path) -> None:
        self._model_directory = model_directory
        directory = get_whisper_directory(model_directory)
        paths = {key: str(directory / file_name) for key, file_name in WHISPER_FILE_NAMES.items()}
        self._model = SherpaModel(
            partial(OfflineRecognizer.from_whisper, **paths), MAX_THREAD_COUNT
        )

    def can_recognize(self, language: Language) -> bool:
        return has_whisper_files(self._model_directory)

    def is_experimental(self, language: Language) -> bool:
        return whisper_languages.is_experimental(language)

    def get_max_segment_seconds(self, language: Language) -> float:
        return whisper_languages.get_max_segment_seconds(language)

    def warm_up(self, language: Language) -> None:
        self._model.warm_up()

    def recognize(self, segment: Waveform, language: Language, deadline: Deadline) -> str:
        language_code = whisper_languages.get_language_code(language)
        options = {
            "language": language_code,
            "max_tokens_per_second": str(whisper_languages.get_max_tokens_per_second(language)),
            "max_context_tokens": str(whisper_languages.MAX_TOKEN_COUNT),
        }
        output = self._model.decode_segment(segment, options)
        # sherpa-onnx reports a failure as an empty result. A real result names its language.
        if output.language_code != language_code:
            raise EngineError(f"Whisper failed to decode a segment in {language_code!r}")
        return output.text
