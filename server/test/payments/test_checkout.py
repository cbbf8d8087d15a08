import base64
import re

import pytest

from tablemate.payments.gateway import create_gateway
from test.payments.processor import (
    GATEWAY_URL,
    create_checkout_url,
    get_pass_seconds,
    get_payment_query,
    get_payment_url,
    post_event,
)

RETURN_PATHS = ["/checkout/complete", "/checkout/cancelled", "/checkout/failed"]


def test_products_are_listed_without_login(client):
    assert client.get("/v1/products").json == {
        "products": [
            {"id": "tripPass", "amountCents": 499, "currency": "USD"},
            {"id": "monthly", "amountCents": 999, "currency": "USD"},
            {"id": "annual", "amountCents": 5999, "currency": "USD"},
        ]
    }


def test_checkout_needs_an_install_id(client):
    assert client.post("/v1/checkout", json={"productId": "tripPass"}).status_code == 401


@pytest.mark.parametrize("body", [{}, {"productId": "lifetime"}, {"productId": None}])
def test_invalid_product_is_refused_by_name(authorized_client, body):
    response = authorized_client.post("/v1/checkout", json=body)

    assert response.status_code == 422
    assert "productId" in response.json["message"]


@pytest.mark.parametrize(
    ("product_id", "expected_name", "expected_price"),
    [
        ("tripPass", "Trip Pass", "$4.99"),
        ("monthly", "Monthly plan", "$9.99"),
        ("annual", "Annual plan", "$59.99"),
    ],
)
def test_checkout_page_shows_the_order_without_login(
    authorized_client, client, product_id, expected_name, expected_price
):
    page = client.get(create_checkout_url(authorized_client, product_id)).text

    assert expected_name in page
    assert expected_price in page


def test_payment_link_adds_the_order_to_the_gateway_url(authorized_client):
    assert get_payment_url(authorized_client).startswith(f"{GATEWAY_URL}&")
    query = get_payment_query(authorized_client, "annual")
    assert query.pop("orderToken")
    assert query == {
        "shop": "tablemate",
        "productId": "annual",
        "amountCents": "5999",
        "currency": "USD",
        "returnUrl": "http://localhost/checkout/complete",
        "cancelUrl": "http://localhost/checkout/cancelled",
        "failureUrl": "http://localhost/checkout/failed",
    }


def test_order_token_does_not_reveal_the_install_id(authorized_client, install_id):
    token_bytes = base64.urlsafe_b64decode(get_payment_query(authorized_client)["orderToken"])

    assert str(install_id).encode() not in token_bytes
    assert install_id.bytes not in token_bytes


def test_pages_forbid_scripts_framing_referrers_and_caching(authorized_client):
    for url in [create_checkout_url(authorized_client), "/checkout/orders/x", *RETURN_PATHS]:
        response = authorized_client.get(url)
        policy = response.content_security_policy

        assert (policy.default_src, policy.script_src) == ("'none'", None)
        assert policy.frame_ancestors == "'none'"
        assert response.headers["Referrer-Policy"] == "no-referrer"
        assert response.headers["Cache-Control"] == "no-store"
        assert "Set-Cookie" not in response.headers


def test_assets_of_the_checkout_page_are_served(authorized_client):
    page = authorized_client.get(create_checkout_url(authorized_client)).text

    asset_paths = set(re.findall(r'"(/checkout/static/[^"]+)"', page))

    assert {authorized_client.get(path).status_code for path in asset_paths} == {200}


@pytest.mark.parametrize("path", RETURN_PATHS)
def test_return_page_grants_nothing(authorized_client, path):
    response = authorized_client.get(path, query_string=get_payment_query(authorized_client))

    assert response.status_code == 200
    assert get_pass_seconds(authorized_client) == 0


def test_truncated_checkout_url_shows_an_error_page(authorized_client):
    response = authorized_client.get(create_checkout_url(authorized_client)[:-20])

    assert (response.status_code, response.mimetype) == (404, "text/html")


@pytest.mark.parametrize("setting_name", ["payment_gateway_url", "payment_webhook_secret"])
def test_gateway_needs_both_settings(settings, setting_name):
    assert create_gateway(settings.model_copy(update={setting_name: None})) is None


@pytest.mark.parametrize("gateway", [None])
class TestWithoutGateway:
    def test_checkout_is_unavailable(self, authorized_client):
        response = authorized_client.post("/v1/checkout", json={"productId": "tripPass"})

        assert (response.status_code, response.json["code"]) == (503, "paymentsUnavailable")

    def test_checkout_page_shows_an_error_page(self, client):
        response = client.get("/checkout/orders/token")

        assert (response.status_code, response.mimetype) == (503, "text/html")

    def test_webhook_is_unavailable(self, client):
        assert post_event(client, {"type": "payment.succeeded"}).status_code == 503
