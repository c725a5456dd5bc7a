from fastapi import APIRouter

from app.routers.dependencies import Context
from app.schemas.health_samples import HealthSampleBatch
from app.services.health_samples import reconciliation

router = APIRouter(tags=["health samples"])


@router.post("/health-samples", status_code=204)
async def import_health_samples(context: Context, body: HealthSampleBatch) -> None:
    """The resulting entries arrive through `GET /sync`. A repeated batch changes nothing."""
    await reconciliation.import_samples(context, body)
