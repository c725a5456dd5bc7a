import pytest

from app.locales.numbers import format_number


@pytest.mark.parametrize(
    ("number", "locale", "expected"),
    [
        (1695, "es", "1695"),
        (1695.5, "es_ES", "1695,5"),
        (10_000, "es", "10.000"),
        (1695, "es_MX", "1,695"),
        (1695, "en", "1,695"),
    ],
)
def test_grouping_starts_at_the_locales_minimum(number, locale, expected):
    assert format_number(number, locale) == expected
