"""The argument that every per-user service takes."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.domain.billing.tiers import TIER_DEFINITIONS, Feature, Tier, get_history_window_start
from app.domain.diary_date import get_diary_date
from app.domain.errors import AppError, ErrorCode
from app.domain.local_time import get_local_date
from app.models.users import User

_LOCKED_USER_QUERY = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class UserContext:
    """One user, one transaction and one instant. Whoever opened the transaction commits it."""

    session: AsyncSession
    user: User
    now: datetime

    @property
    def today(self) -> date:
        """The diary date of `now`, for entries, totals, goals and streaks."""
        return self.get_diary_date(self.now)

    @property
    def calendar_date(self) -> date:
        """The local date of `now`, for promises, cycle days, steps, sleep and the AI allowance."""
        return get_local_date(self.now, self.user.timezone)

    @property
    def sign_up_date(self) -> date:
        return self.get_diary_date(self.user.created_at)

    def get_diary_date(self, instant: datetime, timezone: str | None = None) -> date:
        """`timezone` defaults to the account's. Pass a record's own for its instant."""
        return get_diary_date(instant, timezone or self.user.timezone, self.user.day_start_changes)

    @property
    def tier(self) -> Tier:
        return self.user.get_tier(self.now)

    def has_feature(self, feature: Feature) -> bool:
        return feature in TIER_DEFINITIONS[self.tier].features

    def require_feature(self, feature: Feature, written_at: datetime | None = None) -> None:
        """Reject unless the user has `feature` now, or had it at an offline `written_at`."""
        tier = self.user.get_past_tier(min(self.now, written_at or self.now))
        if not self.has_feature(feature) and feature not in TIER_DEFINITIONS[tier].features:
            raise AppError(
                ErrorCode.TIER_REQUIRED, f"Tier {tier} lacks feature {feature}.", feature=feature
            )

    def is_date_locked(self, day: date) -> bool:
        is_outside_window = day < get_history_window_start(self.today)
        return is_outside_window and not self.has_feature(Feature.FULL_HISTORY)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Reload the user and block their other writers until the transaction ends.

    Call it before a write that depends on a read. A plain record write takes the same lock itself.
    """
    user = await session.scalar(_LOCKED_USER_QUERY, {"user_id": user_id})
    if user is None:
        raise AppError(ErrorCode.ACCOUNT_DELETED, "The account has been deleted.")
    return user
