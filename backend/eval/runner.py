"""Sends a case's messages through the chat service, as a new Pro Max user."""

from collections.abc import Callable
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
from app.services.account.account import update_account
from app.services.chat.turn import answer_message
from app.services.runtime import Runtime, open_locked_context
from app.services.sync.change_feed import pull_changes
from dev.logins import DevLogin, start_dev_session
from eval.cases import EvalCase, JsonFields, RowsByCollection
from eval.history import seed_history, seed_records
from eval.scoring import list_mismatched_collections, match_cards, subtract_rows

SIGN_UP_TIME = datetime(2026, 10, 1, tzinfo=UTC)
REGION = "GB"
"""Its week starts on Monday."""
PHOTO_SIZE = (640, 480)


@dataclass(frozen=True)
class FixedClock:
    instant: datetime

    def get_time(self) -> datetime:
        return self.instant


@dataclass
class CaseResult:
    case: EvalCase
    latencies_seconds: list[float] = field(default_factory=list)
    error_code: ErrorCode | None = None
    mismatched_rows: RowsByCollection = field(default_factory=dict)
    """The written rows of each collection that differs from the expected one."""
    mismatched_cards: list[JsonFields] | None = None
    """The last reply's cards, if they differ from the expected ones."""

    @property
    def is_correct(self) -> bool:
        return not self.error_code and not self.mismatched_rows and self.mismatched_cards is None


async def run_case(
    runtime: Runtime, case: EvalCase, on_turn: Callable[[str], None] | None = None
) -> CaseResult:
    """`on_turn` receives the id of each turn, such as `en-02.1`, before its message is sent."""
    user_id = await _create_user(runtime, case)
    runtime = _fix_clock(runtime, case.sent_at)
    initial_rows = await _read_stored_rows(runtime, user_id)
    photo = _draw_photo(case.photo_text) if case.photo_text else None
    result = CaseResult(case)
    for turn_number, text in enumerate(case.messages, start=1):
        if on_turn:
            on_turn(f"{case.id}.{turn_number}")
        request = ChatRequest(
            client_id=uuid4(), text=text, sent_at=case.sent_at, timezone="UTC", photo=photo
        )
        started_at = perf_counter()
        try:
            exchange = await answer_message(runtime, user_id, request)
        except AppError as error:
            return replace(result, error_code=error.code)
        result.latencies_seconds.append(perf_counter() - started_at)
    rows = subtract_rows(await _read_stored_rows(runtime, user_id), initial_rows)
    collections = list_mismatched_collections(case.expected, rows)
    result.mismatched_rows = {collection: rows[collection] for collection in collections}
    cards = exchange.records.messages[-1].model_dump(mode="json", by_alias=True)["cards"]
    if case.cards is not None and not match_cards(case.cards, cards):
        result.mismatched_cards = cards
    return result


def _fix_clock(runtime: Runtime, instant: datetime) -> Runtime:
    return replace(runtime, integrations=replace(runtime.integrations, clock=FixedClock(instant)))


async def _create_user(runtime: Runtime, case: EvalCase) -> UUID:
    runtime = _fix_clock(runtime, SIGN_UP_TIME)
    email = f"{uuid4().hex}@example.com"
    login = DevLogin(email=email, tier=Tier.PROMAX, locale=case.locale, region=REGION)
    user_id = (await start_dev_session(runtime, login)).account.id
    async with open_locked_context(runtime, user_id) as context:
        if case.settings:
            await update_account(context, case.settings)
        if case.has_history:
            await seed_history(context)
        await seed_records(context, case.records)
    return user_id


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
