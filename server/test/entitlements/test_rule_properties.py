from datetime import UTC, datetime, timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, precondition, rule

from tablemate.entitlements.rules import (
    Entitlement,
    Plan,
    ProductId,
    add_product,
    bill_turn,
    can_serve_turn,
    compute_billable_seconds,
    get_effective_entitlement,
)

SEEDED = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=60,
    stateful_step_count=30,
    suppress_health_check=[HealthCheck.too_slow],
)
SAMPLE_RATE = 16_000

start_times = st.datetimes(
    datetime.fromisoformat("2027-01-01"),
    datetime.fromisoformat("2029-01-01"),
    timezones=st.just(UTC),
)
intervals = st.timedeltas(timedelta(), timedelta(days=45)) | st.just(timedelta(days=7))
product_ids = st.sampled_from(ProductId)


@SEEDED
@given(st.integers(1, 65), st.integers(-14_399, 1600))
def test_every_duration_within_a_second_of_padded_audio_bills_the_same(seconds, extra_samples):
    audio_seconds = (seconds * SAMPLE_RATE + extra_samples) / SAMPLE_RATE

    assert compute_billable_seconds(audio_seconds) == seconds


@SEEDED
@given(start_times, product_ids, st.lists(st.integers(1, 15_000), max_size=6))
def test_several_turns_cost_the_same_as_one_of_their_total_length(now, product_id, durations):
    entitlement = add_product(Entitlement(), product_id, now)
    _, expected = bill_turn(entitlement, b"total", sum(durations), now)

    for index, seconds in enumerate(durations):
        _, entitlement = bill_turn(entitlement, bytes([index]), seconds, now)

    assert entitlement.total_seconds_left == expected.total_seconds_left
    assert entitlement.free_seconds_left == expected.free_seconds_left


@SEEDED
@given(start_times, st.lists(product_ids, max_size=3), intervals, intervals)
def test_intermediate_read_does_not_change_a_later_one(now, purchases, first, second):
    entitlement = Entitlement()
    for product_id in purchases:
        entitlement = add_product(entitlement, product_id, now)
    _, entitlement = bill_turn(entitlement, b"turn", 60, now)
    end_time = now + first + second

    intermediate = get_effective_entitlement(entitlement, now + first)

    expected = get_effective_entitlement(entitlement, end_time)
    assert get_effective_entitlement(intermediate, end_time) == expected


class BillingMachine(RuleBasedStateMachine):
    """Interleaves purchases, turns, repeated turns and the passage of time."""

    @initialize(now=start_times)
    def create_installation(self, now):
        self.now = now
        self.stored = Entitlement()
        self.digests = []
        self.granted_seconds = 300
        self.billed_seconds = 0

    @property
    def effective(self):
        return get_effective_entitlement(self.stored, self.now)

    @rule(interval=intervals)
    def advance_time(self, interval):
        before = self.effective
        self.now += interval

        assert self.effective.free_seconds_left == before.free_seconds_left
        assert self.effective.pass_seconds_left in (0, before.pass_seconds_left)
        assert self.effective.plan_seconds_left in (0, before.plan_seconds_left, 36_000)

    @rule(product_id=product_ids)
    def buy_product(self, product_id):
        before = self.effective
        self.stored = add_product(self.stored, product_id, self.now)
        self.granted_seconds += {"tripPass": 2400, "monthly": 36_000, "annual": 432_000}[product_id]

        assert self.stored.has_purchase
        assert self.stored.total_seconds_left >= before.total_seconds_left
        if before.plan_renews_at:
            assert self.stored.plan_renews_at >= before.plan_renews_at

    @rule(seconds=st.integers(1, 65) | st.sampled_from([300, 2400, 36_000]))
    def bill_new_turn(self, seconds):
        before = self.effective
        digest = bytes([len(self.digests)])
        assert can_serve_turn(self.stored, digest, self.now) == (before.total_seconds_left > 0)

        billed_seconds, self.stored = bill_turn(self.stored, digest, seconds, self.now)
        self.digests.append(digest)
        self.billed_seconds += billed_seconds

        assert billed_seconds == min(seconds, before.total_seconds_left)
        assert self.stored.total_seconds_left == before.total_seconds_left - billed_seconds
        if self.stored.pass_seconds_left < before.pass_seconds_left:
            assert self.stored.plan_seconds_left == 0
        if self.stored.free_seconds_left < before.free_seconds_left:
            assert self.stored.plan_seconds_left == self.stored.pass_seconds_left == 0

    @precondition(lambda self: self.digests)
    @rule(data=st.data())
    def repeat_turn(self, data):
        digest = data.draw(st.sampled_from(self.digests))

        assert can_serve_turn(self.stored, digest, self.now)
        assert bill_turn(self.stored, digest, 10, self.now) == (0, self.effective)

    @invariant()
    def check_balances_are_in_range(self):
        assert 0 <= self.effective.free_seconds_left <= 300
        assert 0 <= self.effective.plan_seconds_left <= 36_000
        assert self.effective.pass_seconds_left >= 0

    @invariant()
    def check_only_granted_seconds_are_spent(self):
        assert self.billed_seconds + self.effective.total_seconds_left <= self.granted_seconds

    @invariant()
    def check_purchases_have_a_future_end_time(self):
        if self.effective.pass_seconds_left:
            assert self.now < self.effective.pass_expires_at <= self.now + timedelta(days=7)
        if self.effective.plan is Plan.NONE:
            assert (self.effective.plan_seconds_left, self.effective.plan_renews_at) == (0, None)
        else:
            assert self.now < self.effective.plan_renews_at


TestBillingMachine = BillingMachine.TestCase
TestBillingMachine.settings = SEEDED
