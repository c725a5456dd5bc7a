"""The recap of a goal set: one chat exchange that counts as an AI use and closes the set."""

from uuid import UUID, uuid5

from app.ai.recap import GoalResult, RecapAnswer, RecapContext, build_recap_prompt
from app.domain.chat.messages import ChipAction, MessageRole
from app.domain.preferences import CoachTone, Locale
from app.domain.sync.records import VERSION_STEP
from app.integrations.language_model import PromptMessage
from app.locales.goals import RECAP_REQUESTS
from app.schemas.chat import ChatResult
from app.schemas.goals import GoalWeek
from app.schemas.messages import MessageContent
from app.schemas.record_set import RecordSet
from app.services.chat.ai_turn import complete_ai_use
from app.services.chat.ai_usage import read_ai_usage, reserve_ai_use
from app.services.chat.exchange import find_exchange
from app.services.chat.messages import save_message_and_reply
from app.services.context import UserContext
from app.services.goals.goal_closing import close_goal_set
from app.services.goals.goal_progress import get_due_week
from app.services.goals.recap_card import build_recap_card
from app.services.runtime import Runtime, open_locked_context
from app.services.sync.record_sets import collect_records


async def recap_goal_set(runtime: Runtime, user_id: UUID, set_id: UUID) -> ChatResult:
    """A repeated request returns the stored exchange and is not counted again."""
    request_id = _derive_request_id(set_id)
    async with open_locked_context(runtime, user_id) as context:
        if records := await find_exchange(context, request_id):
            return ChatResult(records=records, ai_usage=await read_ai_usage(context))
        week = await get_due_week(context, set_id)
        reservation = await reserve_ai_use(context, request_id)
        prompt = _build_prompt(week, context.user.locale, context.user.coach_tone)

    async def save_answer(context: UserContext, answer: RecapAnswer) -> RecordSet:
        return await save_recap(context, week, answer)

    return await complete_ai_use(runtime, reservation, prompt, RecapAnswer, save_answer)


def _derive_request_id(set_id: UUID) -> UUID:
    return uuid5(set_id, "recap")


def _build_prompt(week: GoalWeek, locale: Locale, tone: CoachTone) -> list[PromptMessage]:
    results = [
        GoalResult(
            title=goal.title,
            metric=goal.metric,
            target=goal.target,
            met_day_count=goal.met_day_count,
            daily_values=[None if day.value is None else round(day.value, 1) for day in goal.days],
        )
        for goal in week.goals
    ]
    recap_context = RecapContext(locale=locale, tone=tone, goals=results)
    return build_recap_prompt(recap_context, RECAP_REQUESTS[locale])


async def save_recap(context: UserContext, week: GoalWeek, answer: RecapAnswer) -> RecordSet:
    locale = context.user.locale
    request = MessageContent(
        role=MessageRole.USER, text=RECAP_REQUESTS[locale], created_at=context.now
    )
    reply = MessageContent(
        role=MessageRole.ASSISTANT,
        text=context.user.tracking.redact_text(answer.reply),
        cards=[await build_recap_card(context, week)],
        created_at=context.now + VERSION_STEP,
        actions=[ChipAction.PICK_NEXT_GOALS],
    )
    request_id = _derive_request_id(week.set_id)
    messages = await save_message_and_reply(context, request_id, request, reply)
    return collect_records([*messages, *await close_goal_set(context, week.set_id)])
