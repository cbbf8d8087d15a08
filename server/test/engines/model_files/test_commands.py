import pytest
from click.testing import CliRunner

from tablemate.engines.model_files.commands import models_cli
from tablemate.engines.transcription.whisper import has_whisper_files
from tablemate.engines.translation.firefox import FirefoxTranslator
from tablemate.languages import ENGLISH, LANGUAGES

JAPANESE = LANGUAGES["ja-JP"]


@pytest.fixture
def run_download(model_host, model_directory):
    runner = CliRunner(env={"MODEL_DIRECTORY": str(model_directory)})
    return lambda *codes: runner.invoke(models_cli, ["download", *codes], catch_exceptions=False)


def test_a_language_gets_whisper_and_both_directions(run_download, model_host, model_directory):
    model_host.serve_whisper()
    model_host.serve_firefox_pairs(("ja", "en"), ("en", "ja"))

    result = run_download("en-US", "JA_jp")

    translator = FirefoxTranslator(model_directory)
    assert result.exit_code == 0
    assert has_whisper_files(model_directory)
    assert translator.can_translate(ENGLISH, JAPANESE)
    assert translator.can_translate(JAPANESE, ENGLISH)


def test_progress_is_shown(run_download, model_host):
    model_host.serve_whisper()

    result = run_download("ja-JP")

    assert "[1/3] Whisper small" in result.stdout
    assert "100%" in result.stderr


def test_a_failed_download_sets_the_exit_code_and_the_others_still_run(
    run_download, model_host, model_directory
):
    model_host.serve_firefox_pairs(("ja", "en"), ("en", "ja"))

    result = run_download("ja-JP")

    assert result.exit_code == 1
    assert "Whisper small (640 MB) failed: 404" in result.stderr
    assert "1 of 3 downloads failed" in result.stderr
    assert FirefoxTranslator(model_directory).can_translate(ENGLISH, JAPANESE)


def test_without_arguments_every_language_is_downloaded(run_download, model_host):
    model_host.serve_firefox_pairs()

    result = run_download()

    assert "[103/103] Firefox Translations" in result.stdout


def test_english_alone_needs_no_download(run_download, model_host):
    assert run_download("en-US").exit_code == 0
    assert model_host.request_count == 0


def test_a_language_without_a_translation_model_is_named(run_download, model_host):
    model_host.serve_whisper()

    assert "sw-KE has no translation model" in run_download("sw-KE").stdout


def test_an_unknown_language_is_refused_before_any_download(run_download, model_host):
    result = run_download("ja-JP", "klingon")

    assert result.exit_code == 2
    assert "'klingon' is not a supported language code" in result.stderr
    assert model_host.request_count == 0
