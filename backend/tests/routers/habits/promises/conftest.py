import pytest

from tests.routers.habits.promises.promise_requests import put_promise


@pytest.fixture
async def promise_id(client):
    return (await put_promise(client, startDate="2026-01-01")).json()["id"]
