from app.domain.preferences import Locale
from app.schemas.base import Schema


class ActivityRead(Schema):
    id: str
    compendium_code: str
    met: float
    speed_kmh: float | None
    """The usual pace of an activity that is measured by distance."""
    seconds_per_rep: float | None
    """The usual pace of an activity that is measured in repetitions."""
    names: dict[Locale, str]
    aliases: list[str]
