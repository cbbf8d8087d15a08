"""SMTP delivery through Flask-Mail."""

import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from tablemate.config import Settings
from tablemate.payments.receipts import Receipt

SMTP_TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    """Adds a timeout and certificate verification, which Flask-Mail has no settings for."""

    def configure_host(self) -> smtplib.SMTP:
        server, port = self.mail.server, self.mail.port
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(server, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if self.mail.use_ssl
            else smtplib.SMTP(server, port, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if self.mail.use_tls:
            host.starttls(context=context)
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USE_SSL=settings.mail_use_ssl,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
    )
    Mail(app)


def send_receipt(receipt: Receipt) -> None:
    """Send `receipt`. The message of a raised exception can contain the recipient's address."""
    message = Message(receipt.subject, recipients=[receipt.recipient], body=receipt.body)
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)


def is_temporary_failure(error: Exception) -> bool:
    """Return whether `error` is a connection failure or an SMTP reply below 500."""
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(reply_code < 500 for reply_code, _ in error.recipients.values())
    if isinstance(error, smtplib.SMTPResponseException):
        return error.smtp_code < 500
    return isinstance(error, OSError)
