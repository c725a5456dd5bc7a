from datetime import date

import pytest

from app.domain.errors import AppError
from app.domain.queries.ranges import parse_range

WEDNESDAY = date(2027, 1, 13)
ISO_SUNDAY = 7


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("yesterday", "2027-01-12 2027-01-12"),
        ("last wednesday", "2027-01-06 2027-01-06"),
        ("this_week", "2027-01-10 2027-01-16"),
        ("Last Week", "2027-01-03 2027-01-09"),
        ("last_month", "2026-12-01 2026-12-31"),
        ("last_year", "2026-01-01 2026-12-31"),
        ("last_7_days", "2027-01-07 2027-01-13"),
        ("last_2_weeks", "2026-12-31 2027-01-13"),
        ("2024-02", "2024-02-01 2024-02-29"),
        ("march", "2026-03-01 2026-03-31"),
        ("2026-12-24..today", "2026-12-24 2027-01-13"),
        ("2027-01-05 .. 2027-01-02", "2027-01-02 2027-01-05"),
        ("0001..9999", "2000-01-01 2027-12-31"),
    ],
)
def test_range_is_resolved(text, expected):
    start, end = parse_range(text, WEDNESDAY, ISO_SUNDAY)

    assert f"{start} {end}" == expected


@pytest.mark.parametrize("text", ["", "soon", "2027-13", "1999", "tomorrow", "last_9999_years"])
def test_unknown_or_future_range_is_rejected(text):
    with pytest.raises(AppError):
        parse_range(text, WEDNESDAY, ISO_SUNDAY)
