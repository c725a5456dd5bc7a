import pytest
from sqlalchemy import select


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"database_pool_size": 1})


async def test_process_with_an_exhausted_pool_is_ready(app, anonymous_client):
    async with app.state.runtime.session_factory() as session:
        await session.execute(select(1))

        assert (await anonymous_client.get("/health/ready")).status_code == 200


async def test_pooled_connection_detects_a_dead_peer(app):
    async with app.state.runtime.session_factory() as session:
        connection = await (await session.connection()).get_raw_connection()
        parameters = connection.driver_connection.info.get_parameters()

    assert (parameters["keepalives_idle"], parameters["tcp_user_timeout"]) == ("10", "30000")
