"""Dates, instants and seeded random values that all demo modules share."""

from dataclasses import replace
from datetime import date, time, timedelta
from random import Random
from typing import Any

from app.domain.local_time import resolve_wall_time
from app.domain.sync.records import compute_next_version
from app.services.context import UserContext

HISTORY_DAYS = 105
UNLOGGED_DAY_OFFSETS = {13, 26, 27, 48, 71, 72, 73}


def list_past_dates(context: UserContext) -> list[date]:
    """Return the dates of the history up to yesterday, oldest first."""
    return [context.today - timedelta(days=offset) for offset in range(HISTORY_DAYS, 0, -1)]


def is_logged_date(context: UserContext, day: date) -> bool:
    return (context.today - day).days not in UNLOGGED_DAY_OFFSETS


def create_random(topic: str, day: date) -> Random:
    """Return a generator that yields the same values for `topic` and `day` on every run."""
    return Random(f"{topic}:{day}")


def backdate_context(context: UserContext, day: date, wall_time: time) -> UserContext:
    """Return `context` as of `wall_time` on `day`, or as of now if that is in the future."""
    instant = resolve_wall_time(day, wall_time, context.user.timezone)
    return replace(context, now=min(instant, context.now))


def build_write_fields(context: UserContext) -> dict[str, Any]:
    return {"updated_at": compute_next_version(context.now), "timezone": context.user.timezone}
