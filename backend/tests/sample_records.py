"""One valid record for each synced collection."""

from datetime import timedelta
from uuid import UUID

from app.domain.sync.records import Collection, derive_daily_id
from app.schemas.messages import MessageContent
from app.schemas.reports import ReportMetrics
from app.services.sync.collections import MODELS_BY_COLLECTION
from app.services.sync.records import save_record
from tests.api_client import ENTRY_DEFAULTS
from tests.fakes.clock import START_TIME

SAMPLE_ID = UUID("11111111-1111-4111-8111-111111111111")
SAMPLE_DATE = START_TIME.date()

COLLECTION_PATHS = {
    Collection.MEALS: "/entries/meals",
    Collection.WORKOUTS: "/entries/workouts",
    Collection.WATER: "/entries/water",
    Collection.WEIGHTS: "/entries/weights",
    Collection.FASTS: "/entries/fasts",
    Collection.CYCLE_DAYS: "/entries/cycle-days",
    Collection.MOOD_DAYS: "/entries/mood-days",
    Collection.MEASUREMENTS: "/entries/measurements",
    Collection.PROMISES: "/promises",
    Collection.PROMISE_CHECKS: "/promise-checks",
    Collection.GOALS: "/goals",
    Collection.GOAL_CHECK_INS: "/goal-check-ins",
    Collection.HEALTH_DAYS: "/health-days",
    Collection.MESSAGES: "/messages",
    Collection.MEMORIES: "/memories",
    Collection.SAVED_FOODS: "/saved-foods",
    Collection.REPORTS: "/reports",
}
PARENT_COLLECTIONS = {
    Collection.PROMISE_CHECKS: Collection.PROMISES,
    Collection.GOAL_CHECK_INS: Collection.GOALS,
}
WRITE_BODIES = {
    Collection.FASTS: {
        "plan": "16:8",
        "startAt": (START_TIME - timedelta(hours=1)).isoformat(),
        "timezone": "UTC",
    },
    Collection.CYCLE_DAYS: {"date": str(SAMPLE_DATE), "flow": "medium"},
    Collection.MOOD_DAYS: {"date": str(SAMPLE_DATE), "mood": "good", "symptoms": ["tired"]},
    Collection.MEASUREMENTS: {"date": str(SAMPLE_DATE), "waistCm": 78},
    Collection.PROMISES: {"title": "Stretch", "time": "22:00", "repeatDays": [7]},
    Collection.PROMISE_CHECKS: {
        "promiseId": str(SAMPLE_ID),
        "date": str(SAMPLE_DATE),
        "doneAt": START_TIME.isoformat(),
    },
    Collection.GOALS: {"setId": str(SAMPLE_ID), "title": "Walk", "metric": "manual", "target": 0},
    Collection.GOAL_CHECK_INS: {"goalId": str(SAMPLE_ID), "date": str(SAMPLE_DATE), "met": True},
    Collection.HEALTH_DAYS: {"date": str(SAMPLE_DATE), "steps": 8000},
    Collection.MEMORIES: {"fact": "Is vegetarian", "category": "diet"},
    Collection.SAVED_FOODS: {
        "kind": "food",
        "name": "Protein bar",
        "label": {"basis": "per_serving", "kcal": 200},
    },
}
SERVER_WRITTEN_COLUMNS = {
    Collection.MESSAGES: dict(MessageContent(role="assistant", text="Hi.", created_at=START_TIME)),
    Collection.REPORTS: {
        "date": SAMPLE_DATE,
        "body": "A good day.",
        "suggestion": "Take a walk.",
        "figures": dict.fromkeys(ReportMetrics.model_fields, 1),
    },
}


async def create_sample_records(client, open_context):
    """Store one record in each collection for `client`, who must have Pro Max."""
    for collection in Collection:
        if collection in SERVER_WRITTEN_COLUMNS:
            values = SERVER_WRITTEN_COLUMNS[collection] | {"updated_at": START_TIME}
            async with open_context(client.user_id) as context:
                await save_record(context, MODELS_BY_COLLECTION[collection], SAMPLE_ID, values)
        else:
            (await _put_sample_record(client, collection)).raise_for_status()


async def _put_sample_record(client, collection):
    if collection in ENTRY_DEFAULTS:
        return await client.put_entry(collection, SAMPLE_ID)
    record_id = SAMPLE_ID
    if collection in PARENT_COLLECTIONS:
        await _put_sample_record(client, PARENT_COLLECTIONS[collection])
        record_id = derive_daily_id(SAMPLE_ID, collection, SAMPLE_DATE)
    path = COLLECTION_PATHS[collection]
    return await client.put_record(path, record_id, **WRITE_BODIES[collection])
