"""The single definition of what each subscription tier includes."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto

HISTORY_WINDOW_DAYS = 30


class Tier(StrEnum):
    BASIC = auto()
    PRO = auto()
    PROMAX = auto()


class Feature(StrEnum):
    COACHING = auto()
    FASTING = auto()
    FULL_HISTORY = auto()
    MISSION_ALARMS = auto()
    RECOMMENDATIONS = auto()
    REPORTS = auto()


@dataclass(frozen=True)
class TierDefinition:
    daily_ai_limit: int
    features: frozenset[Feature]


TIER_DEFINITIONS = {
    Tier.BASIC: TierDefinition(daily_ai_limit=15, features=frozenset()),
    Tier.PRO: TierDefinition(daily_ai_limit=60, features=frozenset()),
    Tier.PROMAX: TierDefinition(daily_ai_limit=200, features=frozenset(Feature)),
}


def get_history_window_start(today: date) -> date:
    """Return the first date that a tier without `FULL_HISTORY` can see."""
    return today - timedelta(days=HISTORY_WINDOW_DAYS - 1)
