from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base, JsonObject
from app.domain.account.tracking import Tracking
from app.domain.billing.tiers import Tier
from app.domain.diary_date import DayStartChange
from app.domain.preferences import AI_CONSENT_VERSION, CoachTone, Locale, Units
from app.domain.regions import get_first_weekday
from app.models.synced import UserOwnedRow


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    locale: Mapped[Locale]
    region: Mapped[str | None]
    units: Mapped[Units]
    timezone: Mapped[str]
    first_weekday: Mapped[int | None]
    """The ISO weekday that is set on the phone. None follows `region`."""
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    has_health_samples: Mapped[bool] = mapped_column(default=False, server_default="false")
    """While false, saving a weight or a workout needs no query for an imported duplicate."""
    snapshot_revision: Mapped[int] = mapped_column(BigInteger, default=0, server_default="0")
    """The change feed is incomplete before this revision, so an older cursor gets a snapshot."""

    ai_consent_version: Mapped[int | None]
    ai_consent_changed_at: Mapped[datetime | None]
    coach_notifications: Mapped[bool] = mapped_column(default=True)
    report_notifications: Mapped[bool] = mapped_column(default=True)
    period_reminder: Mapped[bool] = mapped_column(default=False, server_default="false")
    fertile_window_hidden: Mapped[bool] = mapped_column(default=False, server_default="false")

    meal_tracking: Mapped[bool] = mapped_column(default=True, server_default="true")
    calorie_tracking: Mapped[bool] = mapped_column(default=True, server_default="true")
    weight_tracking: Mapped[bool] = mapped_column(default=True, server_default="true")
    workout_tracking: Mapped[bool] = mapped_column(default=True, server_default="true")
    water_tracking: Mapped[bool] = mapped_column(default=True, server_default="true")
    mood_tracking: Mapped[bool] = mapped_column(default=True, server_default="true")
    sleep_tracking: Mapped[bool] = mapped_column(default=True, server_default="true")
    step_tracking: Mapped[bool] = mapped_column(default=True, server_default="true")
    fasting_tracking: Mapped[bool] = mapped_column(default=True, server_default="true")

    display_name: Mapped[str | None]
    coach_tone: Mapped[CoachTone] = mapped_column(default=CoachTone.WARM, server_default="warm")

    day_start_history: Mapped[list[JsonObject]] = mapped_column(default=list, server_default="[]")
    """Each `DayStartChange`, oldest first. It is in this row because every request needs it."""

    setting_versions: Mapped[JsonObject] = mapped_column(default=dict, server_default="{}")
    """The ISO instant of each setting's last change, by its name."""

    # The entitlement is part of this row because every request needs it.
    tier: Mapped[Tier] = mapped_column(default=Tier.BASIC)
    tier_expires_at: Mapped[datetime | None]
    tier_period_ends_at: Mapped[datetime | None]
    scheduled_tier: Mapped[Tier | None]
    trial_active: Mapped[bool] = mapped_column(default=False)
    previous_tier: Mapped[Tier] = mapped_column(default=Tier.BASIC)
    previous_tier_ended_at: Mapped[datetime | None]

    @property
    def has_ai_consent(self) -> bool:
        return self.ai_consent_version == AI_CONSENT_VERSION

    @property
    def effective_first_weekday(self) -> int:
        return self.first_weekday or get_first_weekday(self.region)

    @property
    def tracking(self) -> Tracking:
        return Tracking(
            meals=self.meal_tracking,
            calories=self.meal_tracking and self.calorie_tracking,
            weight=self.weight_tracking,
            workouts=self.workout_tracking,
            water=self.water_tracking,
            mood=self.mood_tracking,
            sleep=self.sleep_tracking,
            steps=self.step_tracking,
            fasting=self.fasting_tracking,
        )

    @property
    def day_start_changes(self) -> list[DayStartChange]:
        return [
            DayStartChange(datetime.fromisoformat(change["since"]), change["hour"])
            for change in self.day_start_history
        ]

    @property
    def day_start_hour(self) -> int:
        return self.day_start_changes[-1].hour if self.day_start_history else 0

    def get_tier(self, now: datetime) -> Tier:
        has_expired = self.tier_expires_at is not None and self.tier_expires_at <= now
        return Tier.BASIC if has_expired else self.tier

    def get_past_tier(self, instant: datetime) -> Tier:
        if self.previous_tier_ended_at and instant < self.previous_tier_ended_at:
            return self.previous_tier
        return self.get_tier(instant)


class DatedTargets(UserOwnedRow):
    """The targets effective from `effective_date` until the next row."""

    __tablename__ = "dated_targets"

    effective_date: Mapped[date] = mapped_column(primary_key=True)
    calorie_target: Mapped[int]
    water_target_glasses: Mapped[int]
    glass_ml: Mapped[int]
    protein_target_g: Mapped[int | None]
    fat_target_g: Mapped[int | None]
