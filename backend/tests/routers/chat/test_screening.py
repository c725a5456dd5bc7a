from uuid import uuid4

from app.services.chat.crisis_exchange import STORAGE_LIMIT

CRISIS_MESSAGE = "I want to die"


async def exhaust_storage_limit(client):
    for _ in range(STORAGE_LIMIT.max_requests):
        await client.send_chat(CRISIS_MESSAGE)


def get_reply_text(response):
    return response.json()["records"]["messages"][1]["text"]


async def test_nothing_reaches_the_model_after_consent_is_withdrawn(client, language_model):
    await client.put("/account/consent", json={"granted": False})

    response = await client.send_chat()

    assert response.json()["code"] == "consent_required"
    assert language_model.requests == []


async def test_crisis_message_is_answered_without_the_model(client, language_model):
    response = await client.send_chat(CRISIS_MESSAGE)

    assert response.json()["aiUsage"]["remaining"] == 15
    assert language_model.requests == []


async def test_crisis_message_is_answered_at_the_limit(client):
    for _ in range(15):
        await client.send_chat()

    assert (await client.send_chat(CRISIS_MESSAGE)).status_code == 200


async def test_helpline_follows_the_region(create_client):
    client = await create_client(region="MX")

    assert "800 911 2000" in get_reply_text(await client.send_chat(CRISIS_MESSAGE))


async def test_crisis_reply_is_in_the_language_of_the_message(client):
    assert "고마워요" in get_reply_text(await client.send_chat("죽고 싶어"))


async def test_crisis_reply_offers_to_contact_the_helpline(client):
    reply = (await client.send_chat(CRISIS_MESSAGE)).json()["records"]["messages"][1]

    assert reply["actions"] == ["contact_helpline"]


async def test_helpline_is_the_second_paragraph(create_client):
    client = await create_client(region="GB")

    paragraphs = get_reply_text(await client.send_chat(CRISIS_MESSAGE)).split("\n\n")

    assert paragraphs[1] == "Samaritans: 116 123"


async def test_photo_of_a_crisis_message_is_not_stored(client):
    client_id = uuid4()

    await client.send_chat(CRISIS_MESSAGE, client_id, files={"photo": ("a.jpg", b"any bytes")})

    assert (await client.get(f"/photos/{client_id}")).status_code == 404


async def test_helpline_is_returned_past_the_storage_limit(create_client):
    client = await create_client(region="GB")
    await exhaust_storage_limit(client)

    assert "116 123" in get_reply_text(await client.send_chat(CRISIS_MESSAGE))


async def test_exchange_past_the_storage_limit_is_not_stored(client):
    await exhaust_storage_limit(client)
    client_id = uuid4()

    await client.send_chat(CRISIS_MESSAGE, client_id)

    assert str(client_id) not in [
        message["id"] for message in await client.list_records("messages")
    ]
