import pytest

from app.services.account.account_export import create_export_file


@pytest.fixture
async def running_export(client, open_context):
    """An export of `client`'s account whose transaction is still open."""
    async with open_context(client.user_id) as context:
        with (await create_export_file(context)).file:
            yield


async def test_second_export_of_an_account_is_rejected(client, running_export):
    assert (await client.get("/account/export")).json()["code"] == "export_in_progress"


async def test_another_account_exports_meanwhile(create_client, running_export):
    other_client = await create_client()

    assert (await other_client.get("/account/export")).status_code == 200
