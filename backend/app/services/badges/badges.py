"""Badges are derived from records on read, so no record write does any work for them."""

from collections.abc import Collection, Sequence
from datetime import date, datetime

from app.domain.coach.badges import BADGE_RULES, BadgeName, select_counted_dates
from app.models.badges import ClaimedBadge
from app.schemas.badges import BadgeRead
from app.services.badges.metric_dates import load_metric_dates
from app.services.context import UserContext, lock_user
from app.services.sync.records import advance_revision, select_user_rows


async def list_badges(context: UserContext) -> list[BadgeRead]:
    """A claimed badge reads no records. The tier's history window is not applied."""
    rows = await context.session.scalars(select_user_rows(context, ClaimedBadge))
    claimed_rows = {row.name: row for row in rows}
    dates_by_metric = await load_metric_dates(
        context, {rule.metric for name, rule in BADGE_RULES.items() if name not in claimed_rows}
    )
    return [
        _describe_claimed_badge(claimed_rows[name])
        if name in claimed_rows
        else _derive_badge(name, dates_by_metric[rule.metric])
        for name, rule in BADGE_RULES.items()
    ]


async def claim_badges(context: UserContext, names: Collection[BadgeName]) -> list[BadgeName]:
    """Store those of `names` that are earned and unclaimed, and return them."""
    user = await lock_user(context.session, context.user.id)
    rows = [
        ClaimedBadge(
            user_id=user.id, name=badge.name, earned_on=badge.earned_on, created_at=context.now
        )
        for badge in await list_badges(context)
        if badge.name in names and badge.earned_on and not badge.is_claimed
    ]
    if rows:
        context.session.add_all(rows)
        await advance_revision(context)
    return [row.name for row in rows]


async def recheck_claims(context: UserContext, since: datetime) -> None:
    """Derive the badges claimed from `since` on again, and delete those that are not earned."""
    query = select_user_rows(context, ClaimedBadge).where(ClaimedBadge.created_at >= since)
    rows = (await context.session.scalars(query)).all()
    metrics = {BADGE_RULES[row.name].metric for row in rows}
    dates_by_metric = await load_metric_dates(context, metrics)
    for row in rows:
        badge = _derive_badge(row.name, dates_by_metric[BADGE_RULES[row.name].metric])
        if badge.earned_on:
            row.earned_on = badge.earned_on
        else:
            await context.session.delete(row)


def _describe_claimed_badge(row: ClaimedBadge) -> BadgeRead:
    target = BADGE_RULES[row.name].target
    return BadgeRead(
        name=row.name, progress=target, target=target, earned_on=row.earned_on, is_claimed=True
    )


def _derive_badge(name: BadgeName, sorted_dates: Sequence[date]) -> BadgeRead:
    rule = BADGE_RULES[name]
    counted_dates = select_counted_dates(rule, sorted_dates)
    return BadgeRead(
        name=name,
        progress=len(counted_dates),
        target=rule.target,
        earned_on=counted_dates[-1] if len(counted_dates) == rule.target else None,
        is_claimed=False,
    )
