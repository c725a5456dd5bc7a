"""Words a query's values and dates in the user's language and units."""

from datetime import date, datetime, timedelta
from decimal import Decimal

import babel
from babel import dates as babel_dates
from babel.localedata import exists

from app.domain.preferences import Units
from app.domain.queries.queries import Measure
from app.domain.queries.ranges import get_month_range, get_year_range
from app.domain.stats.periods import ONE_DAY, DateRange
from app.domain.units import CM_PER_INCH, KG_PER_POUND, KM_PER_MILE, round_half_up
from app.locales.numbers import format_number
from app.locales.queries import PHRASES, UNIT_NAMES
from app.models.users import User
from app.schemas.queries import FigurePart

MINUTES_PER_HOUR = 60
MAX_AGE_WITHOUT_YEAR = timedelta(days=300)
DISPLAY_UNITS = {
    (Measure.WEIGHT, Units.METRIC): ("kg", 1),
    (Measure.WEIGHT, Units.IMPERIAL): ("lb", KG_PER_POUND),
    (Measure.LOAD, Units.METRIC): ("kg", 1),
    (Measure.LOAD, Units.IMPERIAL): ("lb", KG_PER_POUND),
    (Measure.LENGTH, Units.METRIC): ("cm", 1),
    (Measure.LENGTH, Units.IMPERIAL): ("in", CM_PER_INCH),
    (Measure.DISTANCE, Units.METRIC): ("km", 1),
    (Measure.DISTANCE, Units.IMPERIAL): ("mi", KM_PER_MILE),
}
"""A unit's name and its size in metric units. Any other measure is its own unit."""
FRACTIONAL_MEASURES = {
    Measure.LENGTH,
    Measure.PERCENT,
    Measure.WEIGHT,
    Measure.DISTANCE,
    Measure.GLASSES,
    Measure.MEALS,
}


class QueryFormatter:
    def __init__(self, user: User, today: date) -> None:
        self.language = user.locale
        self._units = user.units
        self._today = today
        regional_name = f"{user.locale}_{user.region}"
        self._locale = babel.Locale.parse(regional_name if exists(regional_name) else user.locale)

    def format_phrase(self, key: str, **values: str | int) -> str:
        return PHRASES[key][self.language].format(**values)

    def format_number(self, value: float, measure: Measure) -> str:
        """Return `value` without its unit. A duration is H:MM."""
        if measure == Measure.DURATION:
            hours, minutes = divmod(round_half_up(value), MINUTES_PER_HOUR)
            return f"{hours}:{minutes:02}"
        return self._build_part(value, measure).value

    def build_figure(self, value: float, measure: Measure) -> list[FigurePart]:
        if measure != Measure.DURATION:
            return [self._build_part(value, measure)]
        hours, minutes = divmod(round_half_up(value), MINUTES_PER_HOUR)
        parts = [self._attach_unit(Decimal(hours), "hours")] if hours else []
        if minutes or not hours:
            parts.append(self._attach_unit(Decimal(minutes), "minutes"))
        return parts

    def build_change_figure(self, change: float, measure: Measure) -> list[FigurePart]:
        """The figure has a sign, unless it rounds to 0."""
        part = self._build_part(abs(change), measure)
        if part.value != self.format_number(0, measure):
            part.value = ("+" if change > 0 else "−") + part.value
        return [part]

    def format_quantity(self, value: float, measure: Measure) -> str:
        return " ".join(
            self.format_phrase("quantity", value=part.value, unit=part.unit or "")
            for part in self.build_figure(value, measure)
        )

    def format_skeleton(self, day: date, skeleton: str) -> str:
        """`skeleton` lists CLDR date fields, such as `MMMd`."""
        return babel_dates.format_skeleton(skeleton, day, locale=self._locale)

    def format_date(self, day: date) -> str:
        is_near = abs(day - self._today) < MAX_AGE_WITHOUT_YEAR
        return self.format_skeleton(day, "MMMd" if is_near else "yMMMd")

    def format_relative_date(self, day: date) -> str:
        key = {self._today: "today", self._today - ONE_DAY: "yesterday"}.get(day)
        return self.format_phrase(key) if key else self.format_date(day)

    def format_time(self, local_time: datetime) -> str:
        return babel_dates.format_time(local_time.time(), "short", locale=self._locale)

    def format_range(self, dates: DateRange) -> str:
        if dates.start == dates.end:
            return self.format_date(dates.start)
        if dates == get_year_range(dates.start.year):
            return self.format_skeleton(dates.start, "y")
        is_near = self._today - dates.start < MAX_AGE_WITHOUT_YEAR
        if dates == get_month_range(dates.start):
            month = babel_dates.get_month_names("wide", "stand-alone", self._locale)
            return (
                month[dates.start.month] if is_near else self.format_skeleton(dates.start, "yMMMM")
            )
        skeleton = "MMMd" if is_near else "yMMMd"
        return babel_dates.format_interval(dates.start, dates.end, skeleton, locale=self._locale)

    def _build_part(self, value: float, measure: Measure) -> FigurePart:
        unit_name, unit_size = DISPLAY_UNITS.get((measure, self._units), (measure, 1))
        scale = 10 if measure in FRACTIONAL_MEASURES else 1
        if measure == Measure.LOAD:
            scale = 100
        rounded = Decimal(round_half_up(value / unit_size * scale)) / scale
        return self._attach_unit(rounded, unit_name)

    def _attach_unit(self, number: Decimal, unit_name: str) -> FigurePart:
        forms = UNIT_NAMES[unit_name][self.language].split("|")
        return FigurePart(
            value=format_number(number, self._locale),
            unit=forms[0] if number == 1 else forms[-1],
        )
