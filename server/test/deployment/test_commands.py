import os
import subprocess
import sys

import pytest

from test.api_client import get_error
from test.deployment.servers import BLOCKING_LANGUAGE, SERVER_DIRECTORY
from test.waiting import wait_until


def run_module(*arguments, **environment):
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
    )


@pytest.mark.parametrize(
    ("environment", "expected_names"),
    [
        ({"SECRET_KEY": ""}, ["DATABASE_URL", "SECRET_KEY"]),
        (
            {"DATABASE_URL": "postgresql:///unused", "SECRET_KEY": "key", "WEB_CONCURRENCY": "2"},
            ["REDIS_URL"],
        ),
        (
            {
                "DATABASE_URL": "postgresql:///unused",
                "SECRET_KEY": "key",
                "TRANSLATION_SERVER_URL": "not a URL",
            },
            ["TRANSLATION_SERVER_URL"],
        ),
    ],
)
def test_gunicorn_refuses_to_start_and_names_the_invalid_settings(environment, expected_names):
    result = run_module("gunicorn", "--bind=127.0.0.1:0", **environment)

    assert result.returncode != 0
    assert [name for name in expected_names if name in result.stderr] == expected_names


def test_production_entry_point_serves_real_engines_only(start_server, tmp_path):
    api = start_server("wsgi:app", MODEL_DIRECTORY=str(tmp_path)).create_client()

    assert "casa" in api.post_retranslate(text="The house is red.").json()["translatedText"]
    assert get_error(api.post_retranslate(to="th-TH")) == (422, "languageUnavailable")


def test_migrations_need_only_the_database_url_which_may_have_the_short_scheme(database):
    url = database.replace("postgresql:", "postgres:", 1)

    assert run_module("flask", "db", "upgrade", DATABASE_URL=url).returncode == 0


def test_migrations_without_a_database_url_name_it():
    result = run_module("flask", "db", "upgrade")

    assert result.returncode != 0
    assert "Set DATABASE_URL" in result.stderr


def test_model_command_needs_no_settings():
    assert "LANGUAGE" in run_module("flask", "models", "download", "--help").stdout


def test_sigterm_closes_sockets_and_finishes_the_running_turn(
    start_server, connect_socket, executor, install_id
):
    server = start_server()
    socket = connect_socket(server, install_id)
    turn = executor.submit(server.create_client().post_turn, targetLanguage=BLOCKING_LANGUAGE)
    server.wait_for_blocked_calls(1)

    server.process.terminate()
    wait_until(lambda: not socket.connected)
    server.release_blocked_calls()

    assert turn.result().status_code == 200
    assert server.process.wait() == 0
