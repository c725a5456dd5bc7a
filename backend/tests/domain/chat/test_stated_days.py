from datetime import date

import pytest

from app.domain.chat.stated_days import resolve_stated_day
from app.domain.errors import AppError

SUNDAY = date(2027, 1, 10)


@pytest.mark.parametrize(
    ("day", "expected_day_of_month"),
    [
        (2, 8),
        ("２", 8),
        ("Yesterday", 9),
        ("monday", 4),
        ("sunday", 10),
        ("last sunday", 3),
        ("next sunday", 17),
        ("2027-01-02", 2),
    ],
)
def test_day_is_resolved_from_today(day, expected_day_of_month):
    assert resolve_stated_day(day, SUNDAY) == date(2027, 1, expected_day_of_month)


@pytest.mark.parametrize("day", ["", "someday", "2027-02-30", "0001-01-01", 10**30])
def test_unusable_day_is_rejected(day):
    with pytest.raises(AppError):
        resolve_stated_day(day, SUNDAY)
