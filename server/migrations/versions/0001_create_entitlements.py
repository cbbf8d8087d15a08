"""Create the entitlements table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "entitlements",
        sa.Column("install_id", sa.Uuid(), primary_key=True),
        sa.Column("free_seconds_left", sa.Integer(), nullable=False),
        sa.Column("pass_seconds_left", sa.Integer(), nullable=False),
        sa.Column("pass_expires_at", sa.DateTime(timezone=True)),
        sa.Column("plan", sa.String(16), nullable=False),
        sa.Column("plan_renews_at", sa.DateTime(timezone=True)),
        sa.Column("plan_seconds_left", sa.Integer(), nullable=False),
        sa.Column("plan_started_at", sa.DateTime(timezone=True)),
        sa.Column("plan_month_index", sa.Integer(), nullable=False),
        sa.Column("billed_turn_digests", ARRAY(sa.LargeBinary()), nullable=False),
        sa.Column("applied_payment_ids", ARRAY(sa.Text()), nullable=False),
        sa.CheckConstraint(
            "free_seconds_left >= 0 AND pass_seconds_left >= 0 AND plan_seconds_left >= 0",
            name=op.f("ck_entitlements_balances_not_negative"),
        ),
    )
    op.create_index(
        "ix_entitlements_applied_payment_ids",
        "entitlements",
        ["applied_payment_ids"],
        postgresql_using="gin",
    )


def downgrade() -> None:
    op.drop_table("entitlements")
