from typing import Annotated

from fastapi import APIRouter, Form

from app.routers.dependencies import AppRuntime, Claims, ReadOnlyContext
from app.schemas.label_readings import LabelReadingForm, LabelReadingResult
from app.schemas.products import ProductRead
from app.services.products import label_readings, products

router = APIRouter(tags=["foods"])


@router.get("/products/{barcode}")
async def get_product(context: ReadOnlyContext, barcode: str) -> ProductRead:
    """`barcode` is a UPC-A, UPC-E or EAN. An unknown one is a 404, and an invalid one a 422."""
    return await products.get_product(context.session, barcode)


@router.post("/label-readings")
async def read_label(
    runtime: AppRuntime,
    claims: Claims,
    body: Annotated[LabelReadingForm, Form(media_type="multipart/form-data")],
) -> LabelReadingResult:
    """Read a nutrition label from a photo, for one AI use. A failure is not counted."""
    return await label_readings.read_label(runtime, claims.user_id, body.client_id, body.photo.file)
