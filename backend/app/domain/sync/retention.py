"""How many records a snapshot contains, and a device retains in its local copy."""

from datetime import date, timedelta

from app.domain.billing.tiers import HISTORY_WINDOW_DAYS

RETAINED_DAY_COUNT = HISTORY_WINDOW_DAYS
"""A snapshot is the same on every tier, so it cannot exceed the history window."""
RETAINED_CYCLE_DAY_COUNT = 200
RETAINED_GOAL_CHECK_IN_COUNT = 150
"""Covers the retained days, and an open set of any age."""
RETAINED_GOAL_COUNT = 60
RETAINED_MESSAGE_COUNT = 50
RETAINED_REPORT_COUNT = 30
RESTORE_DAY_COUNT = 30
RESTORE_PERIOD = timedelta(days=RESTORE_DAY_COUNT)
"""How long the server keeps the content of a deleted or overwritten record."""


def get_retention_start(today: date) -> date:
    """Return the first date for which a snapshot contains every entry."""
    return today - timedelta(days=RETAINED_DAY_COUNT - 1)
