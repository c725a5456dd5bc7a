from tests.billing_requests import get_tier


async def test_command_grants_the_tier(client, deployment):
    email = (await client.get_json("/account"))["email"]

    await deployment.run_module("scripts.grant_tier", email.upper(), "ProMax", "2099-01-01")

    assert await get_tier(client) == "promax"
