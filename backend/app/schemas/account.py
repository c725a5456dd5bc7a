from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.domain.billing.tiers import Feature, Tier
from app.domain.diary_date import MAX_DAY_START_HOUR
from app.domain.limits import MAX_DISPLAY_NAME_LENGTH
from app.domain.preferences import AI_CONSENT_VERSION, CoachTone, Locale, Units
from app.schemas.base import STORABLE_TEXT, Instant, LocalDate, Schema, Timezone
from app.schemas.patch import OMITTED, Patch, SettingsWrite
from app.schemas.profiles import ProfileRead

Region = Annotated[str, Field(pattern=r"^([A-Z]{2}|[0-9]{3})$")]
DisplayName = Annotated[str, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), STORABLE_TEXT]
DayStartHour = Annotated[int, Field(ge=0, le=MAX_DAY_START_HOUR)]


class DayStartChangeRead(Schema):
    since: Instant
    hour: int


class EntitlementRead(Schema):
    tier: Tier
    trial_active: bool
    expires_at: Instant | None
    features: list[Feature]
    scheduled_tier: Tier | None = None
    """The tier that the store changes to at `expires_at`."""
    period_ends_at: Instant | None = None
    """The store's billing date, if `expires_at` adds a leeway for a late renewal."""


class AiUsageRead(Schema):
    date: LocalDate
    limit: int
    remaining: int


class TargetsRead(Schema):
    calorie_target: int
    water_target_glasses: int
    glass_ml: int
    protein_target_g: int | None
    """What the user chose, as is `fat_target_g`. Null follows the calorie target."""
    fat_target_g: int | None
    protein_g: int
    """The effective target, as are `carbs_g` and `fat_g`."""
    carbs_g: int
    fat_g: int


class AccountRead(Schema):
    id: UUID
    revision: int
    """The user's revision when the account was read. A client ignores a lower one than it holds."""
    settings_updated_at: Instant | None
    """The newest version of any setting. A client's next change must be newer."""
    email: str | None
    display_name: str | None
    coach_tone: CoachTone
    created_at: Instant
    locale: Locale
    region: str | None
    units: Units
    timezone: str
    first_weekday: int
    """The ISO weekday on which a week starts: the phone's setting, or else the region's."""
    day_start_hour: int
    day_start_changes: list[DayStartChangeRead]
    """Oldest first. An instant's diary date follows the last change that is not after it."""
    has_ai_consent: bool
    coach_notifications: bool
    report_notifications: bool
    period_reminder: bool
    fertile_window_hidden: bool
    meal_tracking: bool
    calorie_tracking: bool
    weight_tracking: bool
    workout_tracking: bool
    water_tracking: bool
    mood_tracking: bool
    sleep_tracking: bool
    step_tracking: bool
    fasting_tracking: bool
    entitlement: EntitlementRead
    ai_usage: AiUsageRead
    targets: TargetsRead
    profile: ProfileRead | None
    """Null until onboarding is complete."""


class AccountPatch(Patch):
    display_name: DisplayName | None = OMITTED
    coach_tone: CoachTone = OMITTED
    locale: Locale = OMITTED
    region: Region | None = OMITTED
    units: Units = OMITTED
    timezone: Timezone = OMITTED
    first_weekday: Annotated[int, Field(ge=1, le=7)] = OMITTED
    coach_notifications: bool = OMITTED
    report_notifications: bool = OMITTED
    day_start_hour: DayStartHour = OMITTED
    period_reminder: bool = OMITTED
    fertile_window_hidden: bool = OMITTED
    meal_tracking: bool = OMITTED
    calorie_tracking: bool = OMITTED
    weight_tracking: bool = OMITTED
    workout_tracking: bool = OMITTED
    water_tracking: bool = OMITTED
    mood_tracking: bool = OMITTED
    sleep_tracking: bool = OMITTED
    step_tracking: bool = OMITTED
    fasting_tracking: bool = OMITTED


class ConsentWrite(SettingsWrite):
    granted: bool
    version: int = Field(default=AI_CONSENT_VERSION, ge=1, le=AI_CONSENT_VERSION)
    """The version of the consent text that the user saw."""
