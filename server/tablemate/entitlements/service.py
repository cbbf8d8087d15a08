"""Applies the billing rules to stored entitlements.

Each function uses one short transaction of its own, so a request holds no database connection
while the engines run.
"""

import hashlib
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tablemate.clock import get_current_time
from tablemate.database import db
from tablemate.entitlements import rules
from tablemate.entitlements.models import EntitlementRow
from tablemate.entitlements.rules import Entitlement, ProductId
from tablemate.entitlements.schemas import EntitlementBody
from tablemate.errors import ApiError

TURN_DIGEST_BYTES = 16


class OutOfMinutesError(ApiError):
    status_code = 402
    code = "outOfMinutes"
    message = "The installation has no plan, pass or free seconds left."


def compute_turn_digest(
    turn_id: UUID, audio: bytes, source_language: str, target_language: str
) -> bytes:
    """Return the value by which a repeated turn request is recognized."""
    prefix = f"{turn_id} {source_language} {target_language}\n".encode()
    return hashlib.blake2b(prefix + audio, digest_size=TURN_DIGEST_BYTES).digest()


def read_entitlement(install_id: UUID) -> EntitlementBody:
    """Return the effective entitlement. An unknown `install_id` gets the default, unstored."""
    return EntitlementBody.from_entitlement(install_id, _load_effective_entitlement(install_id))


def has_purchase(install_id: UUID) -> bool:
    """Return whether `install_id` has an active plan, or an unexpired pass with seconds left."""
    return _load_effective_entitlement(install_id).has_purchase


def require_balance(install_id: UUID, turn_digest: bytes) -> None:
    """Raise `OutOfMinutesError` unless a balance is left or `turn_digest` has been billed."""
    if not rules.can_serve_turn(_load_entitlement(install_id), turn_digest, get_current_time()):
        raise OutOfMinutesError


def charge_turn(
    install_id: UUID, turn_digest: bytes, audio_seconds: float
) -> tuple[int, EntitlementBody]:
    """Bill a successful turn, and return the seconds deducted and the entitlement afterwards."""
    with Session(db.engine) as session, session.begin():
        row = lock_entitlement_row(session, install_id)
        billed_seconds, row.entitlement = rules.bill_turn(
            row.entitlement, turn_digest, audio_seconds, get_current_time()
        )
        return billed_seconds, EntitlementBody.from_entitlement(install_id, row.entitlement)


def grant_purchase(
    install_id: UUID, product_id: ProductId, payment_id: str
) -> EntitlementBody | None:
    """Add `product_id` to an entitlement, once per `payment_id` across all installations.

    Returns:
        The entitlement afterwards, or None if `payment_id` was applied before.
    """
    with Session(db.engine) as session, session.begin():
        # PostgreSQL has no unique constraint on array elements, so an advisory lock serializes
        # the transactions that apply the same payment_id.
        session.execute(select(func.pg_advisory_xact_lock(func.hashtext(payment_id))))
        is_applied = exists().where(EntitlementRow.applied_payment_ids.contains([payment_id]))
        if session.scalar(select(is_applied)):
            return None
        row = lock_entitlement_row(session, install_id)
        row.entitlement = rules.add_product(row.entitlement, product_id, get_current_time())
        row.applied_payment_ids += (payment_id,)
        return EntitlementBody.from_entitlement(install_id, row.entitlement)


def lock_entitlement_row(session: Session, install_id: UUID) -> EntitlementRow:
    """Create the row of `install_id` if it is missing, and lock it until the transaction ends."""
    session.execute(
        insert(EntitlementRow)
        .values(install_id=install_id, **asdict(Entitlement()))
        .on_conflict_do_nothing()
    )
    return session.get_one(EntitlementRow, install_id, with_for_update=True, populate_existing=True)


def _load_entitlement(install_id: UUID) -> Entitlement:
    with Session(db.engine) as session:
        row = session.get(EntitlementRow, install_id)
        return Entitlement() if row is None else row.entitlement


def _load_effective_entitlement(install_id: UUID) -> Entitlement:
    return rules.get_effective_entitlement(_load_entitlement(install_id), get_current_time())
