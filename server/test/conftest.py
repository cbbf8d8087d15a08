"""Shared fixtures. Override `settings`, `engines` or `gateway` to change what `app` is built of."""

from contextlib import closing
from uuid import uuid4

import psycopg
import pytest

from tablemate.application import create_app
from tablemate.authentication import INSTALL_ID_HEADER
from tablemate.config import Settings
from tablemate.database import db
from tablemate.engines.selection import Engines
from test.api_client import ApiClient
from test.databases import create_temporary_database
from test.deployment.servers import RedisServer
from test.fakes import FakeSpeaker, FakeTranscriber, FakeTranslator


@pytest.fixture(autouse=True)
def _clear_settings_from_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture(scope="session")
def migrated_database():
    """The URL of a database that exists for this test run only."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def database(migrated_database):
    """The URL of the test database, which has no rows."""
    with psycopg.connect(migrated_database) as connection:
        connection.execute("DELETE FROM entitlements")
    return migrated_database


@pytest.fixture
def redis_server(tmp_path_factory):
    with closing(RedisServer(tmp_path_factory.mktemp("redis"))) as server:
        yield server


@pytest.fixture
def settings(database):
    return Settings(database_url=database, secret_key="test-secret-key", ratelimit_enabled=False)


@pytest.fixture
def transcriber():
    return FakeTranscriber()


@pytest.fixture
def translator():
    return FakeTranslator()


@pytest.fixture
def speaker():
    return FakeSpeaker()


@pytest.fixture
def engines(transcriber, translator, speaker):
    yield Engines([transcriber], [translator], [speaker])
    for engine in (transcriber, translator, speaker):
        engine.resume()


@pytest.fixture
def gateway():
    return None


@pytest.fixture
def app(settings, engines, gateway):
    app = create_app(settings, engines, gateway)
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def client(app):
    """A client that sends no installId."""
    return app.test_client()


@pytest.fixture
def install_id():
    return uuid4()


@pytest.fixture
def authorized_client(app, install_id):
    """A client that sends `install_id` with every request."""
    client = app.test_client()
    client.environ_base[f"HTTP_{INSTALL_ID_HEADER.upper().replace('-', '_')}"] = str(install_id)
    return client


@pytest.fixture
def api(app, install_id):
    """A client for `install_id` that has one method per call."""
    return ApiClient.from_app(app, install_id)
