"""The billing rules, as pure functions of an entitlement and the current time in UTC."""

import math
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from enum import StrEnum

from dateutil.relativedelta import relativedelta

FREE_SECONDS = 5 * 60
PASS_SECONDS = 40 * 60
PASS_VALIDITY = timedelta(days=7)
FAIR_USE_SECONDS_PER_MONTH = 600 * 60
ENCODER_PADDING_SECONDS = 0.1
MAX_BILLED_TURN_DIGESTS = 100


class Plan(StrEnum):
    NONE = "none"
    MONTHLY = "monthly"
    ANNUAL = "annual"


class ProductId(StrEnum):
    TRIP_PASS = "tripPass"
    MONTHLY = "monthly"
    ANNUAL = "annual"


PLAN_MONTH_COUNTS = {Plan.MONTHLY: 1, Plan.ANNUAL: 12}


@dataclass(frozen=True)
class Entitlement:
    """What one installation may spend. The defaults are those of a new installation.

    Attributes:
        plan_renews_at: The end of the prepaid period.
        plan_seconds_left: The remaining fair-use seconds of the current month.
        plan_started_at: The start of the uninterrupted plan, from which months are counted.
        plan_month_index: The month to which `plan_seconds_left` applies, counted from 0.
        billed_turn_digests: The digests of the latest billed turns, oldest first.
    """

    free_seconds_left: int = FREE_SECONDS
    pass_seconds_left: int = 0
    pass_expires_at: datetime | None = None
    plan: Plan = Plan.NONE
    plan_renews_at: datetime | None = None
    plan_seconds_left: int = 0
    plan_started_at: datetime | None = None
    plan_month_index: int = 0
    billed_turn_digests: tuple[bytes, ...] = ()

    @property
    def total_seconds_left(self) -> int:
        return self.plan_seconds_left + self.pass_seconds_left + self.free_seconds_left

    @property
    def has_purchase(self) -> bool:
        return self.plan is not Plan.NONE or self.pass_seconds_left > 0


def compute_billable_seconds(audio_seconds: float) -> int:
    """Round `audio_seconds` up to whole seconds, after subtracting the encoder's padding."""
    return max(0, math.ceil(audio_seconds - ENCODER_PADDING_SECONDS))


def get_effective_entitlement(entitlement: Entitlement, now: datetime) -> Entitlement:
    """Apply the pass expiry, the plan lapse and the fair-use reset that are due at `now`."""
    return _reset_fair_use(_lapse_plan(_expire_pass(entitlement, now), now), now)


def can_serve_turn(entitlement: Entitlement, turn_digest: bytes, now: datetime) -> bool:
    """Return whether any balance is left, or `turn_digest` has been billed already."""
    return (
        get_effective_entitlement(entitlement, now).total_seconds_left > 0
        or turn_digest in entitlement.billed_turn_digests
    )


def bill_turn(
    entitlement: Entitlement, turn_digest: bytes, audio_seconds: float, now: datetime
) -> tuple[int, Entitlement]:
    """Spend plan seconds, then pass seconds, then free seconds on one turn.

    Returns:
        The seconds deducted, and the entitlement afterwards. The deduction is 0 for a repeated
        `turn_digest`, and never exceeds the balance.
    """
    current = get_effective_entitlement(entitlement, now)
    if turn_digest in current.billed_turn_digests:
        return 0, current

    billed_seconds = min(compute_billable_seconds(audio_seconds), current.total_seconds_left)
    plan_seconds = min(billed_seconds, current.plan_seconds_left)
    pass_seconds = min(billed_seconds - plan_seconds, current.pass_seconds_left)
    free_seconds = billed_seconds - plan_seconds - pass_seconds
    return billed_seconds, replace(
        current,
        plan_seconds_left=current.plan_seconds_left - plan_seconds,
        pass_seconds_left=current.pass_seconds_left - pass_seconds,
        free_seconds_left=current.free_seconds_left - free_seconds,
        billed_turn_digests=(*current.billed_turn_digests, turn_digest)[-MAX_BILLED_TURN_DIGESTS:],
    )


def add_product(entitlement: Entitlement, product_id: ProductId, now: datetime) -> Entitlement:
    """Return the entitlement after a purchase of `product_id` at `now`."""
    current = get_effective_entitlement(entitlement, now)
    if product_id is ProductId.TRIP_PASS:
        return replace(
            current,
            pass_seconds_left=current.pass_seconds_left + PASS_SECONDS,
            pass_expires_at=now + PASS_VALIDITY,
        )

    if current.plan is Plan.NONE:
        current = replace(
            current, plan_started_at=now, plan_seconds_left=FAIR_USE_SECONDS_PER_MONTH
        )
    plan = Plan(product_id.value)
    prepaid_period = relativedelta(months=PLAN_MONTH_COUNTS[plan])
    return replace(
        current, plan=plan, plan_renews_at=(current.plan_renews_at or now) + prepaid_period
    )


def _expire_pass(entitlement: Entitlement, now: datetime) -> Entitlement:
    if entitlement.pass_expires_at is None or now < entitlement.pass_expires_at:
        return entitlement
    return replace(entitlement, pass_seconds_left=0, pass_expires_at=None)


def _lapse_plan(entitlement: Entitlement, now: datetime) -> Entitlement:
    if entitlement.plan_renews_at is None or now < entitlement.plan_renews_at:
        return entitlement
    return replace(
        entitlement,
        plan=Plan.NONE,
        plan_renews_at=None,
        plan_seconds_left=0,
        plan_started_at=None,
        plan_month_index=0,
    )


def _reset_fair_use(entitlement: Entitlement, now: datetime) -> Entitlement:
    if entitlement.plan_started_at is None:
        return entitlement
    # Counting from the start, not from the previous reset, keeps a plan that starts on the 31st
    # from drifting to the 28th and gaining a 13th reset in a year.
    elapsed = relativedelta(now, entitlement.plan_started_at)
    month_index = elapsed.years * 12 + elapsed.months
    if month_index <= entitlement.plan_month_index:
        return entitlement
    return replace(
        entitlement, plan_seconds_left=FAIR_USE_SECONDS_PER_MONTH, plan_month_index=month_index
    )
