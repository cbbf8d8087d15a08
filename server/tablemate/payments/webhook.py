"""The signed webhook, which is the only way to grant a purchase."""

from apiflask import APIBlueprint
from flask import current_app, request
from flask.typing import ResponseReturnValue
from standardwebhooks.webhooks import WebhookVerificationError

from tablemate.entitlements.service import grant_purchase
from tablemate.errors import ApiError
from tablemate.events import emit_entitlement_changed
from tablemate.payments.gateway import require_gateway
from tablemate.payments.orders import decode_order
from tablemate.payments.receipt_queue import enqueue_receipt
from tablemate.payments.receipts import create_receipt
from tablemate.payments.schemas import PaymentEvent
from tablemate.rate_limits import limit_requests

blueprint = APIBlueprint("payment_webhook", __name__, tag="Payments", url_prefix="/v1/payments")


class InvalidSignatureError(ApiError):
    status_code = 401
    code = "invalidSignature"


class AmountMismatchError(ApiError):
    status_code = 422
    code = "amountMismatch"
    message = "amountCents: differs from the amount of the order."


def _verify_signature() -> None:
    try:
        require_gateway().webhook.verify(
            request.get_data(), dict(request.headers), json_parse=False
        )
    except WebhookVerificationError as error:
        raise InvalidSignatureError(f"webhook-signature: {error}.") from None


@blueprint.before_request
def filter_events() -> ResponseReturnValue | None:
    """Reject an unsigned request before it is parsed, and acknowledge other event types."""
    _verify_signature()
    match request.get_json(silent=True):
        case {"type": str(event_type)} if event_type != "payment.succeeded":
            return "", 204
    return None


@blueprint.post("/webhook")
@blueprint.doc(responses=[401, 503])
@limit_requests(per_address="6000/minute")
@blueprint.input(PaymentEvent, arg_name="event")
@blueprint.output({}, status_code=204)
def receive_payment(event: PaymentEvent) -> str:
    """Grant the purchase of a successful payment, once per `paymentId`.

    The request needs the Standard Webhooks headers `webhook-id`, `webhook-timestamp` and
    `webhook-signature`. Events of other types are acknowledged and ignored.
    """
    payment = event.data
    order = decode_order(payment.order_token)
    if payment.amount_cents != order.amount_cents:
        current_app.logger.error(
            "Payment not granted: amountCents is %d, expected %d.",
            payment.amount_cents,
            order.amount_cents,
        )
        raise AmountMismatchError

    entitlement = grant_purchase(order.install_id, order.product_id, payment.payment_id)
    if entitlement is not None:
        emit_entitlement_changed(order.install_id)
        if payment.email and payment.email.strip():
            enqueue_receipt(create_receipt(payment.email.strip(), payment, order, entitlement))
    return ""
