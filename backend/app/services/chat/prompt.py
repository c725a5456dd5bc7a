"""Turns a `UserState` into what the model is told."""

from datetime import date, timedelta
from statistics import fmean

from app.ai.chat_context import (
    ChatContext,
    DayContext,
    FastContext,
    GoalContext,
    MessageContext,
    ProfileContext,
    SavedFoodContext,
    TodayContext,
    WeekContext,
)
from app.ai.chat_prompt import build_chat_prompt, list_instruction_variants
from app.domain.account.tracking import Tracking
from app.domain.billing.tiers import Feature
from app.domain.chat.messages import MessageRole
from app.domain.queries.queries import is_query_hidden
from app.domain.stats.day_totals import DayTotals
from app.integrations.language_model import PromptMessage
from app.locales.queries import FERTILE_ROW_LABELS
from app.schemas.goals import GoalWeek
from app.schemas.messages import AnyCard, MessageRead
from app.schemas.profiles import ProfileRead
from app.services.chat.hidden_topics import remove_hidden_topics
from app.services.chat.operations.registry import OPERATIONS
from app.services.chat.record_summaries import describe_record, summarize_promise, truncate_name
from app.services.chat.user_state import UserState
from app.services.context import UserContext

MAX_CONTEXT_MESSAGE_LENGTH = 300

INSTRUCTION_VARIANTS = list_instruction_variants(item.prompt for item in OPERATIONS.values())


def build_prompt(
    context: UserContext, user_state: UserState, message: PromptMessage
) -> list[PromptMessage]:
    chat_context = remove_hidden_topics(_describe_user(context, user_state), context.user.tracking)
    return build_chat_prompt(INSTRUCTION_VARIANTS, chat_context, message)


def _describe_user(context: UserContext, user_state: UserState) -> ChatContext:
    today, calendar_date = user_state.today, user_state.written_at.date()
    yesterday_totals = user_state.days[-2]
    weight_kg = user_state.find_latest_weight_kg()
    return ChatContext(
        local_time=_describe_local_time(user_state),
        locale=context.user.locale,
        tone=context.user.coach_tone,
        units=context.user.units,
        may_recommend=context.has_feature(Feature.RECOMMENDATIONS),
        today=_describe_today(user_state),
        week=_describe_week(user_state.days),
        yesterday=_describe_day(yesterday_totals) if yesterday_totals.is_logged else None,
        profile=_describe_profile(user_state.profile, today) if user_state.profile else None,
        weight_kg=round(weight_kg, 1) if weight_kg else None,
        active_fast=_describe_active_fast(user_state),
        goals=_describe_goals(user_state.goal_week) if user_state.goal_week else [],
        promises=[
            summarize_promise(promise)
            for promise in user_state.promises
            if promise.active and (promise.repeat_days or promise.start_date >= calendar_date)
        ],
        saved_foods=[
            SavedFoodContext(name=food.name, brand=food.brand) for food in user_state.saved_foods
        ],
        recent_entries=[
            describe_record(context.user, index, recent, today)
            for index, recent in enumerate(user_state.recent_records)
        ],
        memories={index: memory.fact for index, memory in enumerate(user_state.memories)},
        pinned_memory_count=sum(memory.category.is_pinned for memory in user_state.memories),
        conversation=[
            _describe_message(context, message) for message in reversed(user_state.history)
        ],
    )


def _describe_local_time(user_state: UserState) -> str:
    local_time = f"{user_state.written_at:%A %Y-%m-%d %H:%M}"
    if user_state.today == user_state.written_at.date():
        return local_time
    return f"{local_time}; today and tonight are still {user_state.today:%A}"


def _is_card_hidden(card: AnyCard, tracking: Tracking) -> bool:
    """A query card is a snapshot, so an older one can have figures that are hidden now."""
    return card.kind == "query" and is_query_hidden(card.metric, card.topic, tracking)


def _omit_fertile_window(card: AnyCard) -> AnyCard:
    if card.kind != "query":
        return card
    rows = [row for row in card.rows if row.label not in FERTILE_ROW_LABELS]
    return card.model_copy(update={"rows": rows})


def _describe_message(context: UserContext, message: MessageRead) -> MessageContext:
    cards = [card for card in message.cards if not _is_card_hidden(card, context.user.tracking)]
    if context.user.fertile_window_hidden:
        cards = [_omit_fertile_window(card) for card in cards]
    card_texts = filter(None, (card.get_history_text() for card in cards))
    return MessageContext(
        role="user" if message.role == MessageRole.USER else "haru",
        text=" ".join([message.text[:MAX_CONTEXT_MESSAGE_LENGTH], *card_texts]),
    )


def _describe_profile(profile: ProfileRead, today: date) -> ProfileContext:
    return ProfileContext(
        sex=profile.sex,
        age=today.year - profile.birth_year,
        height_cm=round(profile.height_cm) if profile.height_cm else None,
        goal_weight_kg=round(profile.goal_weight_kg, 1) if profile.goal_weight_kg else None,
        preferences=profile.preferences,
    )


def _describe_today(user_state: UserState) -> TodayContext:
    return TodayContext(
        kcal_target=user_state.targets.calorie_target,
        glasses_target=user_state.targets.water_target_glasses,
        **_describe_day(user_state.days[-1]).model_dump(),
    )


def _describe_day(totals: DayTotals) -> DayContext:
    return DayContext(
        kcal_in=totals.kcal_in or 0,
        protein_g=round(totals.protein_g or 0),
        glasses=totals.glasses or 0,
        workout_min=totals.workout_min or 0,
        steps=totals.steps,
        sleep_min=totals.sleep_min,
    )


def _describe_week(days: list[DayTotals]) -> WeekContext:
    daily_kcal = [day.kcal_in for day in days if day.kcal_in is not None]
    daily_glasses = [day.glasses for day in days if day.glasses]
    weights_kg = [day.weight_kg for day in days if day.weight_kg]
    return WeekContext(
        logged_days=sum(day.is_logged for day in days),
        workouts=sum(day.workout_count or 0 for day in days),
        workout_min=sum(day.workout_min or 0 for day in days),
        average_kcal_in=round(fmean(daily_kcal)) if daily_kcal else None,
        average_glasses=round(fmean(daily_glasses)) if daily_glasses else None,
        weight_change_kg=round(weights_kg[-1] - weights_kg[0], 1) if len(weights_kg) > 1 else None,
    )


def _describe_goals(week: GoalWeek) -> list[GoalContext]:
    return [
        GoalContext(
            title=truncate_name(goal.title),
            days_elapsed=week.day_number,
            days_met=goal.met_day_count,
        )
        for goal in week.goals
    ]


def _describe_active_fast(user_state: UserState) -> FastContext | None:
    if user_state.active_fast is None:
        return None
    elapsed_hours = (user_state.written_at - user_state.active_fast.start_at) / timedelta(hours=1)
    return FastContext(plan=user_state.active_fast.plan, elapsed_hours=round(elapsed_hours, 1))
