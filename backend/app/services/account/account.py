"""Account settings and AI consent."""

from datetime import datetime

from app.domain.billing.tiers import TIER_DEFINITIONS, Tier
from app.domain.diary_date import MAX_DAY_START_CHANGES
from app.models.users import User
from app.schemas.account import (
    AccountPatch,
    AccountRead,
    ConsentWrite,
    DayStartChangeRead,
    EntitlementRead,
    TargetsRead,
)
from app.schemas.profiles import ProfileRead
from app.services.account.profiles import find_profile
from app.services.account.setting_versions import claim_setting_changes, find_latest_setting_version
from app.services.account.targets import get_targets
from app.services.chat.ai_usage import read_ai_usage
from app.services.context import UserContext


async def read_account(context: UserContext) -> AccountRead:
    user = context.user
    profile = await find_profile(context)
    return AccountRead(
        id=user.id,
        revision=user.revision,
        settings_updated_at=find_latest_setting_version(user),
        email=user.email,
        display_name=user.display_name,
        coach_tone=user.coach_tone,
        created_at=user.created_at,
        locale=user.locale,
        region=user.region,
        units=user.units,
        timezone=user.timezone,
        first_weekday=user.effective_first_weekday,
        day_start_hour=user.day_start_hour,
        day_start_changes=[
            DayStartChangeRead.model_validate(item) for item in user.day_start_changes
        ],
        has_ai_consent=user.has_ai_consent,
        coach_notifications=user.coach_notifications,
        report_notifications=user.report_notifications,
        meal_tracking=user.meal_tracking,
        calorie_tracking=user.calorie_tracking,
        weight_tracking=user.weight_tracking,
        workout_tracking=user.workout_tracking,
        water_tracking=user.water_tracking,
        mood_tracking=user.mood_tracking,
        sleep_tracking=user.sleep_tracking,
        step_tracking=user.step_tracking,
        fasting_tracking=user.fasting_tracking,
        period_reminder=user.period_reminder,
        fertile_window_hidden=user.fertile_window_hidden,
        entitlement=read_entitlement(context),
        ai_usage=await read_ai_usage(context),
        targets=TargetsRead.model_validate(await get_targets(context, context.today)),
        profile=ProfileRead.model_validate(profile) if profile else None,
    )


def read_entitlement(context: UserContext) -> EntitlementRead:
    is_subscribed = context.tier != Tier.BASIC
    return EntitlementRead(
        tier=context.tier,
        trial_active=is_subscribed and context.user.trial_active,
        expires_at=context.user.tier_expires_at if is_subscribed else None,
        period_ends_at=context.user.tier_period_ends_at if is_subscribed else None,
        scheduled_tier=context.user.scheduled_tier if is_subscribed else None,
        features=sorted(TIER_DEFINITIONS[context.tier].features),
    )


async def update_account(context: UserContext, patch: AccountPatch) -> None:
    changes = await claim_setting_changes(context, patch.get_changes(), patch.updated_at)
    if "day_start_hour" in changes:
        # A change that was made offline also applies to the entries that are queued after it.
        since = min(patch.updated_at or context.now, context.now)
        _append_day_start_change(context.user, changes.pop("day_start_hour"), since)
    for name, value in changes.items():
        setattr(context.user, name, value)


def _append_day_start_change(user: User, hour: int, since: datetime) -> None:
    if hour != user.day_start_hour:
        history = [*user.day_start_history, {"since": since.isoformat(), "hour": hour}]
        user.day_start_history = history[-MAX_DAY_START_CHANGES:]


async def save_consent(context: UserContext, consent: ConsentWrite) -> None:
    if await claim_setting_changes(context, {"ai_consent": consent.granted}, consent.updated_at):
        # A grant that an older app queued must not replace the grant of a newer text.
        version = max(consent.version, context.user.ai_consent_version or 0)
        context.user.ai_consent_version = version if consent.granted else None
        context.user.ai_consent_changed_at = context.now
