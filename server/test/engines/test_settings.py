import pytest
from pydantic import ValidationError

from tablemate.config import read_settings
from tablemate.engines.settings import EngineSettings


def test_synthesis_languages_are_a_comma_separated_list_in_any_case(monkeypatch):
    monkeypatch.setenv("SYNTHESIS_LANGUAGES", "th-th, es_MX")

    assert EngineSettings().synthesis_languages == {"th-TH", "es-MX"}


def test_an_unknown_synthesis_language_is_named_in_the_error(monkeypatch):
    monkeypatch.setenv("SYNTHESIS_LANGUAGES", "th-TH,xx-YY")

    with pytest.raises(ValidationError, match="xx-YY"):
        EngineSettings()


def test_a_synthesis_server_needs_its_languages(monkeypatch):
    monkeypatch.setenv("SYNTHESIS_SERVER_URL", "http://127.0.0.1")

    with pytest.raises(SystemExit, match="SYNTHESIS_LANGUAGES: required"):
        read_settings(EngineSettings)


def test_an_empty_server_url_means_no_server(monkeypatch):
    monkeypatch.setenv("TRANSLATION_SERVER_URL", "")

    assert EngineSettings().translation_server_url is None
