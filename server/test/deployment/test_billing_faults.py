"""Whatever fails, a turn is billed once or not at all."""

import socket
from collections import Counter
from contextlib import closing
from uuid import uuid4

import httpx
import pytest

from test.api_client import create_recording, get_error
from test.deployment.servers import BLOCKING_LANGUAGE, DatabaseProxy
from test.waiting import wait_until


def serialize_request(request):
    headers = "".join(f"{name}: {value}\r\n" for name, value in request.headers.items())
    return f"POST {request.url.path} HTTP/1.1\r\n{headers}\r\n".encode() + request.read()


def complete_blocked_turn(server, executor, api, turn_id):
    future = executor.submit(api.post_turn, turnId=turn_id, targetLanguage=BLOCKING_LANGUAGE)
    server.wait_for_blocked_calls(1)
    server.release_blocked_calls()
    return future.result()


def test_turn_whose_response_was_lost_is_repeated_for_free(start_server, executor):
    server, turn_id = start_server(RATELIMIT_ENABLED="false"), uuid4()
    api = server.create_client()
    request = api.build_turn(turnId=turn_id, targetLanguage=BLOCKING_LANGUAGE)
    with socket.create_connection(server.address) as connection:
        connection.sendall(serialize_request(request))
        server.wait_for_blocked_calls(1)
    server.release_blocked_calls()
    wait_until(lambda: api.get_free_seconds() == 296)

    response = complete_blocked_turn(server, executor, api, turn_id)

    assert response.json()["billedSeconds"] == 0
    assert api.get_free_seconds() == 296


def test_50_concurrent_turns_spend_one_balance_exactly(start_server, executor):
    api, audio = start_server().create_client(), create_recording(7)

    responses = list(executor.map(api.post_turn, [audio] * 50))

    assert {response.status_code for response in responses} <= {200, 402}
    assert sum(response.json().get("billedSeconds", 0) for response in responses) == 300
    assert api.get_free_seconds() == 0


def test_50_concurrent_copies_of_one_turn_are_billed_once(start_server, executor):
    api, turn_id = start_server().create_client(), uuid4()
    audio = create_recording()

    responses = executor.map(lambda _: api.post_turn(audio, turnId=turn_id), range(50))

    assert Counter(response.json()["billedSeconds"] for response in responses) == {4: 1, 0: 49}


def test_turn_of_a_killed_worker_is_billed_only_when_retried(start_server, executor):
    server, turn_id = start_server(), uuid4()
    api = server.create_client()
    future = executor.submit(api.post_turn, turnId=turn_id, targetLanguage=BLOCKING_LANGUAGE)
    server.wait_for_blocked_calls(1)

    server.get_worker().kill()

    with pytest.raises(httpx.TransportError):
        future.result()
    server.release_blocked_calls()
    assert api.get_free_seconds() == 300
    assert complete_blocked_turn(server, executor, api, turn_id).json()["billedSeconds"] == 4


def test_hung_engine_fails_the_turn_unbilled_even_if_it_returns_later(start_server):
    server = start_server(TURN_TIMEOUT_SECONDS="1")
    api = server.create_client()

    response = api.post_turn(targetLanguage=BLOCKING_LANGUAGE)
    server.wait_for_blocked_calls(1)
    server.release_blocked_calls()

    assert get_error(response) == (503, "engineFailed")
    assert api.get_free_seconds() == 300


def test_turn_during_a_database_outage_is_billed_only_when_retried(
    start_server, database, executor, exit_stack
):
    proxy, turn_id = exit_stack.enter_context(closing(DatabaseProxy(database))), uuid4()
    server = start_server(DATABASE_URL=proxy.url)
    api = server.create_client()
    future = executor.submit(api.post_turn, turnId=turn_id, targetLanguage=BLOCKING_LANGUAGE)
    server.wait_for_blocked_calls(1)

    proxy.is_available = False
    server.release_blocked_calls()
    outage_responses = [future.result(), api.post_turn(), api.get("/health")]
    proxy.is_available = True

    assert set(map(get_error, outage_responses)) == {(503, "databaseUnavailable")}
    assert api.get("/health").status_code == 200
    assert complete_blocked_turn(server, executor, api, turn_id).json()["billedSeconds"] == 4
    assert api.get_free_seconds() == 296
