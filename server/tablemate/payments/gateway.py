"""The interface to the payment processor."""

from dataclasses import dataclass
from typing import Protocol

import httpx
from flask import current_app
from standardwebhooks.webhooks import Webhook

from tablemate.camel_model import CamelModel
from tablemate.config import Settings
from tablemate.entitlements.rules import ProductId
from tablemate.errors import ApiError

GATEWAY_EXTENSION_KEY = "payment_gateway"


class PaymentsUnavailableError(ApiError):
    status_code = 503
    code = "paymentsUnavailable"
    message = "PAYMENT_GATEWAY_URL and PAYMENT_WEBHOOK_SECRET are not both set."


class PaymentRequest(CamelModel):
    """The query parameters of the processor's payment page."""

    order_token: str
    product_id: ProductId
    amount_cents: int
    currency: str
    return_url: str
    cancel_url: str
    failure_url: str


class PaymentGateway(Protocol):
    @property
    def webhook(self) -> Webhook:
        """The verifier of the processor's webhook signatures."""

    def create_payment_url(self, payment_request: PaymentRequest) -> str:
        """Return the URL of the page that collects the payment."""


@dataclass(frozen=True)
class LinkGateway:
    """Links to the operator's payment page, with the request added to its query."""

    url: httpx.URL
    webhook: Webhook

    def create_payment_url(self, payment_request: PaymentRequest) -> str:
        return str(self.url.copy_merge_params(payment_request.model_dump(mode="json")))


def create_gateway(settings: Settings) -> PaymentGateway | None:
    """Return the configured gateway, or None unless both payment settings are set."""
    if not settings.payment_gateway_url or not settings.payment_webhook_secret:
        return None
    url = httpx.URL(settings.payment_gateway_url.strip())
    return LinkGateway(url, Webhook(settings.payment_webhook_secret.strip()))


def require_gateway() -> PaymentGateway:
    """Return the current application's gateway, or raise `PaymentsUnavailableError`."""
    gateway: PaymentGateway | None = current_app.extensions[GATEWAY_EXTENSION_KEY]
    if gateway is None:
        raise PaymentsUnavailableError
    return gateway
