"""Two servers on one PostgreSQL and one Redis."""

import signal
from uuid import uuid4

import pytest

from test.fakes import TRANSCRIPT
from test.waiting import wait_until


@pytest.fixture
def replicas(start_server, redis_server):
    return [start_server(REDIS_URL=redis_server.url) for _ in range(2)]


def wait_for_subscriber(redis_server):
    wait_until(redis_server.client.pubsub_channels)


def test_one_replica_takes_the_turn_and_the_other_serves_its_audio_and_events(
    replicas, redis_server, connect_socket, install_id
):
    first_api, second_api = (replica.create_client(install_id) for replica in replicas)
    socket, turn_id = connect_socket(replicas[1], install_id), str(uuid4())
    socket.call("joinTurn", {"turnId": turn_id})
    wait_for_subscriber(redis_server)

    audio_url = first_api.post_turn(turnId=turn_id).json()["audioUrl"]

    audio_response = second_api.get(audio_url.removeprefix(replicas[0].url))
    assert audio_response.headers["Content-Type"] == "audio/mpeg"
    assert wait_until(lambda: socket.transcripts) == [TRANSCRIPT]
    assert second_api.post_turn(turnId=turn_id).json()["billedSeconds"] == 0


def test_replicas_share_their_rate_limits(replicas, install_id):
    first_api, second_api = (replica.create_client(install_id) for replica in replicas)
    second_api.get("/health")

    wait_until(lambda: first_api.post("/v1/voice-features").status_code == 429)

    assert second_api.post("/v1/voice-features").status_code == 429


def test_turns_continue_without_redis_and_events_resume_when_it_returns(
    replicas, redis_server, connect_socket, install_id
):
    api = replicas[0].create_client(install_id)
    api.post_turn()
    socket, turn_id = connect_socket(replicas[1], install_id), str(uuid4())
    socket.call("joinTurn", {"turnId": turn_id})
    wait_for_subscriber(redis_server)

    redis_server.close()
    assert api.post_turn().json()["entitlement"]["freeSecondsLeft"] == 292
    redis_server.start()
    wait_for_subscriber(redis_server)
    api.post_turn(turnId=turn_id)

    assert wait_until(lambda: socket.transcripts) == [TRANSCRIPT]


def test_turns_continue_while_redis_does_not_respond(start_server, redis_server):
    api = start_server(REDIS_URL=redis_server.url).create_client()
    api.post_turn()

    redis_server.process.send_signal(signal.SIGSTOP)

    assert api.post_turn().json()["entitlement"]["freeSecondsLeft"] == 292
