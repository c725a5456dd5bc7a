from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.domain.coach.badges import BadgeName
from app.models.synced import UserOwnedRow


class ClaimedBadge(UserOwnedRow):
    """A badge that a device has celebrated. It stays earned if its records are deleted."""

    __tablename__ = "claimed_badges"

    name: Mapped[BadgeName] = mapped_column(primary_key=True)
    earned_on: Mapped[date]
    created_at: Mapped[datetime]
