"""Sign-in with a single-use code or link that is sent by mail."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.domain.errors import AppError, ErrorCode
from app.models.auth import SignInCode, SignInLink
from app.schemas.auth import (
    SIGN_IN_CODE_LENGTH,
    EmailSignInLink,
    EmailSignInRequest,
    EmailVerification,
    SignInRead,
)
from app.services.account.users import get_or_create_user
from app.services.auth.mail_limits import CODE_LIFETIME, reserve_mail
from app.services.auth.sessions import start_session
from app.services.auth.sign_in_mail import build_sign_in_mail
from app.services.context import UserContext
from app.services.rate_limits import RateLimit, enforce_rate_limit, refund_request
from app.services.runtime import Runtime

MAX_CODE_ATTEMPTS = 5
CODES_PER_CLIENT = RateLimit("codes_per_client", 60, timedelta(hours=1))
ATTEMPTS_PER_CLIENT = RateLimit("code_attempts_per_client", 120, timedelta(hours=1))


async def send_sign_in_code(runtime: Runtime, request: EmailSignInRequest, client_ip: str) -> None:
    """Mail a new code and link. Once the mail is accepted, its code replaces the previous one."""
    await enforce_rate_limit(runtime, CODES_PER_CLIENT, client_ip)
    limit, subject = await reserve_mail(runtime, request.email)
    link = EmailSignInLink(
        email=request.email,
        locale=request.locale,
        code=str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH),
        token=secrets.token_urlsafe(),
    )
    mail = build_sign_in_mail(link, runtime.settings.public_base_url)
    try:
        await runtime.integrations.mail_sender.send_mail(mail)
    except AppError:
        await refund_request(runtime, limit, subject)
        raise
    await _store_secrets(runtime, link)


async def verify_sign_in_code(
    runtime: Runtime, verification: EmailVerification, client_ip: str
) -> SignInRead:
    await enforce_rate_limit(runtime, ATTEMPTS_PER_CLIENT, client_ip)
    now = runtime.integrations.clock.get_time()
    async with runtime.session_factory.begin() as session:
        # The address's links are deleted with its code, so this lock makes both single-use.
        code = await session.get(SignInCode, verification.email, with_for_update=True)
        if code is None or code.expires_at <= now:
            raise AppError(ErrorCode.SIGN_IN_CODE_INVALID, "The code is expired or already used.")
        if await _is_link_valid(runtime, session, verification) or _is_code_valid(
            runtime, code, verification
        ):
            await session.delete(code)
            user = await get_or_create_user(session, verification.email, verification, now)
            context = UserContext(session, user, now)
            return await start_session(context, runtime.settings.session_secret)
        code.attempt_count += 1
    # Raised after the commit, so that the failed attempt stays counted.
    if code.attempt_count >= MAX_CODE_ATTEMPTS:
        message = f"The code has had {MAX_CODE_ATTEMPTS} wrong attempts."
        raise AppError(ErrorCode.SIGN_IN_CODE_EXHAUSTED, message)
    raise AppError(ErrorCode.SIGN_IN_CODE_INVALID, "The code is wrong.")


async def _store_secrets(runtime: Runtime, link: EmailSignInLink) -> None:
    expires_at = runtime.integrations.clock.get_time() + CODE_LIFETIME
    code_values = {
        "code_hash": _hash_secret(runtime, link.email, link.code),
        "attempt_count": 0,
        "expires_at": expires_at,
    }
    token_hash = _hash_secret(runtime, link.email, link.token)
    async with runtime.session_factory.begin() as session:
        await session.execute(
            insert(SignInCode)
            .values(email=link.email, **code_values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=code_values)
        )
        session.add(SignInLink(email=link.email, token_hash=token_hash, expires_at=expires_at))


async def _is_link_valid(
    runtime: Runtime, session: AsyncSession, verification: EmailVerification
) -> bool:
    if verification.token is None:
        return False
    token_hash = _hash_secret(runtime, verification.email, verification.token)
    link = await session.get(SignInLink, (verification.email, token_hash))
    return link is not None and link.expires_at > runtime.integrations.clock.get_time()


def _is_code_valid(runtime: Runtime, code: SignInCode, verification: EmailVerification) -> bool:
    code_hash = _hash_secret(runtime, verification.email, verification.code)
    return code.attempt_count < MAX_CODE_ATTEMPTS and hmac.compare_digest(code.code_hash, code_hash)


def _hash_secret(runtime: Runtime, email: str, secret: str) -> str:
    key = runtime.settings.session_secret.get_secret_value().encode()
    return hmac.new(key, f"{email}:{secret}".encode(), "sha256").hexdigest()
