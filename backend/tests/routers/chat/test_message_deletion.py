from io import BytesIO

import pytest
from PIL import Image

from tests.fakes.answers import build_answer, build_water_answer
from tests.routers.chat.test_photos import encode_image


async def send_message(client, text="A secret", **options):
    return (await client.send_chat(text, **options)).json()["records"]["messages"]


@pytest.mark.parametrize("message_index", [0, 1], ids=["request", "reply"])
async def test_devices_receive_both_messages_without_text(client, message_index):
    messages = await send_message(client)
    cursor = (await client.get_json("/sync"))["cursor"]

    await client.delete(f"/messages/{messages[message_index]['id']}")

    changes = (await client.get_json("/sync", cursor=cursor))["records"]["messages"]
    assert [(change["text"], bool(change["deletedAt"])) for change in changes] == [("", True)] * 2


async def test_other_exchanges_remain(client):
    _, first_reply = await send_message(client)
    expected_ids = {message["id"] for message in await send_message(client, "Hello")}

    await client.delete(f"/messages/{first_reply['id']}")

    messages = (await client.get_json("/messages"))["records"]["messages"]
    assert {message["id"] for message in messages} == expected_ids


async def test_meal_no_longer_references_the_erased_photo(client):
    request, _ = await send_message(client, files={"photo": ("meal.jpg", encode_image())})
    await client.put_entry("meals", photoId=request["photoId"])

    await client.delete(f"/messages/{request['id']}")

    assert [meal["photoId"] for meal in await client.list_records("meals")] == [None]


async def test_photo_is_erased(client):
    jpeg = BytesIO()
    Image.new("RGB", (20, 20)).save(jpeg, "JPEG")
    request, _ = await send_message(client, files={"photo": ("meal.jpg", jpeg.getvalue())})

    await client.delete(f"/messages/{request['id']}")

    assert (await client.get(request["photoUrl"])).status_code == 404


async def test_entries_remain(client, language_model):
    language_model.queue_answers(build_answer(build_water_answer()))
    request, _ = await send_message(client)

    await client.delete(f"/messages/{request['id']}")

    assert [entry["deletedAt"] for entry in await client.list_records("water")] == [None]


async def test_model_does_not_get_a_deleted_message(client, language_model):
    request, _ = await send_message(client)

    await client.delete(f"/messages/{request['id']}")
    await client.send_chat()

    assert not any("A secret" in message.text for message in language_model.requests[-1].messages)


async def test_resending_does_not_restore_a_deleted_message(client):
    request, _ = await send_message(client)
    await client.delete(f"/messages/{request['id']}")

    messages = await send_message(client, client_id=request["id"])

    assert [message["text"] for message in messages] == ["", ""]


async def test_another_users_message_cannot_be_deleted(client, create_client):
    request, _ = await send_message(client)
    other_client = await create_client()

    assert (await other_client.delete(f"/messages/{request['id']}")).status_code == 404
