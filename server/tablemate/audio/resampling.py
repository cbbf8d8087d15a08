"""Sample rate conversion."""

from collections.abc import Iterator

import av
import numpy as np

from tablemate.audio.waveform import Waveform

# FFmpeg keeps several copies of a frame, so minutes of audio are passed in parts.
_FRAME_SAMPLE_COUNT = 65_536


def create_audio_frames(waveform: Waveform) -> Iterator[av.AudioFrame | None]:
    """Yield `waveform` as FFmpeg frames, and then the None that flushes their consumer."""
    for start_index in range(0, len(waveform.samples), _FRAME_SAMPLE_COUNT):
        samples = waveform.samples[np.newaxis, start_index : start_index + _FRAME_SAMPLE_COUNT]
        frame = av.AudioFrame.from_ndarray(np.ascontiguousarray(samples), "fltp", "mono")
        frame.sample_rate = waveform.sample_rate
        frame.pts = start_index
        yield frame
    yield None


def resample_waveform(waveform: Waveform, sample_rate: int, speed: float = 1.0) -> Waveform:
    """Return `waveform` at `sample_rate`. `speed` scales its tempo, pitch and formants together."""
    source = Waveform(waveform.samples, round(waveform.sample_rate * speed))
    if source.sample_rate == sample_rate or len(source.samples) == 0:
        return Waveform(source.samples, sample_rate)
    resampler = av.AudioResampler("fltp", "mono", sample_rate, threads=1)
    blocks = [
        resampled_frame.to_ndarray()[0]
        for frame in create_audio_frames(source)
        for resampled_frame in resampler.resample(frame)
    ]
    samples = np.concatenate([np.empty(0, np.float32), *blocks], dtype=np.float32)
    return Waveform(samples, sample_rate)
