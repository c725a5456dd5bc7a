"""The prompt and answer of a daily report. Code computes the metrics; the model writes the text."""

from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, Field

from app.ai.structured_output import AnswerModel
from app.domain.coach.occasions import GoalStatus
from app.domain.entries.mood import Mood
from app.domain.preferences import CoachTone, Locale
from app.integrations.language_model import PromptMessage
from app.schemas.base import STORABLE_TEXT
from app.schemas.reports import ReportMetrics

REPORT_INSTRUCTIONS = (Path(__file__).parent / "prompts" / "report.txt").read_text(encoding="utf-8")
MAX_PARAGRAPH_COUNT = 4
MAX_PARAGRAPH_LENGTH = 800

Paragraph = Annotated[str, Field(min_length=1, max_length=MAX_PARAGRAPH_LENGTH), STORABLE_TEXT]


class ProteinContext(BaseModel):
    eaten_g: int
    target_g: int


class ReportContext(BaseModel):
    locale: Locale
    tone: CoachTone = CoachTone.WARM
    figures: ReportMetrics
    never_mention: list[str] = []
    sleep_min: int | None = None
    meals: list[str] = []
    workouts: list[str] = []
    achievements: list[str] = []
    protein: ProteinContext | None = None
    mood: Mood | None = None
    has_measurement: bool = False
    """A report is shareable, so the model gets no body measurement's value."""
    goals: list[GoalStatus] = []
    memories: list[str] = []
    previous_suggestion: str | None = None


class ReportAnswer(AnswerModel):
    paragraphs: list[Paragraph] = Field(min_length=1, max_length=MAX_PARAGRAPH_COUNT)
    suggestion: Paragraph


def build_report_prompt(context: ReportContext) -> list[PromptMessage]:
    return [
        PromptMessage("system", REPORT_INSTRUCTIONS),
        PromptMessage("user", context.model_dump_json()),
    ]
