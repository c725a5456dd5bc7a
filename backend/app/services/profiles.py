from dataclasses import fields, replace

from app.domain.errors import AppError, ErrorCode
from app.domain.targets import Targets
from app.models.profiles import Profile
from app.schemas.profiles import ProfilePatch
from app.services.context import UserContext
from app.services.records import advance_revision
from app.services.targets import get_targets, save_targets

TARGET_FIELD_NAMES = {field.name for field in fields(Targets)}


async def find_profile(context: UserContext) -> Profile | None:
    return await context.session.get(Profile, context.user.id)


async def update_profile(context: UserContext, patch: ProfilePatch) -> None:
    await advance_revision(context)
    profile = await find_profile(context)
    if profile is None:
        raise AppError(ErrorCode.NOT_FOUND, "The account has no profile; PUT /profile creates it.")
    changes = patch.get_changes()
    target_changes = {name: changes.pop(name) for name in TARGET_FIELD_NAMES & changes.keys()}
    for name, value in changes.items():
        setattr(profile, name, value)
    if target_changes:
        current_targets = await get_targets(context, context.today)
        await save_targets(context, replace(current_targets, **target_changes))
