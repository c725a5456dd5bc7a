from typing import Annotated

from fastapi import APIRouter, Header

from app.domain.billing.subscriptions import Store
from app.routers.dependencies import AppRuntime, Claims
from app.schemas.account import AccountRead
from app.schemas.billing import AppStoreNotification, PlayStoreNotification, PurchaseWrite, TierRead
from app.services.billing import entitlements, subscriptions

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/tiers")
async def list_tiers() -> list[TierRead]:
    """Every tier, from the lowest to the highest."""
    return entitlements.list_tiers()


@router.post("/purchases")
async def deliver_purchase(runtime: AppRuntime, claims: Claims, body: PurchaseWrite) -> AccountRead:
    return await subscriptions.deliver_purchase(runtime, claims.user_id, body)


@router.post("/notifications/app-store", status_code=204)
async def receive_app_store_notification(runtime: AppRuntime, body: AppStoreNotification) -> None:
    await subscriptions.apply_notification(runtime, Store.APP_STORE, body.signed_payload)


@router.post("/notifications/play-store", status_code=204)
async def receive_play_store_notification(
    runtime: AppRuntime, body: PlayStoreNotification, authorization: Annotated[str, Header()] = ""
) -> None:
    token = authorization.removeprefix("Bearer ")
    await subscriptions.apply_notification(runtime, Store.PLAY_STORE, body.message.data, token)
