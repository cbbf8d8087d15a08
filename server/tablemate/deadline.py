"""The time limit that the stages of one request share."""

import time
from dataclasses import dataclass
from typing import Self


@dataclass(frozen=True)
class Deadline:
    """A point on the monotonic clock after which work must stop."""

    expires_at: float

    @classmethod
    def from_timeout(cls, timeout_seconds: float) -> Self:
        return cls(time.monotonic() + timeout_seconds)

    @property
    def remaining_seconds(self) -> float:
        return max(0.0, self.expires_at - time.monotonic())

    @property
    def is_expired(self) -> bool:
        return self.remaining_seconds == 0
