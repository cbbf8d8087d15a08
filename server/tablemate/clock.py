"""The wall clock of the billing rules."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the current time in UTC, truncated to whole seconds."""
    return datetime.now(UTC).replace(microsecond=0)
