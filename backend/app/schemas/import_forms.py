from uuid import UUID

from fastapi import UploadFile

from app.domain.imports.options import DateOrder, ImportDistanceUnit, ImportWeightUnit
from app.schemas.base import Schema, Timezone


class ImportForm(Schema):
    file: UploadFile
    timezone: Timezone
    """The zone of the file's local times."""
    weight_unit: ImportWeightUnit | None = None
    """Answers `import_weight_unit_required`."""
    distance_unit: ImportDistanceUnit | None = None
    """Answers `import_distance_unit_required`."""
    date_order: DateOrder | None = None
    """Answers `import_date_order_required`."""


class ImportPhotoForm(Schema):
    id: UUID
    """The `photoId` of a stored message or meal."""
    photo: UploadFile
