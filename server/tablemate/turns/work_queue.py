"""Bounds how much engine work runs, how much waits, and how long a request waits for it."""

import contextvars
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor, wait
from typing import TypeVar

from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.errors import ServerBusyError

Result = TypeVar("Result")


class WorkQueue:
    """Runs `thread_count` jobs at a time, while up to `queue_size` more wait.

    A thread cannot be interrupted, so a job that passes its deadline is abandoned. It stops
    counting as running, which lets other jobs proceed, but takes up capacity until it returns.
    """

    def __init__(self, name: str, thread_count: int, queue_size: int) -> None:
        capacity = thread_count + queue_size
        self._capacity = threading.Semaphore(capacity)
        self._running = threading.Semaphore(thread_count)
        self._executor = ThreadPoolExecutor(capacity, thread_name_prefix=name)

    def run(self, job: Callable[[], Result], deadline: Deadline) -> Result:
        """Return the result of `job`, which runs with a copy of the caller's context variables.

        Raises:
            ServerBusyError: The queue is full, or `deadline` passed before `job` could start.
            EngineError: `deadline` passed while `job` was running.
        """
        if not self._capacity.acquire(blocking=False):
            raise ServerBusyError
        if not self._running.acquire(timeout=deadline.remaining_seconds):
            self._capacity.release()
            raise ServerBusyError
        try:
            future = self._executor.submit(self._run_job, job, contextvars.copy_context())
            if not wait([future], deadline.remaining_seconds).done:
                raise EngineError("The engines did not finish before the deadline")
            return future.result()
        finally:
            self._running.release()

    def _run_job(self, job: Callable[[], Result], context: contextvars.Context) -> Result:
        try:
            return context.run(job)
        finally:
            self._capacity.release()
