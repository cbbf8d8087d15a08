"""A speech model on sherpa-onnx, the runtime of both Moonshine and Whisper."""

import os
import sys
import threading
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from sherpa_onnx import OfflineRecognizer

from tablemate.audio.waveform import RECORDING_SAMPLE_RATE, Waveform
from tablemate.engines.interfaces import EngineError

CPU_COUNT = len(os.sched_getaffinity(0)) if sys.platform == "linux" else os.cpu_count() or 1
# These models are too small to gain from more threads on one segment.
MAX_THREAD_COUNT = min(CPU_COUNT, 4)

_PROVIDER = f"cpu:{Path(__file__).with_name('onnxruntime.conf')}"

# One second of a 220 Hz tone. Moonshine skips its model for digital silence.
_WARM_UP_WAVEFORM = Waveform(
    np.sin(np.linspace(0, 2 * np.pi * 220, RECORDING_SAMPLE_RATE, dtype=np.float32)),
    RECORDING_SAMPLE_RATE,
)


@dataclass(frozen=True)
class ModelOutput:
    text: str
    language_code: str


class SherpaModel:
    """Loads on first use and stays loaded. Threads can share it, and it releases the GIL.

    `create_recognizer` receives the keyword arguments `num_threads` and `provider`.
    """

    def __init__(
        self, create_recognizer: Callable[..., OfflineRecognizer], thread_count: int
    ) -> None:
        self._create_recognizer = create_recognizer
        self._thread_count = thread_count
        self._recognizer: OfflineRecognizer | None = None
        self._load_lock = threading.Lock()
        self._has_run = False

    def warm_up(self) -> None:
        """Load the model and run it, unless it has run before."""
        if not self._has_run:
            self.decode_segment(_WARM_UP_WAVEFORM, {})

    def decode_segment(self, segment: Waveform, options: Mapping[str, str]) -> ModelOutput:
        """Run the model on `segment` with the per-stream `options` of sherpa-onnx."""
        recognizer = self._load_recognizer()
        stream = recognizer.create_stream()
        for key, value in options.items():
            stream.set_option(key, value)
        # The binding copies sample by sample, faster from a memoryview than from an array.
        stream.accept_waveform(segment.sample_rate, segment.samples.data)
        recognizer.decode_stream(stream)
        self._has_run = True
        return ModelOutput(stream.result.text, stream.result.lang)

    def _load_recognizer(self) -> OfflineRecognizer:
        with self._load_lock:
            if self._recognizer is None:
                try:
                    self._recognizer = self._create_recognizer(
                        num_threads=self._thread_count, provider=_PROVIDER
                    )
                except (OSError, RuntimeError) as error:
                    raise EngineError(f"The speech model failed to load: {error}") from error
            return self._recognizer
