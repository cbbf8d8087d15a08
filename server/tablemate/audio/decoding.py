"""Decoding of uploaded recordings."""

from collections.abc import Iterator
from io import BytesIO
from itertools import chain

import av
import numpy as np

from tablemate.audio.waveform import RECORDING_SAMPLE_RATE, Samples, Waveform

MAX_RECORDING_SECONDS = 65
# The resampler's filter grows with the rate: a header that states 100 MHz costs seconds of CPU.
MAX_SAMPLE_RATE = 384_000

# Without these lists, FFmpeg follows an uploaded playlist to local files and URLs.
_CONTAINER_OPTIONS = {"format_whitelist": "mov,matroska,wav", "protocol_whitelist": "none"}


class UndecodableAudioError(Exception):
    """The data is not audio in an MP4, WebM or WAV container."""


class AudioTooLongError(Exception):
    """The audio is longer than MAX_RECORDING_SECONDS."""


def decode_recording(data: bytes) -> Waveform:
    """Return the first audio stream in `data` as mono samples at RECORDING_SAMPLE_RATE."""
    try:
        return convert_to_recording(_decode_frames(data))
    except (av.FFmpegError, ValueError) as error:
        raise UndecodableAudioError(
            "the upload is not a valid MP4, WebM or WAV recording"
        ) from error


def convert_to_recording(frames: Iterator[av.AudioFrame]) -> Waveform:
    """Return decoded `frames` of any format as mono samples at RECORDING_SAMPLE_RATE."""
    samples = np.concatenate([np.empty(0, np.float32), *_resample_frames(frames)])
    return Waveform(np.nan_to_num(samples).clip(-1, 1), RECORDING_SAMPLE_RATE)


def _decode_frames(data: bytes) -> Iterator[av.AudioFrame]:
    """Yield frames up to the limit. Samples are counted, as streamed WebM states no duration."""
    with av.open(BytesIO(data), "r", container_options=_CONTAINER_OPTIONS) as container:
        if not container.streams.audio:
            raise UndecodableAudioError("the upload has no audio stream")
        duration_seconds = 0.0
        for frame in container.decode(audio=0):
            if frame.sample_rate > MAX_SAMPLE_RATE:
                raise UndecodableAudioError(
                    f"the upload has a sample rate above {MAX_SAMPLE_RATE} Hz"
                )
            duration_seconds += frame.samples / frame.sample_rate
            if round(duration_seconds, 3) > MAX_RECORDING_SECONDS:
                raise AudioTooLongError(
                    f"the upload is longer than {MAX_RECORDING_SECONDS} seconds"
                )
            yield frame


def _resample_frames(frames: Iterator[av.AudioFrame]) -> Iterator[Samples]:
    # rematrix_maxval scales the downmix, so that the sum of the channels does not clip.
    resampler = av.AudioResampler(
        "flt", "mono", RECORDING_SAMPLE_RATE, options={"rematrix_maxval": "1"}, threads=1
    )
    for frame in chain(frames, [None]):
        for resampled_frame in resampler.resample(frame):
            yield np.asarray(resampled_frame.to_ndarray()[0], np.float32)
