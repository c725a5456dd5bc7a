import pytest

PATHS = ["/sync", "/messages", "/cycle/prediction", "/unknown"]


@pytest.mark.parametrize("path", PATHS)
async def test_response_is_not_cacheable(client, path):
    assert (await client.get(path)).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", PATHS)
async def test_response_has_the_server_time(client, path):
    assert (await client.get(path)).headers["X-Server-Time"] == "2027-01-10T12:00:00.000+00:00"
