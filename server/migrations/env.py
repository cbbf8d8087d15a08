"""Runs the migrations on the application's database, in one transaction."""

from alembic import context

from tablemate.database import db
from tablemate.entitlements.models import EntitlementRow

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=EntitlementRow.metadata)
    with context.begin_transaction():
        context.run_migrations()
