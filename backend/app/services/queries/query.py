"""One query with its range resolved, and the parts that every result card has."""

from dataclasses import dataclass
from datetime import date
from typing import Any

from app.data.activities import Activity, find_activity
from app.domain.billing.tiers import HISTORY_WINDOW_DAYS, get_history_window_start
from app.domain.entries.entries import MealType
from app.domain.queries.filters import find_meal_type
from app.domain.queries.queries import Aggregation, Measure, QueryMetric, QueryTopic
from app.domain.queries.ranges import count_days
from app.domain.stats.periods import ONE_WEEK, DateRange, StatsPeriod
from app.locales.queries import METRIC_NAMES
from app.schemas.queries import QueryCard, QueryLink
from app.services.context import UserContext
from app.services.queries.formatter import QueryFormatter


@dataclass(frozen=True)
class Query:
    context: UserContext
    formatter: QueryFormatter
    today: date
    """The date on which the question was asked."""
    metric: QueryMetric
    topic: QueryTopic
    aggregation: Aggregation | None
    filter_text: str | None
    dates: DateRange
    """The range as asked. It can include locked and future dates."""
    range_label: str | None

    @property
    def has_locked_days(self) -> bool:
        return self.context.is_date_locked(self.dates.start)

    @property
    def visible_dates(self) -> DateRange:
        return self.clip_range(self.dates)

    @property
    def meal_type(self) -> MealType | None:
        if self.topic not in (QueryTopic.MEALS, QueryTopic.DIARY):
            return None
        return find_meal_type(self.filter_text or "")

    @property
    def activity(self) -> Activity | None:
        if self.topic not in (QueryTopic.WORKOUTS, QueryTopic.DIARY) or not self.filter_text:
            return None
        return find_activity(self.filter_text)

    def clip_range(self, dates: DateRange) -> DateRange:
        """Remove the locked and future dates. If none remains, `start` is after `end`."""
        is_locked = self.context.is_date_locked(dates.start)
        start = get_history_window_start(self.context.today) if is_locked else dates.start
        return DateRange(start, min(dates.end, self.today))

    def build_card(self, **fields: Any) -> QueryCard:  # noqa: ANN401
        """`fields` override the defaults, except that a note about locked days is kept."""
        values = {
            "metric": self.metric,
            "topic": self.topic,
            "activity_id": self.activity.id if self.activity else None,
            "title": self._build_title(),
            "link": self._build_stats_link(),
            **fields,
        }
        if self.has_locked_days:
            first_date = self.formatter.format_date(self.visible_dates.start)
            note = self.formatter.format_phrase("partly_locked", date=first_date)
            values |= {"has_locked_days": True, "note": note}
        return QueryCard.model_validate(values)

    def build_empty_card(self, phrase_key: str = "no_data", **fields: Any) -> QueryCard:  # noqa: ANN401
        return self.build_card(caption=self.formatter.format_phrase(phrase_key), **fields)

    def build_locked_card(self) -> QueryCard:
        window = self.formatter.format_quantity(HISTORY_WINDOW_DAYS, Measure.DAYS)
        card = self.build_card(caption=self.formatter.format_phrase("locked", count=window))
        return card.model_copy(update={"note": None, "link": None})

    def build_hidden_card(self) -> QueryCard:
        return QueryCard(
            metric=self.metric,
            topic=self.topic,
            title=self.formatter.format_phrase("hidden"),
            caption=self.formatter.format_phrase("switched_off"),
            is_hidden=True,
        )

    def _build_title(self) -> str:
        parts = [self._get_filter_name(), self._build_range_label()]
        # The figure's unit names these metrics, so a filter replaces their name.
        is_name_implied = self._is_workout_total() or self.metric in (
            QueryMetric.MEALS,
            QueryMetric.ENTRIES,
            QueryMetric.PROMISES,
        )
        if not (self.filter_text and is_name_implied):
            parts.insert(0, METRIC_NAMES[self.metric][self.formatter.language])
        return " · ".join(capitalize_text(part) for part in parts if part)

    def _build_range_label(self) -> str | None:
        """A partly locked range is labelled with `visible_dates`, which the result covers."""
        dates = self.visible_dates
        is_partly_locked = self.has_locked_days and dates.start <= dates.end
        return self.formatter.format_range(dates) if is_partly_locked else self.range_label

    def _is_workout_total(self) -> bool:
        is_strength_metric = self.metric in (QueryMetric.BEST_SET, QueryMetric.VOLUME)
        return self.topic == QueryTopic.WORKOUTS and not is_strength_metric

    def _get_filter_name(self) -> str | None:
        if self.meal_type:
            return self.formatter.format_phrase(self.meal_type)
        return self.activity.names[self.formatter.language] if self.activity else self.filter_text

    def _build_stats_link(self) -> QueryLink:
        day_count = count_days(self.dates)
        period = StatsPeriod.WEEK if day_count <= ONE_WEEK.days else StatsPeriod.MONTH
        return QueryLink(
            screen="stats",
            period=StatsPeriod.DAY if day_count == 1 else period,
            date=min(self.visible_dates.end, self.context.today),
        )


def capitalize_text(text: str) -> str:
    return text[:1].upper() + text[1:]
