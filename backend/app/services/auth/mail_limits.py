"""Limits on sign-in mails that protect a mailbox without locking its owner out."""

from datetime import timedelta

from sqlalchemy import select

from app.domain.errors import AppError, ErrorCode
from app.models.users import User
from app.services.rate_limits import RateLimit, count_request
from app.services.runtime import Runtime

CODE_LIFETIME = timedelta(minutes=15)
MAILS_PER_MAILBOX = RateLimit("mails_per_mailbox", 5, timedelta(hours=1))
EXTRA_MAILS = RateLimit("extra_mails", 1, CODE_LIFETIME)
"""Past the mailbox's limit. The window is a link's lifetime, so the owner has a valid link."""


async def reserve_mail(runtime: Runtime, email: str) -> tuple[RateLimit, str]:
    """Count one mail to `email`, and return the limit and the subject that allowed it."""
    mailbox = _remove_tag(email)
    if await count_request(runtime, MAILS_PER_MAILBOX, mailbox):
        return MAILS_PER_MAILBOX, mailbox
    has_own_limit = email == mailbox or await _has_account(runtime, email)
    subject = email if has_own_limit else f"tags of {mailbox}"
    if await count_request(runtime, EXTRA_MAILS, subject):
        return EXTRA_MAILS, subject
    message = f"The mailbox received a sign-in mail within the last {CODE_LIFETIME}."
    raise AppError(ErrorCode.SIGN_IN_MAIL_ALREADY_SENT, message)


def _remove_tag(email: str) -> str:
    """Return `name@domain` for `name+tag@domain`, since both reach one mailbox."""
    local_part, _, domain = email.rpartition("@")
    return f"{local_part.partition('+')[0]}@{domain}"


async def _has_account(runtime: Runtime, email: str) -> bool:
    async with runtime.session_factory() as session:
        return await session.scalar(select(User.id).filter_by(email=email)) is not None
