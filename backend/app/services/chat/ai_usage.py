"""The daily AI allowance: reserve a use, then count or release it."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.ai.structured_output import MAX_ANSWER_ATTEMPTS
from app.domain.billing.tiers import TIER_DEFINITIONS
from app.domain.errors import AppError, ErrorCode
from app.integrations.language_model import MAX_MODEL_TIMEOUT_SECONDS
from app.models.ai_usage import AiReservation, AiUsage
from app.schemas.account import AiUsageRead
from app.services.context import UserContext
from app.services.sync.records import select_user_rows

LEASE_DURATION = timedelta(seconds=MAX_ANSWER_ATTEMPTS * MAX_MODEL_TIMEOUT_SECONDS + 15)
UNCOUNTED_ATTEMPT_WINDOW = timedelta(minutes=10)
MAX_UNCOUNTED_ATTEMPTS = 30


async def read_ai_usage(context: UserContext) -> AiUsageRead:
    usage = await context.session.get(
        AiUsage, (context.user.id, context.today), populate_existing=True
    )
    return _describe_usage(context, usage.count if usage else 0)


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
    result = await context.session.execute(
        insert(AiUsage)
        .values(user_id=context.user.id, date=context.today, count=1)
        .on_conflict_do_update(
            index_elements=[AiUsage.user_id, AiUsage.date], set_={"count": AiUsage.count + 1}
        )
        .returning(AiUsage.count)
    )
    return _describe_usage(context, result.scalar_one())


async def release_ai_use(session: AsyncSession, reservation: AiReservation, now: datetime) -> None:
    await session.execute(
        update(AiReservation)
        .filter_by(user_id=reservation.user_id, id=reservation.id)
        .values(expires_at=now)
    )


async def _check_allowance(context: UserContext, client_id: UUID) -> None:
    usage = await read_ai_usage(context)
    query = select_user_rows(context, AiReservation).where(
        AiReservation.expires_at > context.now - UNCOUNTED_ATTEMPT_WINDOW
    )
    reservations = (await context.session.scalars(query)).all()
    live_leases = [lease for lease in reservations if lease.expires_at > context.now]
    uncounted_attempt_count = len(reservations) - len(live_leases)

    if any(lease.client_id == client_id for lease in live_leases):
        raise AppError(ErrorCode.CHAT_IN_PROGRESS, f"clientId {client_id} is being processed.")
    if len(live_leases) >= usage.remaining:
        message = f"The daily limit of {usage.limit} AI uses is reached."
        raise AppError(ErrorCode.AI_LIMIT_REACHED, message, limit=usage.limit)
    if uncounted_attempt_count >= MAX_UNCOUNTED_ATTEMPTS:
        message = f"{MAX_UNCOUNTED_ATTEMPTS} attempts failed within {UNCOUNTED_ATTEMPT_WINDOW}."
        raise AppError(ErrorCode.RATE_LIMITED, message)


def _describe_usage(context: UserContext, use_count: int) -> AiUsageRead:
    limit = TIER_DEFINITIONS[context.tier].daily_ai_limit
    return AiUsageRead(date=context.today, limit=limit, remaining=max(0, limit - use_count))
