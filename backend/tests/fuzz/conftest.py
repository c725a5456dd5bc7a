import os
from random import Random

import pytest

from tests.openapi import READ_PATHS
from tests.sample_records import create_sample_records

SEED_COUNT = int(os.environ.get("FUZZ_SEED_COUNT", "3"))
READ_URLS = [
    *READ_PATHS,
    "/sync?cursor=1",
    "/entries?date=2027-01-10",
    "/stats?period=week",
    "/stats?period=month",
]


@pytest.fixture(params=range(SEED_COUNT), ids="seed-{}".format)
def random(request):
    return Random(request.param)


@pytest.fixture
async def client(create_client, open_context):
    """A Pro Max user with one record in each collection."""
    client = await create_client(tier="promax")
    await create_sample_records(client, open_context)
    return client


@pytest.fixture
def list_failing_reads(client):
    async def list_failing_reads():
        return [url for url in READ_URLS if not (await client.get(url)).is_success]

    return list_failing_reads
