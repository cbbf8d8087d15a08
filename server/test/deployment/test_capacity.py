from concurrent.futures import as_completed
from contextlib import suppress
from uuid import uuid4

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tablemate.turns.fields import MAX_AUDIO_BYTES
from test.api_client import VOICE_FEATURES, get_error
from test.deployment.servers import BLOCKING_LANGUAGE
from test.random_text import create_random_text
from test.waiting import wait_until


def test_overload_is_refused_while_other_calls_are_served(start_server, executor):
    server = start_server(ENGINE_THREAD_COUNT="1", ENGINE_QUEUE_SIZE="1")
    api = server.create_client()
    audio_url = api.post_speech().json()["audioUrl"]
    blocked_turn = executor.submit(api.post_turn, targetLanguage=BLOCKING_LANGUAGE)
    server.wait_for_blocked_calls(1)

    later_turns = as_completed([executor.submit(api.post_turn) for _ in range(2)])
    refused_response = next(later_turns).result()

    assert get_error(refused_response) == (503, "serverBusy")
    assert int(refused_response.headers["Retry-After"]) > 0
    assert (api.get("/health").status_code, api.get(audio_url).status_code) == (200, 200)
    server.release_blocked_calls()
    assert (blocked_turn.result().status_code, next(later_turns).result().status_code) == (200, 200)
    assert api.get_free_seconds() == 292


def test_sockets_past_the_limit_are_refused_and_http_is_served(start_server, connect_socket):
    # These settings give gunicorn 39 threads, which 40 sockets would exhaust.
    server = start_server(MAX_SOCKET_COUNT="4", ENGINE_THREAD_COUNT="1", ENGINE_QUEUE_SIZE="0")
    for _ in range(4):
        connect_socket(server, uuid4())

    for _ in range(36):
        with pytest.raises(SocketConnectionError):
            connect_socket(server, uuid4())

    assert server.create_client().post_turn().status_code == 200


def test_one_address_cannot_take_every_socket(start_server, connect_socket):
    server = start_server(MAX_SOCKET_COUNT_PER_ADDRESS="1", TRUSTED_PROXY_COUNT="1")
    connect_socket(server, uuid4(), headers={"X-Forwarded-For": "2001:db8::1"})

    with pytest.raises(SocketConnectionError):
        connect_socket(server, uuid4(), headers={"X-Forwarded-For": "2001:db8::2"})

    assert connect_socket(server, uuid4(), headers={"X-Forwarded-For": "192.0.2.1"}).connected


def test_closed_socket_frees_its_slot(start_server, connect_socket):
    server = start_server(MAX_SOCKET_COUNT="1")

    connect_socket(server, uuid4()).disconnect()

    def try_to_connect():
        with suppress(SocketConnectionError):
            return connect_socket(server, uuid4())

    assert wait_until(try_to_connect).connected


def test_gunicorn_serves_the_audio_url_of_the_longest_text(start_server):
    api = start_server().create_client()
    text = create_random_text("Han Extension B", 2000)

    audio_url = api.post_speech(text=text, voiceFeatures=VOICE_FEATURES).json()["audioUrl"]

    assert api.get(audio_url).status_code == 200


def test_client_that_is_still_uploading_receives_the_413(start_server):
    response = start_server().create_client().post_turn(bytes(3 * MAX_AUDIO_BYTES))

    assert get_error(response) == (413, "requestTooLarge")
