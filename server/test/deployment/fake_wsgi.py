"""The server with fake engines, for gunicorn. The target language selects a fault."""

import os
from pathlib import Path

from tablemate.application import create_app
from tablemate.config import Settings
from tablemate.engines.selection import Engines
from tablemate.payments.gateway import create_gateway
from test.deployment.servers import (
    BLOCKED_DIRECTORY_NAME,
    BLOCKING_LANGUAGE,
    FAILING_LANGUAGE,
    FAILING_TEXT_PREFIX,
)
from test.fakes import FakeSpeaker, FakeTranscriber, FakeTranslator
from test.waiting import wait_until


class FaultyTranslator(FakeTranslator):
    def translate(self, text, source, target, formality, deadline):
        if target.code == FAILING_LANGUAGE:
            raise ValueError(text)
        if target.code == BLOCKING_LANGUAGE:
            directory = Path(os.environ["STATE_DIRECTORY"], BLOCKED_DIRECTORY_NAME)
            marker = directory / os.urandom(8).hex()
            marker.touch()
            wait_until(lambda: not marker.exists())
        return super().translate(text, source, target, formality, deadline)


class FaultySpeaker(FakeSpeaker):
    def synthesize(self, text, language, voice, deadline):
        if text.startswith(FAILING_TEXT_PREFIX):
            raise ValueError(text, voice)
        return super().synthesize(text, language, voice, deadline)


settings = Settings()
engines = Engines([FakeTranscriber()], [FaultyTranslator()], [FaultySpeaker()])
app = create_app(settings, engines, create_gateway(settings))
