from dataclasses import fields

from app.domain.account.calorie_target import BodyMeasurements, propose_calorie_target
from app.domain.account.targets import Targets
from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MIN_AGE_YEARS
from app.models.profiles import Profile
from app.schemas.profiles import CalorieProposalRead, ProfilePatch, ProfileWrite
from app.services.account.setting_versions import claim_setting_changes
from app.services.account.targets import update_targets
from app.services.context import UserContext
from app.services.entries.entries import find_latest_weight_kg
from app.services.habits.cycle import record_pause_change
from app.services.prebuilt_queries import execute_for_user, prebuild_user_query

TARGET_FIELD_NAMES = {field.name for field in fields(Targets)}

_PROFILE_QUERY = prebuild_user_query(Profile)


async def find_profile(context: UserContext) -> Profile | None:
    return (await execute_for_user(context, _PROFILE_QUERY)).scalar()


async def get_profile(context: UserContext) -> Profile:
    profile = await find_profile(context)
    if profile is None:
        raise AppError(ErrorCode.NOT_FOUND, "The account has no profile; PUT /profile creates it.")
    return profile


def require_adult(context: UserContext, birth_year: int) -> None:
    if context.today.year - birth_year < MIN_AGE_YEARS:
        message = f"birthYear must be at least {MIN_AGE_YEARS} years before the current year."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="birthYear")


def build_body_measurements(
    context: UserContext, profile: Profile | ProfileWrite, weight_kg: float | None
) -> BodyMeasurements | None:
    """Return None if an answer is missing. Without a goal weight, the goal is to maintain."""
    if weight_kg is None or profile.height_cm is None or profile.activity_level is None:
        return None
    return BodyMeasurements(
        sex=profile.sex,
        age_years=context.today.year - profile.birth_year,
        height_cm=profile.height_cm,
        weight_kg=weight_kg,
        goal_weight_kg=profile.goal_weight_kg or weight_kg,
        activity_level=profile.activity_level,
    )


async def load_body_measurements(context: UserContext) -> BodyMeasurements | None:
    """Return the stored profile's measurements with the latest logged weight."""
    profile = await get_profile(context)
    weight_kg = await find_latest_weight_kg(context) or profile.start_weight_kg
    return build_body_measurements(context, profile, weight_kg)


async def read_calorie_proposal(context: UserContext) -> CalorieProposalRead | None:
    return build_calorie_proposal(await load_body_measurements(context))


def build_calorie_proposal(body: BodyMeasurements | None) -> CalorieProposalRead | None:
    return CalorieProposalRead.model_validate(propose_calorie_target(body)) if body else None


async def update_profile(context: UserContext, patch: ProfilePatch) -> None:
    changes = await claim_setting_changes(context, patch.get_changes(), patch.updated_at)
    profile = await get_profile(context)
    if "birth_year" in changes:
        require_adult(context, patch.birth_year)
    target_changes = {name: changes.pop(name) for name in TARGET_FIELD_NAMES & changes.keys()}
    if changes.get("goal_weight_kg", profile.goal_weight_kg) != profile.goal_weight_kg:
        profile.goal_weight_set_at = patch.updated_at or context.now
    were_predictions_paused = profile.cycle_predictions_paused
    for name, value in changes.items():
        setattr(profile, name, value)
    if profile.cycle_predictions_paused != were_predictions_paused:
        await record_pause_change(context, is_paused=profile.cycle_predictions_paused)
    if target_changes:
        await update_targets(context, **target_changes)
