import asyncio

import pytest


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"body_timeout_seconds": 0.2})


async def generate_endless_body():
    while True:
        yield b" "
        await asyncio.sleep(0.05)


async def test_body_that_never_completes_times_out(anonymous_client):
    response = await anonymous_client.post(
        "/auth/email", content=generate_endless_body(), headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (408, "request_timeout")
