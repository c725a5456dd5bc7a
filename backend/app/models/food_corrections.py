from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.synced import UserOwnedRow


class FoodCorrection(UserOwnedRow):
    """References the latest meal in which the user gave their own values for a food name.

    The values stay in the meal, so deleting or reverting the meal removes the correction.
    """

    __tablename__ = "food_corrections"

    name_key: Mapped[str] = mapped_column(primary_key=True)
    meal_id: Mapped[UUID]
    corrected_at: Mapped[datetime]
