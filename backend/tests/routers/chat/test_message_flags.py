import pytest
from sqlalchemy import select

from app.models.message_flags import MessageFlag


@pytest.fixture
async def reply_id(client):
    return (await client.send_chat()).json()["records"]["messages"][1]["id"]


async def test_flagging_twice_stores_one_flag(client, reply_id, open_context):
    await client.post(f"/messages/{reply_id}/flag")
    await client.post(f"/messages/{reply_id}/flag")

    async with open_context(client.user_id) as context:
        flagged_ids = await context.session.scalars(select(MessageFlag.message_id))
    assert list(map(str, flagged_ids)) == [reply_id]


async def test_another_users_reply_cannot_be_flagged(create_client, reply_id):
    other_client = await create_client()

    assert (await other_client.post(f"/messages/{reply_id}/flag")).status_code == 404
