"""The Celery job that sends a receipt: on a worker with REDIS_URL, and eagerly without it."""

import logging
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from tablemate.config import Settings, get_settings
from tablemate.payments.mail import init_mail, is_temporary_failure, send_receipt
from tablemate.payments.receipts import Receipt
from tablemate.tokens import decode_token, encode_token

RECEIPT_TASK_NAME = "send_receipt"
RECEIPT_TOKEN_PURPOSE = "receipt"
BROKER_TIMEOUT_SECONDS = 3
# Each delay is below the broker's visibility timeout of one hour, after which Redis would deliver
# the waiting job a second time.
RETRY_DELAYS_SECONDS = (2, 30, 300, 1800, 3000)

logger = logging.getLogger(__name__)


def init_receipt_queue(app: Flask, settings: Settings) -> Celery:
    """Configure mail and the job for `app`, and return the Celery application."""
    init_mail(app, settings)
    celery = Celery(app.name, broker=settings.redis_url or "memory://", set_as_current=False)
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_acks_late=True,
        task_always_eager=not settings.redis_url,
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1},
    )

    @celery.task(name=RECEIPT_TASK_NAME, bind=True, shared=False, max_retries=None)
    def run_receipt_job(task: "Task[Any, None]", receipt_token: str) -> None:
        with app.app_context():
            should_retry = _attempt_delivery(receipt_token)
        # An eager retry would run at once, inside the webhook request.
        retry_count = task.request.retries
        if should_retry and not task.request.is_eager and retry_count < len(RETRY_DELAYS_SECONDS):
            raise task.retry(countdown=RETRY_DELAYS_SECONDS[retry_count])

    app.extensions["celery"] = celery
    return celery


def enqueue_receipt(receipt: Receipt) -> None:
    """Start the job for `receipt`, if MAIL_SERVER is set. A failure is logged, not raised."""
    if not get_settings().mail_server:
        return
    task = current_app.extensions["celery"].tasks[RECEIPT_TASK_NAME]
    # The receipt contains the address and the installId, so Redis holds only its ciphertext.
    receipt_token = encode_token(receipt, RECEIPT_TOKEN_PURPOSE)
    try:
        task.delay(receipt_token)
    except OperationalError:
        logger.warning("The broker is unavailable; sending the receipt from this process.")
        task.apply([receipt_token])


def _attempt_delivery(receipt_token: str) -> bool:
    """Send the receipt in `receipt_token`, and return whether a retry could succeed."""
    try:
        send_receipt(decode_token(receipt_token, Receipt, RECEIPT_TOKEN_PURPOSE))
    except Exception as error:
        # Celery would log an uncaught exception's message, which can contain the address.
        logger.error("Receipt delivery failed: %s", type(error).__name__)
        return is_temporary_failure(error)
    return False
