"""The environment variables that configure the engines."""

from pathlib import Path
from typing import Annotated

from pydantic import HttpUrl, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from tablemate.languages import parse_language

DEFAULT_MODEL_DIRECTORY = Path(__file__).parents[2] / "models"


class EngineSettings(BaseSettings):
    """A self-hosted server is used for a role when the role's `*_server_url` is set."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    model_directory: Path = DEFAULT_MODEL_DIRECTORY

    transcription_server_url: HttpUrl | None = None
    transcription_model: str = ""
    transcription_api_key: SecretStr | None = None

    translation_server_url: HttpUrl | None = None
    translation_model: str = ""
    translation_api_key: SecretStr | None = None

    synthesis_server_url: HttpUrl | None = None
    synthesis_model: str = ""
    synthesis_api_key: SecretStr | None = None
    synthesis_voice: str = ""
    synthesis_languages: Annotated[frozenset[str], NoDecode] = frozenset()

    @field_validator("synthesis_languages", mode="before")
    @classmethod
    def split_language_codes(cls, value: object) -> object:
        """Read the environment variable as a comma-separated list."""
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("synthesis_languages")
    @classmethod
    def normalize_language_codes(
        cls, codes: frozenset[str], info: ValidationInfo
    ) -> frozenset[str]:
        if info.data.get("synthesis_server_url") and not codes:
            raise ValueError("required when SYNTHESIS_SERVER_URL is set, such as en-US,es-MX")
        return frozenset(parse_language(code).code for code in codes)
