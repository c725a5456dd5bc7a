from pathlib import Path
from typing import Any

from app.domain.preferences import Locale
from app.domain.sync.records import Collection
from app.schemas.base import Schema

DATA_DIRECTORY = Path(__file__).with_name("data")
LOGGING_CASES_PATH = DATA_DIRECTORY / "logging.jsonl"
OPERATION_CASES_PATH = DATA_DIRECTORY / "operations.jsonl"

JsonFields = dict[str, Any]
RowsByCollection = dict[Collection, list[JsonFields]]


class EvalCase(Schema):
    id: str
    locale: Locale
    has_history: bool = False
    """Whether the records of `eval.history` are stored before the first message."""
    messages: list[str]
    photo_text: str | None = None
    """Text that is rendered into an image and sent with each message."""
    expected: RowsByCollection
    """Fields of the rows that the messages created or changed, by their JSON names."""
    cards: list[JsonFields] | None = None
    """Fields of the last reply's cards. If None, the cards are not scored."""


def load_cases(path: Path) -> list[EvalCase]:
    lines = path.read_text(encoding="utf-8").splitlines()
    return [EvalCase.model_validate_json(line) for line in lines]
