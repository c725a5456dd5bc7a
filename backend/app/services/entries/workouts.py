from uuid import UUID

from app.domain.entries.workout_energy import DEFAULT_BODY_WEIGHT_KG
from app.models.entries import WorkoutEntry
from app.schemas.entries import WorkoutWrite
from app.services.context import UserContext
from app.services.entries.entries import build_entry_values, find_latest_weight_kg
from app.services.entries.workout_values import build_workout_values
from app.services.health_samples.ledger import replace_imported_duplicate
from app.services.sync.records import find_record, save_record


async def save_workout(context: UserContext, entry_id: UUID, write: WorkoutWrite) -> WorkoutEntry:
    workout_values = build_workout_values(write, await _get_body_weight_kg(context, entry_id))
    values = build_entry_values(context, write, write.at) | workout_values
    workout = await save_record(context, WorkoutEntry, entry_id, values)
    await replace_imported_duplicate(context, workout)
    return workout


async def _get_body_weight_kg(context: UserContext, entry_id: UUID) -> float:
    """An edit keeps the weight of the first save, so a later weigh-in changes nothing."""
    if stored_workout := await find_record(context, WorkoutEntry, entry_id):
        return stored_workout.body_weight_kg
    return await find_latest_weight_kg(context) or DEFAULT_BODY_WEIGHT_KG
