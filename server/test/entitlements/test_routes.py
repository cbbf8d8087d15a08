from datetime import UTC, datetime

import pytest

from tablemate.entitlements.rules import ProductId
from tablemate.entitlements.service import grant_purchase


@pytest.fixture
def default_body(install_id):
    return {
        "installId": str(install_id),
        "freeSecondsLeft": 300,
        "passSecondsLeft": 0,
        "passExpiresAt": None,
        "plan": "none",
        "planRenewsAt": None,
        "planSecondsLeft": 0,
    }


@pytest.fixture
def _buy_pass_and_plan(app, install_id, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 9, tzinfo=UTC), tick=False)
    with app.app_context():
        grant_purchase(install_id, ProductId.TRIP_PASS, "pass payment")
        grant_purchase(install_id, ProductId.MONTHLY, "plan payment")


def test_new_installation_reads_the_default_by_query(client, install_id, default_body):
    assert client.get(f"/v1/entitlement?installId={install_id}").json == default_body


@pytest.mark.parametrize("query", ["", "?installId=not-a-uuid"])
def test_request_without_a_valid_install_id_is_unauthorized(client, query):
    response = client.get(f"/v1/entitlement{query}")

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@pytest.mark.usefixtures("_buy_pass_and_plan")
def test_purchases_are_reported_with_iso_times(authorized_client, default_body):
    assert authorized_client.get("/v1/entitlement").json == default_body | {
        "passSecondsLeft": 2400,
        "passExpiresAt": "2027-03-08T09:00:00Z",
        "plan": "monthly",
        "planRenewsAt": "2027-04-01T09:00:00Z",
        "planSecondsLeft": 36_000,
    }


@pytest.mark.usefixtures("_buy_pass_and_plan")
def test_expired_pass_and_lapsed_plan_read_as_absent(authorized_client, default_body, time_machine):
    time_machine.move_to(datetime(2027, 4, 1, 9, tzinfo=UTC))

    assert authorized_client.get("/v1/entitlement").json == default_body
