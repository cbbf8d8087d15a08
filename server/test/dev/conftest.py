import pytest

from dev.application import create_development_app
from dev.settings import DevelopmentSettings
from tablemate.database import db


@pytest.fixture
def app(database, engines):
    """The development application. The fakes take the role of the real engines."""
    settings = DevelopmentSettings(
        database_url=database, ratelimit_enabled=False, server_mode="normal"
    )
    app = create_development_app(settings, engines)
    yield app
    with app.app_context():
        db.engine.dispose()
