from datetime import timedelta
from uuid import uuid4

import pytest

from tablemate.entitlements.rules import ProductId
from tablemate.entitlements.service import grant_purchase
from tablemate.rate_limits import count_free_turn, count_unbilled_text_call, limit_requests
from test.api_client import ApiClient, get_error

ADDRESS = "192.0.2.1"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"ratelimit_enabled": True, "trusted_proxy_count": 1})


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to(1_800_000_000, tick=False)


@pytest.fixture
def api(app, install_id):
    return ApiClient.from_app(app, install_id, ADDRESS)


@limit_requests(per_address="1/minute")
def get_limited_page():
    return {}


def count_calls(app, counter, install_ids):
    """Advance a daily counter without running a route, whose limit per minute would interfere."""
    for install_id in install_ids:
        headers = {"X-Install-Id": str(install_id), "X-Forwarded-For": ADDRESS}
        environ = {"REMOTE_ADDR": ADDRESS}
        with app.test_request_context("/health", headers=headers, environ_base=environ):
            counter()


def count_responses_before_limit(send_request):
    return next(count for count in range(1000) if send_request().status_code == 429)


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/v1/turn", 120),
        ("/v1/retranslate", 120),
        ("/v1/speech", 120),
        ("/v1/voice-features", 20),
        ("/v1/warmup", 30),
    ],
)
def test_installation_is_limited_without_affecting_others(app, api, path, expected_count):
    assert count_responses_before_limit(lambda: api.post(path)) == expected_count
    assert ApiClient.from_app(app, address=ADDRESS).post(path).status_code != 429


def test_limited_client_may_continue_after_retry_after(api, time_machine):
    count_responses_before_limit(lambda: api.post("/v1/warmup"))
    response = api.post("/v1/warmup")
    assert get_error(response) == (429, "rateLimited")

    time_machine.shift(int(response.headers["Retry-After"]))

    assert api.post("/v1/warmup").status_code != 429


def test_fresh_install_ids_share_the_limit_of_their_address(app):
    def post_with_fresh_install_id():
        return ApiClient.from_app(app, address=ADDRESS).post("/v1/voice-features")

    assert count_responses_before_limit(post_with_fresh_install_id) == 200


@pytest.mark.parametrize(
    ("first_header", "second_header", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("192.0.2.7, 192.0.2.1", "192.0.2.8, 192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_address_is_the_one_that_the_proxy_saw_or_its_ipv6_network(
    app, client, first_header, second_header, expected_status
):
    app.add_url_rule("/limited", view_func=get_limited_page)
    client.get("/limited", headers={"X-Forwarded-For": first_header})

    response = client.get("/limited", headers={"X-Forwarded-For": second_header})

    assert response.status_code == expected_status


def test_300_text_calls_a_day_are_free_without_a_purchase(app, api, install_id, time_machine):
    count_calls(app, count_unbilled_text_call, [install_id] * 298)

    assert (api.post_retranslate().status_code, api.post_speech().status_code) == (200, 200)
    assert get_error(api.post_retranslate()) == (429, "dailyLimitReached")
    assert get_error(api.post_speech()) == (429, "dailyLimitReached")
    time_machine.shift(timedelta(days=1, seconds=1))
    assert api.post_retranslate().status_code == 200


@pytest.mark.parametrize("product_id", list(ProductId))
def test_purchase_lifts_the_daily_text_limit(app, api, install_id, product_id):
    count_calls(app, count_unbilled_text_call, [install_id] * 300)

    with app.app_context():
        grant_purchase(install_id, product_id, "payment-1")

    assert (api.post_retranslate().status_code, api.post_speech().status_code) == (200, 200)


def test_fresh_install_ids_share_the_daily_text_limit_of_their_address(app, api):
    count_calls(app, count_unbilled_text_call, [uuid4() for _ in range(3000)])

    assert get_error(api.post_retranslate()) == (429, "dailyLimitReached")


def test_free_turns_of_an_address_are_limited_but_paid_ones_are_not(app, api, install_id):
    count_calls(app, count_free_turn, [uuid4() for _ in range(5000)])
    assert get_error(api.post_turn()) == (429, "dailyLimitReached")

    with app.app_context():
        grant_purchase(install_id, ProductId("tripPass"), "payment-1")

    assert api.post_turn().status_code == 200
