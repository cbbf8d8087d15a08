"""Waits for a condition that another thread or process brings about."""

import time

POLL_INTERVAL_SECONDS = 0.02


def wait_until(get_value, timeout_seconds=90):
    """Return the first truthy result of `get_value`."""
    expires_at = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < expires_at, f"Timed out after {timeout_seconds} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return value
