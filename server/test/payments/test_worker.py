import base64
import json
import os
import subprocess
import sys
from contextlib import closing

import pytest

from test.deployment.servers import SERVER_DIRECTORY
from test.payments.processor import create_event, get_pass_seconds, post_event
from test.payments.smtp_server import BUYER_ADDRESS, add_mail_settings
from test.waiting import wait_until

QUEUE_KEY = "celery"


class Worker:
    """A Celery worker process with the production entry point."""

    def __init__(self, environment, log_path):
        self._log_path = log_path
        arguments = "-m celery -A worker worker --concurrency 1 --loglevel DEBUG --without-mingle"
        with log_path.open("w") as log_file:
            self._process = subprocess.Popen(
                [sys.executable, *arguments.split()],
                cwd=SERVER_DIRECTORY,
                env=environment,
                stdout=log_file,
                stderr=log_file,
            )

    def read_log(self):
        return self._log_path.read_text()

    def wait_for_finished_jobs(self, job_count):
        wait_until(lambda: self.read_log().count("succeeded in") >= job_count)

    def close(self):
        self._process.terminate()
        self._process.wait()


@pytest.fixture
def settings(settings, redis_server):
    return add_mail_settings(settings, redis_url=redis_server.url)


@pytest.fixture
def environment(settings):
    values = settings.model_dump(exclude_none=True)
    return os.environ | {name.upper(): str(value) for name, value in values.items()}


@pytest.fixture
def worker(environment, tmp_path):
    with closing(Worker(environment, tmp_path / "worker.log")) as worker:
        yield worker


@pytest.fixture
def event(authorized_client):
    return create_event(authorized_client, email=BUYER_ADDRESS)


def test_worker_sends_the_receipt_and_leaves_no_job_in_redis(
    redis_server, client, event, mailbox, worker, install_id
):
    post_event(client, event)
    worker.wait_for_finished_jobs(1)
    worker.close()

    [message] = mailbox.messages
    assert message["To"] == BUYER_ADDRESS
    assert str(install_id) in message.get_content()
    assert set(redis_server.client.keys()) == set(redis_server.client.keys("_kombu.binding*"))


def test_queued_job_reveals_neither_address_nor_install_id(redis_server, client, event, install_id):
    post_event(client, event)

    [job] = redis_server.client.lrange(QUEUE_KEY, 0, -1)
    job_text = job.decode() + base64.b64decode(json.loads(job)["body"]).decode()
    assert BUYER_ADDRESS not in job_text
    assert str(install_id) not in job_text


def test_worker_retries_a_temporary_refusal_without_logging_the_address(
    client, event, mailbox, worker, install_id
):
    mailbox.refusal_codes = [450]

    post_event(client, event)
    worker.wait_for_finished_jobs(1)

    log = worker.read_log()
    assert len(mailbox.messages) == 1
    assert "Receipt delivery failed: SMTPRecipientsRefused" in log
    assert BUYER_ADDRESS not in log
    assert str(install_id) not in log


def test_server_sends_the_receipt_itself_while_redis_is_down(
    redis_server, authorized_client, event, mailbox
):
    redis_server.close()

    response = post_event(authorized_client, event)

    assert (response.status_code, get_pass_seconds(authorized_client)) == (204, 2400)
    assert len(mailbox.messages) == 1


def test_worker_resumes_after_a_redis_restart(redis_server, client, event, mailbox, worker):
    post_event(client, event)
    worker.wait_for_finished_jobs(1)
    redis_server.close()
    wait_until(lambda: "Connection to broker lost" in worker.read_log())
    redis_server.start()
    event["data"]["paymentId"] = "payment-2"

    post_event(client, event)
    worker.wait_for_finished_jobs(2)

    assert len(mailbox.messages) == 2


def test_worker_imports_no_engines(environment):
    script = "import sys, worker; print(*sys.modules)"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, env=environment, text=True
    )

    assert "tablemate.payments.receipt_queue" in output.split()
    assert {"tablemate.engines", "tablemate.audio"}.isdisjoint(output.split())
