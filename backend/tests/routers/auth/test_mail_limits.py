import httpx
import pytest

EMAIL = "mina@example.com"


async def request_codes(client, emails):
    """Return each request's status code."""
    return [(await client.post("/auth/email", json={"email": e})).status_code for e in emails]


def list_tagged_addresses(address_count):
    return [f"mina+{index}@example.com" for index in range(address_count)]


async def test_mailbox_gets_five_mails_and_one_extra(anonymous_client):
    assert await request_codes(anonymous_client, [EMAIL] * 7) == [204] * 6 + [429]


async def test_past_the_limit_a_mail_is_sent_every_15_minutes(anonymous_client, clock):
    await request_codes(anonymous_client, [EMAIL] * 7)

    clock.advance_time(minutes=15)

    assert await request_codes(anonymous_client, [EMAIL] * 2) == [204, 429]


async def test_tagged_addresses_are_counted_together(anonymous_client):
    assert await request_codes(anonymous_client, list_tagged_addresses(7)) == [204] * 6 + [429]


async def test_tagged_addresses_do_not_lock_out_the_plain_address(anonymous_client):
    await request_codes(anonymous_client, list_tagged_addresses(7))

    assert await request_codes(anonymous_client, [EMAIL]) == [204]


async def test_other_tags_do_not_lock_out_an_account_with_a_tag(anonymous_client, create_client):
    await create_client("mina+haru@example.com")
    await request_codes(anonymous_client, list_tagged_addresses(7))

    assert await request_codes(anonymous_client, ["mina+haru@example.com"]) == [204]


async def test_one_client_cannot_request_codes_for_unlimited_addresses(anonymous_client):
    for index in range(61):
        response = await anonymous_client.post("/auth/email", json={"email": f"{index}{EMAIL}"})

    assert response.json()["code"] == "rate_limited"


@pytest.mark.parametrize(
    ("host_pattern", "expected_status"),
    [("2001:db8::{}", 429), ("2001:db8:{}::1", 204), ("::ffff:192.0.2.{}", 204)],
)
async def test_only_the_hosts_of_one_ipv6_network_share_a_limit(app, host_pattern, expected_status):
    for index in range(61):
        transport = httpx.ASGITransport(app, client=(host_pattern.format(index), 1))
        async with httpx.AsyncClient(transport=transport, base_url="http://haru.test") as client:
            response = await client.post("/auth/email", json={"email": f"{index}{EMAIL}"})

    assert response.status_code == expected_status
