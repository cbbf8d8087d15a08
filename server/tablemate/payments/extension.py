"""Adds payments to an application."""

from apiflask import APIFlask

from tablemate.config import Settings
from tablemate.payments import pages, routes, webhook
from tablemate.payments.gateway import GATEWAY_EXTENSION_KEY, PaymentGateway
from tablemate.payments.receipt_queue import init_receipt_queue


def init_payments(app: APIFlask, settings: Settings, gateway: PaymentGateway | None) -> None:
    """Register the payment routes and the receipt job. Without `gateway`, checkout answers 503."""
    app.extensions[GATEWAY_EXTENSION_KEY] = gateway
    init_receipt_queue(app, settings)
    for blueprint in (routes.blueprint, webhook.blueprint, pages.blueprint):
        app.register_blueprint(blueprint)
