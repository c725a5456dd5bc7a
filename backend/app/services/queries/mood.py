"""Answers about mood and symptoms."""

from collections import Counter
from statistics import multimode

from app.domain.entries.mood import Mood
from app.domain.queries.queries import Measure
from app.locales.queries import FEELING_NAMES
from app.models.mood_days import MoodDay
from app.schemas.queries import FigurePart, QueryCard, QueryRow
from app.services.queries.query import Query
from app.services.sync.records import select_records

MAX_SYMPTOM_ROWS = 4


async def answer_mood(query: Query) -> QueryCard:
    """Name the most frequent mood, and count the days of each mood and the frequent symptoms."""
    formatter = query.formatter
    is_visible = MoodDay.date.between(*query.visible_dates)
    statement = select_records(query.context, MoodDay).where(is_visible).order_by(MoodDay.date)
    days = (await query.context.session.scalars(statement)).all()
    moods = [day.mood for day in days if day.mood]
    mood_counts = [(str(mood), moods.count(mood)) for mood in reversed(Mood) if mood in moods]
    symptom_counts = Counter(symptom for day in days for symptom in day.symptoms)
    rows = [
        QueryRow(
            label=FEELING_NAMES[name][formatter.language],
            value_text=formatter.format_quantity(count, Measure.DAYS),
            progress=count / len(days),
        )
        for name, count in [*mood_counts, *symptom_counts.most_common(MAX_SYMPTOM_ROWS)]
    ]
    if not rows:
        return query.build_empty_card()
    card = query.build_card(value=len(days), rows=rows)
    usual_moods = multimode(moods)
    if len(usual_moods) != 1:
        return card
    card.figure = [FigurePart(value=FEELING_NAMES[usual_moods[0]][formatter.language])]
    if len(moods) > 1:
        count_text = formatter.format_quantity(len(moods), Measure.DAYS)
        card.caption = formatter.format_phrase("most_often", count=count_text)
    return card
