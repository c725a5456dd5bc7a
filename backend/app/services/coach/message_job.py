"""Writes a proactive message. No database connection is held while the model runs."""

from datetime import date
from uuid import uuid4

from sqlalchemy import select

from app.ai.coach_message import CoachAnswer, CoachContext, build_coach_prompt
from app.ai.structured_output import request_answer
from app.domain.billing.tiers import Feature
from app.domain.chat.messages import MessageRole
from app.domain.coach.coach_schedule import (
    MAX_MESSAGES_PER_DAY,
    MIN_MESSAGE_INTERVAL,
    OCCASION_CHECK_INTERVAL,
    JobKey,
    JobState,
    find_due_date,
)
from app.domain.coach.occasions import ACTIONS_BY_TOPIC, Topic, choose_occasion
from app.domain.local_time import get_local_datetime
from app.locales.coach import REMINDER_TEXTS
from app.models.coach_jobs import CoachJob
from app.schemas.messages import MessageContent
from app.services.chat.memories import list_prompt_memories
from app.services.chat.messages import save_message
from app.services.coach.coach_state import list_message_times, load_coach_state
from app.services.coach.runtime import WorkerRuntime, open_job, postpone_job
from app.services.context import UserContext


async def write_message(runtime: WorkerRuntime, key: JobKey) -> None:
    async with open_job(runtime, key) as (context, job):
        if not await _check_message_slot(context, job):
            return
        coach_context = await build_coach_context(context)
        if coach_context is None:
            postpone_job(job, context.now + OCCASION_CHECK_INTERVAL)
            return
        is_coached = _is_coached(context)

    model_text = None
    if is_coached:
        prompt = build_coach_prompt(coach_context)
        model_text = (await request_answer(runtime.language_model, prompt, CoachAnswer)).message
    await _commit_message(runtime, key, coach_context.occasion.topic, model_text)


async def build_coach_context(context: UserContext) -> CoachContext | None:
    """Return None if no occasion applies."""
    coach_state = await load_coach_state(context)
    last_dates = await _read_last_dates_by_topic(context)
    local_time = get_local_datetime(context.now, context.user.timezone).time()
    occasion = choose_occasion(local_time, coach_state, last_dates, is_coached=_is_coached(context))
    if occasion is None:
        return None
    return CoachContext(
        locale=context.user.locale,
        tone=context.user.coach_tone,
        occasion=occasion,
        never_mention=context.user.tracking.list_hidden_topics() or None,
        goals=[goal.title for goal in coach_state.list_tracked_goals()],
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
        if job.state != JobState.WRITE_PENDING or not await _check_message_slot(context, job):
            return
        template_text = REMINDER_TEXTS.get(topic, {}).get(context.user.locale)
        shown_text = context.user.tracking.redact_text(model_text or "")
        text = shown_text if shown_text and _is_coached(context) else template_text
        if text is None:
            job.state = JobState.FINISHED
            return
        await save_coach_message(context, topic, text)
        job.topic = topic
        job.state = JobState.PUSH_PENDING


def _is_coached(context: UserContext) -> bool:
    return context.user.has_ai_consent and context.has_feature(Feature.COACHING)


async def _check_message_slot(context: UserContext, job: CoachJob) -> bool:
    """Return whether `job` may write now. If not, it is finished or postponed."""
    local_now = get_local_datetime(context.now, context.user.timezone)
    # After a time zone change, jobs of two dates can fall on one local day.
    message_times = await list_message_times(context)
    if find_due_date(job.kind, local_now) != job.date or len(message_times) >= MAX_MESSAGES_PER_DAY:
        job.state = JobState.FINISHED
        return False
    if message_times and context.now < max(message_times) + MIN_MESSAGE_INTERVAL:
        postpone_job(job, max(message_times) + MIN_MESSAGE_INTERVAL)
        return False
    return True


async def _read_last_dates_by_topic(context: UserContext) -> dict[Topic, date]:
    query = select(CoachJob.topic, CoachJob.date).filter_by(user_id=context.user.id)
    rows = await context.session.execute(query.order_by(CoachJob.date))
    return {topic: day for topic, day in rows if topic}
