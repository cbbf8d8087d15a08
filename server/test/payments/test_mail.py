import smtplib
import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult
from flask import Flask

from tablemate.config import Settings
from tablemate.payments.mail import init_mail, is_temporary_failure, send_receipt
from tablemate.payments.receipts import Receipt
from test.payments.smtp_server import BUYER_ADDRESS, add_mail_settings, run_smtp_server

TLS_MODES = [("mail_use_tls", "tls_context"), ("mail_use_ssl", "ssl_context")]


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A PEM file with a self-signed certificate for 127.0.0.1, and its key."""
    path = tmp_path_factory.mktemp("tls") / "server.pem"
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=test "
        "-addext subjectAltName=IP:127.0.0.1"
    )
    path.write_bytes(subprocess.run(command.split(), check=True, capture_output=True).stdout)
    return path


@pytest.fixture
def server_context(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context


def deliver_receipt(setting_overrides, **server_options):
    """Send one receipt to a new SMTP server, and return the messages that it accepted."""
    settings = add_mail_settings(Settings.model_construct(), **setting_overrides)
    app = Flask(__name__)
    init_mail(app, settings)
    with run_smtp_server(settings.mail_port, **server_options) as mailbox, app.app_context():
        send_receipt(Receipt(recipient=BUYER_ADDRESS, subject="Receipt", body="Text"))
    return mailbox.messages


@pytest.mark.parametrize(("setting_name", "server_option"), TLS_MODES)
def test_trusted_certificate_is_accepted(
    setting_name, server_option, server_context, certificate_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    assert len(deliver_receipt({setting_name: True}, **{server_option: server_context})) == 1


@pytest.mark.parametrize(("setting_name", "server_option"), TLS_MODES)
def test_untrusted_certificate_is_refused(setting_name, server_option, server_context):
    with pytest.raises(ssl.SSLCertVerificationError):
        deliver_receipt({setting_name: True}, **{server_option: server_context})


def test_credentials_are_sent_after_starttls(server_context, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    def check_credentials(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"user", b"password"), handled=False)

    messages = deliver_receipt(
        {"mail_use_tls": True, "mail_username": "user", "mail_password": "password"},
        tls_context=server_context,
        auth_required=True,
        authenticator=check_credentials,
    )

    assert len(messages) == 1


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        (ConnectionRefusedError(), True),
        (smtplib.SMTPServerDisconnected(), True),
        (smtplib.SMTPDataError(451, b""), True),
        (smtplib.SMTPDataError(554, b""), False),
        (smtplib.SMTPRecipientsRefused({BUYER_ADDRESS: (450, b"")}), True),
        (smtplib.SMTPRecipientsRefused({BUYER_ADDRESS: (550, b"")}), False),
        (ValueError(), False),
    ],
)
def test_connection_failures_and_4xx_replies_are_temporary(error, expected):
    assert is_temporary_failure(error) is expected
