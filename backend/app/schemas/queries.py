"""The card that answers a question about stored data.

Like a message's text, it is never updated, and keeps the language and units it was written in.
"""

from typing import Literal

from pydantic import Field

from app.domain.preferences import Locale
from app.domain.queries.queries import QueryMetric, QueryTopic
from app.domain.stats.periods import StatsPeriod
from app.locales.chat import HIDDEN_NUMBERS_REPLIES
from app.schemas.base import LocalDate, Schema
from app.schemas.cards import Card


class FigurePart(Schema):
    value: str
    unit: str | None = None


class ChartPoint(Schema):
    label: str
    value: float | None
    """Null without entries."""
    value_text: str | None = None
    is_emphasized: bool = False
    is_locked: bool = False


class QueryChart(Schema):
    style: Literal["bars", "line"]
    points: list[ChartPoint]


class QueryRow(Schema):
    label: str
    value_text: str
    detail: str | None = None
    progress: float | None = None
    """From 0 to 1."""


class QueryLink(Schema):
    screen: Literal["stats", "goals", "promises", "fasting", "cycle"]
    period: StatsPeriod | None = None
    date: LocalDate | None = None
    """For `stats`: a date in the period to show."""


class QueryCard(Card):
    kind: Literal["query"] = "query"
    metric: QueryMetric
    topic: QueryTopic
    activity_id: str | None = None
    title: str
    value: float | None = None
    """The figure as a number, in metric units. A duration is in minutes."""
    figure: list[FigurePart] = Field(default=[])
    """Empty if there is no result; `caption` then says why."""
    caption: str | None = None
    progress: float | None = None
    """From 0 to 1, toward a target."""
    chart: QueryChart | None = None
    rows: list[QueryRow] = Field(default=[])
    note: str | None = None
    has_locked_days: bool = False
    """Whether the tier's history window excluded some or all of the range."""
    link: QueryLink | None = None
    is_hidden: bool = Field(default=False, exclude=True)
    """Whether the card has no answer because the user hides its topic."""

    def get_reply_override(self) -> dict[Locale, str] | None:
        return HIDDEN_NUMBERS_REPLIES if self.is_hidden else None

    def get_history_text(self) -> str:
        figure = [text for part in self.figure for text in (part.value, part.unit)]
        result = " ".join(filter(None, [*figure, self.caption]))
        rows = ", ".join(f"{row.label} {row.value_text}" for row in self.rows)
        return f"{self.title}: " + "; ".join(filter(None, [result, self.note, rows]))
