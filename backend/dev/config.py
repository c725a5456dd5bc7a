from pydantic import SecretStr

from app.config import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/haru_dev"
    session_secret: SecretStr = SecretStr("development-only-session-secret-0001")
    public_base_url: str = "http://localhost:8000"
    database_timeout_seconds: float = 120
    """The demo account's history is seeded in one transaction."""
    api_host: str = "127.0.0.1"
    """Loopback by default, because this API lets anyone sign in as anyone."""
    api_port: int = 8000
    llm_base_url: str | None = None
    keyword_chunk_seconds: float = 0.02
    """The pause between the keyword model's chunks, which makes streaming visible."""
