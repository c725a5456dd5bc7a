from uuid import UUID

from fastapi import UploadFile

from app.domain.foods.labels import LabelBasis
from app.schemas.account import AiUsageRead
from app.schemas.base import Schema


class LabelReadingForm(Schema):
    client_id: UUID
    """A repeated id returns the first result and is not counted again."""
    photo: UploadFile


class LabelValues(Schema):
    """Null means that the photo does not show the value. The user checks the rest in a form."""

    basis: LabelBasis
    serving_grams: float | None
    serving_name: str | None
    kcal: float
    protein_g: float | None
    carbs_g: float | None
    fat_g: float | None
    sugar_g: float | None
    fiber_g: float | None
    sodium_mg: float | None


class LabelReadingRead(Schema):
    name: str | None
    brand: str | None
    label: LabelValues


class LabelReadingResult(Schema):
    reading: LabelReadingRead
    ai_usage: AiUsageRead
