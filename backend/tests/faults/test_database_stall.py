import pytest

from tests.fakes.database_proxy import DatabaseProxy


@pytest.fixture
async def proxy(database_url):
    async with DatabaseProxy(database_url) as proxy:
        yield proxy


@pytest.fixture
def settings(settings, proxy):
    return settings.model_copy(update={"database_url": proxy.url, "database_timeout_seconds": 4})


async def test_request_on_a_stalled_connection_is_retryable(client, proxy):
    proxy.stall_connections()

    response = await client.put_entry("water")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_request_after_a_stall_gets_a_new_connection(client, proxy):
    proxy.stall_connections()
    await client.put_entry("water")
    proxy.resume_connections()

    assert (await client.put_entry("water")).status_code == 200
