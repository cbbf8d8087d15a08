"""The buyer's and the payment processor's side of a purchase."""

import html
import json
import re
from urllib.parse import parse_qsl, urlsplit

from standardwebhooks.webhooks import Webhook

from dev.payment_gateway import create_signature_headers

GATEWAY_URL = "https://pay.example/start?shop=tablemate"
WEBHOOK_SECRET = "whsec_dGhlIHdlYmhvb2sgc2VjcmV0IG9mIHRoZSB0ZXN0cw=="


def create_checkout_url(client, product_id="tripPass"):
    return client.post("/v1/checkout", json={"productId": product_id}).json["checkoutUrl"]


def get_payment_url(client, product_id="tripPass"):
    page = client.get(create_checkout_url(client, product_id)).text
    return html.unescape(re.search(r'href="([^"]+)">Continue to payment', page)[1])


def get_payment_query(client, product_id="tripPass"):
    return dict(parse_qsl(urlsplit(get_payment_url(client, product_id)).query))


def create_event(client, product_id="tripPass", **overrides):
    """Check out `product_id`, and return the event that a processor sends after payment."""
    query = get_payment_query(client, product_id)
    data = {
        "paymentId": "payment-1",
        "orderToken": query["orderToken"],
        "amountCents": int(query["amountCents"]),
    }
    return {"type": "payment.succeeded", "data": data | overrides}


def sign_event(event, secret=WEBHOOK_SECRET):
    return create_signature_headers(Webhook(secret), json.dumps(event))


def post_event(client, event, headers=None):
    return client.post(
        "/v1/payments/webhook",
        data=json.dumps(event),
        content_type="application/json",
        headers=sign_event(event) if headers is None else headers,
    )


def get_pass_seconds(client):
    return client.get("/v1/entitlement").json["passSecondsLeft"]
