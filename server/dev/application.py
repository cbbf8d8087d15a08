"""The production application, with the development stand-ins handed in."""

from apiflask import APIFlask

from dev.payment_gateway import DevelopmentGateway
from dev.routes import create_blueprint
from dev.sample_dialogue import add_sample_dialogue
from dev.server_modes import init_server_modes
from dev.settings import DevelopmentSettings
from tablemate.application import create_app
from tablemate.engines.selection import Engines
from tablemate.payments.gateway import create_gateway


def create_development_app(settings: DevelopmentSettings, real_engines: Engines) -> APIFlask:
    gateway = create_gateway(settings) or DevelopmentGateway(settings.payment_webhook_secret)
    app = create_app(settings, add_sample_dialogue(real_engines), gateway)
    if isinstance(gateway, DevelopmentGateway):
        gateway.init_app(app)
    init_server_modes(app, settings.server_mode)
    app.register_blueprint(create_blueprint(real_engines))
    return app
