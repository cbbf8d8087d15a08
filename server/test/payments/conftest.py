import pytest

from tablemate.payments.gateway import create_gateway
from test.payments.processor import GATEWAY_URL, WEBHOOK_SECRET
from test.payments.smtp_server import run_smtp_server


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={"payment_gateway_url": GATEWAY_URL, "payment_webhook_secret": WEBHOOK_SECRET}
    )


@pytest.fixture
def gateway(settings):
    return create_gateway(settings)


@pytest.fixture
def mailbox(settings):
    with run_smtp_server(settings.mail_port) as mailbox:
        yield mailbox
