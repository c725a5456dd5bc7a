"""Sign in with Apple, and its revocation when an account is deleted."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from app.domain.errors import AppError, ErrorCode
from app.integrations.apple_identity import AppleIdentityVerifier
from app.models.apple_identities import AppleIdentity
from app.schemas.auth import AppleCredential, SignInRead
from app.services.account.users import get_or_create_user
from app.services.auth.sessions import start_session
from app.services.context import UserContext, lock_user
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.runtime import Runtime

ATTEMPTS_PER_CLIENT = RateLimit("apple_attempts_per_client", 120, timedelta(hours=1))

logger = structlog.get_logger()


async def verify_apple_credential(
    runtime: Runtime, credential: AppleCredential, client_ip: str
) -> SignInRead:
    """Sign in by Apple's subject. Its first sign-in joins the account of its verified address."""
    verifier = get_apple_verifier(runtime)
    await enforce_rate_limit(runtime, ATTEMPTS_PER_CLIENT, client_ip)
    verified = await verifier.verify_credential(
        credential.identity_token, credential.authorization_code, credential.nonce
    )
    now = runtime.integrations.clock.get_time()
    async with runtime.session_factory.begin() as session:
        identity = await session.get(AppleIdentity, verified.subject)
        if identity:
            user = await lock_user(session, identity.user_id)
        else:
            user = await get_or_create_user(session, verified.verified_email, credential, now)
            identity = AppleIdentity(subject=verified.subject, user_id=user.id)
            session.add(identity)
        identity.refresh_token = verified.refresh_token
        return await start_session(UserContext(session, user, now), runtime.settings.session_secret)


async def revoke_apple_access(runtime: Runtime, user_id: UUID) -> None:
    """A failure is only logged, because an outage at Apple must not block an account's deletion."""
    query = select(AppleIdentity.refresh_token).where(AppleIdentity.user_id == user_id)
    async with runtime.session_factory() as session:
        refresh_tokens = list(await session.scalars(query))
    for refresh_token in refresh_tokens:
        try:
            await get_apple_verifier(runtime).revoke_token(refresh_token)
        except AppError as error:
            logger.warning("apple_revocation_failed", user_id=str(user_id), reason=error.message)


def get_apple_verifier(runtime: Runtime) -> AppleIdentityVerifier:
    verifier = runtime.integrations.apple_identity_verifier
    if verifier is None:
        message = "The APPLE_SIGN_IN_* settings are not configured on this server."
        raise AppError(ErrorCode.SERVICE_UNAVAILABLE, message)
    return verifier
