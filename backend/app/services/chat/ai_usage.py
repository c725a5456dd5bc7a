"""The daily AI allowance: reserve a use, then count or release it."""

from datetime import datetime, time, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.ai.structured_output import MAX_ANSWER_ATTEMPTS
from app.domain.billing.tiers import TIER_DEFINITIONS
from app.domain.errors import AppError, ErrorCode
from app.domain.local_time import resolve_wall_time
from app.integrations.language_model import MAX_MODEL_TIMEOUT_SECONDS, MAX_SLOT_WAIT_SECONDS
from app.models.ai_usage import AiReservation, AiUsage
from app.schemas.account import AiUsageRead
from app.services.context import UserContext
from app.services.prebuilt_queries import execute_for_user, prebuild_user_query

MAX_DATE_DIFFERENCE_BETWEEN_ZONES = timedelta(days=2)
LEASE_DURATION = timedelta(
    seconds=MAX_ANSWER_ATTEMPTS * (MAX_SLOT_WAIT_SECONDS + MAX_MODEL_TIMEOUT_SECONDS) + 5
)
UNCOUNTED_ATTEMPT_WINDOW = timedelta(days=1)
MAX_UNCOUNTED_ATTEMPTS_BY_WINDOW = {timedelta(minutes=10): 30, UNCOUNTED_ATTEMPT_WINDOW: 100}

_CURRENT_USAGE_QUERY = (
    prebuild_user_query(AiUsage)
    .where(
        AiUsage.date >= bindparam("earliest_date"),
        (AiUsage.date >= bindparam("today")) | (AiUsage.resets_at > bindparam("now")),
    )
    .order_by(AiUsage.date.desc())
    .limit(1)
)
_RESERVATIONS_QUERY = prebuild_user_query(AiReservation).where(
    AiReservation.expires_at > bindparam("expires_after")
)


async def read_ai_usage(context: UserContext) -> AiUsageRead:
    usage = await find_current_usage(context)
    return _describe_usage(context, usage.count if usage else 0)


async def find_current_usage(context: UserContext) -> AiUsage | None:
    """A day's count lasts until that day has ended both in its own zone and in the user's."""
    today = context.calendar_date
    earliest_date = today - MAX_DATE_DIFFERENCE_BETWEEN_ZONES
    result = await execute_for_user(
        context, _CURRENT_USAGE_QUERY, earliest_date=earliest_date, today=today, now=context.now
    )
    return result.scalar()


async def reserve_ai_use(context: UserContext, client_id: UUID) -> AiReservation:
    """Take a lease on one of today's uses. The caller holds the user's row lock."""
    if not context.user.has_ai_consent:
        raise AppError(ErrorCode.CONSENT_REQUIRED, "The user has not consented to AI use.")
    await _check_allowance(context, client_id)
    reservation = AiReservation(
        user_id=context.user.id,
        id=uuid4(),
        client_id=client_id,
        expires_at=context.now + LEASE_DURATION,
    )
    context.session.add(reservation)
    return reservation


async def count_ai_use(context: UserContext, reservation: AiReservation) -> AiUsageRead:
    """Turn a live lease into a counted use. The caller holds the user's row lock."""
    deleted_lease_id = await context.session.scalar(
        delete(AiReservation)
        .filter_by(user_id=context.user.id, id=reservation.id)
        .where(AiReservation.expires_at > context.now)
        .returning(AiReservation.id)
    )
    if deleted_lease_id is None:
        raise AppError(ErrorCode.MODEL_UNAVAILABLE, "The lease expired before the model answered.")
    usage = await find_current_usage(context)
    if usage is None:
        tomorrow = context.calendar_date + timedelta(days=1)
        resets_at = resolve_wall_time(tomorrow, time.min, context.user.timezone)
        usage = AiUsage(
            user_id=context.user.id, date=context.calendar_date, count=0, resets_at=resets_at
        )
        context.session.add(usage)
    usage.count += 1
    return _describe_usage(context, usage.count)


async def cancel_ai_use(session: AsyncSession, reservation: AiReservation) -> None:
    """End a lease whose model call never started. It is not an attempt."""
    await session.execute(
        delete(AiReservation).filter_by(user_id=reservation.user_id, id=reservation.id)
    )


async def release_ai_use(session: AsyncSession, reservation: AiReservation, now: datetime) -> None:
    """End a lease, and keep its row as an uncounted attempt."""
    await session.execute(
        update(AiReservation)
        .filter_by(user_id=reservation.user_id, id=reservation.id)
        .values(expires_at=now)
    )


async def _check_allowance(context: UserContext, client_id: UUID) -> None:
    usage = await read_ai_usage(context)
    result = await execute_for_user(
        context, _RESERVATIONS_QUERY, expires_after=context.now - UNCOUNTED_ATTEMPT_WINDOW
    )
    reservations = result.scalars().all()
    live_leases = [lease for lease in reservations if lease.expires_at > context.now]
    attempt_ages = [context.now - row.expires_at for row in reservations if row not in live_leases]

    if any(lease.client_id == client_id for lease in live_leases):
        raise AppError(ErrorCode.CHAT_IN_PROGRESS, f"clientId {client_id} is being processed.")
    if len(live_leases) >= usage.remaining:
        message = f"The daily limit of {usage.limit} AI uses is reached."
        raise AppError(ErrorCode.AI_LIMIT_REACHED, message, limit=usage.limit)
    for window, max_attempt_count in MAX_UNCOUNTED_ATTEMPTS_BY_WINDOW.items():
        if sum(age < window for age in attempt_ages) >= max_attempt_count:
            message = f"{max_attempt_count} attempts failed within {window}."
            raise AppError(ErrorCode.RATE_LIMITED, message)


def _describe_usage(context: UserContext, use_count: int) -> AiUsageRead:
    limit = TIER_DEFINITIONS[context.tier].daily_ai_limit
    return AiUsageRead(date=context.calendar_date, limit=limit, remaining=max(0, limit - use_count))
