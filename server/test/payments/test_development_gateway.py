import pytest
from standardwebhooks.webhooks import WebhookVerificationError

from dev.payment_gateway import DevelopmentGateway
from test.payments.processor import create_checkout_url, get_pass_seconds, get_payment_url


@pytest.fixture
def gateway():
    return DevelopmentGateway()


@pytest.fixture
def app(app, gateway):
    gateway.init_app(app)
    return app


@pytest.fixture
def payment_url(authorized_client):
    return get_payment_url(authorized_client)


def press_button(client, payment_url, action):
    return client.post(payment_url, data={"action": action, "paymentId": "test_1", "email": ""})


def test_page_is_labelled_as_a_test(client, payment_url):
    page = client.get(payment_url).text

    assert "No money is charged" in page
    assert "$4.99" in page


@pytest.mark.parametrize(
    ("action", "expected_page", "expected_seconds"),
    [("pay", "complete", 2400), ("decline", "failed", 0), ("cancel", "cancelled", 0)],
)
def test_button_leads_to_its_return_page(
    authorized_client, client, payment_url, action, expected_page, expected_seconds
):
    response = press_button(client, payment_url, action)

    assert response.location == f"http://localhost/checkout/{expected_page}"
    assert get_pass_seconds(authorized_client) == expected_seconds


def test_double_submit_is_one_payment(authorized_client, client, payment_url):
    press_button(client, payment_url, "pay")
    press_button(client, payment_url, "pay")

    assert get_pass_seconds(authorized_client) == 2400


def test_payment_depends_on_the_signature_check(
    authorized_client, client, payment_url, gateway, monkeypatch
):
    def reject_signature(*args, **kwargs):
        raise WebhookVerificationError

    monkeypatch.setattr(gateway.webhook, "verify", reject_signature)

    assert press_button(client, payment_url, "pay").location.endswith("/checkout/failed")
    assert get_pass_seconds(authorized_client) == 0


def test_checkout_page_can_be_framed_and_keeps_the_rest_of_its_policy(authorized_client):
    policy = authorized_client.get(create_checkout_url(authorized_client)).content_security_policy

    assert (policy.frame_ancestors, policy.default_src) == (None, "'none'")
