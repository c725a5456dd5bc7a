from datetime import timedelta

import pytest

from app.domain.billing.subscriptions import Store
from app.domain.billing.tiers import Tier
from app.models.subscriptions import Subscription
from app.services.billing.entitlements import recompute_entitlement


@pytest.mark.parametrize(("minutes_after_downgrade", "expected_status"), [(-1, 200), (1, 403)])
async def test_offline_fast_is_judged_by_the_tier_when_it_was_written(
    create_client, open_context, clock, minutes_after_downgrade, expected_status
):
    client = await create_client(tier="promax")
    async with open_context(client.user_id) as context:
        context.session.add(build_pro_subscription(context))
        await recompute_entitlement(context)
    written_at = (clock.now + timedelta(minutes=minutes_after_downgrade)).isoformat()
    clock.advance_time(hours=1)

    response = await client.put_record(
        "/entries/fasts", plan="16:8", timezone="UTC", startAt=written_at, updatedAt=written_at
    )

    assert response.status_code == expected_status


def build_pro_subscription(context):
    return Subscription(
        store=Store.APP_STORE,
        store_id="1",
        user_id=context.user.id,
        tier=Tier.PRO,
        is_trial=False,
        expires_at=context.now + timedelta(days=30),
        queried_at=context.now,
    )
