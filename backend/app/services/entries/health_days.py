"""Steps and sleep, as a device imports them from its health app."""

from sqlalchemy import delete

from app.domain.billing.tiers import get_history_window_start
from app.domain.errors import AppError, ErrorCode
from app.domain.stats.periods import ONE_DAY
from app.domain.sync.records import Collection, derive_daily_id
from app.models.health_days import HealthDaily
from app.schemas.health_days import HealthDayWrite
from app.services.context import UserContext
from app.services.sync.records import save_record, select_records, update_record


async def save_health_day(context: UserContext, write: HealthDayWrite) -> HealthDaily:
    """Create or replace the one record of `write.date`."""
    # A device in a time zone east of the account's is up to one day ahead.
    if write.date > context.today + ONE_DAY:
        raise AppError(ErrorCode.DATE_IN_FUTURE, "date is after the user's current local date.")
    record_id = derive_daily_id(context.user.id, Collection.HEALTH_DAYS, write.date)
    return await save_record(context, HealthDaily, record_id, write.model_dump())


async def delete_all_health_days(context: UserContext) -> None:
    """Erase every metric. Days that a device may hold stay as empty, deleted rows for its sync."""
    first_synced_date = get_history_window_start(context.today) - ONE_DAY
    await context.session.execute(
        delete(HealthDaily).where(
            HealthDaily.user_id == context.user.id, HealthDaily.date < first_synced_date
        )
    )
    query = select_records(context, HealthDaily, include_deleted=True)
    changes = {"deleted_at": context.now, "steps": None, "sleep_min": None}
    for record in (await context.session.scalars(query)).all():
        await update_record(context, HealthDaily, record.id, changes)
