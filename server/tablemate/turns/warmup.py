"""Loads the engines of a conversation in the background, before its first turn."""

import logging
import threading
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor

from tablemate.errors import ServerBusyError
from tablemate.languages import Language
from tablemate.turns.pipeline import Pipeline

logger = logging.getLogger(__name__)

THREAD_COUNT = 2
MAX_PENDING_WARMUP_COUNT = 32


class WarmupScheduler:
    """Runs warm-ups in the background. Requests for a pair that is still pending are merged."""

    def __init__(self, pipeline: Pipeline) -> None:
        self._pipeline = pipeline
        self._executor = ThreadPoolExecutor(THREAD_COUNT, "warmup")
        self._pending: set[frozenset[Language]] = set()
        self._lock = threading.Lock()

    def schedule_warmup(self, languages: Sequence[Language]) -> None:
        """Return at once, or raise ServerBusyError if too many warm-ups are pending."""
        with self._lock:
            if frozenset(languages) in self._pending:
                return
            if len(self._pending) >= MAX_PENDING_WARMUP_COUNT:
                raise ServerBusyError
            self._pending.add(frozenset(languages))
        self._executor.submit(self._warm_up, languages)

    def _warm_up(self, languages: Sequence[Language]) -> None:
        try:
            self._pipeline.warm_up(languages)
        except Exception:
            logger.exception("A warm-up failed")
        finally:
            with self._lock:
                self._pending.remove(frozenset(languages))
