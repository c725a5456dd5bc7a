"""Checks a promise, or checks in a goal."""

from datetime import date
from typing import Literal

from app.ai.chat_fields import Day, Text
from app.domain.chat.stated_names import list_matching_indexes
from app.domain.errors import AppError, ErrorCode
from app.domain.habits.promises import is_backfill_expired, is_mission_expired, is_promise_due
from app.domain.sync.records import Collection, compute_next_version, derive_daily_id
from app.models.goals import GoalCheckIn
from app.models.promises import DailyPromise, PromiseCheck
from app.schemas.action_cards import GoalCheckInCard, PromiseCheckCard
from app.schemas.goals import GoalCheckInWrite, GoalProgress
from app.schemas.messages import AnyCard
from app.schemas.promises import PromiseCheckWrite, PromiseRead
from app.services.chat.cards import report_rejection
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.operations.references import build_choice_error, build_not_found_error
from app.services.chat.turn_context import ChatTurnContext
from app.services.context import UserContext
from app.services.goals.goal_progress import find_open_week, list_progress_on_date
from app.services.goals.goals import save_goal_check_in
from app.services.habits.promise_checks import has_active_mission, save_promise_check
from app.services.habits.promises import list_schedules
from app.services.sync.records import find_record, select_records

PROMPT = "complete: name, [day, rest]. The user did a promise or goal (name), or rests from it."

OUTCOME_PRIORITY = ("completed", "mission_required", "unchanged", "expired", "not_due")
"""Of several promises that match, those with the first of these outcomes are meant."""


class CompleteOperation(Operation):
    action: Literal["complete"]
    name: Text
    day: Day | None = None
    rest: bool | None = None


async def apply_operation(turn: ChatTurnContext, operation: CompleteOperation) -> list[AnyCard]:
    """A goal and its reminder can have the same title, and are then both completed."""
    with report_rejection(Collection.PROMISE_CHECKS):
        promise_date = turn.resolve_calendar_day(operation.day)
        if promise_date > turn.context.calendar_date:
            raise AppError(ErrorCode.DATE_IN_FUTURE, f"day {promise_date} is in the future.")
        goal_date = turn.resolve_day(operation.day)
    promises, goals = await _list_matches(turn, operation.name, goal_date)
    if operation.rest:
        goals = []
    if not promises and not goals:
        raise build_not_found_error(Collection.PROMISES)
    if len(goals) > 1:
        raise AppError(ErrorCode.NOT_FOUND, f"name matches {len(goals)} goals.")
    cards: list[AnyCard] = []
    if promises:
        # Before the day start, an evening promise means the evening that has not ended yet.
        if promise_date == turn.calendar_date and all(map(_is_after_noon, promises)):
            promise_date = turn.today
        cards.append(await _complete_promise(turn, operation, promises, promise_date))
    for goal in goals:
        with report_rejection(Collection.GOAL_CHECK_INS):
            cards.append(await _check_in_goal(turn.context, goal, goal_date))
    return cards


def _is_after_noon(promise: DailyPromise) -> bool:
    return not promise.is_any_time and promise.time >= "12:00"


async def _list_matches(
    turn: ChatTurnContext, name: str, day: date
) -> tuple[list[DailyPromise], list[GoalProgress]]:
    query = select_records(turn.context, DailyPromise).order_by(DailyPromise.time)
    promises = list(await turn.context.session.scalars(query))
    if turn.chosen_record_id:
        return [promise for promise in promises if promise.id == turn.chosen_record_id], []
    goals = await _list_goals(turn.context, day)
    titles = [promise.title for promise in promises] + [goal.title for goal in goals]
    matching_titles = {titles[index] for index in list_matching_indexes(name, titles)}
    return (
        [promise for promise in promises if promise.title in matching_titles],
        [goal for goal in goals if goal.title in matching_titles],
    )


async def _list_goals(context: UserContext, day: date) -> list[GoalProgress]:
    """Return the set that includes `day`, or else the open set, whose check-in rejects `day`."""
    if goals := await list_progress_on_date(context, day):
        return goals
    week = await find_open_week(context)
    return week.goals if week else []


async def _complete_promise(
    turn: ChatTurnContext, operation: CompleteOperation, promises: list[DailyPromise], day: date
) -> PromiseCheckCard:
    """Of open promises with one title, such as two daily doses, the earliest is completed."""
    context = turn.context
    cards = [await _build_promise_card(turn, operation, promise, day) for promise in promises]
    card = min(cards, key=lambda card: OUTCOME_PRIORITY.index(card.outcome))
    if card.outcome != "completed":
        return card
    open_ids = {card.promise_id for card in cards if card.outcome == "completed"}
    open_promises = [PromiseRead.model_validate(item) for item in promises if item.id in open_ids]
    if len({promise.title for promise in open_promises}) > 1:
        raise build_choice_error(turn, operation, Collection.PROMISES, open_promises)
    stored = await find_record(context, PromiseCheck, card.check_id)
    write = PromiseCheckWrite(
        promise_id=card.promise_id,
        date=day,
        done_at=None if operation.rest else turn.user_state.written_at,
        is_rest=bool(operation.rest),
        updated_at=compute_next_version(context.now, stored.updated_at if stored else None),
    )
    with report_rejection(Collection.PROMISE_CHECKS):
        await save_promise_check(context, card.check_id, write)
    return card


async def _build_promise_card(
    turn: ChatTurnContext, operation: CompleteOperation, promise: DailyPromise, day: date
) -> PromiseCheckCard:
    """Return the card that completing `promise` would give. It writes nothing."""
    context, written_at = turn.context, turn.user_state.written_at
    check_id = derive_daily_id(promise.id, Collection.PROMISE_CHECKS, day)
    check = await find_record(context, PromiseCheck, check_id)
    card = PromiseCheckCard(outcome="completed", promise_id=promise.id, date=day, check_id=check_id)
    if check and not check.deleted_at and (check.done_at or (check.is_rest and operation.rest)):
        card.outcome = "unchanged"
    elif not is_promise_due(list_schedules(context, promise), day):
        card.outcome = "not_due"
    elif is_backfill_expired(day, written_at):
        card.outcome = "expired"
    elif has_active_mission(context, promise) and not operation.rest:
        card.outcome = "expired" if is_mission_expired(day, written_at) else "mission_required"
    return card


async def _check_in_goal(context: UserContext, goal: GoalProgress, day: date) -> GoalCheckInCard:
    check_in_id = derive_daily_id(goal.id, Collection.GOAL_CHECK_INS, day)
    card = GoalCheckInCard(outcome="completed", goal_id=goal.id, date=day, check_in_id=check_in_id)
    if any(result.date == day and result.met for result in goal.days):
        card.outcome = "unchanged"
        return card
    stored = await find_record(context, GoalCheckIn, check_in_id)
    card.was_marked_missed = stored is not None and stored.deleted_at is None
    version = compute_next_version(context.now, stored.updated_at if stored else None)
    write = GoalCheckInWrite(goal_id=goal.id, date=day, met=True, updated_at=version)
    await save_goal_check_in(context, check_in_id, write)
    return card


DEFINITION = OperationDefinition(CompleteOperation, PROMPT, apply_operation)
