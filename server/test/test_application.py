from uuid import uuid4

import pytest

from test.api_client import get_error


@pytest.mark.parametrize(
    "path", ["/v1/turn", "/v1/retranslate", "/v1/speech", "/v1/voice-features", "/v1/warmup"]
)
@pytest.mark.parametrize("headers", [{}, {"X-Install-Id": "owner"}])
def test_call_without_a_valid_install_id_is_unauthorized(client, path, headers):
    response = client.post(path, headers=headers)

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_install_id_is_read_from_the_query_in_any_letter_case(client):
    install_id = str(uuid4())

    response = client.get("/v1/entitlement", query_string={"installId": f" {install_id.upper()}"})

    assert response.json["installId"] == install_id


def test_no_cookie_is_set(api):
    assert "Set-Cookie" not in api.post_turn().headers


@pytest.mark.parametrize(
    ("path", "expected_error"),
    [("/v1/unknown", (404, "notFound")), ("/v1/turn", (405, "methodNotAllowed"))],
)
def test_routing_errors_have_a_code(api, path, expected_error):
    assert get_error(api.get(path)) == expected_error


def test_unexpected_exception_is_a_500_without_details_and_unbilled(api, translator):
    translator.error = KeyError("private detail")

    response = api.post_turn()

    assert get_error(response) == (500, "internalError")
    assert "private detail" not in response.text
    assert api.get_free_seconds() == 300


def test_health_is_200_when_the_database_answers(api):
    assert api.get("/health").status_code == 200


class TestForwardedScheme:
    @pytest.fixture
    def settings(self, settings, proxy_count):
        return settings.model_copy(update={"trusted_proxy_count": proxy_count})

    @pytest.mark.parametrize(
        ("proxy_count", "expected_scheme"), [(0, "http"), (1, "https"), (2, "https")]
    )
    def test_only_a_trusted_proxy_sets_the_scheme_of_urls(self, api, expected_scheme):
        api.headers["X-Forwarded-Proto"] = "https"

        assert api.post_speech().json()["audioUrl"].startswith(f"{expected_scheme}://")
