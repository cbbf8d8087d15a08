from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tablemate.events import MAX_TURN_ROOMS_PER_SOCKET, emit_entitlement_changed
from test.fakes import TRANSCRIPT
from test.waiting import wait_until


@pytest.fixture
def connect(app):
    return lambda auth: app.extensions["socketio"].test_client(app, auth=auth)


@pytest.fixture
def socket(connect, install_id):
    return connect({"installId": str(install_id)})


def join_turn(socket):
    turn_id = str(uuid4())
    assert socket.emit("joinTurn", {"turnId": turn_id}, callback=True) is True
    return turn_id


def get_events(socket):
    return [(event["name"], *event["args"]) for event in socket.get_received()]


@pytest.mark.parametrize("auth", [None, {}, {"installId": "owner"}, {"installId": 1}, ["a"]])
def test_socket_without_a_valid_install_id_is_refused(connect, auth):
    assert not connect(auth).is_connected()


def test_transcript_arrives_before_the_translation(api, socket, translator):
    turn_id = join_turn(socket)
    translator.pause()

    with ThreadPoolExecutor() as executor:
        executor.submit(api.post_turn, turnId=turn_id)
        wait_until(lambda: translator.calls)
        events = get_events(socket)
        translator.resume()

    assert events == [("turnProgress", {"turnId": turn_id, "originalText": TRANSCRIPT})]


def test_transcript_is_not_sent_to_other_sockets_of_the_installation(api, socket):
    api.post_turn()

    assert get_events(socket) == []


def test_socket_keeps_only_its_latest_turns(api, socket):
    turn_ids = [join_turn(socket) for _ in range(MAX_TURN_ROOMS_PER_SOCKET + 1)]

    api.post_turn(turnId=turn_ids[0])
    api.post_turn(turnId=turn_ids[1])

    assert [payload["turnId"] for _, payload in get_events(socket)] == [turn_ids[1]]


@pytest.mark.parametrize("arguments", [(), ("turn",), ({"turnId": "installation:1"},)])
def test_invalid_join_is_refused(socket, arguments):
    assert socket.emit("joinTurn", *arguments, callback=True) is False


def test_entitlement_change_reaches_its_installation_only(app, connect, socket, install_id):
    other_socket = connect({"installId": str(uuid4())})

    with app.app_context():
        emit_entitlement_changed(install_id)

    assert [event[0] for event in get_events(socket)] == ["entitlementChanged"]
    assert get_events(other_socket) == []
