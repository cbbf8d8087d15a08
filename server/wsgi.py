"""The production entry point, which gunicorn serves."""

from tablemate.application import create_app
from tablemate.config import Settings, read_settings
from tablemate.engines.factory import create_engines
from tablemate.engines.settings import EngineSettings
from tablemate.logs import configure_logging
from tablemate.payments.gateway import create_gateway

configure_logging()
settings = read_settings(Settings)
app = create_app(settings, create_engines(read_settings(EngineSettings)), create_gateway(settings))
