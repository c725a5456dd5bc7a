"""The daily AI allowance: reserve a use, then count or release it."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Date, Row, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.ai.structured_output import MAX_ANSWER_ATTEMPTS
from app.db.base import Base
from app.domain.billing.tiers import TIER_DEFINITIONS
from app.domain.errors import AppError, ErrorCode
from app.integrations.language_model import MAX_MODEL_TIMEOUT_SECONDS
from app.models.ai_usage import AiReservation, AiUsage
from app.schemas.account import AiUsageRead
from app.services.context import UserContext

LEASE_DURATION = timedelta(seconds=MAX_ANSWER_ATTEMPTS * MAX_MODEL_TIMEOUT_SECONDS + 15)
UNCOUNTED_ATTEMPT_WINDOW = timedelta(minutes=10)
MAX_UNCOUNTED_ATTEMPTS = 30

_usage = Base.metadata.tables[AiUsage.__tablename__]
_reservations = Base.metadata.tables[AiReservation.__tablename__]
_is_live = _reservations.c.expires_at > bindparam("now")

_USE_COUNT_QUERY = select(_usage.c.count).where(
    _usage.c.user_id == bindparam("user_id"), _usage.c.date == bindparam("day")
)
_ALLOWANCE_QUERY = select(
    func.coalesce(_USE_COUNT_QUERY.scalar_subquery(), 0).label("use_count"),
    func.count().filter(_is_live).label("lease_count"),
    func.count().filter(~_is_live).label("uncounted_attempt_count"),
    func.bool_or(_is_live & (_reservations.c.client_id == bindparam("client_id"))).label(
        "is_in_progress"
    ),
).where(
    _reservations.c.user_id == bindparam("user_id"),
    _reservations.c.expires_at > bindparam("window_start"),
)
_new_lease = insert(_reservations).values(
    {column: bindparam(f"lease_{column.name}") for column in _reservations.c}
)
# The counts do not include the new lease, because a statement does not see its own writes.
_RESERVE_USE = _ALLOWANCE_QUERY.add_cte(_new_lease.cte("new_lease"))

_ended_lease = (
    delete(_reservations)
    .filter_by(user_id=bindparam("owner_id"), id=bindparam("reservation_id"))
    .where(_is_live)
    .returning(_reservations.c.user_id)
    .cte("ended_lease")
)
_COUNT_USE = (
    insert(_usage)
    .from_select(
        ["user_id", "date", "count"], select(_ended_lease, bindparam("day", type_=Date), 1)
    )
    .on_conflict_do_update(constraint=_usage.primary_key, set_={"count": _usage.c.count + 1})
    .returning(_usage.c.count)
)


async def read_ai_usage(context: UserContext) -> AiUsageRead:
    parameters = {"user_id": context.user.id, "day": context.today}
    return _describe_usage(context, await context.session.scalar(_USE_COUNT_QUERY, parameters) or 0)


async def reserve_ai_use(context: UserContext, client_id: UUID) -> AiReservation:
    """Take a lease on one of today's uses.

    The caller holds the user's row lock, and rolls back if this raises.
    """
    if not context.user.has_ai_consent:
        raise AppError(ErrorCode.CONSENT_REQUIRED, "The user has not consented to AI use.")
    lease = {
        "user_id": context.user.id,
        "id": uuid4(),
        "client_id": client_id,
        "expires_at": context.now + LEASE_DURATION,
    }
    parameters = {
        "user_id": context.user.id,
        "client_id": client_id,
        "day": context.today,
        "now": context.now,
        "window_start": context.now - UNCOUNTED_ATTEMPT_WINDOW,
        **{f"lease_{name}": value for name, value in lease.items()},
    }
    result = await context.session.execute(_RESERVE_USE, parameters)
    _check_allowance(context, client_id, result.one())
    return AiReservation(**lease)


async def count_ai_use(context: UserContext, reservation: AiReservation) -> AiUsageRead:
    """Turn a live lease into a counted use. The caller holds the user's row lock."""
    parameters = {
        "owner_id": reservation.user_id,
        "reservation_id": reservation.id,
        "now": context.now,
        "day": context.today,
    }
    use_count = await context.session.scalar(_COUNT_USE, parameters)
    if use_count is None:
        raise AppError(ErrorCode.MODEL_UNAVAILABLE, "The lease expired before the model answered.")
    return _describe_usage(context, use_count)


async def release_ai_use(session: AsyncSession, reservation: AiReservation, now: datetime) -> None:
    await session.execute(
        update(AiReservation)
        .filter_by(user_id=reservation.user_id, id=reservation.id)
        .values(expires_at=now)
    )


def _check_allowance(
    context: UserContext, client_id: UUID, allowance: Row[int, int, int, bool | None]
) -> None:
    if allowance.is_in_progress:
        raise AppError(ErrorCode.CHAT_IN_PROGRESS, f"clientId {client_id} is being processed.")
    usage = _describe_usage(context, allowance.use_count)
    if allowance.lease_count >= usage.remaining:
        message = f"The daily limit of {usage.limit} AI uses is reached."
        raise AppError(ErrorCode.AI_LIMIT_REACHED, message, limit=usage.limit)
    if allowance.uncounted_attempt_count >= MAX_UNCOUNTED_ATTEMPTS:
        message = f"{MAX_UNCOUNTED_ATTEMPTS} attempts failed within {UNCOUNTED_ATTEMPT_WINDOW}."
        raise AppError(ErrorCode.RATE_LIMITED, message)


def _describe_usage(context: UserContext, use_count: int) -> AiUsageRead:
    limit = TIER_DEFINITIONS[context.tier].daily_ai_limit
    return AiUsageRead(date=context.today, limit=limit, remaining=max(0, limit - use_count))
