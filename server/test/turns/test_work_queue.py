import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.errors import ServerBusyError
from tablemate.turns.work_queue import WorkQueue

DISTANT_DEADLINE = Deadline(float(2**31))
EXPIRED_DEADLINE = Deadline(0)


class BlockingJob:
    def __init__(self):
        self.started = threading.Event()
        self.released = threading.Event()

    def __call__(self):
        self.started.set()
        self.released.wait()


@pytest.fixture
def blocking_job():
    job = BlockingJob()
    yield job
    job.released.set()


def abandon_job(queue, job):
    with pytest.raises(EngineError):
        queue.run(job, EXPIRED_DEADLINE)


def test_failed_job_raises_in_the_caller_and_frees_its_capacity():
    queue = WorkQueue("test", thread_count=1, queue_size=0)

    with pytest.raises(ZeroDivisionError):
        queue.run(lambda: 1 / 0, DISTANT_DEADLINE)

    assert queue.run(lambda: "done", DISTANT_DEADLINE) == "done"


def test_abandoned_job_does_not_block_the_next_one(blocking_job):
    queue = WorkQueue("test", thread_count=1, queue_size=1)
    abandon_job(queue, blocking_job)

    assert queue.run(lambda: "done", DISTANT_DEADLINE) == "done"


def test_abandoned_jobs_are_bounded_by_the_capacity(blocking_job):
    queue = WorkQueue("test", thread_count=1, queue_size=1)
    abandon_job(queue, blocking_job)
    abandon_job(queue, blocking_job)

    with pytest.raises(ServerBusyError):
        queue.run(lambda: "done", DISTANT_DEADLINE)


def test_job_that_cannot_start_before_its_deadline_never_runs(blocking_job):
    queue = WorkQueue("test", thread_count=1, queue_size=1)
    late_job = BlockingJob()
    executor = ThreadPoolExecutor()
    running_job = executor.submit(queue.run, blocking_job, DISTANT_DEADLINE)
    blocking_job.started.wait()

    with pytest.raises(ServerBusyError):
        queue.run(late_job, EXPIRED_DEADLINE)

    blocking_job.released.set()
    running_job.result()
    assert not late_job.started.is_set()
