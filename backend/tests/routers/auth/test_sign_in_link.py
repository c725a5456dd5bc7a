import re

import httpx
import pytest

EMAIL = "mina@example.com"


@pytest.fixture
def request_link(anonymous_client, mail_sender):
    """Return a function that requests a mail, and returns its link's query parameters."""

    async def request_link():
        await anonymous_client.post("/auth/email", json={"email": EMAIL})
        url = re.search(r"http\S+", mail_sender.last_mail_by_recipient[EMAIL].text)[0]
        return dict(httpx.URL(url).params)

    return request_link


async def verify_link(client, link):
    return (await client.post("/auth/email/verify", json=link)).status_code


async def test_link_survives_five_wrong_codes(anonymous_client, request_link):
    link = await request_link()
    wrong_code = "000001" if link["code"] == "000000" else "000000"
    for _ in range(5):
        await anonymous_client.post("/auth/email/verify", json={"email": EMAIL, "code": wrong_code})

    assert await verify_link(anonymous_client, link) == 200


async def test_link_survives_later_requests(anonymous_client, request_link):
    link = await request_link()
    await request_link()

    assert await verify_link(anonymous_client, link) == 200


async def test_link_works_once(anonymous_client, request_link):
    link = await request_link()
    await verify_link(anonymous_client, link)
    await request_link()

    assert await verify_link(anonymous_client, link) == 400


async def test_link_expires_after_15_minutes(anonymous_client, request_link, clock):
    link = await request_link()
    clock.advance_time(minutes=15)
    await request_link()

    assert await verify_link(anonymous_client, link) == 400


async def test_link_does_not_sign_in_to_another_address(anonymous_client, request_link):
    link = await request_link()
    await anonymous_client.post("/auth/email", json={"email": "jun@example.com"})

    assert await verify_link(anonymous_client, link | {"email": "jun@example.com"}) == 400
