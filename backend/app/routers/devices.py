from fastapi import APIRouter

from app.routers.dependencies import Context, TokenClaims
from app.schemas.devices import DeviceWrite
from app.services.account import devices

router = APIRouter(prefix="/devices", tags=["devices"])


@router.put("", status_code=204)
async def register_device(context: Context, claims: TokenClaims, body: DeviceWrite) -> None:
    await devices.register_device(context, claims.session_id, body)
