"""Process-wide settings. Each integration declares its own settings beside its adapter."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: str
    database_pool_size: int = 10


class Settings(DatabaseSettings):
    session_secret: SecretStr = Field(min_length=32)
    public_base_url: str
