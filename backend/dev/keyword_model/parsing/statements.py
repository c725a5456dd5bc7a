"""Divides clauses into statements, each about at most one food, activity or topic."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise

from app.data.activities import Activity
from app.domain.entries.entries import MealType
from app.domain.foods.foods import Food
from dev.keyword_model.parsing.annotated_text import AnnotatedText, Mention
from dev.keyword_model.parsing.clauses import Clause, Mood
from dev.keyword_model.parsing.quantities import Quantity
from dev.keyword_model.parsing.terms import Topic
from dev.keyword_model.parsing.times import ClockTime, RelativeDay, Weekday


@dataclass
class Statement:
    annotated_text: AnnotatedText
    mood: Mood
    subject: object
    """A `Food`, an `Activity`, a `Topic` or None."""
    quantities: list[Quantity]
    days_ago: int | None
    time: str | None
    implied_time: str | None
    """The HH:MM implied by a part of the day, such as "this morning"."""
    meal_type: MealType | None
    is_hedged: bool

    def find_quantity(self, *units: str) -> Quantity | None:
        return next((quantity for quantity in self.quantities if quantity.unit in units), None)

    def sum_minutes(self) -> float:
        return sum(quantity.amount for quantity in self.quantities if quantity.unit == "min")

    def get_unknown_text(self) -> str:
        """Return the words that are neither recognised nor filler."""
        spans = [(mention.start, mention.end) for mention in self.annotated_text.mentions]
        text = self.annotated_text.remove_spans(
            spans + self.annotated_text.list_cue_spans("filler", "hedge")
        )
        return " ".join(re.findall(r"\w[\w'-]*", text))


def split_statements(clauses: Sequence[Clause], today_weekday: int) -> list[Statement]:
    """`clauses` are those of one sentence, within which a day or a meal type is shared."""
    parts = [
        Clause(part, mood)
        for annotated_text, mood in clauses
        for part in _split_subjects(annotated_text)
    ]
    annotated_texts = [part.annotated_text for part in parts]
    days = _propagate_values(annotated_texts, (RelativeDay, Weekday))
    meal_types = [
        meal_type
        for _, run in groupby(parts, key=_may_be_part_of_meal)
        for meal_type in _propagate_values([part.annotated_text for part in run], (MealType,))
    ]
    return [
        Statement(
            annotated_text=annotated_text,
            mood=mood,
            subject=next((mention.value for mention in _list_subjects(annotated_text)), None),
            quantities=annotated_text.list_values(Quantity),
            days_ago=_count_days_ago(day, today_weekday),
            time=next((time.text for time in annotated_text.list_values(ClockTime)), None),
            implied_time=day.time if isinstance(day, RelativeDay) and not meal_type else None,
            meal_type=meal_type if isinstance(meal_type, MealType) else None,
            is_hedged=annotated_text.has_cue("hedge"),
        )
        for (annotated_text, mood), day, meal_type in zip(parts, days, meal_types, strict=True)
    ]


def _list_subjects(annotated_text: AnnotatedText) -> list[Mention]:
    return [
        mention
        for mention in annotated_text.mentions
        if isinstance(mention.value, Food | Activity | Topic) and mention.value is not Topic.IDIOM
    ]


def _may_be_part_of_meal(clause: Clause) -> bool:
    is_skipped_meal = clause.mood is Mood.NEGATED and not _list_subjects(clause.annotated_text)
    return not is_skipped_meal and clause.annotated_text.find_value(Activity) is None


def _split_subjects(annotated_text: AnnotatedText) -> list[AnnotatedText]:
    """An amount precedes its subject in English and Spanish, and follows it otherwise."""
    indexes = []
    for left, right in pairwise(_list_subjects(annotated_text)):
        amounts = [
            mention
            for mention in annotated_text.mentions
            if isinstance(mention.value, Quantity) and left.end <= mention.start < right.start
        ]
        if not amounts:
            indexes.append(right.start)
        elif annotated_text.folded[right.start].isascii():
            is_adjacent = len(annotated_text.folded[amounts[-1].end : right.start].split()) <= 1
            indexes.append(amounts[-1].start if is_adjacent else amounts[-1].end)
        else:
            indexes.append(amounts[0].end)
    return annotated_text.split_at(indexes)


def _propagate_values(
    annotated_texts: Sequence[AnnotatedText], value_types: tuple[type, ...]
) -> list[object]:
    """Return each text's own value of `value_types`, or else that of a neighbour.

    A value applies until the next one. One that follows its subject ("eggs and toast for
    breakfast") also applies to earlier texts, unless the previous value preceded its subject.
    """
    values: list[object] = []
    current_value: object = None
    backfill_index: int | None = 0
    for index, annotated_text in enumerate(annotated_texts):
        own = next(
            (item for item in annotated_text.mentions if isinstance(item.value, value_types)), None
        )
        if own:
            current_value = own.value
            subjects = _list_subjects(annotated_text)
            is_trailing = (
                subjects[0].start < own.start if subjects else index == len(annotated_texts) - 1
            )
            if is_trailing and backfill_index is not None:
                values[backfill_index:] = [own.value] * (index - backfill_index)
            backfill_index = index + 1 if is_trailing else None
        values.append(current_value)
    return values


def _count_days_ago(day: object, today_weekday: int) -> int | None:
    if isinstance(day, Weekday):
        return (today_weekday - day.iso_number) % 7
    return day.days_ago if isinstance(day, RelativeDay) else None
