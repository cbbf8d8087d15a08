"""Verified downloads. An interrupted one leaves nothing that an engine would load."""

import logging
import os
import shutil
import tarfile
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from pathlib import Path, PurePosixPath

import pooch
from filelock import FileLock
from fxtranslate import discovery

from tablemate.engines.transcription.whisper import (
    WHISPER_FILE_NAMES,
    get_whisper_directory,
    has_whisper_files,
)
from tablemate.engines.translation.firefox_models import (
    ModelPair,
    find_model_files,
    get_firefox_directory,
    get_model_pairs,
)
from tablemate.languages import ENGLISH, Language

WHISPER_ARCHIVE_URL = (
    "https://github.com/k2-fsa/sherpa-onnx/releases/download/asr-models/"
    "sherpa-onnx-whisper-small.tar.bz2"
)
WHISPER_ARCHIVE_SHA256 = "486a46afbb7ba798507190ffe02fea2dd726049af212e774537efac6afb210a6"
WHISPER_DESCRIPTION = "Whisper small (640 MB)"

pooch.get_logger().setLevel(logging.WARNING)


class DownloadError(Exception):
    """A download failed, or its checksum did not match. Repeating it is safe."""


def download_whisper(model_directory: Path, *, show_progress: bool = False) -> None:
    """Download Whisper, unless its files are there. They appear together, by one rename."""
    directory = get_whisper_directory(model_directory)
    with _guard_download(directory):
        if has_whisper_files(model_directory):
            return
        with _create_staging_directory(directory) as staging_directory:
            archive_path = pooch.retrieve(
                WHISPER_ARCHIVE_URL,
                known_hash=f"sha256:{WHISPER_ARCHIVE_SHA256}",
                path=staging_directory,
                progressbar=show_progress,
            )
            output_directory = staging_directory / directory.name
            _extract_whisper_files(archive_path, output_directory)
            shutil.rmtree(directory, ignore_errors=True)
            output_directory.rename(directory)


def download_firefox_pair(
    model_directory: Path, pair: ModelPair, *, show_progress: bool = False
) -> None:
    """Download `pair`, unless its files are there. fxtranslate verifies each, then renames it."""
    directory = get_firefox_directory(model_directory)
    with _guard_download(directory):
        if find_model_files(model_directory, pair) is None:
            discovery.add_models(*pair, cache_dir=str(directory), progress=show_progress)


def describe_firefox_pair(pair: ModelPair) -> str:
    return f"Firefox Translations {' to '.join(pair)}"


def get_firefox_pairs(languages: Iterable[Language]) -> list[ModelPair]:
    """Return the models that translate among `languages`: each to and from English."""
    pairs = (
        pair
        for language in languages
        for pair in get_model_pairs(language, ENGLISH) + get_model_pairs(ENGLISH, language)
    )
    return list(dict.fromkeys(pairs))


@contextmanager
def _guard_download(directory: Path) -> Iterator[None]:
    """Exclude other downloads into `directory`, and raise DownloadError for any failure."""
    try:
        with FileLock(directory.with_name(f".{directory.name}.lock")):
            yield
    except (OSError, ValueError, tarfile.TarError) as error:
        raise DownloadError(" ".join(str(error).split())) from error


@contextmanager
def _create_staging_directory(directory: Path) -> Iterator[Path]:
    """Yield an empty sibling of `directory`. Its fixed name reclaims a killed process's files."""
    staging_directory = directory.with_name(f".{directory.name}.staging")
    shutil.rmtree(staging_directory, ignore_errors=True)
    staging_directory.mkdir()
    try:
        yield staging_directory
    finally:
        shutil.rmtree(staging_directory, ignore_errors=True)


def _extract_whisper_files(archive_path: str, output_directory: Path) -> None:
    """Extract in one pass, and skip the archive's larger float32 copy of the model."""
    output_directory.mkdir()
    with tarfile.open(archive_path) as archive:
        for member in archive:
            file_name = PurePosixPath(member.name).name
            if file_name in WHISPER_FILE_NAMES.values() and (source := archive.extractfile(member)):
                with (output_directory / file_name).open("wb") as file:
                    shutil.copyfileobj(source, file)
                    file.flush()
                    os.fsync(file.fileno())
    for file_name in WHISPER_FILE_NAMES.values():
        if not (output_directory / file_name).is_file():
            raise DownloadError(f"The archive does not contain {file_name}")
