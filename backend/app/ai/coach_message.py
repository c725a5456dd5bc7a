"""The prompt and answer of a proactive message. Code selects the occasion; the model writes."""

from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, Field

from app.ai.structured_output import AnswerModel
from app.domain.coach.occasions import Occasion
from app.domain.limits import MAX_NOTE_LENGTH
from app.domain.preferences import CoachTone, Locale
from app.integrations.language_model import PromptMessage
from app.schemas.base import STORABLE_TEXT

COACH_INSTRUCTIONS = (Path(__file__).parent / "prompts" / "coach.txt").read_text(encoding="utf-8")


class CoachContext(BaseModel):
    locale: Locale
    tone: CoachTone = CoachTone.WARM
    occasion: Occasion
    never_mention: list[str] | None = None
    goals: list[str] = []
    memories: list[str] = []


class CoachAnswer(AnswerModel):
    message: Annotated[str, Field(min_length=1, max_length=MAX_NOTE_LENGTH), STORABLE_TEXT]


def build_coach_prompt(context: CoachContext) -> list[PromptMessage]:
    return [
        PromptMessage("system", COACH_INSTRUCTIONS),
        PromptMessage("user", context.model_dump_json(exclude_none=True)),
    ]
