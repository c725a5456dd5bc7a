"""Answers a question about stored data, after the message's writes."""

from typing import Literal

from app.ai.chat_fields import Text
from app.domain.queries.queries import Aggregation, QueryMetric
from app.schemas.messages import AnyCard
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.turn_context import ChatTurnContext
from app.services.queries.queries import answer_query

PROMPT = """\
query: metric, [range, aggregation, filter]. For every question about the user's own data; the
card gives the answer, so reply without it.
  metric: kcal, protein, carbs, fat, sugar, meals (what or how often they ate), top_foods,
workouts (count), workout_minutes, kcal_burned, distance, best_set, volume (lifted), water, weight,
fasting_hours, steps, sleep, mood, waist, hips, body_fat,
logged_days, entries (a day's log), promises; without range:
left_today, streak, weight_goal, goals, active_fast, cycle (next period).
  range: a day, this_week, last_week, this_month, last_month, this_year, last_year, last_30_days
(any number), YYYY-MM, day..day or all. Last night's sleep is today.
  aggregation: total, mean, change, max, min or last. filter: an activity, an exercise, a promise,
a food in the user's words, or breakfast, lunch, dinner or snack.
Omit what is not asked: code picks a fitting range and aggregation.
  "My longest run?": {"action":"query","metric":"distance","range":"all","aggregation":"max",\
"filter":"running"}"""


class QueryOperation(Operation):
    action: Literal["query"]
    metric: QueryMetric
    range: Text | None = None
    aggregation: Aggregation | None = None
    filter: Text | None = None


async def apply_operation(turn: ChatTurnContext, operation: QueryOperation) -> list[AnyCard]:
    card = await answer_query(
        turn.context,
        turn.today,
        operation.metric,
        calendar_date=turn.calendar_date,
        range_text=operation.range,
        aggregation=operation.aggregation,
        filter_text=operation.filter,
    )
    return [card]


DEFINITION = OperationDefinition(QueryOperation, PROMPT, apply_operation, runs_last=True)
