"""Runs a request on the first engine that succeeds, within one deadline."""

import logging
import threading
import time
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

# The fraction of the remaining time that an engine gets while another engine could follow it.
ATTEMPT_TIME_FRACTION = 0.5
OUTAGE_COOLDOWN_SECONDS = 30.0


class EngineOutageError(EngineError):
    """An engine is down or too slow, so the next request would probably fail too."""


@dataclass(frozen=True)
class Attempt(Generic[Result]):
    """One request, bound to one engine."""

    engine_name: str
    run: Callable[[Deadline], Result]


class FallbackRunner:
    """Tries engines in order, with a circuit breaker per engine name.

    After an outage an engine is tried last for OUTAGE_COOLDOWN_SECONDS. Then one request probes
    it while the others still avoid it. It is never skipped when no other engine succeeds.
    """

    def __init__(self, get_time: Callable[[], float] = time.monotonic) -> None:
        self._get_time = get_time
        self._probe_times: dict[str, float] = {}
        self._lock = threading.Lock()

    def run_attempts(self, attempts: Sequence[Attempt[Result]], deadline: Deadline) -> Result:
        """Return the first result of the non-empty `attempts`, or raise the last EngineError."""
        *preferred_attempts, last_attempt = sorted(attempts, key=self._should_defer)
        for attempt in preferred_attempts:
            timeout_seconds = deadline.remaining_seconds * ATTEMPT_TIME_FRACTION
            try:
                return self._run_attempt(attempt, Deadline.from_timeout(timeout_seconds))
            except EngineError as error:
                logger.warning("%s failed; trying the next engine: %s", attempt.engine_name, error)
        return self._run_attempt(last_attempt, deadline)

    def _should_defer(self, attempt: Attempt[Result]) -> bool:
        """Return whether the engine is cooling down. Claims the probe when one is due."""
        with self._lock:
            probe_time = self._probe_times.get(attempt.engine_name)
            if probe_time is None:
                return False
            if self._get_time() < probe_time:
                return True
            self._start_cooldown(attempt.engine_name)
            return False

    def _start_cooldown(self, engine_name: str) -> None:
        self._probe_times[engine_name] = self._get_time() + OUTAGE_COOLDOWN_SECONDS

    def _run_attempt(self, attempt: Attempt[Result], deadline: Deadline) -> Result:
        try:
            result = attempt.run(deadline)
        except EngineOutageError:
            self._start_cooldown(attempt.engine_name)
            raise
        self._probe_times.pop(attempt.engine_name, None)
        return result
