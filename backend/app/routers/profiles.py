from fastapi import APIRouter

from app.routers.dependencies import Context, ReadOnlyContext
from app.schemas.account import AccountRead
from app.schemas.profiles import CalorieProposalRead, ProfilePatch, ProfilePreview, ProfileWrite
from app.services.account import account, onboarding, profiles

router = APIRouter(prefix="/profile", tags=["account"])


@router.put("")
async def save_profile(context: Context, body: ProfileWrite) -> AccountRead:
    await onboarding.save_profile(context, body)
    return await account.read_account(context)


@router.post("/preview")
async def preview_profile(context: Context, body: ProfileWrite) -> ProfilePreview:
    return await onboarding.preview_profile(context, body)


@router.get("/calorie-target")
async def read_calorie_proposal(context: ReadOnlyContext) -> CalorieProposalRead | None:
    return await profiles.read_calorie_proposal(context)


@router.patch("")
async def update_profile(context: Context, body: ProfilePatch) -> AccountRead:
    await profiles.update_profile(context, body)
    return await account.read_account(context)
