from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from app.models.ai_usage import AiReservation
from app.models.auth import RateLimitWindow, SignInCode, UserSession
from app.models.coach_jobs import CoachJob
from app.models.overwritten_records import OverwrittenRecord
from app.services.expired_rows import delete_expired_rows
from tests.user_tables import insert_sample_rows

EXPIRING_MODELS = [
    AiReservation,
    CoachJob,
    OverwrittenRecord,
    RateLimitWindow,
    SignInCode,
    UserSession,
]


@pytest.fixture(autouse=True)
async def rows(app, client):
    """The sample rows expire on 2027-01-01 at 00:00; the others after January 10."""
    await insert_sample_rows(app, client.user_id)
    (await client.post("/auth/email", json={"email": "mina@example.com"})).raise_for_status()


async def list_models_with_rows(runtime):
    async with runtime.session_factory() as session:
        return [
            model
            for model in EXPIRING_MODELS
            if await session.scalar(select(func.count()).select_from(model))
        ]


async def test_expired_rows_are_deleted(runtime):
    await delete_expired_rows(runtime.session_factory, datetime(2028, 1, 1, tzinfo=UTC))

    assert await list_models_with_rows(runtime) == []


async def test_rows_that_are_still_read_are_kept(runtime):
    await delete_expired_rows(runtime.session_factory, datetime(2027, 1, 1, 0, 5, tzinfo=UTC))

    assert await list_models_with_rows(runtime) == EXPIRING_MODELS
