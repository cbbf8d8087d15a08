"""English recognition with Moonshine tiny, whose weights are inside the moonshine-voice wheel."""

import threading
from base64 import b64encode
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

from sherpa_onnx import OfflineRecognizer

from tablemate.audio.waveform import Waveform
from tablemate.deadline import Deadline
from tablemate.engines.transcription.sherpa_model import CPU_COUNT, MAX_THREAD_COUNT, SherpaModel
from tablemate.languages import Language
from tablemate.package_files import locate_package_file

# The cost of each second of audio grows with the segment, and shorter segments lose context.
MAX_SEGMENT_SECONDS = 9.0


class MoonshineRecognizer:
    """Runs a lone segment on several threads, for latency, and concurrent ones on one each."""

    name = "Moonshine"
    max_concurrency = CPU_COUNT

    def __init__(self) -> None:
        self._multi_thread_model = SherpaModel(_create_recognizer, MAX_THREAD_COUNT)
        self._single_thread_model = SherpaModel(_create_recognizer, 1)
        self._active_count = 0
        self._lock = threading.Lock()

    def can_recognize(self, language: Language) -> bool:
        return language.primary_subtag == "en"

    def is_experimental(self, language: Language) -> bool:
        return False

    def get_max_segment_seconds(self, language: Language) -> float:
        return MAX_SEGMENT_SECONDS

    def warm_up(self, language: Language) -> None:
        self._multi_thread_model.warm_up()
        self._single_thread_model.warm_up()

    def recognize(self, segment: Waveform, language: Language, deadline: Deadline) -> str:
        with self._select_model() as model:
            return model.decode_segment(segment, {}).text

    @contextmanager
    def _select_model(self) -> Iterator[SherpaModel]:
        with self._lock:
            self._active_count += 1
            is_alone = self._active_count == 1
        try:
            yield self._multi_thread_model if is_alone else self._single_thread_model
        finally:
            with self._lock:
                self._active_count -= 1


def _create_recognizer(num_threads: int, provider: str) -> OfflineRecognizer:
    model_directory = locate_package_file("moonshine-voice", "moonshine_voice/assets/tiny-en")
    tokens = _parse_tokenizer((model_directory / "tokenizer.bin").read_bytes())
    with TemporaryDirectory() as temporary_directory:
        tokens_path = Path(temporary_directory, "tokens.txt")
        tokens_path.write_bytes(
            b"".join(b"%b %d\n" % (b64encode(token), index) for index, token in enumerate(tokens))
        )
        return OfflineRecognizer.from_moonshine_v2(
            encoder=str(model_directory / "encoder_model.ort"),
            decoder=str(model_directory / "decoder_model_merged.ort"),
            tokens=str(tokens_path),
            num_threads=num_threads,
            provider=provider,
        )


def _parse_tokenizer(data: bytes) -> Iterator[bytes]:
    """Yield the tokens in `data`. Each follows its length, which takes two bytes from 128 up."""
    stream = BytesIO(data)
    while prefix := stream.read(1):
        length = prefix[0]
        if length >= 128:
            length += stream.read(1)[0] * 128 - 128
        yield stream.read(length)
