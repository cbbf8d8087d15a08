"""Creates the development database."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from tablemate.database import CONNECT_TIMEOUT_SECONDS


def create_database_if_missing(database_url: str) -> None:
    """Create the database of `database_url`, or exit with one sentence that says what to do."""
    url = make_url(database_url).set(drivername="postgresql")
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    try:
        with psycopg.connect(
            maintenance_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            query = "SELECT FROM pg_database WHERE datname = %s"
            if connection.execute(query, [url.database]).rowcount == 0:
                name = sql.Identifier(str(url.database))
                connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            "Start PostgreSQL, or set DATABASE_URL to a server and user that can create"
            f" the database {url.database} ({reason})."
        ) from None
