from datetime import UTC, datetime, timedelta

import pytest

from tablemate.entitlements.rules import (
    MAX_BILLED_TURN_DIGESTS,
    Entitlement,
    Plan,
    ProductId,
    add_product,
    bill_turn,
    can_serve_turn,
    compute_billable_seconds,
    get_effective_entitlement,
)

NOW = datetime(2027, 1, 10, 12, tzinfo=UTC)
SECOND = timedelta(seconds=1)


def buy_products(*product_ids, now=NOW):
    entitlement = Entitlement()
    for product_id in product_ids:
        entitlement = add_product(entitlement, product_id, now)
    return entitlement


def spend_seconds(entitlement, seconds, now=NOW):
    new_digest = str(len(entitlement.billed_turn_digests)).encode()
    return bill_turn(entitlement, new_digest, seconds, now)[1]


def get_balances(entitlement):
    return (
        entitlement.plan_seconds_left,
        entitlement.pass_seconds_left,
        entitlement.free_seconds_left,
    )


def test_new_installation_has_five_free_minutes():
    assert get_balances(Entitlement()) == (0, 0, 300)


@pytest.mark.parametrize(
    ("audio_seconds", "expected"),
    [(0, 0), (0.5, 1), (3.2, 4), (4, 4), (4.046, 4), (4.1, 4), (4.11, 5), (60.1, 60)],
)
def test_audio_is_rounded_up_after_subtracting_encoder_padding(audio_seconds, expected):
    assert compute_billable_seconds(audio_seconds) == expected


@pytest.mark.parametrize(
    ("seconds", "expected"),
    [(4, (35_996, 2400, 300)), (36_004, (0, 2396, 300)), (38_404, (0, 0, 296))],
)
def test_plan_is_spent_before_pass_and_pass_before_free_seconds(seconds, expected):
    entitlement = buy_products(ProductId.TRIP_PASS, ProductId.MONTHLY)

    assert get_balances(spend_seconds(entitlement, seconds)) == expected


def test_turn_longer_than_the_balance_stops_it_at_zero():
    billed_seconds, entitlement = bill_turn(Entitlement(free_seconds_left=3), b"turn", 10, NOW)

    assert (billed_seconds, entitlement.free_seconds_left) == (3, 0)


@pytest.mark.parametrize(("free_seconds_left", "expected"), [(1, True), (0, False)])
def test_new_turn_needs_a_positive_balance(free_seconds_left, expected):
    entitlement = Entitlement(free_seconds_left=free_seconds_left)

    assert can_serve_turn(entitlement, b"turn", NOW) is expected


def test_repeated_turn_is_free():
    _, entitlement = bill_turn(Entitlement(), b"turn", 4, NOW)

    assert bill_turn(entitlement, b"turn", 4, NOW) == (0, entitlement)


def test_repeated_turn_is_served_at_zero_balance():
    _, entitlement = bill_turn(Entitlement(free_seconds_left=4), b"turn", 4, NOW)

    assert can_serve_turn(entitlement, b"turn", NOW)


def test_only_the_latest_turn_digests_are_kept():
    digests = tuple(str(index).encode() for index in range(MAX_BILLED_TURN_DIGESTS))

    _, entitlement = bill_turn(Entitlement(billed_turn_digests=digests), b"latest", 1, NOW)

    assert entitlement.billed_turn_digests == (*digests[1:], b"latest")


def test_pass_adds_forty_minutes_for_seven_days():
    entitlement = buy_products(ProductId.TRIP_PASS)

    assert get_balances(entitlement) == (0, 2400, 300)
    assert entitlement.pass_expires_at == NOW + timedelta(days=7)


def test_unused_pass_seconds_are_dropped_at_expiry():
    entitlement = buy_products(ProductId.TRIP_PASS)
    expires_at = entitlement.pass_expires_at

    assert get_effective_entitlement(entitlement, expires_at - SECOND) == entitlement
    assert get_effective_entitlement(entitlement, expires_at) == Entitlement()


@pytest.mark.parametrize(("day_count", "expected_seconds"), [(6, 4700), (7, 2400)])
def test_second_pass_adds_only_to_an_unexpired_one(day_count, expected_seconds):
    entitlement = spend_seconds(buy_products(ProductId.TRIP_PASS), 100)
    purchased_at = NOW + timedelta(days=day_count)

    entitlement = add_product(entitlement, ProductId.TRIP_PASS, purchased_at)

    assert entitlement.pass_seconds_left == expected_seconds
    assert entitlement.pass_expires_at == purchased_at + timedelta(days=7)


@pytest.mark.parametrize(
    ("product_ids", "expected_plan", "expected_renewal"),
    [
        ([ProductId.MONTHLY], Plan.MONTHLY, NOW.replace(month=2)),
        ([ProductId.ANNUAL], Plan.ANNUAL, NOW.replace(year=2028)),
        ([ProductId.MONTHLY, ProductId.MONTHLY], Plan.MONTHLY, NOW.replace(month=3)),
        ([ProductId.MONTHLY, ProductId.ANNUAL], Plan.ANNUAL, NOW.replace(year=2028, month=2)),
        ([ProductId.ANNUAL, ProductId.MONTHLY], Plan.MONTHLY, NOW.replace(year=2028, month=2)),
    ],
)
def test_each_payment_extends_the_prepaid_period(product_ids, expected_plan, expected_renewal):
    entitlement = buy_products(*product_ids)

    assert (entitlement.plan, entitlement.plan_renews_at) == (expected_plan, expected_renewal)


def test_plan_lapses_at_its_renewal_time():
    entitlement = buy_products(ProductId.MONTHLY)
    renews_at = entitlement.plan_renews_at

    assert get_effective_entitlement(entitlement, renews_at - SECOND) == entitlement
    assert get_effective_entitlement(entitlement, renews_at) == Entitlement()


def test_payment_after_a_lapse_starts_a_new_plan():
    entitlement = spend_seconds(buy_products(ProductId.MONTHLY), 100)
    purchased_at = NOW.replace(month=5, day=20)

    entitlement = add_product(entitlement, ProductId.MONTHLY, purchased_at)

    assert entitlement.plan_renews_at == purchased_at.replace(month=6)
    assert entitlement.plan_seconds_left == 36_000


def test_early_renewal_does_not_reset_fair_use():
    entitlement = spend_seconds(buy_products(ProductId.MONTHLY), 100)

    assert add_product(entitlement, ProductId.MONTHLY, NOW).plan_seconds_left == 35_900


@pytest.mark.parametrize("product_ids", [[ProductId.ANNUAL], [ProductId.MONTHLY] * 2])
def test_fair_use_resets_after_a_month_without_carrying_over(product_ids):
    entitlement = spend_seconds(buy_products(*product_ids), 100)
    resets_at = NOW.replace(month=2)

    assert get_effective_entitlement(entitlement, resets_at - SECOND).plan_seconds_left == 35_900
    assert get_effective_entitlement(entitlement, resets_at).plan_seconds_left == 36_000


def test_annual_plan_bought_on_the_31st_has_twelve_fair_use_months():
    now = NOW.replace(day=31)
    entitlement = add_product(Entitlement(free_seconds_left=0), ProductId.ANNUAL, now)
    total_billed_seconds = 0

    for day_index in range(370):
        billed_seconds, entitlement = bill_turn(
            entitlement, str(day_index).encode(), 36_000, now + timedelta(days=day_index)
        )
        total_billed_seconds += billed_seconds

    assert total_billed_seconds == 12 * 36_000


def test_clock_that_moves_back_does_not_reset_fair_use():
    resets_at = NOW.replace(month=2)
    entitlement = spend_seconds(buy_products(ProductId.ANNUAL), 100, resets_at)

    assert get_effective_entitlement(entitlement, resets_at - SECOND).plan_seconds_left == 35_900


@pytest.mark.parametrize(
    ("product_id", "spent_seconds", "expected"),
    [
        (ProductId.TRIP_PASS, 2399, True),
        (ProductId.TRIP_PASS, 2400, False),
        (ProductId.MONTHLY, 36_000, True),
    ],
)
def test_purchase_is_an_active_plan_or_a_pass_with_seconds(product_id, spent_seconds, expected):
    assert spend_seconds(buy_products(product_id), spent_seconds).has_purchase is expected
