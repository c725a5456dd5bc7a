"""SQL conditions on `User` that select who gets a job. The job repeats the checks in detail."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Select, or_, select, true

from app.domain.billing.tiers import TIER_DEFINITIONS, Feature
from app.domain.coach.coach_schedule import JobKind
from app.domain.coach.occasions import (
    HALFWAY_GOAL_DAY,
    INACTIVITY_DAYS,
    MEMORY_FOLLOW_UP_DAYS,
    RECAP_GOAL_DAYS,
    SHORT_SLEEP_MINUTES,
)
from app.domain.goals.goals import GOAL_DAY_COUNT, GoalState
from app.domain.preferences import AI_CONSENT_VERSION
from app.domain.stats.periods import ONE_DAY
from app.models.fasts import FastSession
from app.models.goals import Goal
from app.models.health_days import HealthDaily
from app.models.memories import Memory
from app.models.promises import DailyPromise
from app.models.synced import SyncedRecord
from app.models.users import User
from app.services.stats.day_totals import build_counted_filter
from app.services.stats.logged_days import build_fast_overlap_filter, select_logged_record_dates

Condition = ColumnElement[bool]


def build_due_filter(kind: JobKind, day: date, now: datetime) -> Condition:
    is_coached = _build_access_filter(Feature.COACHING, now)
    match kind:
        case JobKind.REPORT:
            return _build_access_filter(Feature.REPORTS, now) & _build_logged_filter(day, day)
        case JobKind.MORNING_MESSAGE:
            return _build_goal_day_filter(day, [HALFWAY_GOAL_DAY]) | (
                is_coached & _build_morning_filter(day, now)
            )
        case JobKind.EVENING_MESSAGE:
            return _build_goal_day_filter(day, RECAP_GOAL_DAYS) | (
                is_coached & _build_evening_filter(day)
            )
        case JobKind.GOAL_RESULTS:
            has_ended = Goal.start_date <= day - timedelta(GOAL_DAY_COUNT)
            return _build_record_filter(Goal, Goal.is_provisional & has_ended)


def _build_access_filter(feature: Feature, now: datetime) -> Condition:
    tiers = [
        tier for tier, definition in TIER_DEFINITIONS.items() if feature in definition.features
    ]
    is_current = User.tier_expires_at.is_(None) | (User.tier_expires_at > now)
    return User.tier.in_(tiers) & is_current & (User.ai_consent_version == AI_CONSENT_VERSION)


def _build_goal_day_filter(day: date, goal_days: Iterable[int]) -> Condition:
    start_dates = [day - timedelta(goal_day - 1) for goal_day in goal_days]
    return _build_open_goal_filter(Goal.start_date.in_(start_dates))


def _build_morning_filter(day: date, now: datetime) -> Condition:
    is_short_sleep = (HealthDaily.date == day) & (HealthDaily.sleep_min < SHORT_SLEEP_MINUTES)
    is_recent_memory = Memory.created_at > now - timedelta(MEMORY_FOLLOW_UP_DAYS + 1)
    return or_(
        _build_logged_filter(day - timedelta(INACTIVITY_DAYS), day - ONE_DAY),
        _build_record_filter(HealthDaily, is_short_sleep),
        _build_record_filter(Memory, is_recent_memory),
        _build_record_filter(DailyPromise, DailyPromise.active.is_(True)),
    )


def _build_evening_filter(day: date) -> Condition:
    return or_(
        _build_logged_filter(day - ONE_DAY, day),
        _build_open_goal_filter(Goal.start_date > day - timedelta(GOAL_DAY_COUNT)),
        _build_record_filter(DailyPromise, DailyPromise.active.is_(True)),
    )


def _build_open_goal_filter(condition: Condition) -> Condition:
    return _build_record_filter(Goal, (Goal.state == GoalState.ACTIVE) & condition)


def _build_logged_filter(start_date: date, end_date: date) -> Condition:
    record_queries = select_logged_record_dates(User.id, start_date, end_date)
    return or_(
        *map(_build_exists_filter, record_queries),
        _build_record_filter(FastSession, build_fast_overlap_filter(start_date, end_date)),
    )


def _build_record_filter(model: type[SyncedRecord], condition: Condition) -> Condition:
    query = select(true()).where(build_counted_filter(model, User.id), condition)
    return _build_exists_filter(query)


def _build_exists_filter(query: Select[Any]) -> Condition:
    # A scalar subquery stays an index lookup; EXISTS may be planned as a scan of all history.
    return query.limit(1).correlate(User).scalar_subquery().is_not(None)
