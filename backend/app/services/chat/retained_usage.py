"""Transfers a day's AI count from a deleted account to a new one with the same address."""

import hmac
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import delete

from app.models.ai_usage import AiUsage, RetainedAiUsage
from app.services.chat.ai_usage import find_current_usage
from app.services.context import UserContext

RETENTION_DURATION = timedelta(hours=48)


async def retain_ai_usage(context: UserContext, secret: SecretStr) -> None:
    usage = await find_current_usage(context)
    if usage is None or context.user.email is None:
        return
    await context.session.merge(
        RetainedAiUsage(
            email_hash=_hash_email(context.user.email, secret),
            date=usage.date,
            count=usage.count,
            resets_at=usage.resets_at,
            expires_at=context.now + RETENTION_DURATION,
        )
    )


async def restore_ai_usage(context: UserContext, secret: SecretStr) -> None:
    if context.user.email is None:
        return
    retained = await context.session.scalar(
        delete(RetainedAiUsage)
        .filter_by(email_hash=_hash_email(context.user.email, secret))
        .returning(RetainedAiUsage)
    )
    if retained:
        await context.session.merge(
            AiUsage(
                user_id=context.user.id,
                date=retained.date,
                count=retained.count,
                resets_at=retained.resets_at,
            )
        )


def _hash_email(email: str, secret: SecretStr) -> str:
    key = secret.get_secret_value().encode()
    return hmac.new(key, f"ai_usage:{email}".encode(), "sha256").hexdigest()
