"""The prompt and answer of reading a nutrition label. The model copies; code converts units."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field

from app.ai.structured_output import AnswerModel
from app.domain.limits import MAX_NAME_LENGTH, MAX_SODIUM_MG
from app.integrations.language_model import PromptMessage
from app.schemas.base import STORABLE_TEXT

LABEL_INSTRUCTIONS = (Path(__file__).parent / "prompts" / "label.txt").read_text(encoding="utf-8")

PrintedText = Annotated[str, Field(max_length=MAX_NAME_LENGTH), STORABLE_TEXT]
PrintedNumber = Annotated[float, Field(ge=0, le=MAX_SODIUM_MG)]


class LabelAnswer(AnswerModel):
    basis: Literal["per_100g", "per_serving", "unreadable"]
    name: PrintedText | None = None
    brand: PrintedText | None = None
    serving_grams: PrintedNumber | None = None
    serving_name: PrintedText | None = None
    kcal: PrintedNumber | None = None
    kj: PrintedNumber | None = None
    protein: PrintedNumber | None = None
    carbs: PrintedNumber | None = None
    fat: PrintedNumber | None = None
    sugar: PrintedNumber | None = None
    fiber: PrintedNumber | None = None
    sodium_mg: PrintedNumber | None = None
    salt: PrintedNumber | None = None


def build_label_prompt(jpeg: bytes) -> list[PromptMessage]:
    return [
        PromptMessage("system", LABEL_INSTRUCTIONS),
        PromptMessage("user", "Copy this label.", jpeg),
    ]
