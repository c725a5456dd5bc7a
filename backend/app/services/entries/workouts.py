from uuid import UUID

from sqlalchemy import bindparam, select

from app.domain.entries.workout_energy import DEFAULT_BODY_WEIGHT_KG
from app.models.entries import WorkoutEntry
from app.schemas.entries import WorkoutWrite
from app.services.context import UserContext
from app.services.entries.entries import LATEST_WEIGHT_QUERY, build_entry_values
from app.services.entries.workout_values import build_workout_values
from app.services.health_samples.ledger import replace_imported_duplicate
from app.services.prebuilt_queries import fetch_user_rows, prebuild_user_query
from app.services.sync.records import save_record

_STORED_WEIGHT_QUERY = (
    prebuild_user_query(WorkoutEntry)
    .with_only_columns(WorkoutEntry.body_weight_kg)
    .where(WorkoutEntry.id == bindparam("entry_id"))
)
_WEIGHTS_QUERY = select(
    _STORED_WEIGHT_QUERY.scalar_subquery(), LATEST_WEIGHT_QUERY.scalar_subquery()
)


async def save_workout(context: UserContext, entry_id: UUID, write: WorkoutWrite) -> WorkoutEntry:
    workout_values = build_workout_values(write, await _get_body_weight_kg(context, entry_id))
    values = build_entry_values(context, write, write.at) | workout_values
    workout = await save_record(context, WorkoutEntry, entry_id, values)
    await replace_imported_duplicate(context, workout)
    return workout


async def _get_body_weight_kg(context: UserContext, entry_id: UUID) -> float:
    """An edit keeps the weight of the first save, so a later weigh-in changes nothing."""
    [(stored_kg, latest_kg)] = await fetch_user_rows(context, _WEIGHTS_QUERY, entry_id=entry_id)
    return float(stored_kg or latest_kg or DEFAULT_BODY_WEIGHT_KG)
