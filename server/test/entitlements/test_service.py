import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tablemate.database import db
from tablemate.entitlements.models import EntitlementRow
from tablemate.entitlements.rules import ProductId
from tablemate.entitlements.service import (
    OutOfMinutesError,
    charge_turn,
    compute_turn_digest,
    grant_purchase,
    has_purchase,
    read_entitlement,
    require_balance,
)

THREAD_COUNT = 50


@pytest.fixture(autouse=True)
def _push_app_context(app):
    with app.app_context():
        yield


@pytest.fixture
def run_concurrently(app):
    """A function that calls `operation(index)` on 50 threads at once, and returns the results."""

    def run_operation(operation):
        barrier = threading.Barrier(THREAD_COUNT)

        def run_thread(index):
            with app.app_context():
                barrier.wait()
                return operation(index)

        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            return list(executor.map(run_thread, range(THREAD_COUNT)))

    return run_operation


def test_reading_an_unknown_installation_stores_nothing(install_id):
    assert read_entitlement(install_id).free_seconds_left == 300
    assert not has_purchase(install_id)
    require_balance(install_id, b"turn")

    assert db.session.scalar(select(func.count()).select_from(EntitlementRow)) == 0


def test_charge_is_stored_for_its_installation_only(install_id):
    billed_seconds, entitlement = charge_turn(install_id, b"turn", 4.04)

    assert (billed_seconds, entitlement.free_seconds_left) == (4, 296)
    assert read_entitlement(install_id) == entitlement
    assert read_entitlement(uuid4()).free_seconds_left == 300


def test_zero_balance_refuses_a_new_turn_but_not_a_billed_one(install_id):
    charge_turn(install_id, b"billed", 300)

    require_balance(install_id, b"billed")
    with pytest.raises(OutOfMinutesError):
        require_balance(install_id, b"new")


def test_expired_pass_is_no_balance_and_no_purchase(install_id, time_machine):
    charge_turn(install_id, b"billed", 300)
    expires_at = grant_purchase(install_id, ProductId.TRIP_PASS, "payment").pass_expires_at
    assert has_purchase(install_id)

    time_machine.move_to(expires_at)

    assert not has_purchase(install_id)
    with pytest.raises(OutOfMinutesError):
        require_balance(install_id, b"new")


def test_fair_use_reset_is_stored_with_the_next_turn(install_id, time_machine):
    grant_purchase(install_id, ProductId.ANNUAL, "payment")
    charge_turn(install_id, b"first month", 60)
    time_machine.move_to(datetime.now(UTC) + timedelta(days=32))

    charge_turn(install_id, b"second month", 10)

    assert read_entitlement(install_id).plan_seconds_left == 35_990


def test_renewal_is_computed_in_utc_whatever_the_database_time_zone(
    install_id, time_machine, monkeypatch
):
    monkeypatch.setenv("PGTZ", "America/New_York")
    time_machine.move_to(datetime(2027, 2, 1, 2, tzinfo=UTC), tick=False)
    grant_purchase(install_id, ProductId.MONTHLY, "first")

    entitlement = grant_purchase(install_id, ProductId.MONTHLY, "second")

    assert entitlement.plan_renews_at.isoformat() == "2027-04-01T02:00:00+00:00"


def test_no_connection_is_held_after_the_balance_check(install_id):
    require_balance(install_id, b"turn")

    assert db.engine.pool.checkedout() == 0


def test_digest_depends_on_turn_id_audio_and_both_languages():
    turn_id = uuid4()
    requests = [
        (turn_id, b"audio", "en-US", "ja-JP"),
        (uuid4(), b"audio", "en-US", "ja-JP"),
        (turn_id, b"other audio", "en-US", "ja-JP"),
        (turn_id, b"audio", "es-MX", "ja-JP"),
        (turn_id, b"audio", "en-US", "es-MX"),
        (turn_id, b"audio", "ja-JP", "en-US"),
    ]

    assert len({compute_turn_digest(*request) for request in requests * 2}) == len(requests)


def test_concurrent_turns_spend_exactly_the_balance(install_id, run_concurrently):
    results = run_concurrently(lambda index: charge_turn(install_id, bytes([index]), 7)[0])

    assert sorted(results) == [0] * 7 + [6] + [7] * 42
    assert read_entitlement(install_id).free_seconds_left == 0


def test_concurrent_repeats_of_a_turn_are_billed_once(install_id, run_concurrently):
    results = run_concurrently(lambda _: charge_turn(install_id, b"turn", 7)[0])

    assert sum(results) == 7
    assert read_entitlement(install_id).free_seconds_left == 293


def test_concurrent_deliveries_of_a_payment_grant_it_once(run_concurrently):
    results = run_concurrently(lambda _: grant_purchase(uuid4(), ProductId.TRIP_PASS, "payment"))

    assert len([result for result in results if result is not None]) == 1


def test_concurrent_purchases_and_turns_lose_no_update(install_id, run_concurrently):
    def buy_or_spend(index):
        if index % 2:
            return grant_purchase(install_id, ProductId.TRIP_PASS, f"payment {index}")
        return charge_turn(install_id, bytes([index]), 4)

    run_concurrently(buy_or_spend)

    entitlement = read_entitlement(install_id)
    assert entitlement.pass_seconds_left + entitlement.free_seconds_left == 300 + 25 * (2400 - 4)
