"""Adds the conversation routes to an application."""

from apiflask import APIFlask

from tablemate.config import Settings
from tablemate.engines.selection import Engines
from tablemate.turns import language_routes, speech_routes, translation_routes
from tablemate.turns.errors import register_error_handlers
from tablemate.turns.pipeline import Pipeline
from tablemate.turns.uploads import MAX_BODY_BYTES
from tablemate.turns.warmup import WarmupScheduler


def init_turns(app: APIFlask, settings: Settings, engines: Engines) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    pipeline = app.extensions["pipeline"] = Pipeline(engines, settings)
    app.extensions["warmup_scheduler"] = WarmupScheduler(pipeline)
    register_error_handlers(app)
    for routes in (translation_routes, speech_routes, language_routes):
        app.register_blueprint(routes.blueprint, url_prefix="/v1")
