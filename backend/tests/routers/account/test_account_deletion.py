import asyncio

import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from app.config import Settings
from app.db.base import Base
from app.domain.preferences import Locale
from app.locales.account_deletion import DELETION_PAGE_TEXTS
from app.models.apple_identities import AppleIdentity
from app.models.auth import SignInCode
from app.services.account.public_pages import render_deletion_page
from tests.user_tables import USER_OWNED_TABLES, insert_sample_rows, list_tables_with_rows


def test_only_known_tables_lack_a_user_id():
    """A table without `user_id` is invisible to export and deletion."""
    unowned_names = Base.metadata.tables.keys() - {table.name for table in USER_OWNED_TABLES}

    assert unowned_names == {
        "products",
        "rate_limit_windows",
        "retained_ai_usage",
        "sign_in_codes",
        "sign_in_links",
        "users",
    }


async def test_deletion_empties_every_user_owned_table(app, client):
    await insert_sample_rows(app, client.user_id)

    await client.delete("/account")

    assert await list_tables_with_rows(app, client.user_id) == []


async def test_deletion_logs_the_account_id(client):
    with capture_logs() as log_lines:
        await client.delete("/account")

    logged_ids = [line["user_id"] for line in log_lines if line["event"] == "account_deleted"]
    assert logged_ids == [str(client.user_id)]


async def test_deletion_keeps_the_rows_of_other_users(app, client, create_client):
    other_client = await create_client()
    await insert_sample_rows(app, other_client.user_id)

    await client.delete("/account")

    assert await list_tables_with_rows(app, other_client.user_id) == USER_OWNED_TABLES


async def test_deletion_revokes_the_sessions_of_other_devices(create_client):
    first_device = await create_client("mina@example.com")
    second_device = await create_client("mina@example.com")

    await first_device.delete("/account")

    assert (await second_device.get("/account")).status_code == 401


async def test_other_device_is_told_that_the_account_is_deleted(create_client):
    first_device = await create_client("mina@example.com")
    second_device = await create_client("mina@example.com")

    await first_device.delete("/account")

    assert (await second_device.get("/sync")).json()["code"] == "account_deleted"


async def test_revoked_session_is_not_reported_as_a_deleted_account(client):
    await client.post("/auth/sign-out")

    assert (await client.get("/sync")).json()["code"] == "unauthenticated"


async def test_writes_that_race_the_deletion_succeed_or_get_401(client):
    def start_writes():
        device = {"platform": "ios", "token": "abc"}
        patch = {"calorieTarget": 1800}
        return [
            client.put_entry("water"),
            client.put("/devices", json=device),
            client.patch("/profile", json=patch),
        ]

    responses = await asyncio.gather(
        *start_writes(), client.delete("/account"), *start_writes(), *start_writes()
    )

    assert {response.status_code for response in responses} <= {200, 204, 401}


async def test_deletion_removes_only_its_own_sign_in_code(app, create_client):
    client = await create_client("mina@example.com")
    for email in ["mina@example.com", "ken@example.com"]:
        await client.post("/auth/email", json={"email": email})

    await client.delete("/account")

    async with app.state.runtime.session_factory() as session:
        assert list(await session.scalars(select(SignInCode.email))) == ["ken@example.com"]


async def test_deletion_revokes_the_apple_token(client, open_context, integrations):
    async with open_context(client.user_id) as context:
        context.session.add(
            AppleIdentity(subject="apple-1", user_id=client.user_id, refresh_token="refresh-1")
        )

    await client.delete("/account")

    assert integrations.apple_identity_verifier.revoked_tokens == ["refresh-1"]


async def test_address_of_a_deleted_account_gets_a_new_account(create_client):
    client = await create_client("mina@example.com")

    await client.delete("/account")

    assert (await create_client("mina@example.com")).user_id != client.user_id


@pytest.mark.parametrize("locale", Locale)
async def test_deletion_page_is_public_in_every_language(anonymous_client, locale):
    response = await anonymous_client.get("/account/deletion", params={"locale": locale})

    assert f"<h1>{DELETION_PAGE_TEXTS[locale].title}</h1>" in response.text


@pytest.mark.parametrize("variable_name", ["SUPPORT_EMAIL", "SMTP_SENDER"])
def test_deletion_page_links_to_the_configured_mailbox(settings, monkeypatch, variable_name):
    monkeypatch.setenv(variable_name, "Haru <help@example.com>")
    configured = Settings(_env_file=None, **settings.model_dump(exclude={"support_email"}))

    page = render_deletion_page(Locale.EN, configured.support_email)

    assert 'href="mailto:help@example.com?subject=' in page
