"""The JSON form of an entitlement."""

from dataclasses import asdict
from typing import Self
from uuid import UUID

from pydantic import AwareDatetime, Field

from tablemate.camel_model import CamelModel
from tablemate.entitlements.rules import Entitlement, Plan


class EntitlementBody(CamelModel):
    """An installation's balances, as effective at the time of the response."""

    install_id: UUID
    free_seconds_left: int
    pass_seconds_left: int = Field(description="0 once the pass has expired.")
    pass_expires_at: AwareDatetime | None = Field(description="Null without an unexpired pass.")
    plan: Plan = Field(description="`none` once the plan has lapsed.")
    plan_renews_at: AwareDatetime | None = Field(
        description="The time at which the plan lapses unless it is renewed. Null without a plan."
    )
    plan_seconds_left: int = Field(
        description="The remaining fair-use seconds of the current month. 0 without a plan."
    )

    @classmethod
    def from_entitlement(cls, install_id: UUID, entitlement: Entitlement) -> Self:
        return cls(install_id=install_id, **asdict(entitlement))
