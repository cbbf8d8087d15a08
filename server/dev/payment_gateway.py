"""A payment processor for development. It takes no money and calls the real signed webhook."""

import secrets
from uuid import uuid4

from apiflask import APIBlueprint
from flask import Flask, Response, current_app, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from standardwebhooks.webhooks import Webhook

from tablemate.clock import get_current_time
from tablemate.payments.gateway import PaymentRequest, require_gateway
from tablemate.payments.messages import DEFAULT_LOCALE, MESSAGES_BY_LOCALE
from tablemate.payments.products import format_price
from tablemate.payments.schemas import Payment, PaymentEvent

blueprint = APIBlueprint(
    "development_gateway",
    __name__,
    enable_openapi=False,
    url_prefix="/dev/payment-gateway",
    template_folder="templates",
)


class DevelopmentGateway:
    """The `PaymentGateway` whose payment page has Pay, Decline and Cancel buttons."""

    def __init__(self, webhook_secret: str | None = None) -> None:
        self.webhook = Webhook(webhook_secret or secrets.token_bytes(32))

    def create_payment_url(self, payment_request: PaymentRequest) -> str:
        query = payment_request.model_dump(mode="json")
        return url_for("development_gateway.show_payment_page", _external=True, **query)

    def init_app(self, app: Flask) -> None:
        """Add the payment page to `app`, and let the preview show the checkout in an iframe."""
        app.register_blueprint(blueprint)
        app.after_request(_allow_framing)


def create_signature_headers(webhook: Webhook, body: str) -> dict[str, str]:
    """Return the Standard Webhooks headers of one delivery of `body`."""
    message_id = f"msg_{uuid4().hex}"
    now = get_current_time()
    return {
        "webhook-id": message_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": webhook.sign(message_id, now, body),
    }


@blueprint.get("")
@blueprint.input(PaymentRequest, location="query", arg_name="payment_request")
def show_payment_page(payment_request: PaymentRequest) -> str:
    return render_template(
        "payment_gateway.html",
        locale=DEFAULT_LOCALE,
        product=MESSAGES_BY_LOCALE[DEFAULT_LOCALE][payment_request.product_id],
        price=format_price(payment_request.amount_cents, DEFAULT_LOCALE),
        # The form carries the paymentId, so that a double submit is one payment.
        payment_id=f"test_{uuid4().hex}",
    )


@blueprint.post("")
@blueprint.input(PaymentRequest, location="query", arg_name="payment_request")
def submit_payment(payment_request: PaymentRequest) -> ResponseReturnValue:
    action = request.form["action"]
    if action == "cancel":
        return redirect(payment_request.cancel_url, 303)
    payment = Payment(
        payment_id=request.form["paymentId"],
        order_token=payment_request.order_token,
        amount_cents=payment_request.amount_cents,
        email=request.form.get("email"),
    )
    is_paid = action == "pay" and _deliver_webhook(payment)
    return redirect(payment_request.return_url if is_paid else payment_request.failure_url, 303)


def _deliver_webhook(payment: Payment) -> bool:
    """Post `payment` through the application's WSGI stack, and return whether it was accepted."""
    body = PaymentEvent(type="payment.succeeded", data=payment).model_dump_json()
    response = current_app.test_client().post(
        "/v1/payments/webhook",
        data=body,
        content_type="application/json",
        headers=create_signature_headers(require_gateway().webhook, body),
    )
    return response.status_code == 204


def _allow_framing(response: Response) -> Response:
    if response.content_security_policy.frame_ancestors:
        del response.content_security_policy.frame_ancestors
    return response
