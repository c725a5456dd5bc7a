from datetime import date

from app.domain.coach.badges import BadgeMetric, BadgeRule, select_counted_dates

STREAK_RULE = BadgeRule(BadgeMetric.CONSECUTIVE_LOGGED_DAYS, target=3)


def build_dates(*days):
    return [date(2027, 1, day) for day in days]


def test_count_ends_at_the_date_that_reaches_the_target():
    rule = BadgeRule(BadgeMetric.LOGGED_DAYS, target=2)

    assert select_counted_dates(rule, build_dates(1, 5, 9)) == build_dates(1, 5)


def test_broken_streak_keeps_its_longest_length():
    assert select_counted_dates(STREAK_RULE, build_dates(1, 2, 4)) == build_dates(1, 2)


def test_first_streak_that_reaches_the_target_earns_the_badge():
    dates = build_dates(1, 3, 4, 5, 6, 8, 9, 10, 11, 12)

    assert select_counted_dates(STREAK_RULE, dates) == build_dates(3, 4, 5)
