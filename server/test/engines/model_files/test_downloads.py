from concurrent.futures import ThreadPoolExecutor

import pytest

from tablemate.engines.model_files.downloads import (
    DownloadError,
    download_firefox_pair,
    download_whisper,
    get_firefox_pairs,
)
from tablemate.engines.transcription.whisper import (
    WHISPER_FILE_NAMES,
    get_whisper_directory,
    has_whisper_files,
)
from tablemate.engines.translation.firefox_models import find_model_files
from tablemate.languages import LANGUAGES

EXPECTED_WHISPER_FILES = {file_name: file_name for file_name in WHISPER_FILE_NAMES.values()}


def read_files(model_directory):
    paths = (path for path in model_directory.rglob("*") if path.is_file())
    return {path.name: path.read_text() for path in paths if path.suffix != ".lock"}


def test_whisper_download_keeps_only_the_files_that_the_engine_loads(model_host, model_directory):
    model_host.serve_whisper()

    download_whisper(model_directory)

    assert has_whisper_files(model_directory)
    assert read_files(model_directory) == EXPECTED_WHISPER_FILES


def test_concurrent_downloads_fetch_whisper_once(model_host, model_directory):
    model_host.serve_whisper()

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(download_whisper, [model_directory] * 3))

    assert model_host.request_count == 1


def test_an_archive_with_the_wrong_checksum_leaves_nothing(model_host, model_directory):
    model_host.serve_whisper(is_truncated=True)

    with pytest.raises(DownloadError, match="SHA256"):
        download_whisper(model_directory)

    assert read_files(model_directory) == {}


def test_an_archive_without_one_file_leaves_nothing(model_host, model_directory):
    model_host.serve_whisper([WHISPER_FILE_NAMES["encoder"], WHISPER_FILE_NAMES["decoder"]])

    with pytest.raises(DownloadError, match=WHISPER_FILE_NAMES["tokens"]):
        download_whisper(model_directory)

    assert read_files(model_directory) == {}


def test_the_files_of_a_killed_download_are_not_trusted_and_are_removed(
    model_host, model_directory
):
    partial_directory = model_directory / ".whisper-small.staging" / "whisper-small"
    partial_directory.mkdir(parents=True)
    for file_name in WHISPER_FILE_NAMES.values():
        (partial_directory / file_name).write_text("partial")
    assert not has_whisper_files(model_directory)
    model_host.serve_whisper()

    download_whisper(model_directory)

    assert read_files(model_directory) == EXPECTED_WHISPER_FILES


def test_a_whisper_directory_that_lacks_a_file_is_replaced(model_host, model_directory):
    directory = get_whisper_directory(model_directory)
    directory.mkdir(parents=True)
    (directory / WHISPER_FILE_NAMES["encoder"]).write_text("old")
    model_host.serve_whisper()

    download_whisper(model_directory)

    assert read_files(model_directory) == EXPECTED_WHISPER_FILES


def test_a_model_directory_that_cannot_be_created_is_a_download_error(model_host, tmp_path):
    (tmp_path / "file").touch()

    with pytest.raises(DownloadError):
        download_whisper(tmp_path / "file" / "models")


def test_a_firefox_pair_is_downloaded_once_to_where_the_translator_reads(
    model_host, model_directory
):
    model_host.serve_firefox_pairs(("en", "de"))

    download_firefox_pair(model_directory, ("en", "de"))
    download_firefox_pair(model_directory, ("en", "de"))

    assert find_model_files(model_directory, ("en", "de")) is not None
    assert model_host.request_count == 1


def test_a_firefox_pair_that_the_host_lacks_is_a_download_error(model_host, model_directory):
    model_host.serve_firefox_pairs(("en", "de"))

    with pytest.raises(DownloadError):
        download_firefox_pair(model_directory, ("en", "fr"))


def test_each_language_needs_its_models_to_and_from_english_once():
    languages = [LANGUAGES[code] for code in ("en-US", "es-MX", "es-ES", "zh-CN", "yo-NG")]

    assert get_firefox_pairs(languages) == [
        ("es", "en"),
        ("en", "es"),
        ("zh-Hans", "en"),
        ("en", "zh-Hans"),
    ]
