import logging
import socket
from datetime import UTC, datetime

import psycopg
import pytest

from tablemate.payments import mail
from test.payments.processor import create_event, get_pass_seconds, post_event
from test.payments.smtp_server import BUYER_ADDRESS, add_mail_settings


@pytest.fixture
def settings(settings):
    return add_mail_settings(settings)


@pytest.fixture
def event(authorized_client):
    return create_event(authorized_client, email=BUYER_ADDRESS)


@pytest.mark.parametrize(
    ("product_id", "expected_name", "expected_price", "expected_date"),
    [
        ("tripPass", "Trip Pass", "$4.99", "17 March 2027"),
        ("annual", "Annual plan", "$59.99", "10 March 2028"),
    ],
)
def test_receipt_states_the_purchase(
    authorized_client,
    mailbox,
    time_machine,
    product_id,
    expected_name,
    expected_price,
    expected_date,
):
    time_machine.move_to(datetime(2027, 3, 10, 9, tzinfo=UTC))

    post_event(authorized_client, create_event(authorized_client, product_id, email=BUYER_ADDRESS))

    [message] = mailbox.messages
    assert message["Subject"] == f"Your Tablemate receipt: {expected_name}"
    assert f"Paid: {expected_price} on 10 March 2027" in message.get_content()
    assert f"Valid until: {expected_date}" in message.get_content()


def test_receipt_gives_the_buyer_the_restore_code(client, event, mailbox, install_id):
    post_event(client, event)

    [message] = mailbox.messages
    assert message["To"] == BUYER_ADDRESS
    assert str(install_id) in message.get_content().splitlines()


def test_repeated_webhook_sends_one_receipt(client, event, mailbox):
    post_event(client, event)
    post_event(client, event)

    assert len(mailbox.messages) == 1


def test_spaces_around_the_address_are_ignored(authorized_client, mailbox):
    post_event(authorized_client, create_event(authorized_client, email=f" {BUYER_ADDRESS}\n"))

    assert [message["To"] for message in mailbox.messages] == [BUYER_ADDRESS]


@pytest.mark.parametrize("address", [None, "", " ", f"{BUYER_ADDRESS}\r\nBcc: other@example.com"])
def test_missing_or_malformed_address_gets_the_purchase_and_no_mail(
    authorized_client, mailbox, address
):
    response = post_event(authorized_client, create_event(authorized_client, email=address))

    assert (response.status_code, get_pass_seconds(authorized_client)) == (204, 2400)
    assert mailbox.messages == []


def test_purchase_is_kept_when_the_smtp_server_is_down(authorized_client, event):
    response = post_event(authorized_client, event)

    assert (response.status_code, get_pass_seconds(authorized_client)) == (204, 2400)


def test_purchase_is_kept_when_the_smtp_server_never_answers(
    authorized_client, event, settings, monkeypatch
):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.05)

    with socket.create_server((settings.mail_server, settings.mail_port)):
        response = post_event(authorized_client, event)

    assert (response.status_code, get_pass_seconds(authorized_client)) == (204, 2400)


def test_refusal_is_logged_without_the_address_or_install_id(
    client, event, mailbox, install_id, caplog
):
    mailbox.refusal_codes = [550]
    caplog.set_level(logging.WARNING, logger="mail.log")
    caplog.set_level(logging.DEBUG)

    post_event(client, event)

    assert "Receipt delivery failed: SMTPRecipientsRefused" in caplog.text
    assert BUYER_ADDRESS not in caplog.text
    assert str(install_id) not in caplog.text


@pytest.mark.usefixtures("mailbox")
def test_address_is_not_stored(client, event, database):
    post_event(client, event)

    with psycopg.connect(database) as connection:
        [(row_text,)] = connection.execute("SELECT entitlements::text FROM entitlements")
    assert BUYER_ADDRESS not in row_text
