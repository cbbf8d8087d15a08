"""A persistent chain of processes that answers NUL-terminated requests."""

import os
import selectors
import subprocess
import threading
from collections.abc import Sequence
from typing import IO

from tablemate.deadline import Deadline
from tablemate.engines.interfaces import EngineError

READ_TIMEOUT_SECONDS = 10.0
READ_SIZE_BYTES = 65_536
# A superblank, which every Apertium stage copies. A stage that dies makes the later ones flush a
# partial response with a NUL, so the NUL alone does not prove that the response is complete.
TERMINATOR = b"[\n]\0"

Command = Sequence[str]


class ProcessPipeline:
    """Starts `commands` on the first request, and again after a process dies or hangs.

    Safe to call from several threads. The processes exit when this process closes their input.
    With `restart_on_diagnostics`, they also restart after a request for which the last one wrote
    to stderr. Diagnostics quote user text, so they are always discarded.
    """

    def __init__(self, commands: Sequence[Command], restart_on_diagnostics: bool = False) -> None:
        self._commands = commands
        self._restart_on_diagnostics = restart_on_diagnostics
        self._processes: list[subprocess.Popen[bytes]] = []
        self._lock = threading.Lock()

    def send_request(self, request: str, deadline: Deadline) -> str:
        """Return the last process's output for `request`, which must not contain NUL."""
        if deadline.is_expired or not self._lock.acquire(timeout=deadline.remaining_seconds):
            raise EngineError("The deadline passed before the pipeline was free")
        try:
            was_running = bool(self._processes)
            try:
                return self._run_request(request, deadline)
            except EngineError:
                if not was_running or deadline.is_expired:
                    raise
                return self._run_request(request, deadline)
        finally:
            self._lock.release()

    def close(self) -> None:
        """Stop the processes once the current request is done."""
        with self._lock:
            self._stop_processes()

    def _run_request(self, request: str, deadline: Deadline) -> str:
        try:
            if not self._processes:
                self._start_processes()
            response, has_diagnostics = self._exchange_bytes(
                request.encode() + TERMINATOR, deadline
            )
            if has_diagnostics:
                self._stop_processes()
                self._start_processes()
        except (OSError, EOFError) as error:
            # Unread output would otherwise become the response to the next request.
            self._stop_processes()
            raise EngineError(f"The pipeline failed with {type(error).__name__}") from None
        return response.decode(errors="replace")

    def _start_processes(self) -> None:
        previous_output: IO[bytes] | None = None
        for command in self._commands:
            is_monitored = self._restart_on_diagnostics and command is self._commands[-1]
            process = subprocess.Popen(
                command,
                stdin=previous_output or subprocess.PIPE,
                stdout=subprocess.PIPE,
                stderr=subprocess.PIPE if is_monitored else subprocess.DEVNULL,
                bufsize=0,
            )
            self._processes.append(process)
            if previous_output:
                previous_output.close()
            previous_output = process.stdout

    def _stop_processes(self) -> None:
        while self._processes:
            with self._processes.pop() as process:
                process.kill()

    def _exchange_bytes(self, request: bytes, deadline: Deadline) -> tuple[bytes, bool]:
        """Return the response, and whether there were diagnostics.

        Writes and reads in one loop, since either can block on a full pipe.
        """
        request_pipe, response_pipe = self._processes[0].stdin, self._processes[-1].stdout
        assert request_pipe is not None
        assert response_pipe is not None
        os.set_blocking(request_pipe.fileno(), False)
        response = b""
        has_diagnostics = False
        with selectors.DefaultSelector() as selector:
            selector.register(request_pipe, selectors.EVENT_WRITE)
            selector.register(response_pipe, selectors.EVENT_READ)
            if diagnostics_pipe := self._processes[-1].stderr:
                selector.register(diagnostics_pipe, selectors.EVENT_READ)
            while not response.endswith(TERMINATOR):
                events = selector.select(min(deadline.remaining_seconds, READ_TIMEOUT_SECONDS))
                if not events or deadline.is_expired:
                    raise TimeoutError
                for key, _ in events:
                    if key.fileobj is request_pipe:
                        request = request[os.write(key.fd, request) :]
                        if not request:
                            selector.unregister(request_pipe)
                    elif not (chunk := os.read(key.fd, READ_SIZE_BYTES)):
                        raise EOFError
                    elif key.fileobj is response_pipe:
                        response += chunk
                    else:
                        has_diagnostics = True
        return response.removesuffix(TERMINATOR).replace(b"\0", b""), has_diagnostics
