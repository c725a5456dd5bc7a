"""Calendar conventions by region, from the CLDR."""

from functools import cache

from babel import Locale, UnknownLocaleError

ISO_MONDAY = 1


@cache
def get_first_weekday(region: str | None) -> int:
    """Return the ISO weekday on which a week starts in `region`."""
    if region is None:
        return ISO_MONDAY
    try:
        return Locale.parse(f"und_{region}").first_week_day + ISO_MONDAY
    except UnknownLocaleError:
        return ISO_MONDAY
