"""Sends a case's messages through the chat service, as a new Pro Max user."""

from dataclasses import dataclass, field, replace
from datetime import UTC, datetime
from io import BytesIO
from time import perf_counter
from uuid import UUID, uuid4

from PIL import Image, ImageDraw

from app.domain.billing.tiers import Tier
from app.domain.errors import AppError, ErrorCode
from app.domain.sync.records import Collection
from app.schemas.chat import ChatRequest
from app.services.chat.ai_turn import open_locked_context
from app.services.chat.turn import answer_message
from app.services.runtime import Runtime
from app.services.sync.change_feed import pull_changes
from dev.logins import DevLogin, start_dev_session
from eval.cases import EvalCase, RowsByCollection
from eval.scoring import list_mismatched_collections

CASE_TIME = datetime(2027, 1, 10, 20, tzinfo=UTC)
"""A Sunday evening. The dates in the cases are relative to it."""
PHOTO_SIZE = (640, 480)


class CaseClock:
    def get_time(self) -> datetime:
        return CASE_TIME


@dataclass
class CaseResult:
    case: EvalCase
    latencies_seconds: list[float] = field(default_factory=list)
    error_code: ErrorCode | None = None
    mismatched_rows: RowsByCollection = field(default_factory=dict)
    """The stored rows of each collection that differs from the expected one."""

    @property
    def is_correct(self) -> bool:
        return self.error_code is None and not self.mismatched_rows


async def run_case(runtime: Runtime, case: EvalCase) -> CaseResult:
    runtime = replace(runtime, integrations=replace(runtime.integrations, clock=CaseClock()))
    login = DevLogin(email=f"{uuid4().hex}@example.com", tier=Tier.PROMAX, locale=case.locale)
    user_id = (await start_dev_session(runtime, login)).account.id
    photo = _draw_photo(case.photo_text) if case.photo_text else None
    result = CaseResult(case)
    for text in case.messages:
        request = ChatRequest(
            client_id=uuid4(), text=text, sent_at=CASE_TIME, timezone="UTC", photo=photo
        )
        started_at = perf_counter()
        try:
            await answer_message(runtime, user_id, request)
        except AppError as error:
            return replace(result, error_code=error.code)
        result.latencies_seconds.append(perf_counter() - started_at)
    stored = await _read_stored_rows(runtime, user_id)
    mismatched_collections = list_mismatched_collections(case.expected, stored)
    return replace(result, mismatched_rows={name: stored[name] for name in mismatched_collections})


async def _read_stored_rows(runtime: Runtime, user_id: UUID) -> RowsByCollection:
    async with open_locked_context(runtime, user_id) as context:
        page = await pull_changes(context, cursor=None)
    records = page.records.model_dump(mode="json", by_alias=True)
    return {Collection(name): rows for name, rows in records.items()}


def _draw_photo(text: str) -> bytes:
    image = Image.new("RGB", PHOTO_SIZE, "white")
    ImageDraw.Draw(image).multiline_text((40, 40), text, fill="black", font_size=40, spacing=20)
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()
