"""Private gunicorn and Redis processes, and a proxy that can cut off PostgreSQL."""

import os
import select
import signal
import socket
import socketserver
import subprocess
import sys
import threading
from contextlib import suppress
from pathlib import Path
from typing import Any
from uuid import UUID

import psutil
import psycopg
import redis
from sqlalchemy import make_url

from test.api_client import ApiClient
from test.waiting import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
BLOCKED_DIRECTORY_NAME = "blocked"
BLOCKING_LANGUAGE = "de-DE"
FAILING_LANGUAGE = "it-IT"
FAILING_TEXT_PREFIX = "Fail:"


class Gunicorn:
    """gunicorn with the production configuration. Requests wait until its worker has started."""

    def __init__(
        self,
        directory: Path,
        environment: dict[str, str],
        wsgi_app: str = "test.deployment.fake_wsgi:app",
    ) -> None:
        self.directory = directory
        self.log_path = directory / "gunicorn.log"
        self._blocked_directory = directory / BLOCKED_DIRECTORY_NAME
        self._blocked_directory.mkdir()
        state = {"STATE_DIRECTORY": str(directory), "TMPDIR": str(directory)}
        with socket.create_server(("127.0.0.1", 0)) as listener, self.log_path.open("wb") as log:
            self.address = listener.getsockname()
            self.process = subprocess.Popen(
                [sys.executable, "-m", "gunicorn", f"--bind=fd://{listener.fileno()}", wsgi_app],
                cwd=SERVER_DIRECTORY,
                env=os.environ | state | environment,
                pass_fds=[listener.fileno()],
                stdout=log,
                stderr=log,
                start_new_session=True,
            )
        self.url = f"http://127.0.0.1:{self.address[1]}"

    def create_client(self, install_id: UUID | None = None) -> ApiClient:
        return ApiClient(self.url, install_id)

    def wait_for_blocked_calls(self, call_count: int) -> None:
        """Wait until `call_count` translations into BLOCKING_LANGUAGE are blocked."""
        wait_until(lambda: len(list(self._blocked_directory.iterdir())) == call_count)

    def release_blocked_calls(self) -> None:
        for marker in self._blocked_directory.iterdir():
            marker.unlink()

    def get_worker(self) -> psutil.Process:
        (worker,) = psutil.Process(self.process.pid).children()
        return worker

    def close(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


class RedisServer:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        with socket.create_server(("127.0.0.1", 0)) as placeholder:
            self._port = placeholder.getsockname()[1]
        self.url = f"redis://127.0.0.1:{self._port}"
        self.client = redis.Redis.from_url(self.url)
        self.start()

    def start(self) -> None:
        self.process = subprocess.Popen(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""],
            cwd=self._directory,
            stdout=subprocess.DEVNULL,
        )
        wait_until(self._is_ready)

    def close(self) -> None:
        self.process.kill()
        self.process.wait()

    def _is_ready(self) -> bool:
        try:
            return self.client.ping()
        except redis.ConnectionError:
            return False


class DatabaseProxy(socketserver.ThreadingTCPServer):
    """Forwards `url` to PostgreSQL while `is_available`, and drops every connection otherwise."""

    daemon_threads = True

    def __init__(self, database_url: str) -> None:
        super().__init__(("127.0.0.1", 0), socketserver.BaseRequestHandler)
        self.is_available = True
        with psycopg.connect(database_url) as connection:
            self._host, self._port = connection.info.host, connection.info.port
        proxied_url = make_url(database_url).set(host="127.0.0.1", port=self.server_address[1])
        self.url = proxied_url.difference_update_query(["host", "port"]).render_as_string(False)
        threading.Thread(target=self.serve_forever, args=[0.05], daemon=True).start()

    def finish_request(self, request: Any, client_address: object) -> None:
        with self._connect_upstream() as upstream, suppress(ConnectionError):
            peers = {request: upstream, upstream: request}
            while True:
                for source in select.select(peers, [], [])[0]:
                    data = source.recv(65_536)
                    if not data or not self.is_available:
                        return
                    peers[source].sendall(data)

    def close(self) -> None:
        self.shutdown()
        self.server_close()

    def _connect_upstream(self) -> socket.socket:
        if not self._host.startswith("/"):
            return socket.create_connection((self._host, self._port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{self._host}/.s.PGSQL.{self._port}")
        return upstream
