"""Deletes the rows that nothing reads any more."""

from datetime import datetime, timedelta

from sqlalchemy import delete

from app.db.engine import SessionFactory
from app.domain.sync.retention import RESTORE_PERIOD
from app.models.ai_usage import AiReservation, RetainedAiUsage
from app.models.auth import RateLimitWindow, SignInCode, SignInLink, UserSession
from app.models.coach_jobs import CoachJob
from app.models.label_readings import LabelReading
from app.models.overwritten_records import OverwrittenRecord
from app.services.chat.ai_usage import UNCOUNTED_ATTEMPT_WINDOW

COACH_JOB_RETENTION = timedelta(days=30)


async def delete_expired_rows(session_factory: SessionFactory, now: datetime) -> None:
    statements = (
        delete(UserSession).where(UserSession.expires_at <= now),
        delete(SignInCode).where(SignInCode.expires_at <= now),
        delete(SignInLink).where(SignInLink.expires_at <= now),
        delete(RateLimitWindow).where(RateLimitWindow.expires_at <= now),
        delete(AiReservation).where(AiReservation.expires_at <= now - UNCOUNTED_ATTEMPT_WINDOW),
        delete(RetainedAiUsage).where(RetainedAiUsage.expires_at <= now),
        delete(LabelReading).where(LabelReading.expires_at <= now),
        delete(CoachJob).where(CoachJob.date < (now - COACH_JOB_RETENTION).date()),
        delete(OverwrittenRecord).where(OverwrittenRecord.created_at <= now - RESTORE_PERIOD),
    )
    for statement in statements:
        async with session_factory.begin() as session:
            await session.execute(statement)
