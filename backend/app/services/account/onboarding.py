"""Turns the onboarding answers into a profile, a calorie target, a weight and a greeting."""

from uuid import uuid4

from app.domain.account.tracking import TRACKING_BY_PRESET, Tracking, TrackingPreset
from app.domain.chat.messages import MessageRole
from app.domain.preferences import Preference
from app.domain.sync.records import compute_next_version
from app.locales.greeting import build_greeting
from app.models.profiles import Profile
from app.schemas.account import AccountPatch
from app.schemas.entries import WeightWrite
from app.schemas.messages import MessageContent
from app.schemas.profiles import ProfilePreview, ProfileWrite
from app.services.account.account import update_account
from app.services.account.profiles import (
    build_body_measurements,
    build_calorie_proposal,
    find_profile,
    require_adult,
)
from app.services.account.targets import update_targets
from app.services.chat.messages import save_message
from app.services.context import UserContext, lock_user
from app.services.entries.entries import save_weight
from app.services.goals.goal_proposals import propose_goals


async def preview_profile(context: UserContext, write: ProfileWrite) -> ProfilePreview:
    """Return the target and goals that `write` leads to, without storing anything."""
    require_adult(context, write.birth_year)
    body = build_body_measurements(context, write, write.weight_kg)
    return ProfilePreview(
        calories=build_calorie_proposal(body),
        goals=await propose_goals(context, write, body, TRACKING_BY_PRESET[write.tracking_preset]),
    )


async def save_profile(context: UserContext, write: ProfileWrite) -> None:
    """Create the profile or replace its answers. A repeat adds no second weight or greeting."""
    require_adult(context, write.birth_year)
    await lock_user(context.session, context.user.id)
    body = build_body_measurements(context, write, write.weight_kg)
    proposal = build_calorie_proposal(body)
    calorie_target = proposal.calorie_target if proposal else None
    if calorie_target:
        await update_targets(context, calorie_target=calorie_target)

    stored = await find_profile(context)
    if stored is None:
        await _save_tracking(context, TRACKING_BY_PRESET[write.tracking_preset])
        await _save_greeting(context, write, calorie_target)
    if write.weight_kg and (stored is None or stored.start_weight_kg != write.weight_kg):
        await _save_start_weight(context, write.weight_kg)
    tracks_cycle = Preference.TRACK_CYCLE in write.preferences
    await context.session.merge(
        Profile(
            user_id=context.user.id,
            start_weight_kg=write.weight_kg,
            goal_weight_set_at=context.now,
            cycle_tracking=tracks_cycle,
            cycle_hidden=not tracks_cycle and write.tracking_preset != TrackingPreset.EVERYTHING,
            **write.model_dump(exclude={"weight_kg", "tracking_preset"}),
        )
    )
    await context.session.flush()


async def _save_tracking(context: UserContext, tracking: Tracking) -> None:
    if tracking == context.user.tracking:
        return
    patch = AccountPatch(
        meal_tracking=tracking.meals,
        calorie_tracking=tracking.calories,
        weight_tracking=tracking.weight,
        workout_tracking=tracking.workouts,
        water_tracking=tracking.water,
        mood_tracking=tracking.mood,
        sleep_tracking=tracking.sleep,
        step_tracking=tracking.steps,
        fasting_tracking=tracking.fasting,
    )
    await update_account(context, patch)


async def _save_start_weight(context: UserContext, weight_kg: float) -> None:
    weight = WeightWrite(
        kg=weight_kg,
        at=context.now,
        timezone=context.user.timezone,
        updated_at=compute_next_version(context.now),
    )
    await save_weight(context, uuid4(), weight)


async def _save_greeting(
    context: UserContext, write: ProfileWrite, calorie_target: int | None
) -> None:
    """The greeting has the user's id as its message id, by which the app recognises it."""
    text = build_greeting(
        context.user.locale, write.preferences, context.user.tracking, calorie_target
    )
    greeting = MessageContent(role=MessageRole.ASSISTANT, text=text, created_at=context.now)
    await save_message(context, context.user.id, greeting)
