"""Session tokens. A token names a session row, which holds the expiry and can be revoked."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.domain.errors import AppError, ErrorCode
from app.models.auth import UserSession
from app.models.users import User
from app.schemas.auth import SignInRead
from app.services.account.account import read_account
from app.services.chat.retained_usage import restore_ai_usage
from app.services.context import UserContext

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 4096

# Every request runs one of these, so they are built once.
_USER_QUERY = (
    select(User)
    .join(UserSession)
    .where(
        UserSession.user_id == bindparam("user_id"),
        UserSession.id == bindparam("session_id"),
        UserSession.expires_at > bindparam("now"),
    )
)
_LOCKED_USER_QUERY = _USER_QUERY.with_for_update(of=User, key_share=True)


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_token(token: str, secret: SecretStr) -> SessionClaims:
    """Verify the signature. The result can be cached because a token has no expiry of its own."""
    try:
        payload = jwt.decode(
            token,
            _load_key(secret),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise AppError(ErrorCode.UNAUTHENTICATED, "The session token is invalid.") from error
    return SessionClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))


async def get_session_user(
    session: AsyncSession, claims: SessionClaims, now: datetime, *, with_lock: bool = False
) -> User:
    """Return the user of a session that has neither expired nor been revoked.

    `with_lock` takes the lock of `lock_user`, so the account outlives the transaction.
    """
    query = _LOCKED_USER_QUERY if with_lock else _USER_QUERY
    parameters = {"user_id": claims.user_id, "session_id": claims.session_id, "now": now}
    if user := await session.scalar(query, parameters):
        return user
    # The token's signature shows that the account existed.
    if await session.get(User, claims.user_id) is None:
        raise AppError(ErrorCode.ACCOUNT_DELETED, "The account has been deleted.")
    raise AppError(ErrorCode.UNAUTHENTICATED, "The session has expired or was revoked.")


async def start_session(context: UserContext, secret: SecretStr) -> SignInRead:
    await restore_ai_usage(context, secret)
    claims = SessionClaims(user_id=context.user.id, session_id=uuid4())
    expires_at = context.now + SESSION_LIFETIME
    context.session.add(
        UserSession(user_id=claims.user_id, id=claims.session_id, expires_at=expires_at)
    )
    return SignInRead(token=_encode_token(claims, secret), account=await read_account(context))


async def renew_session(context: UserContext, claims: SessionClaims, secret: SecretStr) -> str:
    """Extend the session by `SESSION_LIFETIME` from now, and return its token."""
    await context.session.execute(
        update(UserSession)
        .filter_by(user_id=claims.user_id, id=claims.session_id)
        .values(expires_at=context.now + SESSION_LIFETIME)
    )
    return _encode_token(claims, secret)


async def revoke_session(context: UserContext, claims: SessionClaims) -> None:
    await context.session.execute(
        delete(UserSession).filter_by(user_id=claims.user_id, id=claims.session_id)
    )


async def revoke_all_sessions(context: UserContext) -> None:
    await context.session.execute(delete(UserSession).filter_by(user_id=context.user.id))


def _encode_token(claims: SessionClaims, secret: SecretStr) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id)}
    return jwt.encode(payload, _load_key(secret), algorithm=TOKEN_ALGORITHM)


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), TOKEN_ALGORITHM)
