import os

import psutil
import pytest

from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError
from tablemate.engines.synthesis.process_pool import MAX_IDLE_PROCESS_COUNT, ProcessPool

PRINT_PROCESS_ID = ("sh", "-c", "read line; echo $$")


@pytest.fixture
def list_processes():
    """Lists the child processes that were started during the test."""
    earlier_processes = set(psutil.Process().children())
    return lambda: list(set(psutil.Process().children()) - earlier_processes)


def run_command(pool, command, input_data=b"text\n", timeout_seconds=60):
    return pool.run_command(command, input_data, 1_000, Deadline.from_timeout(timeout_seconds))


def test_request_is_served_by_the_prepared_process(list_processes):
    pool = ProcessPool()
    pool.prepare_process(PRINT_PROCESS_ID)
    [prepared_process] = list_processes()

    assert int(run_command(pool, PRINT_PROCESS_ID)) == prepared_process.pid


def test_each_request_has_a_process_of_its_own():
    pool = ProcessPool()

    assert run_command(pool, PRINT_PROCESS_ID) != run_command(pool, PRINT_PROCESS_ID)


def test_idle_process_that_died_is_replaced(list_processes):
    pool = ProcessPool()
    pool.prepare_process(("cat",))
    [idle_process] = list_processes()
    idle_process.kill()
    os.waitid(os.P_PID, idle_process.pid, os.WEXITED | os.WNOWAIT)

    assert run_command(pool, ("cat",)) == b"text\n"


def test_idle_processes_are_bounded_and_stop_with_the_pool(list_processes):
    pool = ProcessPool()
    for index in range(MAX_IDLE_PROCESS_COUNT + 3):
        pool.prepare_process((*PRINT_PROCESS_ID, str(index)))
    assert len(list_processes()) == MAX_IDLE_PROCESS_COUNT

    del pool

    assert list_processes() == []


@pytest.mark.parametrize("input_data", [b"text", b"x" * 1_000_000], ids=["reading", "writing"])
def test_hung_process_is_killed_at_the_deadline(input_data):
    with pytest.raises(EngineError, match="passed the deadline"):
        run_command(ProcessPool(), ("sleep", "600"), input_data, timeout_seconds=0.2)


@pytest.mark.parametrize("script", ["exit 1", "read line; echo partial; kill -9 $$"])
def test_dead_process_is_an_engine_error(script):
    with pytest.raises(EngineError, match="failed: exit status"):
        run_command(ProcessPool(), ("sh", "-c", script))


def test_missing_program_is_an_engine_error(tmp_path):
    with pytest.raises(EngineError, match="could not be started"):
        run_command(ProcessPool(), (str(tmp_path / "missing"),))


def test_endless_output_is_an_engine_error():
    with pytest.raises(EngineError, match="more than 1000 bytes"):
        run_command(ProcessPool(), ("yes",))


def test_diagnostics_are_discarded(capfd):
    run_command(ProcessPool(), ("sh", "-c", "read line; echo $line >&2"))

    assert capfd.readouterr().err == ""
