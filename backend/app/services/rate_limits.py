"""Fixed-window request counters, shared by all API processes."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert

from app.domain.errors import AppError, ErrorCode
from app.models.auth import RateLimitWindow
from app.services.runtime import Runtime


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


async def enforce_rate_limit(runtime: Runtime, limit: RateLimit, subject: str) -> None:
    if not await count_request(runtime, limit, subject):
        message = f"{limit.name} allows {limit.max_requests} requests per {limit.window}."
        raise AppError(ErrorCode.RATE_LIMITED, message)


async def count_request(runtime: Runtime, limit: RateLimit, subject: str) -> bool:
    """Count one request by `subject`, and return whether it is within `limit`.

    The count has a transaction of its own, so that failed requests count too.
    """
    now = runtime.integrations.clock.get_time()
    key_hash = _hash_key(limit, subject)
    is_open = RateLimitWindow.expires_at > now
    statement = (
        insert(RateLimitWindow)
        .values(key_hash=key_hash, request_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key_hash],
            set_={
                "request_count": case((is_open, RateLimitWindow.request_count + 1), else_=1),
                "expires_at": case((is_open, RateLimitWindow.expires_at), else_=now + limit.window),
            },
        )
        .returning(RateLimitWindow.request_count)
    )
    async with runtime.session_factory.begin() as session:
        request_count = (await session.execute(statement)).scalar_one()
    return request_count <= limit.max_requests


async def refund_request(runtime: Runtime, limit: RateLimit, subject: str) -> None:
    """Undo the count of one request whose failure `subject` did not cause."""
    async with runtime.session_factory.begin() as session:
        await session.execute(
            update(RateLimitWindow)
            .where(RateLimitWindow.key_hash == _hash_key(limit, subject))
            .values(request_count=RateLimitWindow.request_count - 1)
        )


def _hash_key(limit: RateLimit, subject: str) -> str:
    return hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()
