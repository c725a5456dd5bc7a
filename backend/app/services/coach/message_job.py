"""Writes a proactive message. No database connection is held while the model runs."""

from datetime import date, time
from uuid import uuid4

from sqlalchemy import select

from app.ai.coach_message import CoachAnswer, CoachContext, build_coach_prompt
from app.ai.structured_output import request_answer
from app.domain.billing.tiers import Feature
from app.domain.chat.messages import MessageRole
from app.domain.coach.coach_schedule import (
    MAX_MESSAGES_PER_DAY,
    JobKey,
    JobKind,
    JobState,
    find_due_date,
)
from app.domain.coach.occasions import ACTIONS_BY_TOPIC, Topic, choose_occasion
from app.domain.local_time import get_local_datetime, resolve_wall_time
from app.locales.coach import REMINDER_TEXTS
from app.models.coach_jobs import CoachJob
from app.models.messages import Message
from app.schemas.messages import MessageContent
from app.services.chat.memories import list_prompt_memories
from app.services.chat.messages import save_message
from app.services.coach.coach_state import load_coach_state
from app.services.coach.runtime import WorkerRuntime, open_job
from app.services.context import UserContext
from app.services.sync.records import select_records


async def write_message(runtime: WorkerRuntime, key: JobKey) -> None:
    async with open_job(runtime, key) as (context, job):
        may_write = await _may_write(context, key)
        coach_context = await build_coach_context(context, key.kind) if may_write else None
        if coach_context is None:
            job.state = JobState.FINISHED
            return
        is_coached = _is_coached(context)

    model_text = None
    if is_coached:
        prompt = build_coach_prompt(coach_context)
        model_text = (await request_answer(runtime.language_model, prompt, CoachAnswer)).message
    await _commit_message(runtime, key, coach_context.occasion.topic, model_text)


async def build_coach_context(context: UserContext, kind: JobKind) -> CoachContext | None:
    """Return None if there is nothing to say."""
    coach_state = await load_coach_state(context)
    last_dates = await _read_last_dates_by_topic(context)
    occasion = choose_occasion(kind, coach_state, last_dates, is_coached=_is_coached(context))
    if occasion is None:
        return None
    return CoachContext(
        locale=context.user.locale,
        occasion=occasion,
        goals=[goal.title for goal in coach_state.goals],
        memories=[memory.fact for memory in await list_prompt_memories(context)],
    )


async def save_coach_message(context: UserContext, topic: Topic, text: str) -> None:
    content = MessageContent(
        role=MessageRole.COACH_PROACTIVE,
        text=text,
        created_at=context.now,
        actions=ACTIONS_BY_TOPIC.get(topic, []),
    )
    await save_message(context, uuid4(), content)


async def _commit_message(
    runtime: WorkerRuntime, key: JobKey, topic: Topic, model_text: str | None
) -> None:
    """Repeat every check, because time, tier and consent can change during the model call."""
    async with open_job(runtime, key) as (context, job):
        if job.state != JobState.WRITE_PENDING:
            return
        template_text = REMINDER_TEXTS.get(topic, {}).get(context.user.locale)
        text = model_text if model_text and _is_coached(context) else template_text
        if text is None or not await _may_write(context, key):
            job.state = JobState.FINISHED
            return
        await save_coach_message(context, topic, text)
        job.topic = topic
        job.state = JobState.PUSH_PENDING


def _is_coached(context: UserContext) -> bool:
    return context.user.has_ai_consent and context.has_feature(Feature.COACHING)


async def _may_write(context: UserContext, key: JobKey) -> bool:
    timezone = context.user.timezone
    if find_due_date(key.kind, get_local_datetime(context.now, timezone)) != key.date:
        return False
    # After a time zone change, jobs of two dates can fall on one local day.
    query = select_records(context, Message).where(
        Message.role == MessageRole.COACH_PROACTIVE,
        Message.created_at >= resolve_wall_time(key.date, time.min, timezone),
    )
    return len((await context.session.scalars(query)).all()) < MAX_MESSAGES_PER_DAY


async def _read_last_dates_by_topic(context: UserContext) -> dict[Topic, date]:
    query = select(CoachJob.topic, CoachJob.date).filter_by(user_id=context.user.id)
    rows = await context.session.execute(query.order_by(CoachJob.date))
    return {topic: day for topic, day in rows if topic}
