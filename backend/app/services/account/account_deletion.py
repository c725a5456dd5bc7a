"""Account deletion."""

from uuid import UUID

import structlog
from sqlalchemy import delete, select

from app.models.auth import SignInCode
from app.models.users import User
from app.services.auth.apple_sign_in import revoke_apple_access
from app.services.chat.retained_usage import retain_ai_usage
from app.services.runtime import Runtime, open_locked_context
from app.services.sync.records import advance_revision

logger = structlog.get_logger()


async def find_account_id(runtime: Runtime, email: str) -> UUID | None:
    async with runtime.session_factory() as session:
        return await session.scalar(select(User.id).where(User.email == email))


async def delete_account(runtime: Runtime, user_id: UUID) -> None:
    """Delete the user row. Foreign keys cascade to every user-owned table, sessions included."""
    await revoke_apple_access(runtime, user_id)
    async with open_locked_context(runtime, user_id) as context:
        await retain_ai_usage(context, runtime.settings.session_secret)
        # The new revision makes connected devices pull at once, and receive a 401.
        await advance_revision(context)
        await context.session.execute(delete(SignInCode).filter_by(email=context.user.email))
        await context.session.delete(context.user)
    # After a restore from a backup, this line tells the operator which accounts to delete again.
    logger.info("account_deleted", user_id=str(user_id))
