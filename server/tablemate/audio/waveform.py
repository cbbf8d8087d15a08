"""Uncompressed mono audio."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

Samples = NDArray[np.float32]

RECORDING_SAMPLE_RATE = 16_000


@dataclass(frozen=True)
class Waveform:
    """Mono samples between -1 and 1. A decoded recording has RECORDING_SAMPLE_RATE."""

    samples: Samples
    sample_rate: int

    @property
    def duration_seconds(self) -> float:
        return len(self.samples) / self.sample_rate
