"""A local SMTP server that records what it accepts."""

import email
import email.policy
import socket
from contextlib import contextmanager

from aiosmtpd.controller import Controller

BUYER_ADDRESS = "buyer@example.com"


class Mailbox:
    """An aiosmtpd handler. It refuses one recipient for each code in `refusal_codes`."""

    def __init__(self):
        self.messages = []
        self.refusal_codes = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.refusal_codes:
            return f"{self.refusal_codes.pop(0)} Cannot deliver to {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_smtp_server(port, **options):
    mailbox = Mailbox()
    controller = Controller(mailbox, hostname="127.0.0.1", port=port, ready_timeout=60, **options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()


def add_mail_settings(settings, **overrides):
    mail_settings = {
        "mail_server": "127.0.0.1",
        "mail_port": find_free_port(),
        "mail_default_sender": "Tablemate <receipts@example.com>",
    }
    return settings.model_copy(update=mail_settings | overrides)
