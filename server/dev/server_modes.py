"""Slow, unreachable and refusing modes. Each client selects its own with SERVER_MODE_COOKIE."""

import socket
import time

from flask import Flask, request

from dev.settings import ServerMode
from tablemate.entitlements.service import OutOfMinutesError
from tablemate.errors import ServerBusyError

SERVER_MODE_COOKIE = "serverMode"
SLOW_MODE_DELAY_SECONDS = 4


def init_server_modes(app: Flask, default_mode: ServerMode) -> None:
    """`default_mode` applies to clients without the cookie, such as phones."""

    @app.before_request
    def apply_server_mode() -> None:
        if not request.path.startswith("/v1/"):
            return
        match request.cookies.get(SERVER_MODE_COOKIE, default_mode):
            case "slow":
                time.sleep(SLOW_MODE_DELAY_SECONDS)
            case "unreachable":
                request.environ["werkzeug.socket"].shutdown(socket.SHUT_RDWR)
                # The error skips the view. The client never receives it.
                raise ServerBusyError
            case "refusing":
                raise OutOfMinutesError if request.path == "/v1/turn" else ServerBusyError
