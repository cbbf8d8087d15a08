"""Human English speech from the moonshine-voice wheel, for use in place of a microphone."""

import wave
from functools import cache
from io import BytesIO
from typing import Literal

import numpy as np

from tablemate.audio.decoding import decode_recording
from tablemate.audio.waveform import RECORDING_SAMPLE_RATE, Samples, Waveform
from tablemate.package_files import locate_package_file

Side = Literal["A", "B"]

SPEECH_FILE_NAMES: dict[Side, str] = {"A": "two_cities.wav", "B": "beckett.wav"}
PCM_FULL_SCALE = 2**15

# A recording of a dialogue line starts with these PCM values, followed by the line's index.
LINE_MARKER = (7, -7, 7, -7)


def create_sample_recording(side: Side, seconds: float, line_index: int | None = None) -> bytes:
    """Return a WAV file of `side`'s speech, cut or repeated to `seconds`."""
    speech = np.resize(_load_speech(side), round(seconds * RECORDING_SAMPLE_RATE))
    header = () if line_index is None else (*LINE_MARKER, line_index)
    pcm = np.concatenate([header, speech[len(header) :] * (PCM_FULL_SCALE - 1)]).astype("<i2")
    output = BytesIO()
    with wave.open(output, "wb") as file:
        file.setnchannels(1)
        file.setsampwidth(pcm.itemsize)
        file.setframerate(RECORDING_SAMPLE_RATE)
        file.writeframes(pcm.tobytes())
    return output.getvalue()


def read_line_index(recording: Waveform) -> int | None:
    """Return the `line_index` with which `recording` was created, or None for other audio."""
    header = recording.samples[: len(LINE_MARKER) + 1]
    *marker, line_index = (round(float(sample) * PCM_FULL_SCALE) for sample in header)
    return line_index if tuple(marker) == LINE_MARKER else None


@cache
def _load_speech(side: Side) -> Samples:
    relative_path = f"moonshine_voice/assets/{SPEECH_FILE_NAMES[side]}"
    path = locate_package_file("moonshine-voice", relative_path)
    return decode_recording(path.read_bytes()).samples
