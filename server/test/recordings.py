"""Human speech from the moonshine-voice wheel, and the encodings that recorders produce."""

from functools import cache
from io import BytesIO

import av
import numpy as np
from numpy.typing import ArrayLike

from tablemate.audio.decoding import decode_recording
from tablemate.audio.resampling import create_audio_frames
from tablemate.audio.waveform import RECORDING_SAMPLE_RATE, Waveform
from tablemate.package_files import locate_package_file

SHORT_SPEECH = "clone-test.wav"  # 4 s
BECKETT_SPEECH = "beckett.wav"  # 10 s: "Ever tried? Ever failed? No matter. Try again. ..."
DICKENS_SPEECH = "two_cities.wav"  # 44 s: "It was the best of times, ..."


@cache
def load_speech(file_name: str = SHORT_SPEECH) -> Waveform:
    path = locate_package_file("moonshine-voice", f"moonshine_voice/assets/{file_name}")
    return decode_recording(path.read_bytes())


def create_silence(seconds: float) -> Waveform:
    return _to_waveform(np.zeros(round(seconds * RECORDING_SAMPLE_RATE)))


def create_noise(seconds: float, peak: float = 0.3) -> Waveform:
    """Return seeded pink noise."""
    sample_count = round(seconds * RECORDING_SAMPLE_RATE)
    spectrum = np.fft.rfft(np.random.default_rng(0).standard_normal(sample_count))
    samples = np.fft.irfft(spectrum / np.sqrt(np.arange(1, len(spectrum) + 1)), sample_count)
    return scale_to_peak(_to_waveform(samples), peak)


def scale_to_peak(waveform: Waveform, peak: float) -> Waveform:
    return _to_waveform(waveform.samples * (peak / np.abs(waveform.samples).max()))


def slice_waveform(waveform: Waveform, start_seconds: float, end_seconds: float) -> Waveform:
    start, end = (round(seconds * waveform.sample_rate) for seconds in (start_seconds, end_seconds))
    return Waveform(waveform.samples[start:end], waveform.sample_rate)


def join_waveforms(*waveforms: Waveform) -> Waveform:
    return _to_waveform(np.concatenate([waveform.samples for waveform in waveforms]))


def add_background(speech: Waveform, background: Waveform, signal_to_noise_db: float) -> Waveform:
    """Return `speech` mixed with `background`, which is repeated or cut to the same length."""
    samples = np.resize(background.samples, len(speech.samples))
    gain = speech.samples.std() / samples.std() / 10 ** (signal_to_noise_db / 20)
    return _to_waveform(speech.samples + gain * samples)


def encode_aac(waveform: Waveform, sample_rate: int = 22_050, layout: str = "mono") -> bytes:
    """Encode as the app does on a phone: AAC in MP4 at 64 kbit/s."""
    return _encode(waveform, "mp4", "aac", sample_rate, layout)


def encode_webm(waveform: Waveform, sample_rate: int = 48_000, layout: str = "mono") -> bytes:
    """Encode as Chromium does: Opus in WebM, with no duration in the header."""
    return _encode(waveform, "webm", "libopus", sample_rate, layout, {"live": "1"})


def encode_wav(
    waveform: Waveform,
    sample_rate: int = RECORDING_SAMPLE_RATE,
    layout: str = "mono",
    codec: str = "pcm_s16le",
) -> bytes:
    return _encode(waveform, "wav", codec, sample_rate, layout)


def _encode(
    waveform: Waveform,
    container_format: str,
    codec: str,
    sample_rate: int,
    layout: str,
    container_options: dict[str, str] | None = None,
) -> bytes:
    output = BytesIO()
    with av.open(output, "w", container_format, container_options=container_options) as container:
        stream = container.add_stream(codec, sample_rate, layout=layout, bit_rate=64_000)
        assert isinstance(stream, av.AudioStream)
        for frame in create_audio_frames(waveform):
            container.mux(stream.encode(frame))
    return output.getvalue()


def _to_waveform(samples: ArrayLike) -> Waveform:
    return Waveform(np.array(samples, np.float32), RECORDING_SAMPLE_RATE)
