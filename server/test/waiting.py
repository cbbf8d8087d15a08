"""Waits for a condition that another thread or process brings about."""

import time
from collections.abc import Callable
from typing import TypeVar

Value = TypeVar("Value")

POLL_INTERVAL_SECONDS = 0.02


def wait_until(get_value: Callable[[], Value], timeout_seconds: float = 90) -> Value:
    """Return the first truthy result of `get_value`."""
    expires_at = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < expires_at, f"Timed out after {timeout_seconds} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return value
