"""Tiers that an operator grants without a purchase, for example to a store's reviewer."""

from datetime import date, time
from uuid import UUID

from app.domain.billing.subscriptions import SubscriptionSource
from app.domain.billing.tiers import Tier
from app.domain.local_time import resolve_wall_time
from app.models.subscriptions import Subscription
from app.services.billing.entitlements import recompute_entitlement
from app.services.context import UserContext, lock_user
from app.services.runtime import Runtime


async def grant_tier(runtime: Runtime, user_id: UUID, tier: Tier, last_date: date) -> None:
    """Grant `tier` through `last_date` in the user's time zone, replacing an earlier grant."""
    now = runtime.integrations.clock.get_time()
    async with runtime.session_factory.begin() as session:
        user = await lock_user(session, user_id)
        await session.merge(
            Subscription(
                store=SubscriptionSource.OPERATOR,
                store_id=str(user_id),
                user_id=user_id,
                tier=tier,
                is_trial=False,
                expires_at=resolve_wall_time(last_date, time(23, 59, 59), user.timezone),
                queried_at=now,
            )
        )
        await session.flush()
        await recompute_entitlement(UserContext(session, user, now))
