"""The PostgreSQL connection pool, the declarative base and the migration commands."""

from datetime import UTC, datetime
from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Dialect, MetaData, TypeDecorator, make_url
from sqlalchemy.orm import DeclarativeBase

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 10
UNACKNOWLEDGED_DATA_TIMEOUT_MS = 10_000


class UtcDateTime(TypeDecorator[datetime]):
    """A `timestamptz` that is read in UTC, whatever the time zone of the database session."""

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(column_0_label)s",
            "pk": "pk_%(table_name)s",
        }
    )


db = SQLAlchemy(model_class=Base)


def init_database(app: Flask, database_url: str) -> None:
    """Bind `db` and the `flask db` commands to `app`."""
    # Hosting providers also issue postgres:// URLs, a scheme that SQLAlchemy does not know.
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": UNACKNOWLEDGED_DATA_TIMEOUT_MS,
        },
        # Statement parameters contain the installId, and exception messages would repeat them.
        "hide_parameters": True,
        # Connections that a database restart closed are replaced before a request uses them.
        "pool_pre_ping": True,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
