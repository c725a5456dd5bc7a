from app.schemas.base import Schema
from app.schemas.saved_foods import FoodLabelRead


class ProductRead(Schema):
    barcode: str
    """Normalised to 13 digits, or 14 for a case code."""
    name: str
    brand: str | None
    label: FoodLabelRead
