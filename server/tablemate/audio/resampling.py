"""Sample rate conversion."""

import av
import numpy as np

from tablemate.audio.waveform import Waveform


def create_audio_frame(waveform: Waveform) -> av.AudioFrame:
    """Return `waveform`, which must not be empty, as one FFmpeg frame."""
    frame = av.AudioFrame.from_ndarray(
        np.ascontiguousarray(waveform.samples[np.newaxis]), format="fltp", layout="mono"
    )
    frame.sample_rate = waveform.sample_rate
    frame.pts = 0
    return frame


def resample_waveform(waveform: Waveform, sample_rate: int, speed: float = 1.0) -> Waveform:
    """Return `waveform` at `sample_rate`. `speed` scales its tempo, pitch and formants together."""
    source = Waveform(waveform.samples, round(waveform.sample_rate * speed))
    if source.sample_rate == sample_rate or len(source.samples) == 0:
        return Waveform(source.samples, sample_rate)
    resampler = av.AudioResampler("fltp", "mono", sample_rate, threads=1)
    frames = resampler.resample(create_audio_frame(source)) + resampler.resample(None)
    blocks = [np.empty(0, np.float32), *(frame.to_ndarray()[0] for frame in frames)]
    return Waveform(np.concatenate(blocks, dtype=np.float32), sample_rate)
