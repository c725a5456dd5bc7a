"""Daily promises. Forms, chat and goals all save them here."""

from uuid import UUID

from app.domain.billing.tiers import Feature
from app.domain.habits.promises import Mission, compute_default_start_date
from app.domain.local_time import get_local_datetime
from app.models.promises import DailyPromise
from app.schemas.promises import PromiseWrite
from app.services.context import UserContext
from app.services.sync.records import find_record, save_record


async def save_promise(context: UserContext, record_id: UUID, write: PromiseWrite) -> DailyPromise:
    """Choosing a mission needs its tier. Keeping the stored one after a downgrade does not."""
    stored = await find_record(context, DailyPromise, record_id)
    stored_mission = stored.mission if stored else Mission.NONE
    if write.mission not in (Mission.NONE, stored_mission):
        context.require_feature(Feature.MISSION_ALARMS, write.updated_at)

    local_now = get_local_datetime(context.now, context.user.timezone)
    default_start_date = (
        stored.start_date if stored else compute_default_start_date(local_now, write.time)
    )
    values = write.model_dump() | {"start_date": write.start_date or default_start_date}
    return await save_record(context, DailyPromise, record_id, values)
