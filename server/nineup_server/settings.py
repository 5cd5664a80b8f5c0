"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated

from pydantic import Field, IPvAnyNetwork, PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    # A validation error would otherwise print the database password and the secret.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10
    # Below the app's 10 s request timeout, so that the app receives the 503.
    database_timeout_seconds: PositiveFloat = 5


class Settings(DatabaseSettings):
    client_hash_secret: SecretStr = Field(min_length=32)

    api_host: str = "127.0.0.1"
    api_port: int = Field(default=8000, ge=1, le=65_535)
    worker_count: PositiveInt = 1
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = []
    cors_origin_regex: str | None = None

    lookups_per_hour: PositiveInt = 15
    lookups_per_day: PositiveInt = 30
    exports_per_day: PositiveInt = 30

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_comma_separated_list(cls, value: object) -> object:
        return [item.strip() for item in value.split(",")] if isinstance(value, str) else value
