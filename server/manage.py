"""The commands of `flask`, which finds this module through .flaskenv. None loads the engines."""

import os
from pathlib import Path

import click
from flask import Flask

from tablemate.application import create_app
from tablemate.config import DatabaseSettings, Settings, read_settings
from tablemate.database import init_database
from tablemate.engines.model_files.commands import models_cli
from tablemate.engines.selection import Engines
from tablemate.openapi import serialize_openapi

OPENAPI_PATH = Path(__file__).with_name("openapi.json")

app = Flask(__name__)
app.cli.add_command(models_cli)


@app.cli.command("openapi")
def export_openapi() -> None:
    """Write openapi.json from the routes."""
    unused_settings = Settings(database_url="postgresql://", secret_key="unused")
    api = create_app(unused_settings, Engines([], [], []), gateway=None)
    OPENAPI_PATH.write_text(serialize_openapi(api), encoding="utf-8")


if os.environ.get("DATABASE_URL"):
    init_database(app, read_settings(DatabaseSettings).database_url)
else:

    @app.cli.command("db", context_settings={"ignore_unknown_options": True})
    @click.argument("arguments", nargs=-1)
    def report_missing_database(arguments: tuple[str, ...]) -> None:
        """Perform database migrations. Needs DATABASE_URL."""
        raise click.ClickException("Set DATABASE_URL to a postgresql:// URL.")
