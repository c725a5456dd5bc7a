import pytest

EMAIL = "mina@example.com"


@pytest.fixture
def sign_in_on(create_client, clock):
    """Return a function that moves the clock to a date and signs the same user in."""

    async def sign_in_on(day):
        clock.set_time(f"{day}T12:00Z")
        return await create_client(EMAIL)

    return sign_in_on
