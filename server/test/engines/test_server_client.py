import socket
import time

import pytest
from pydantic import HttpUrl, SecretStr
from werkzeug import Response

from tablemate.deadline import Deadline
from tablemate.engines import server_client
from tablemate.engines.fallback import EngineOutageError
from tablemate.engines.interfaces import EngineError
from tablemate.engines.server_client import ServerClient

PATH = "/v1/example"


def post_example(server_url, timeout_seconds=60, api_key=None):
    client = ServerClient(HttpUrl(server_url), api_key)
    return client.post(PATH, Deadline.from_timeout(timeout_seconds), json={})


@pytest.mark.parametrize("url_path", ["/engine", "/engine/", "/engine/v1", "/engine/v1/"])
def test_the_server_url_may_end_with_the_version(httpserver, url_path):
    httpserver.expect_request(f"/engine{PATH}", "POST").respond_with_data("result")

    assert post_example(httpserver.url_for(url_path)) == b"result"


def test_the_api_key_is_sent_as_a_bearer_token(httpserver):
    httpserver.expect_request(PATH, headers={"Authorization": "Bearer key"}).respond_with_data("ok")

    assert post_example(httpserver.url_for("/"), api_key=SecretStr("key")) == b"ok"


@pytest.mark.parametrize(
    ("status", "expected_type"),
    [(302, EngineError), (402, EngineError), (429, EngineOutageError), (503, EngineOutageError)],
)
def test_an_error_names_the_status_and_omits_the_body(httpserver, status, expected_type):
    httpserver.expect_request(PATH).respond_with_data("private words", status)

    with pytest.raises(EngineError, match=str(status)) as raised:
        post_example(httpserver.url_for("/"))

    assert raised.type is expected_type
    assert "private" not in str(raised.value)


@pytest.mark.parametrize("is_listening", [False, True], ids=["refusing", "hanging"])
def test_a_server_that_does_not_answer_is_an_outage(is_listening):
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        if is_listening:
            server.listen()

        with pytest.raises(EngineOutageError):
            post_example(f"http://127.0.0.1:{server.getsockname()[1]}", timeout_seconds=1)


def test_an_endless_response_stops_at_the_deadline(httpserver):
    def generate_chunks():
        while True:
            yield b"."
            time.sleep(0.01)

    httpserver.expect_request(PATH).respond_with_handler(lambda _: Response(generate_chunks()))

    with pytest.raises(EngineOutageError):
        post_example(httpserver.url_for("/"), timeout_seconds=1)


def test_an_oversized_response_is_refused(httpserver, monkeypatch):
    monkeypatch.setattr(server_client, "MAX_RESPONSE_BYTES", 10)
    httpserver.expect_request(PATH).respond_with_data("x" * 11)

    with pytest.raises(EngineError, match="exceeds"):
        post_example(httpserver.url_for("/"))
