"""Encoding of synthesized speech for playback on the phone."""

from io import BytesIO

import av

from tablemate.audio.resampling import create_audio_frames
from tablemate.audio.waveform import Waveform

SPEECH_SAMPLE_RATE = 22_050
MP3_BITS_PER_SECOND = 64_000
# LAME's level 7 skips the noise-shaping search, which is two thirds of its CPU time. The bit rate
# is high enough for mono speech to make up for that.
MP3_COMPRESSION_LEVEL = 7


def encode_mp3(waveform: Waveform) -> bytes:
    """Return `waveform`, which must not be empty, as a mono MP3 file at SPEECH_SAMPLE_RATE."""
    output = BytesIO()
    with av.open(output, "w", format="mp3") as container:
        stream = container.add_stream(
            "libmp3lame",
            rate=SPEECH_SAMPLE_RATE,
            layout="mono",
            bit_rate=MP3_BITS_PER_SECOND,
            options={"compression_level": str(MP3_COMPRESSION_LEVEL)},
        )
        assert isinstance(stream, av.AudioStream)
        for frame in create_audio_frames(waveform):
            container.mux(stream.encode(frame))
    return output.getvalue()
