"""Creates and migrates the database, then serves the development application."""

import flask_migrate
from werkzeug.serving import make_server

from dev.application import create_development_app
from dev.database import create_database_if_missing
from dev.model_downloads import add_background_downloads
from dev.settings import DevelopmentSettings
from tablemate.config import read_settings
from tablemate.engines.factory import create_engines
from tablemate.engines.settings import EngineSettings


def main() -> None:
    settings = read_settings(DevelopmentSettings)
    engine_settings = read_settings(EngineSettings)
    create_database_if_missing(settings.database_url)

    engines = create_engines(engine_settings)
    if settings.model_downloads_enabled:
        engines = add_background_downloads(engines, engine_settings)
    app = create_development_app(settings, engines)
    with app.app_context():
        flask_migrate.upgrade()

    server = make_server(settings.host, settings.port, app, threaded=True)
    # dev/start.ts waits for this line.
    print(f"Server: http://{settings.host}:{server.port}")
    server.serve_forever()


if __name__ == "__main__":
    main()
