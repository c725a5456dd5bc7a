from pathlib import Path
from typing import Any

from app.domain.preferences import Locale
from app.domain.sync.records import Collection
from app.schemas.base import Schema

CASES_PATH = Path(__file__).with_name("cases.jsonl")

RowsByCollection = dict[Collection, list[dict[str, Any]]]


class EvalCase(Schema):
    locale: Locale
    messages: list[str]
    photo_text: str | None = None
    """Text that is rendered into an image and sent with each message."""
    expected: RowsByCollection
    """Fields of the rows that are stored after the last message, by their JSON names."""


def load_cases() -> list[EvalCase]:
    lines = CASES_PATH.read_text(encoding="utf-8").splitlines()
    return [EvalCase.model_validate_json(line) for line in lines]
