from pydantic import Field

from app.domain import limits
from app.schemas.base import LocalDate, RecordRead, RecordWrite, Schema


class MeasurementFields(Schema):
    date: LocalDate
    waist_cm: float | None = None
    hips_cm: float | None = None
    body_fat_percent: float | None = None


class MeasurementWrite(RecordWrite, MeasurementFields):
    waist_cm: float | None = Field(default=None, ge=limits.MIN_GIRTH_CM, le=limits.MAX_GIRTH_CM)
    hips_cm: float | None = Field(default=None, ge=limits.MIN_GIRTH_CM, le=limits.MAX_GIRTH_CM)
    body_fat_percent: float | None = Field(
        default=None, ge=limits.MIN_BODY_FAT_PERCENT, le=limits.MAX_BODY_FAT_PERCENT
    )


class MeasurementRead(RecordRead, MeasurementFields):
    pass
