"""Downloads models while the development server runs. An engine serves once its files exist."""

import threading
from collections.abc import Callable
from functools import partial
from pathlib import Path

import click

from tablemate.engines.model_files.downloads import (
    WHISPER_DESCRIPTION,
    DownloadError,
    describe_firefox_pair,
    download_firefox_pair,
    download_whisper,
)
from tablemate.engines.selection import Engines
from tablemate.engines.settings import EngineSettings
from tablemate.engines.transcription.whisper import has_whisper_files
from tablemate.engines.translation.firefox import FirefoxTranslator
from tablemate.engines.translation.firefox_models import find_model_files, get_model_pairs
from tablemate.languages import Language

DOWNLOAD_THREAD_NAME = "model-download"


class BackgroundDownloader:
    """Runs each download on a daemon thread, so that none delays a request or Ctrl-C."""

    def __init__(self, model_directory: Path) -> None:
        self._model_directory = model_directory
        self._active_descriptions: set[str] = set()
        self._has_reported_failure = False
        self._lock = threading.Lock()

    def request_whisper(self) -> None:
        if not has_whisper_files(self._model_directory):
            self._start_download(
                WHISPER_DESCRIPTION, partial(download_whisper, self._model_directory)
            )

    def request_translation_models(self, source: Language, target: Language) -> None:
        for pair in get_model_pairs(source, target):
            if find_model_files(self._model_directory, pair) is None:
                download = partial(download_firefox_pair, self._model_directory, pair)
                self._start_download(describe_firefox_pair(pair), download)

    def _start_download(self, description: str, download: Callable[[], None]) -> None:
        with self._lock:
            if description in self._active_descriptions:
                return
            self._active_descriptions.add(description)
        threading.Thread(
            target=self._run_download,
            args=(description, download),
            name=DOWNLOAD_THREAD_NAME,
            daemon=True,
        ).start()

    def _run_download(self, description: str, download: Callable[[], None]) -> None:
        try:
            download()
        except DownloadError:
            self._report_failure(description)
        else:
            self._has_reported_failure = False
            click.echo(f"{description} is downloaded and ready.")
        finally:
            with self._lock:
                self._active_descriptions.remove(description)

    def _report_failure(self, description: str) -> None:
        """Print one line for consecutive failures, as every download fails without internet."""
        with self._lock:
            if self._has_reported_failure:
                return
            self._has_reported_failure = True
        click.echo(
            f"Could not download {description} (no internet?); carrying on with the installed "
            "engines. `flask models download` shows the cause."
        )


class DownloadingFirefoxTranslator(FirefoxTranslator):
    """Requests the models that a conversation lacks when it warms up."""

    def __init__(self, model_directory: Path, downloader: BackgroundDownloader) -> None:
        super().__init__(model_directory)
        self._downloader = downloader

    def warm_up(self, source: Language, target: Language) -> None:
        # Whisper is requested again in case the machine was offline at the start.
        self._downloader.request_whisper()
        self._downloader.request_translation_models(source, target)
        super().warm_up(source, target)


def add_background_downloads(engines: Engines, settings: EngineSettings) -> Engines:
    """Start downloading Whisper, and return engines that download a pair when it is warmed up."""
    downloader = BackgroundDownloader(settings.model_directory)
    downloader.request_whisper()
    translators = [
        DownloadingFirefoxTranslator(settings.model_directory, downloader)
        if isinstance(translator, FirefoxTranslator)
        else translator
        for translator in engines.translators
    ]
    return Engines(engines.transcribers, translators, engines.speakers)
