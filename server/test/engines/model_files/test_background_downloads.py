import threading

import pytest

from dev.model_downloads import DOWNLOAD_THREAD_NAME, add_background_downloads
from tablemate.engines.selection import Engines
from tablemate.engines.settings import EngineSettings
from tablemate.engines.transcription.segmenting import SegmentingTranscriber
from tablemate.engines.transcription.whisper import WhisperRecognizer
from tablemate.engines.translation.firefox import FirefoxTranslator
from tablemate.languages import LANGUAGES

GERMAN, JAPANESE = LANGUAGES["de-DE"], LANGUAGES["ja-JP"]
PIVOT_PAIRS = [("de", "en"), ("en", "ja"), ("ja", "en"), ("en", "de")]


@pytest.fixture
def production_engines(model_directory):
    transcriber = SegmentingTranscriber(WhisperRecognizer(model_directory))
    return Engines([transcriber], [FirefoxTranslator(model_directory)], [])


@pytest.fixture
def start_engines(production_engines, model_host, model_directory):
    settings = EngineSettings(model_directory=model_directory)
    yield lambda: add_background_downloads(production_engines, settings)
    wait_for_downloads()


def wait_for_downloads():
    for thread in threading.enumerate():
        if thread.name == DOWNLOAD_THREAD_NAME:
            thread.join()


def test_whisper_is_downloaded_at_the_start_and_used_at_once(start_engines, model_host):
    model_host.serve_whisper()

    engines = start_engines()
    wait_for_downloads()

    assert engines.can_transcribe(JAPANESE)


def test_the_start_does_not_wait_for_the_download(start_engines, monkeypatch):
    release = threading.Event()
    monkeypatch.setattr("dev.model_downloads.download_whisper", lambda directory: release.wait())

    try:
        assert not start_engines().can_transcribe(JAPANESE)
    finally:
        release.set()
        wait_for_downloads()


def test_warming_up_an_unavailable_pair_downloads_both_directions(start_engines, model_host):
    model_host.serve_firefox_pairs(*PIVOT_PAIRS)
    engines = start_engines()
    assert not engines.can_translate(GERMAN, JAPANESE)

    engines.warm_up([GERMAN, JAPANESE])
    wait_for_downloads()

    assert engines.can_translate(GERMAN, JAPANESE)
    assert engines.can_translate(JAPANESE, GERMAN)


def test_unreachable_hosts_are_reported_in_one_line(start_engines, capfd):
    start_engines().warm_up([GERMAN, JAPANESE])
    wait_for_downloads()

    output = capfd.readouterr()
    lines = [line for line in (output.out + output.err).splitlines() if "HTTP/1.1" not in line]
    assert len(lines) == 1
    assert "no internet" in lines[0]


def test_a_warm_up_repeats_a_whisper_download_that_failed(start_engines, model_host):
    engines = start_engines()
    wait_for_downloads()
    model_host.serve_whisper()

    engines.warm_up([GERMAN, JAPANESE])
    wait_for_downloads()

    assert engines.can_transcribe(JAPANESE)


def test_production_engines_never_download(production_engines, model_host):
    production_engines.warm_up([GERMAN, JAPANESE])

    assert model_host.request_count == 0
