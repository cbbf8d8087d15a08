"""The development server's environment variables. Every one has a default."""

from typing import Literal

from pydantic import Field

from tablemate.config import Settings

ServerMode = Literal["normal", "slow", "unreachable", "refusing"]


class DevelopmentSettings(Settings):
    database_url: str = Field(default="postgresql:///tablemate_dev", repr=False)
    secret_key: str = Field(default="development", repr=False)
    host: str = "127.0.0.1"
    model_downloads_enabled: bool = True
    server_mode: ServerMode = "normal"
