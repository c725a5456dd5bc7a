"""Formats numbers as the app's `Intl.NumberFormat` does."""

from decimal import Decimal

import babel
from babel.numbers import format_decimal

LOCALES_WITHOUT_FOUR_DIGIT_GROUPING = {"es", "es_EA", "es_ES", "es_GQ", "es_IC", "es_PH"}
"""Those whose CLDR `minimumGroupingDigits` is 2. Babel ignores that value."""
MIN_FIVE_DIGIT_NUMBER = 10_000


def format_number(number: float | Decimal, locale: babel.Locale | str) -> str:
    is_grouped = (
        str(locale) not in LOCALES_WITHOUT_FOUR_DIGIT_GROUPING
        or abs(float(number)) >= MIN_FIVE_DIGIT_NUMBER
    )
    return format_decimal(number, locale=locale, group_separator=is_grouped)
