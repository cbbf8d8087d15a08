"""The server's settings, read from environment variables of the same names in upper case."""

from typing import TypeVar

from flask import current_app
from pydantic import Field, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from standardwebhooks.webhooks import EmptyWebhookSecretError, Webhook

SettingsT = TypeVar("SettingsT", bound=BaseSettings)

# An audio URL carries its text. This is the largest limit that gunicorn accepts.
MAX_REQUEST_LINE_BYTES = 8190


class DatabaseSettings(BaseSettings):
    """The only setting that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://", repr=False)


class Settings(DatabaseSettings):
    """Every setting except those of the engines. docs/deployment.md describes them."""

    secret_key: str = Field(repr=False)
    port: int = Field(default=8000, ge=0, le=65535)
    redis_url: str | None = Field(default=None, pattern=r"^rediss?://", repr=False)
    trusted_proxy_count: int = Field(default=0, ge=0)
    ratelimit_enabled: bool = True

    turn_timeout_seconds: float = Field(default=45, gt=0)
    engine_thread_count: int = Field(default=8, ge=1)
    engine_queue_size: int = Field(default=56, ge=0)
    max_socket_count: int = Field(default=250, ge=0)
    max_socket_count_per_address: int = Field(default=50, ge=0)

    payment_gateway_url: str | None = Field(default=None, pattern=r"^\s*https?://[^/\s]")
    payment_webhook_secret: str | None = Field(default=None, repr=False)

    mail_server: str | None = None
    mail_port: int = 25
    mail_use_tls: bool = False
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    mail_default_sender: str | None = None

    @field_validator("payment_webhook_secret")
    @classmethod
    def check_webhook_secret(cls, secret: str | None) -> str | None:
        if secret is not None:
            try:
                Webhook(secret.strip())
            except (ValueError, EmptyWebhookSecretError):
                raise ValueError("expected whsec_ and a base64 key") from None
        return secret

    @field_validator("mail_default_sender")
    @classmethod
    def require_sender(cls, sender: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("mail_server") and not sender:
            raise ValueError("required when MAIL_SERVER is set")
        return sender


def read_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with the names of the bad variables."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{str(problem['loc'][0]).upper()}: {problem['msg'].removeprefix('Value error, ')}"
            for problem in error.errors()
        ]
        raise SystemExit("\n  ".join(["Invalid environment variables:", *problems])) from None


def get_settings() -> Settings:
    """Return the settings of the current application."""
    settings: Settings = current_app.config["SETTINGS"]
    return settings
