from datetime import UTC, datetime
from pathlib import Path
from typing import Any

from pydantic import Field

from app.domain.preferences import Locale
from app.domain.sync.records import Collection
from app.schemas.account import AccountPatch
from app.schemas.base import Schema

DATA_DIRECTORY = Path(__file__).with_name("data")
LOGGING_CASES_PATH = DATA_DIRECTORY / "logging.jsonl"
OPERATION_CASES_PATH = DATA_DIRECTORY / "operations.jsonl"
SETTINGS_CASES_PATH = DATA_DIRECTORY / "settings.jsonl"
CASE_TIME = datetime(2027, 1, 10, 20, tzinfo=UTC)
"""A Sunday evening. The dates in the cases are relative to it."""

JsonFields = dict[str, Any]
RowsByCollection = dict[Collection, list[JsonFields]]


class EvalCase(Schema):
    id: str
    locale: Locale
    has_history: bool = False
    """Whether the records of `eval.history` are stored before the first message."""
    records: RowsByCollection = Field(default_factory=dict)
    """Further rows to store before the first message, each as of the instant in its `at`."""
    settings: AccountPatch | None = None
    """Account settings, applied at sign-up."""
    sent_at: datetime = CASE_TIME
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
