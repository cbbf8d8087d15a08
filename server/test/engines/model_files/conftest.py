"""Local stand-ins for the hosts of the model files."""

import hashlib
import json
import tarfile
from io import BytesIO
from pathlib import Path

import pytest
from fxtranslate import discovery

from tablemate.engines.model_files import downloads
from tablemate.engines.transcription.whisper import WHISPER_FILE_NAMES

ARCHIVE_PATH = "/whisper.tar.bz2"
RECORDS_PATH = "/records"
FIREFOX_FILE_CONTENT = b"model"


class ModelHost:
    """Answers 404 for everything until a `serve_` method is called."""

    def __init__(self, httpserver, monkeypatch):
        self._httpserver = httpserver
        self._monkeypatch = monkeypatch
        httpserver.no_handler_status_code = 404
        monkeypatch.setattr(downloads, "WHISPER_ARCHIVE_URL", httpserver.url_for(ARCHIVE_PATH))
        monkeypatch.setenv("FXTRANSLATE_RECORDS_URL", httpserver.url_for(RECORDS_PATH))

    @property
    def request_count(self):
        return len(self._httpserver.log)

    def serve_whisper(self, file_names=None, *, is_truncated=False):
        """Serve an archive with the real one's layout. Each file contains its own name."""
        output = BytesIO()
        with tarfile.open(fileobj=output, mode="w:bz2") as archive:
            for file_name in file_names or [*WHISPER_FILE_NAMES.values(), "small-encoder.onnx"]:
                member = tarfile.TarInfo(f"sherpa-onnx-whisper-small/{file_name}")
                member.size = len(file_name)
                archive.addfile(member, BytesIO(file_name.encode()))
        data = output.getvalue()
        checksum = hashlib.sha256(data).hexdigest()
        self._monkeypatch.setattr(downloads, "WHISPER_ARCHIVE_SHA256", checksum)
        self._httpserver.expect_oneshot_request(ARCHIVE_PATH).respond_with_data(
            data[: len(data) // 2] if is_truncated else data
        )

    def serve_firefox_pairs(self, *pairs):
        """Serve the records of `pairs` to the real fxtranslate.

        Its host for the files themselves cannot be configured. So they are written to its cache
        just before the call, where it verifies them against the records and requests nothing.
        """
        records = [_build_record(pair, type_) for pair in pairs for type_ in ("model", "vocab")]
        self._httpserver.expect_request(RECORDS_PATH).respond_with_data(
            json.dumps({"data": records})
        )
        add_models = discovery.add_models

        def add_models_from_cache(source, target, cache_dir, progress):
            for record in records:
                if (record["sourceLanguage"], record["targetLanguage"]) == (source, target):
                    path = Path(cache_dir, f"{source}-{target}", record["name"])
                    path.parent.mkdir(parents=True, exist_ok=True)
                    path.write_bytes(FIREFOX_FILE_CONTENT)
            return add_models(source, target, cache_dir, progress)

        self._monkeypatch.setattr(discovery, "add_models", add_models_from_cache)


def _build_record(pair, file_type):
    return {
        "name": f"{file_type}.{''.join(pair)}.bin",
        "fileType": file_type,
        "sourceLanguage": pair[0],
        "targetLanguage": pair[1],
        "version": "3.0",
        "decompressedHash": hashlib.sha256(FIREFOX_FILE_CONTENT).hexdigest(),
        "attachment": {"location": "unused"},
    }


@pytest.fixture
def model_host(httpserver, monkeypatch):
    yield ModelHost(httpserver, monkeypatch)
    httpserver.no_handler_status_code = 500


@pytest.fixture
def model_directory(tmp_path):
    return tmp_path / "models"
