"""Requests that the tests of the coach share."""

from app.domain.preferences import AI_CONSENT_VERSION


async def register_device(client, token="token-1", platform="ios"):
    return await client.put("/devices", json={"platform": platform, "token": token})


async def list_coach_messages(client):
    messages = await client.list_records("messages")
    coach_messages = [message for message in messages if message["role"] == "coach_proactive"]
    return sorted(coach_messages, key=lambda message: message["createdAt"])


async def withdraw_consent(client):
    consent = {"granted": False, "version": AI_CONSENT_VERSION}
    (await client.put("/account/consent", json=consent)).raise_for_status()
