"""gunicorn's settings. WEB_CONCURRENCY sets the number of worker processes (default 1)."""

import ctypes
import os
import platform
import signal
import threading
from types import FrameType

from gunicorn.arbiter import Arbiter
from gunicorn.workers.base import Worker

from tablemate.config import MAX_REQUEST_LINE_BYTES, Settings, read_settings
from tablemate.engines.settings import EngineSettings

# For requests that use no engine, such as /health and /v1/entitlement.
SPARE_THREAD_COUNT = 32
WORK_QUEUE_COUNT = 3
MALLOC_ARENA_COUNT = 2
# The parameter of mallopt(3).
M_ARENA_MAX = -8

settings = read_settings(Settings)
engine_request_capacity = settings.engine_thread_count + settings.engine_queue_size

wsgi_app = "wsgi:app"
bind = f"0.0.0.0:{settings.port}"
worker_class = "gthread"
# Each socket and each request in a work queue occupies a thread. Threads start on demand.
threads = (
    settings.max_socket_count + WORK_QUEUE_COUNT * engine_request_capacity + SPARE_THREAD_COUNT
)
worker_connections = threads + 1000
limit_request_line = MAX_REQUEST_LINE_BYTES
graceful_timeout = int(settings.turn_timeout_seconds) + 5
# Longer than a proxy's idle timeout, so that it never reuses a connection that is closing.
keepalive = 75
# TRUSTED_PROXY_COUNT alone decides whether X-Forwarded-Proto is believed.
secure_scheme_headers: dict[str, str] = {}
# Forked workers would share one Socket.IO host ID and drop each other's events.
preload_app = False
# Every gunicorn of one user would share the same control socket path.
control_socket_disable = True


def on_starting(arbiter: Arbiter) -> None:
    # gunicorn would restart forever a worker that exits over an invalid variable.
    read_settings(EngineSettings)
    if arbiter.cfg.workers > 1 and not settings.redis_url:
        raise SystemExit("Set REDIS_URL: several workers share events and rate limits through it.")
    # By default, glibc has up to eight heaps per core, and each keeps the largest audio buffers
    # that its threads have freed. The workers inherit this limit.
    if platform.libc_ver()[0] == "glibc" and "MALLOC_ARENA_MAX" not in os.environ:
        ctypes.CDLL(None).mallopt(M_ARENA_MAX, MALLOC_ARENA_COUNT)


def post_worker_init(worker: Worker) -> None:
    """Close the sockets on SIGTERM. An open one would delay the exit by `graceful_timeout`."""

    def handle_sigterm(signal_number: int, frame: FrameType | None) -> None:
        worker.handle_exit(signal_number, frame)
        engineio_server = worker.wsgi.extensions["socketio"].server.eio
        for session_id in list(engineio_server.sockets):
            threading.Thread(
                target=engineio_server.disconnect, args=[session_id], daemon=True
            ).start()

    signal.signal(signal.SIGTERM, handle_sigterm)
