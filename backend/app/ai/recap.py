"""The prompt and answer of a goal recap. Code computes the metrics; the model writes the text."""

from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, Field

from app.ai.structured_output import AnswerModel
from app.domain.goals.goals import GoalMetric
from app.domain.limits import MAX_MESSAGE_LENGTH
from app.domain.preferences import CoachTone, Locale
from app.integrations.language_model import PromptMessage
from app.schemas.base import STORABLE_TEXT

RECAP_INSTRUCTIONS = (Path(__file__).parent / "prompts" / "recap.txt").read_text(encoding="utf-8")


class GoalResult(BaseModel):
    title: str
    metric: GoalMetric
    target: float
    met_day_count: int
    daily_values: list[float | None]


class RecapContext(BaseModel):
    locale: Locale
    tone: CoachTone = CoachTone.WARM
    goals: list[GoalResult]


class RecapAnswer(AnswerModel):
    reply: Annotated[str, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH), STORABLE_TEXT]


def build_recap_prompt(context: RecapContext, request_text: str) -> list[PromptMessage]:
    system_text = RECAP_INSTRUCTIONS + context.model_dump_json()
    return [PromptMessage("system", system_text), PromptMessage("user", request_text)]
