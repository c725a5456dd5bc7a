from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.routers.dependencies import AppRuntime
from app.schemas.base import Schema

router = APIRouter(prefix="/health", tags=["operations"])


class HealthStatus(Schema):
    status: Literal["ok"] = "ok"


@router.get("/live")
async def check_liveness() -> HealthStatus:
    return HealthStatus()


@router.get("/ready")
async def check_readiness(runtime: AppRuntime) -> HealthStatus:
    async with runtime.session_factory() as session:
        await session.execute(select(1))
    return HealthStatus()
