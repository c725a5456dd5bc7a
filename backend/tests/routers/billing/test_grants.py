from datetime import date

import pytest

from app.domain.billing.tiers import Tier
from app.services.billing.grants import grant_tier
from tests.billing_requests import get_tier

LAST_DATE = date(2027, 1, 20)


@pytest.mark.parametrize(
    ("instant", "expected_tier"), [("2027-01-20T23:59Z", "promax"), ("2027-01-21T00:00Z", "basic")]
)
async def test_grant_lasts_through_its_last_date(app, client, clock, instant, expected_tier):
    await grant_tier(app.state.runtime, client.user_id, Tier.PROMAX, LAST_DATE)

    clock.set_time(instant)

    assert await get_tier(client) == expected_tier


async def test_past_date_ends_an_earlier_grant(app, client):
    await grant_tier(app.state.runtime, client.user_id, Tier.PROMAX, LAST_DATE)

    await grant_tier(app.state.runtime, client.user_id, Tier.PROMAX, date(2027, 1, 1))

    assert await get_tier(client) == "basic"
