"""Speech recognition engines."""

from tablemate.engines.interfaces import Transcriber
from tablemate.engines.settings import EngineSettings
from tablemate.engines.transcription.moonshine import MoonshineRecognizer
from tablemate.engines.transcription.segmenting import Recognizer, SegmentingTranscriber
from tablemate.engines.transcription.server import ServerRecognizer
from tablemate.engines.transcription.whisper import WhisperRecognizer


def create_transcribers(settings: EngineSettings) -> list[Transcriber]:
    """Return the transcribers in order of preference."""
    recognizers: list[Recognizer] = []
    if settings.transcription_server_url:
        recognizers.append(
            ServerRecognizer(
                settings.transcription_server_url,
                settings.transcription_model,
                settings.transcription_api_key,
            )
        )
    recognizers += [MoonshineRecognizer(), WhisperRecognizer(settings.model_directory)]
    return [
        SegmentingTranscriber(recognizer, preferred_recognizers=recognizers[:index])
        for index, recognizer in enumerate(recognizers)
    ]
