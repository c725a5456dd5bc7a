from pydantic import Field, JsonValue, SecretStr
from pydantic_settings import SettingsConfigDict

from app.config import EnvironmentSettings
from app.integrations.language_model import MAX_MODEL_TIMEOUT_SECONDS, MAX_SLOT_WAIT_SECONDS


class LanguageModelSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="LLM_")

    base_url: str = "http://127.0.0.1:11434/v1"
    model: str = "gemma4:12b"
    api_key: SecretStr | None = None
    timeout_seconds: float = Field(default=MAX_MODEL_TIMEOUT_SECONDS, le=MAX_MODEL_TIMEOUT_SECONDS)
    max_tokens: int = 4096
    max_concurrency: int = Field(default=4, ge=1)
    slot_wait_seconds: float = Field(default=MAX_SLOT_WAIT_SECONDS, le=MAX_SLOT_WAIT_SECONDS)
    request_options: dict[str, JsonValue] = Field(default_factory=dict)
    """Merged into the request body. A null value removes its key."""
