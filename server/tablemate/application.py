"""The application factory."""

from types import TracebackType

from apiflask import APIFlask
from flask import Response, request
from werkzeug.middleware.proxy_fix import ProxyFix

from tablemate import health
from tablemate.authentication import init_authentication
from tablemate.config import Settings
from tablemate.database import init_database
from tablemate.engines.selection import Engines
from tablemate.entitlements import routes as entitlement_routes
from tablemate.errors import init_errors
from tablemate.events import init_events
from tablemate.logs import configure_logging
from tablemate.openapi import init_openapi
from tablemate.payments.extension import init_payments
from tablemate.payments.gateway import PaymentGateway
from tablemate.rate_limits import init_rate_limits
from tablemate.request_parsing import ApiJsonProvider, ApiRequest
from tablemate.turns.extension import init_turns

ExceptionInfo = tuple[type, BaseException, TracebackType] | tuple[None, None, None]


class TablemateApp(APIFlask):
    request_class = ApiRequest
    json_provider_class = ApiJsonProvider

    def log_exception(self, exc_info: ExceptionInfo) -> None:
        """Log the route's pattern. Flask logs the path, which can hold a token."""
        self.logger.error(
            "Exception on %s %s", request.method, request.url_rule, exc_info=exc_info[1]
        )


def create_app(settings: Settings, engines: Engines, gateway: PaymentGateway | None) -> APIFlask:
    """Return the server. Without a `gateway`, checkout answers 503."""
    configure_logging()
    app = TablemateApp(
        "tablemate",
        title="Tablemate API",
        version="1",
        docs_path=None,
        spec_path=None,
    )
    app.config.update(SETTINGS=settings, SECRET_KEY=settings.secret_key)
    app.after_request(_add_default_headers)

    init_errors(app)
    init_database(app, settings.database_url)
    init_authentication(app)
    init_rate_limits(app, settings)
    init_events(app, settings)
    init_turns(app, settings, engines)
    init_payments(app, settings, gateway)
    app.register_blueprint(entitlement_routes.blueprint)
    app.register_blueprint(health.blueprint)
    init_openapi(app)

    # Proxies append to X-Forwarded-For, but replace X-Forwarded-Proto.
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=min(proxy_count, 1))  # type: ignore[method-assign]
    return app


def _add_default_headers(response: Response) -> Response:
    # Responses hold speech and text, which no proxy or phone should keep in a cache.
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    return response
