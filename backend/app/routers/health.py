from typing import Literal

from fastapi import APIRouter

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
    await runtime.readiness_probe.check_database()
    return HealthStatus()
