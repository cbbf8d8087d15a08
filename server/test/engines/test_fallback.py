from unittest.mock import Mock

import pytest

from tablemate.deadline import Deadline
from tablemate.engines.fallback import (
    OUTAGE_COOLDOWN_SECONDS,
    Attempt,
    EngineOutageError,
    FallbackRunner,
)
from tablemate.engines.interfaces import EngineError


class Harness:
    def __init__(self):
        self.time = 0.0
        self.first = Mock(return_value="first")
        self.second = Mock(return_value="second")
        self.runner = FallbackRunner(get_time=lambda: self.time)
        self.deadline = Deadline.from_timeout(1000)

    def run_request(self):
        attempts = [Attempt("first", self.first), Attempt("second", self.second)]
        return self.runner.run_attempts(attempts, self.deadline)

    def cause_outage(self):
        self.first.side_effect = EngineOutageError()
        self.run_request()
        self.first.reset_mock(side_effect=True)


@pytest.fixture
def harness():
    return Harness()


def test_the_first_engine_serves(harness):
    assert harness.run_request() == "first"
    harness.second.assert_not_called()


def test_a_failed_engine_leaves_half_of_the_time_to_the_next(harness):
    harness.first.side_effect = EngineError()

    assert harness.run_request() == "second"
    assert harness.first.call_args.args[0].remaining_seconds <= 500
    harness.second.assert_called_once_with(harness.deadline)


def test_the_request_fails_when_every_engine_fails(harness):
    harness.first.side_effect = harness.second.side_effect = EngineError()

    with pytest.raises(EngineError):
        harness.run_request()


def test_one_bad_response_does_not_demote_an_engine(harness):
    harness.first.side_effect = [EngineError(), "first"]

    assert [harness.run_request(), harness.run_request()] == ["second", "first"]


def test_an_engine_is_avoided_after_an_outage(harness):
    harness.cause_outage()

    assert harness.run_request() == "second"
    harness.first.assert_not_called()


def test_an_avoided_engine_still_serves_when_no_other_can(harness):
    harness.cause_outage()
    harness.second.side_effect = EngineError()

    assert harness.run_request() == "first"


def test_an_engine_is_preferred_again_after_the_cooldown(harness):
    harness.cause_outage()
    harness.time += OUTAGE_COOLDOWN_SECONDS

    assert [harness.run_request(), harness.run_request()] == ["first", "first"]


def test_other_requests_avoid_an_engine_while_it_is_probed(harness):
    harness.cause_outage()
    harness.time += OUTAGE_COOLDOWN_SECONDS
    harness.first.side_effect = lambda deadline: f"first, and meanwhile {harness.run_request()}"

    assert harness.run_request() == "first, and meanwhile second"
