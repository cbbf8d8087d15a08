from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tablemate.authentication import INSTALL_ID_HEADER
from tablemate.entitlements.rules import ProductId
from tablemate.payments.products import PRICES_IN_CENTS
from test.payments.processor import create_event, get_pass_seconds, post_event, sign_event

NOW = datetime(2027, 3, 1, 9, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def event(authorized_client):
    return create_event(authorized_client)


@pytest.mark.parametrize(
    ("product_id", "expected"),
    [
        ("tripPass", {"passSecondsLeft": 2400, "passExpiresAt": "2027-03-08T09:00:00Z"}),
        ("monthly", {"plan": "monthly", "planRenewsAt": "2027-04-01T09:00:00Z"}),
        ("annual", {"plan": "annual", "planRenewsAt": "2028-03-01T09:00:00Z"}),
    ],
)
def test_signed_payment_grants_its_product(authorized_client, client, product_id, expected):
    response = post_event(client, create_event(authorized_client, product_id))

    assert (response.status_code, response.data) == (204, b"")
    assert expected.items() <= authorized_client.get("/v1/entitlement").json.items()


def test_repeated_payment_is_acknowledged_and_granted_once(authorized_client, client, event):
    status_codes = [post_event(client, event).status_code for _ in range(3)]

    assert status_codes == [204, 204, 204]
    assert get_pass_seconds(authorized_client) == 2400


def test_payment_repeated_after_the_pass_expired_grants_nothing(
    authorized_client, client, event, time_machine
):
    post_event(client, event)
    time_machine.shift(timedelta(days=8))

    assert post_event(client, event).status_code == 204
    assert get_pass_seconds(authorized_client) == 0


def test_second_payment_of_the_same_order_is_granted(authorized_client, client, event):
    post_event(client, event)
    event["data"]["paymentId"] = "payment-2"

    post_event(client, event)

    assert get_pass_seconds(authorized_client) == 4800


def test_late_payment_is_granted_at_the_old_price_for_the_full_period(
    authorized_client, client, event, time_machine, monkeypatch
):
    monkeypatch.setitem(PRICES_IN_CENTS, ProductId.TRIP_PASS, 699)
    time_machine.move_to(NOW.replace(year=2028), tick=False)

    post_event(client, event)

    assert authorized_client.get("/v1/entitlement").json["passExpiresAt"] == "2028-03-08T09:00:00Z"


@pytest.mark.parametrize(
    "create_headers",
    [
        pytest.param(lambda event: {}, id="unsigned"),
        pytest.param(lambda event: sign_event(event, "whsec_b3RoZXI="), id="other secret"),
        pytest.param(lambda event: sign_event(event | {"type": "other"}), id="other body"),
        pytest.param(lambda event: sign_event(event) | {"webhook-signature": "é"}, id="malformed"),
        pytest.param(lambda event: sign_event(event) | {"webhook-timestamp": "x"}, id="no time"),
    ],
)
def test_forged_webhook_grants_nothing(authorized_client, client, event, create_headers):
    response = post_event(client, event, create_headers(event))

    assert (response.status_code, response.json["code"]) == (401, "invalidSignature")
    assert get_pass_seconds(authorized_client) == 0


def test_signature_older_than_five_minutes_is_refused(client, event, time_machine):
    headers = sign_event(event)
    time_machine.shift(timedelta(minutes=6))

    assert post_event(client, event, headers).status_code == 401


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("amountCents", 498, "amountMismatch"),
        ("amountCents", 5999, "amountMismatch"),
        ("amountCents", None, "invalidRequest"),
        ("orderToken", "forged", "invalidOrder"),
        ("paymentId", "", "invalidRequest"),
        ("paymentId", "a\0b", "invalidRequest"),
    ],
)
def test_invalid_payment_is_refused_by_field_name(
    authorized_client, client, event, field_name, value, expected_code
):
    event["data"][field_name] = value

    response = post_event(client, event)

    assert (response.status_code, response.json["code"]) == (422, expected_code)
    assert field_name in response.json["message"]
    assert get_pass_seconds(authorized_client) == 0


def test_refused_payment_can_be_sent_again_corrected(authorized_client, client, event):
    post_event(client, create_event(authorized_client, amountCents=1))

    post_event(client, event)

    assert get_pass_seconds(authorized_client) == 2400


@pytest.mark.parametrize("body", [None, [], {}, {"type": "payment.succeeded"}])
def test_signed_body_that_is_no_event_is_refused(client, body):
    assert post_event(client, body).status_code == 422


def test_other_event_type_is_acknowledged_and_ignored(authorized_client, client, event):
    response = post_event(client, event | {"type": "payment.failed"})

    assert response.status_code == 204
    assert get_pass_seconds(authorized_client) == 0


def test_purchase_goes_to_the_order_and_not_to_the_request_header(authorized_client, client, event):
    post_event(client, event, sign_event(event) | {INSTALL_ID_HEADER: str(uuid4())})

    assert get_pass_seconds(authorized_client) == 2400


def test_only_the_buyer_is_notified_and_only_once(app, client, event, install_id):
    socketio = app.extensions["socketio"]
    buyer_socket = socketio.test_client(app, auth={"installId": str(install_id)})
    other_socket = socketio.test_client(app, auth={"installId": str(uuid4())})

    post_event(client, event)
    post_event(client, event)

    assert [message["name"] for message in buyer_socket.get_received()] == ["entitlementChanged"]
    assert other_socket.get_received() == []
