from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, closing

import pytest
import socketio

from test.deployment.servers import Gunicorn


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_server(exit_stack, database, tmp_path_factory):
    """Start gunicorn on the test database. Keyword arguments are environment variables."""

    def start(*arguments, **environment):
        environment = {"DATABASE_URL": database, "SECRET_KEY": "test-secret-key"} | environment
        server = Gunicorn(tmp_path_factory.mktemp("gunicorn"), environment, *arguments)
        return exit_stack.enter_context(closing(server))

    return start


@pytest.fixture
def executor():
    executor = ThreadPoolExecutor(50)
    yield executor
    executor.shutdown(wait=False)


@pytest.fixture
def connect_socket(exit_stack):
    """Connect as the app does. The socket's `transcripts` collects its turnProgress events."""

    def connect(server, install_id, **options):
        socket = socketio.Client(reconnection=False, request_timeout=60, handle_sigint=False)
        socket.transcripts = []
        socket.on("turnProgress", lambda event: socket.transcripts.append(event["originalText"]))
        auth = {"installId": str(install_id)}
        socket.connect(server.url, auth=auth, transports=["websocket"], wait_timeout=60, **options)
        exit_stack.callback(socket.disconnect)
        return socket

    return connect
