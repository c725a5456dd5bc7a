from fastapi import APIRouter

from app.routers.dependencies import Context, ReadOnlyContext
from app.schemas.account import AccountPatch, AccountRead, ConsentWrite
from app.services.account import account

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(context: ReadOnlyContext) -> AccountRead:
    return await account.read_account(context)


@router.patch("")
async def update_account(context: Context, body: AccountPatch) -> AccountRead:
    await account.update_account(context, body)
    return await account.read_account(context)


@router.put("/consent")
async def save_consent(context: Context, body: ConsentWrite) -> AccountRead:
    await account.save_consent(context, body)
    return await account.read_account(context)
