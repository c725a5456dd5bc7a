import pytest

from app.integrations.http_client import create_http_client


@pytest.fixture
async def store_http_client():
    async with create_http_client() as http_client:
        yield http_client
