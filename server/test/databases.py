"""Temporary PostgreSQL databases on the server of TEST_DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import flask_migrate
import psycopg
from flask import Flask
from sqlalchemy import make_url

from tablemate.database import db, init_database

ADMIN_DATABASE_URL = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop the database afterwards."""
    name = f"tablemate_test_{uuid4().hex}"
    url = make_url(ADMIN_DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    with psycopg.connect(ADMIN_DATABASE_URL, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
    try:
        migration_app = Flask(__name__)
        init_database(migration_app, url)
        with migration_app.app_context():
            flask_migrate.upgrade()
            db.engine.dispose()
        yield url
    finally:
        with psycopg.connect(ADMIN_DATABASE_URL, autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
