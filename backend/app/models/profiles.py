from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.domain.habits.fasting import FastPlan
from app.domain.preferences import ActivityLevel, BodyType, Sex
from app.models.synced import UserOwnedRow


class Profile(UserOwnedRow):
    __tablename__ = "profiles"

    sex: Mapped[Sex]
    birth_year: Mapped[int]
    height_cm: Mapped[float | None]
    """Null if onboarding skipped it, as are the weights, the body type and the activity level."""
    start_weight_kg: Mapped[float | None]
    goal_weight_kg: Mapped[float | None]
    goal_weight_set_at: Mapped[datetime | None]
    """Progress starts from the weight at this time, or from `start_weight_kg` if it is null."""
    body_type: Mapped[BodyType | None]
    activity_level: Mapped[ActivityLevel | None]
    preferences: Mapped[list[str]]
    cycle_tracking: Mapped[bool] = mapped_column(default=False)
    cycle_hidden: Mapped[bool] = mapped_column(default=False, server_default="false")
    """While this and `cycle_tracking` are false, the app offers the cycle's form."""
    cycle_predictions_paused: Mapped[bool] = mapped_column(default=False)
    fasting_plan: Mapped[FastPlan] = mapped_column(default=FastPlan.HOURS_16)
    fasting_start_time: Mapped[str | None]
    fasting_note_accepted: Mapped[bool] = mapped_column(default=False)
    target_offer_answered_on: Mapped[date | None]
