"""Sign-in with a single-use code that is sent by mail."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from app.domain.errors import AppError, ErrorCode
from app.models.auth import SignInCode
from app.schemas.auth import (
    SIGN_IN_CODE_LENGTH,
    EmailSignInLink,
    EmailSignInRequest,
    EmailVerification,
    SignInRead,
)
from app.services.account.users import get_or_create_user
from app.services.auth.sessions import start_session
from app.services.auth.sign_in_mail import build_sign_in_mail
from app.services.context import UserContext
from app.services.rate_limits import RateLimit, enforce_rate_limit, refund_request
from app.services.runtime import Runtime

CODE_LIFETIME = timedelta(minutes=15)
MAX_CODE_ATTEMPTS = 5
CODES_PER_ADDRESS = RateLimit("codes_per_address", 5, timedelta(hours=1))
CODES_PER_CLIENT = RateLimit("codes_per_client", 60, timedelta(hours=1))
ATTEMPTS_PER_CLIENT = RateLimit("code_attempts_per_client", 120, timedelta(hours=1))


async def send_sign_in_code(runtime: Runtime, request: EmailSignInRequest, client_ip: str) -> None:
    """Mail a new code. Once the mail is accepted, it replaces the address's previous code."""
    await enforce_rate_limit(runtime, CODES_PER_CLIENT, client_ip)
    await enforce_rate_limit(runtime, CODES_PER_ADDRESS, request.email)
    code = str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)
    await _mail_code(
        runtime, EmailSignInLink(email=request.email, code=code, locale=request.locale)
    )
    values = {
        "code_hash": _hash_code(runtime, request.email, code),
        "attempt_count": 0,
        "expires_at": runtime.integrations.clock.get_time() + CODE_LIFETIME,
    }
    async with runtime.session_factory.begin() as session:
        await session.execute(
            insert(SignInCode)
            .values(email=request.email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )


async def verify_sign_in_code(
    runtime: Runtime, verification: EmailVerification, client_ip: str
) -> SignInRead:
    await enforce_rate_limit(runtime, ATTEMPTS_PER_CLIENT, client_ip)
    now = runtime.integrations.clock.get_time()
    code_hash = _hash_code(runtime, verification.email, verification.code)
    async with runtime.session_factory.begin() as session:
        stored = await session.get(SignInCode, verification.email, with_for_update=True)
        if stored and stored.expires_at > now and stored.attempt_count < MAX_CODE_ATTEMPTS:
            if hmac.compare_digest(stored.code_hash, code_hash):
                await session.delete(stored)
                user = await get_or_create_user(session, verification.email, verification, now)
                context = UserContext(session, user, now)
                return await start_session(context, runtime.settings.session_secret)
            stored.attempt_count += 1
    # Raised after the commit, so that the failed attempt stays counted.
    raise AppError(ErrorCode.SIGN_IN_CODE_INVALID, "The code is wrong, expired or already used.")


async def _mail_code(runtime: Runtime, link: EmailSignInLink) -> None:
    mail = build_sign_in_mail(link, runtime.settings.public_base_url)
    try:
        await runtime.integrations.mail_sender.send_mail(mail)
    except AppError:
        await refund_request(runtime, CODES_PER_ADDRESS, link.email)
        raise


def _hash_code(runtime: Runtime, email: str, code: str) -> str:
    key = runtime.settings.session_secret.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()
