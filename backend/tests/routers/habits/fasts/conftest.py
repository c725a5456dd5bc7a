from datetime import timedelta

import pytest

from tests.fakes.clock import START_TIME


@pytest.fixture
async def client(create_client):
    return await create_client(tier="promax")


@pytest.fixture
def expire_subscription(client, open_context):
    async def expire_subscription():
        async with open_context(client.user_id) as context:
            context.user.tier_expires_at = START_TIME - timedelta(hours=1)

    return expire_subscription
