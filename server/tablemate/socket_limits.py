"""Limits on open sockets. Each occupies a request thread until it closes."""

import threading
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug.exceptions import ServiceUnavailable

from tablemate.config import Settings
from tablemate.errors import RETRY_AFTER_SECONDS
from tablemate.rate_limits import normalize_address


class SocketLimitMiddleware:
    """Refuses a socket past this process's limit, or past the share of one address."""

    def __init__(self, application: WSGIApplication, settings: Settings) -> None:
        self._application = application
        self._settings = settings
        self._socket_addresses: list[str] = []
        self._lock = threading.Lock()

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self._application(environ, start_response)
        address = normalize_address(environ.get("REMOTE_ADDR", ""))
        if not self._acquire_slot(address):
            return ServiceUnavailable(retry_after=RETRY_AFTER_SECONDS)(environ, start_response)
        try:
            return self._application(environ, start_response)
        finally:
            with self._lock:
                self._socket_addresses.remove(address)

    def _acquire_slot(self, address: str) -> bool:
        settings, addresses = self._settings, self._socket_addresses
        with self._lock:
            is_address_full = addresses.count(address) >= settings.max_socket_count_per_address
            if is_address_full or len(addresses) >= settings.max_socket_count:
                return False
            addresses.append(address)
            return True
