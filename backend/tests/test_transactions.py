"""Transactional and autocommit sessions share a pool, which here has one connection."""

from contextlib import suppress

import pytest
from sqlalchemy import func, select, update

from app.models.users import User
from app.services.context import UserContext
from app.services.prebuilt_queries import fetch_user_rows

TRANSACTION_ID_QUERY = select(func.txid_current())


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"database_pool_size": 1})


@pytest.fixture
def runtime(app):
    return app.state.runtime


async def count_transactions(session):
    """Return the number of transactions in which two statements run."""
    return len({await session.scalar(TRANSACTION_ID_QUERY) for _ in range(2)})


async def test_error_rolls_back_the_writes_of_a_session(runtime, client):
    with suppress(RuntimeError):
        async with runtime.session_factory.begin() as session:
            await session.execute(update(User).values(display_name="Mina"))
            raise RuntimeError

    assert (await client.get_json("/account"))["displayName"] is None


async def test_session_has_one_transaction_after_an_autocommit_session(runtime):
    async with runtime.autocommit_session_factory() as session:
        await session.execute(select(1))

    async with runtime.session_factory.begin() as session:
        assert await count_transactions(session) == 1


async def test_autocommit_is_restored_after_a_transaction(runtime):
    async with runtime.session_factory.begin() as session:
        await session.execute(select(1))

    async with runtime.autocommit_session_factory() as session:
        assert await count_transactions(session) == 2


async def test_plain_row_query_starts_the_transaction_of_its_session(runtime, client, clock):
    async with runtime.session_factory.begin() as session:
        context = UserContext(session, User(id=client.user_id), clock.now)
        [(transaction_id,)] = await fetch_user_rows(context, TRANSACTION_ID_QUERY)

        assert await session.scalar(TRANSACTION_ID_QUERY) == transaction_id
