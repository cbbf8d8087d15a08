from pathlib import Path
from uuid import uuid4

import httpx
import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis import checks
from standardwebhooks.webhooks import Webhook

from tablemate.openapi import serialize_openapi
from tablemate.payments.gateway import LinkGateway

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def gateway():
    return LinkGateway(httpx.URL("https://payments.example/pay"), Webhook("whsec_c2VjcmV0"))


def test_openapi_file_matches_the_routes(app):
    assert OPENAPI_PATH.read_text(encoding="utf-8") == serialize_openapi(app), (
        "openapi.json is stale: run `npm run generate:api`"
    )


@schema.parametrize()
@hypothesis_settings(
    max_examples=15, derandomize=True, database=None, suppress_health_check=list(HealthCheck)
)
def test_generated_requests_get_documented_responses(app, case):
    response = case.call(app=app, headers={"X-Install-Id": str(uuid4())})

    case.validate_response(
        response,
        checks=[
            checks.not_a_server_error,
            checks.status_code_conformance,
            checks.content_type_conformance,
            checks.response_schema_conformance,
        ],
    )
