"""The `flask models` commands."""

from collections.abc import Callable, Sequence
from functools import partial
from pathlib import Path

import click

from tablemate.config import read_settings
from tablemate.engines.model_files.downloads import (
    WHISPER_DESCRIPTION,
    DownloadError,
    describe_firefox_pair,
    download_firefox_pair,
    download_whisper,
    get_firefox_pairs,
)
from tablemate.engines.settings import EngineSettings
from tablemate.languages import ENGLISH, LANGUAGES, Language, parse_language


@click.group("models")
def models_cli() -> None:
    """Manage the model files in MODEL_DIRECTORY."""


@models_cli.command("download")
@click.argument("languages", metavar="[LANGUAGE]...", nargs=-1, type=parse_language)
def download_models(languages: Sequence[Language]) -> None:
    """Download the models for each LANGUAGE, such as ja-JP, or for all languages.

    Files that are there already are kept, so the command can be repeated after a failure.
    """
    languages = languages or list(LANGUAGES.values())
    model_directory = read_settings(EngineSettings).model_directory
    downloads = _plan_downloads(model_directory, languages)
    failure_count = 0
    for number, (description, download) in enumerate(downloads.items(), start=1):
        click.echo(f"[{number}/{len(downloads)}] {description}")
        try:
            download(show_progress=True)
        except DownloadError as error:
            failure_count += 1
            click.echo(f"{description} failed: {error}", err=True)
    if failure_count:
        raise click.ClickException(f"{failure_count} of {len(downloads)} downloads failed.")

    for language in languages:
        if not language.has_firefox_model:
            click.echo(f"{language.code} has no translation model; set TRANSLATION_SERVER_URL.")
    click.echo(f"The models in {model_directory} are ready.")


def _plan_downloads(
    model_directory: Path, languages: Sequence[Language]
) -> dict[str, Callable[..., None]]:
    """Return each download that `languages` need, by its description."""
    downloads: dict[str, Callable[..., None]] = {}
    if any(language != ENGLISH for language in languages):
        downloads[WHISPER_DESCRIPTION] = partial(download_whisper, model_directory)
    for pair in get_firefox_pairs(languages):
        downloads[describe_firefox_pair(pair)] = partial(
            download_firefox_pair, model_directory, pair
        )
    return downloads
