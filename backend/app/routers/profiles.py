from fastapi import APIRouter

from app.routers.dependencies import Context, ReadOnlyContext
from app.schemas.account import AccountRead
from app.schemas.profiles import (
    CalorieProposalRead,
    ProfilePatch,
    ProfilePreview,
    ProfileWrite,
    TargetOfferRead,
)
from app.services.account import account, onboarding, profiles, target_offers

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


@router.get("/target-offer")
async def read_target_offer(context: ReadOnlyContext) -> TargetOfferRead | None:
    """Pro Max only. Answer with `targetOfferAnsweredOn`, and `calorieTarget` to accept."""
    return await target_offers.read_target_offer(context)


@router.patch("")
async def update_profile(context: Context, body: ProfilePatch) -> AccountRead:
    await profiles.update_profile(context, body)
    return await account.read_account(context)
