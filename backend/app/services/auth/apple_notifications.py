"""Applies Apple's notices that a user stopped using Sign in with Apple or deleted their ID."""

from sqlalchemy import select

from app.integrations.apple_identity import AppleEventType
from app.models.apple_identities import AppleIdentity
from app.services.account.account_deletion import delete_account
from app.services.auth.apple_sign_in import get_apple_verifier
from app.services.auth.sessions import revoke_all_sessions
from app.services.context import UserContext, lock_user
from app.services.runtime import Runtime
from app.services.sync.records import advance_revision

RELAY_ADDRESS_SUFFIXES = ("@privaterelay.appleid.com", "@private.icloud.com")
"""A relay address stops forwarding when its Apple Account is deleted."""


async def apply_apple_notification(runtime: Runtime, payload: str) -> None:
    """A revoked consent keeps the identity, so that the next sign-in reaches the same account."""
    event = await get_apple_verifier(runtime).verify_notification(payload)
    if event is None:
        return
    async with runtime.session_factory.begin() as session:
        identity = await session.get(AppleIdentity, event.subject)
        if identity is None:
            return
        user = await lock_user(session, identity.user_id)
        context = UserContext(session, user, runtime.integrations.clock.get_time())
        await revoke_all_sessions(context)
        # The new revision makes connected devices pull at once, and receive a 401.
        await advance_revision(context)
        if event.type == AppleEventType.CONSENT_REVOKED:
            return
        if await _has_other_sign_in(context, identity):
            await session.delete(identity)
            return
    await delete_account(runtime, user.id)


async def _has_other_sign_in(context: UserContext, identity: AppleIdentity) -> bool:
    email = context.user.email
    if email and not email.endswith(RELAY_ADDRESS_SUFFIXES):
        return True
    query = select(AppleIdentity.subject).where(
        AppleIdentity.user_id == identity.user_id, AppleIdentity.subject != identity.subject
    )
    return await context.session.scalar(query) is not None
