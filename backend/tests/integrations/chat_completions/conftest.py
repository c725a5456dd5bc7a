import pytest

from app.integrations.chat_completions.model import create_language_model
from app.integrations.chat_completions.settings import LanguageModelSettings
from dev.loopback import serve_on_loopback
from tests.fakes.completions_server import CompletionsServer


@pytest.fixture
def server():
    return CompletionsServer()


@pytest.fixture
async def create_model(server):
    """Return a function that creates the production adapter for `server`, with given settings."""
    async with serve_on_loopback(server) as base_url:

        def create_model(**settings):
            defaults = {"base_url": f"{base_url}/v1", "model": "test-model"}
            return create_language_model(LanguageModelSettings(**defaults | settings))

        yield create_model
