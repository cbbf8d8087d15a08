"""Single-use subprocesses that are started ahead of their request."""

import subprocess
import threading
import weakref
from contextlib import suppress

from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError

MAX_IDLE_PROCESS_COUNT = 8

Command = tuple[str, ...]
Process = subprocess.Popen[bytes]


class ProcessPool:
    """Keeps one idle process for each recent command, so that no request waits for a start-up.

    A process serves one request, so no text can affect a later one. It must read all of its input
    before it writes. An idle process exits when the server does, because its input ends.
    """

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._idle_processes: dict[Command, Process] = {}
        weakref.finalize(self, _stop_processes, self._idle_processes)

    def prepare_process(self, command: Command) -> None:
        """Start `command` unless it is already idle, and stop the oldest one past the limit."""
        with self._lock:
            if command not in self._idle_processes:
                self._idle_processes[command] = _start_process(command)
            if len(self._idle_processes) > MAX_IDLE_PROCESS_COUNT:
                _stop_process(self._idle_processes.pop(next(iter(self._idle_processes))))

    def run_command(
        self, command: Command, input_data: bytes, max_output_bytes: int, deadline: Deadline
    ) -> bytes:
        """Return the output of `command` for `input_data`, or raise EngineError."""
        process = self._take_process(command)
        assert process.stdin is not None
        assert process.stdout is not None
        watchdog = threading.Timer(deadline.remaining_seconds, process.kill)
        watchdog.start()
        try:
            # The exit status reports a process that died before it had read its input.
            with suppress(BrokenPipeError), process.stdin:
                process.stdin.write(input_data)
            self.prepare_process(command)
            output = process.stdout.read(max_output_bytes + 1)
            if len(output) > max_output_bytes:
                raise EngineError(f"{command[0]} wrote more than {max_output_bytes} bytes")
            if process.wait() != 0:
                cause = "passed the deadline" if deadline.is_expired else "failed"
                raise EngineError(f"{command[0]} {cause}: exit status {process.returncode}")
            return output
        finally:
            watchdog.cancel()
            _stop_process(process)

    def _take_process(self, command: Command) -> Process:
        with self._lock:
            process = self._idle_processes.pop(command, None)
        if process is not None:
            if process.poll() is None:
                return process
            _stop_process(process)
        return _start_process(command)


def _start_process(command: Command) -> Process:
    try:
        # Diagnostics can quote the input, so they are discarded.
        return subprocess.Popen(
            command, stdin=subprocess.PIPE, stdout=subprocess.PIPE, stderr=subprocess.DEVNULL
        )
    except OSError as error:
        raise EngineError(f"{command[0]} could not be started: {error.strerror}") from error


def _stop_process(process: Process) -> None:
    # Leaving the context closes the pipes and waits for the exit.
    with process:
        process.kill()


def _stop_processes(processes: dict[Command, Process]) -> None:
    for process in processes.values():
        _stop_process(process)
