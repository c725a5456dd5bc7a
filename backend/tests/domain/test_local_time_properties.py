from datetime import UTC, date, datetime, time, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from app.domain.chat.stated_days import resolve_stated_day
from app.domain.chat.stated_times import resolve_past_time
from app.domain.local_time import get_local_date, get_local_datetime, resolve_wall_time
from app.schemas.base import TIMEZONE_NAMES

DST_TRANSITIONS = [
    ("America/New_York", date(2027, 3, 14)),
    ("America/New_York", date(2027, 11, 7)),
    ("Europe/Madrid", date(2027, 3, 28)),
    ("America/Santiago", date(2027, 9, 5)),  # Skips midnight.
    ("America/Havana", date(2027, 11, 7)),  # Repeats midnight.
    ("America/Nuuk", date(2027, 3, 27)),  # Skips the last hour of the day.
    ("Australia/Lord_Howe", date(2027, 10, 3)),  # Shifts by 30 minutes.
]

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=1000)
zoned_dates = st.sampled_from(DST_TRANSITIONS) | st.tuples(
    st.sampled_from(sorted(TIMEZONE_NAMES)), st.dates(date(2024, 1, 1), date(2035, 12, 31))
)
wall_times = st.builds(time, st.integers(0, 23), st.sampled_from([0, 30, 59]))


@seeded
@given(zoned_dates, wall_times)
def test_wall_time_resolves_to_an_instant_on_its_date(zoned_date, wall_time):
    timezone, day = zoned_date

    assert get_local_date(resolve_wall_time(day, wall_time, timezone), timezone) == day


@seeded
@given(zoned_dates)
def test_date_changes_exactly_at_local_midnight(zoned_date):
    timezone, day = zoned_date

    last_second = resolve_wall_time(day, time.min, timezone) - timedelta(seconds=1)

    assert get_local_date(last_second, timezone) == day - timedelta(days=1)


@seeded
@given(zoned_dates, wall_times, st.integers(0, 3))
def test_days_ago_counts_calendar_days(zoned_date, utc_time, days_ago):
    timezone, day = zoned_date
    written_at = datetime.combine(day + timedelta(days=1), utc_time, UTC)
    written_local = get_local_datetime(written_at, timezone)

    stated_day = resolve_stated_day(days_ago, written_local.date())
    instant = resolve_past_time(written_local, timezone, stated_day, None, default=written_local)

    elapsed = get_local_date(written_at, timezone) - get_local_date(instant, timezone)
    assert elapsed.days == days_ago
