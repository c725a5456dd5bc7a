from tests.billing_requests import get_tier


async def test_command_grants_the_tier(client, deployment):
    email = (await client.get_json("/account"))["email"]

    await deployment.run_module("scripts.grant_tier", email.upper(), "ProMax", "2099-01-01")

    assert await get_tier(client) == "promax"


async def test_command_names_the_range_of_a_rejected_year(deployment):
    await deployment.run_module("scripts.grant_tier", "mina@example.com", "pro", "9999-12-31")

    assert "last_date must be in a year from 2000 to 2100" in deployment.read_output()
