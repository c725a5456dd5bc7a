"""Process-wide settings. Each integration declares its own settings beside its adapter."""

from typing import TypeVar

from pydantic import AliasChoices, Field, NameEmail, SecretStr, ValidationError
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
    body_timeout_seconds: float = 60
    database_timeout_seconds: float = 20
    support_email: NameEmail | None = Field(
        default=None, validation_alias=AliasChoices("support_email", "smtp_sender")
    )


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_optional_settings(settings_class: type[SettingsT]) -> SettingsT | None:
    """Return None if none of the required variables is set. An incomplete set is an error."""
    try:
        return settings_class()
    except ValidationError as error:
        missing_count = sum(detail["type"] == "missing" for detail in error.errors())
        required_count = sum(field.is_required() for field in settings_class.model_fields.values())
        if missing_count < required_count:
            raise
        return None
