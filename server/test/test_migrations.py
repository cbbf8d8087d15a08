import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from tablemate.database import db


def test_migrations_produce_the_schema_of_the_model(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_migrations_can_be_reverted_and_applied_again(app):
    with app.app_context():
        flask_migrate.downgrade(revision="base")
        reverted_tables = inspect(db.engine).get_table_names()
        flask_migrate.upgrade()

        assert reverted_tables == ["alembic_version"]
        assert set(inspect(db.engine).get_table_names()) == {"alembic_version", "entitlements"}
