"""Steps and sleep, as a device imports them from its health app or the user types them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete

from app.domain.billing.tiers import get_history_window_start
from app.domain.errors import AppError, ErrorCode
from app.domain.stats.periods import ONE_DAY
from app.domain.sync.records import TYPED_DEVICE_ID, Collection, derive_daily_id
from app.models.health_days import IS_TYPED_READING, HealthDaily
from app.schemas.health_days import HealthDayWrite
from app.services.context import UserContext, lock_user
from app.services.sync.records import find_record, save_record, select_records, update_record

METRIC_NAMES = ("steps", "sleep_min")


async def save_health_day(context: UserContext, write: HealthDayWrite) -> HealthDaily:
    """Create or replace one device's reading of `write.date`. A null erases no import."""
    # A device in a time zone east of the account's is up to one day ahead.
    if write.date > context.calendar_date + ONE_DAY:
        raise AppError(ErrorCode.DATE_IN_FUTURE, "date is after the user's current local date.")
    device_id = write.device_id or context.user.id
    record_id = derive_daily_id(device_id, Collection.HEALTH_DAYS, write.date)
    await lock_user(context.session, context.user.id)
    stored = await find_record(context, HealthDaily, record_id)
    values = write.model_dump() | {"device_id": device_id}
    if stored and stored.deleted_at is None and device_id != TYPED_DEVICE_ID:
        values |= {name: getattr(stored, name) for name in METRIC_NAMES if values[name] is None}
    return await save_record(context, HealthDaily, record_id, values)


async def delete_health_days(context: UserContext, device_ids: Sequence[UUID] | None) -> None:
    """Erase the readings of `device_ids`, or of every device if it is None.

    Days that a device may hold stay as empty, deleted rows for its sync.
    """
    is_selected = ~IS_TYPED_READING if device_ids is None else HealthDaily.device_id.in_(device_ids)
    first_synced_date = get_history_window_start(context.today) - ONE_DAY
    await context.session.execute(
        delete(HealthDaily).where(
            HealthDaily.user_id == context.user.id,
            HealthDaily.date < first_synced_date,
            is_selected,
        )
    )
    query = select_records(context, HealthDaily, include_deleted=True).where(is_selected)
    changes = {"deleted_at": context.now, **dict.fromkeys(METRIC_NAMES)}
    for record in (await context.session.scalars(query)).all():
        await update_record(context, HealthDaily, record.id, changes)
