"""Derives the tier columns of a user's row from their subscriptions."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from app.domain.billing.tiers import TIER_DEFINITIONS, Tier
from app.models.subscriptions import Subscription
from app.schemas.billing import TierRead
from app.services.context import UserContext
from app.services.sync.records import advance_revision


def list_tiers() -> list[TierRead]:
    return [
        TierRead(
            tier=tier,
            daily_ai_limit=definition.daily_ai_limit,
            features=sorted(definition.features),
        )
        for tier, definition in TIER_DEFINITIONS.items()
    ]


async def recompute_entitlement(context: UserContext) -> None:
    """The caller holds the user's row lock.

    An expired or replaced tier stays on the row with its end, so that `require_feature` still
    accepts the offline writes that were made before it.
    """
    user = context.user
    subscriptions = await _list_unreplaced_subscriptions(context)
    if subscription := _choose_subscription(subscriptions, context.now):
        if subscription.tier != user.tier:
            user.previous_tier = user.tier
            user.previous_tier_ended_at = min(context.now, user.tier_expires_at or context.now)
        user.tier = subscription.tier
        user.tier_expires_at = subscription.expires_at
        user.tier_period_ends_at = subscription.period_ends_at
        user.scheduled_tier = subscription.scheduled_tier
        user.trial_active = subscription.is_trial
    elif context.tier != Tier.BASIC:
        user.tier_expires_at = context.now
    if context.session.is_modified(user):
        await advance_revision(context)


async def _list_unreplaced_subscriptions(context: UserContext) -> Sequence[Subscription]:
    successor = aliased(Subscription)
    is_replaced = exists().where(successor.replaced_store_id == Subscription.store_id)
    query = select(Subscription).where(Subscription.user_id == context.user.id, ~is_replaced)
    return (await context.session.scalars(query)).all()


def _choose_subscription(rows: Sequence[Subscription], now: datetime) -> Subscription | None:
    """Return the highest active tier, or else the subscription that expired last."""
    if active_rows := [row for row in rows if row.expires_at > now]:
        return max(active_rows, key=lambda row: (list(Tier).index(row.tier), row.expires_at))
    return max(rows, key=lambda row: row.expires_at, default=None)
