from fastapi import APIRouter

from app.routers.dependencies import Context
from app.schemas.account import AccountRead
from app.schemas.profiles import ProfilePatch
from app.services import account, profiles

router = APIRouter(prefix="/profile", tags=["account"])


@router.patch("")
async def update_profile(context: Context, body: ProfilePatch) -> AccountRead:
    await profiles.update_profile(context, body)
    return await account.read_account(context)
