from pydantic import Field

from app.domain.coach.badges import BadgeName
from app.schemas.base import LocalDate, Schema


class BadgeRead(Schema):
    name: BadgeName
    progress: int
    """At most `target`. For a streak, the longest one so far."""
    target: int
    earned_on: LocalDate | None
    """The date of the record that completed it."""
    is_claimed: bool
    """Whether a device has celebrated it."""


class BadgeClaimWrite(Schema):
    names: list[BadgeName] = Field(max_length=len(BadgeName))


class BadgeClaimRead(Schema):
    claimed_names: list[BadgeName]
    """The requested badges that are earned and that no earlier request has claimed."""
