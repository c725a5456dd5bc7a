"""The records that are stored before a case's first message. The names are model-written.

The values are constants, so that a case can state the exact result of a query.
"""

import tomllib
from dataclasses import replace
from datetime import datetime
from uuid import UUID, uuid4

from app.domain.sync.records import Collection, derive_daily_id
from app.schemas.goals import GoalCheckInWrite, GoalWrite
from app.schemas.health_days import HealthDayWrite
from app.schemas.memories import MemoryWrite
from app.schemas.promises import PromiseCheckWrite
from app.services.chat.memories import save_memory
from app.services.chat.record_types import save_fields
from app.services.context import UserContext
from app.services.entries.health_days import save_health_day
from app.services.goals.goals import save_goal, save_goal_check_in
from app.services.habits.promise_checks import save_promise_check
from eval.cases import DATA_DIRECTORY, JsonFields, RowsByCollection

HISTORY = tomllib.loads((DATA_DIRECTORY / "history.toml").read_text(encoding="utf-8"))
NAME_FIELDS = ("description", "activity", "title", "fact")


async def seed_history(context: UserContext) -> None:
    for collection, rows in HISTORY["records"].items():
        for row in rows:
            await _save_record(context, Collection(collection), _translate_names(context, row))


async def seed_records(context: UserContext, records: RowsByCollection) -> None:
    for collection, rows in records.items():
        for row in rows:
            await _save_record(context, collection, row | {"at": datetime.fromisoformat(row["at"])})


def _translate_names(context: UserContext, row: JsonFields) -> JsonFields:
    locale = context.user.locale
    names = {field: HISTORY["names"][row[field]][locale] for field in NAME_FIELDS if field in row}
    return row | names


async def _save_record(context: UserContext, collection: Collection, row: JsonFields) -> None:
    """Save `row` as of its `at`, which is also the time of an entry."""
    context = replace(context, now=row["at"])
    record_id = uuid4()
    times = {"updatedAt": context.now, "eatenAt": context.now, "date": context.today}
    fields = {"timezone": context.user.timezone, **times, **row}
    match collection:
        case Collection.GOALS:
            await save_goal(context, record_id, GoalWrite.model_validate(fields))
        case Collection.HEALTH_DAYS:
            await save_health_day(context, HealthDayWrite.model_validate(fields))
        case Collection.MEMORIES:
            await save_memory(context, record_id, MemoryWrite.model_validate(fields))
        case _:
            await save_fields(context, collection, record_id, fields)
    for done_at in row.get("doneAt", []):
        await _save_completion(replace(context, now=done_at), collection, record_id)


async def _save_completion(context: UserContext, collection: Collection, owner_id: UUID) -> None:
    now, today = context.now, context.today
    if collection is Collection.GOALS:
        check_in = GoalCheckInWrite(goal_id=owner_id, date=today, met=True, updated_at=now)
        check_in_id = derive_daily_id(owner_id, Collection.GOAL_CHECK_INS, today)
        await save_goal_check_in(context, check_in_id, check_in)
    else:
        check = PromiseCheckWrite(promise_id=owner_id, date=today, done_at=now, updated_at=now)
        check_id = derive_daily_id(owner_id, Collection.PROMISE_CHECKS, today)
        await save_promise_check(context, check_id, check)
