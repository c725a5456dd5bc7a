"""Dependencies that route handlers declare as parameter types."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Query, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from app.domain.errors import AppError, ErrorCode
from app.schemas.base import BoundedInstant, Instant
from app.services.auth.sessions import (
    SessionClaims,
    decode_token,
    get_session_user,
)
from app.services.context import UserContext
from app.services.runtime import Runtime
from app.services.sync.conflicts import keep_overwritten_version

_Bearer = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


# Dependencies call `get_runtime`, because FastAPI solves every occurrence of a sub-dependency.
async def read_token_claims(request: Request, bearer: _Bearer) -> SessionClaims:
    """Check the token's signature only. `Context` and `Claims` also check its session."""
    if bearer is None:
        raise AppError(ErrorCode.UNAUTHENTICATED, "The Authorization header has no bearer token.")
    runtime = await get_runtime(request)
    return decode_token(bearer.credentials, runtime.settings.session_secret)


TokenClaims = Annotated[SessionClaims, Depends(read_token_claims)]


_BaseVersion = Annotated[
    Instant | None,
    Header(
        alias="X-Base-Version",
        description="For a record's PUT or DELETE: the `updatedAt` that the device last saw.",
    ),
]


async def open_user_context(
    request: Request, claims: TokenClaims, base_version: _BaseVersion = None
) -> AsyncIterator[UserContext]:
    runtime = await get_runtime(request)
    async with runtime.session_factory.begin() as session, AsyncExitStack() as stack:
        is_write = request.method != "GET"
        context = await _authenticate_user(runtime, session, claims, with_lock=is_write)
        if base_version and (record_id := _find_record_id(request)):
            await stack.enter_async_context(
                keep_overwritten_version(context, claims.session_id, record_id, base_version)
            )
        yield context


def _find_record_id(request: Request) -> UUID | None:
    try:
        return UUID(request.path_params["id"])
    except (KeyError, ValueError):
        return None


async def open_read_only_context(
    request: Request, claims: TokenClaims
) -> AsyncIterator[UserContext]:
    runtime = await get_runtime(request)
    async with runtime.autocommit_session_factory() as session:
        yield await _authenticate_user(runtime, session, claims)


async def _authenticate_user(
    runtime: Runtime, session: AsyncSession, claims: SessionClaims, *, with_lock: bool = False
) -> UserContext:
    now = runtime.integrations.clock.get_time()
    user = await get_session_user(session, claims, now, with_lock=with_lock)
    return UserContext(session, user, now)


Context = Annotated[UserContext, Depends(open_user_context, scope="function")]
"""The signed-in user, in one transaction that commits before the response is sent.

A write holds the user's lock from the start, so it cannot race the account's deletion.
"""

ReadOnlyContext = Annotated[UserContext, Depends(open_read_only_context, scope="function")]
"""The signed-in user without a transaction, for GET routes. It neither flushes nor holds locks."""


async def verify_session(runtime: AppRuntime, claims: TokenClaims) -> SessionClaims:
    async with runtime.autocommit_session_factory() as session:
        await get_session_user(session, claims, runtime.integrations.clock.get_time())
    return claims


Claims = Annotated[SessionClaims, Depends(verify_session)]
"""A verified session without a transaction, for handlers that wait on an external service."""


async def get_client_ip(request: Request) -> str:
    """Return the address that rate limits count. An IPv6 client controls its whole /64."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


ClientIp = Annotated[str, Depends(get_client_ip)]

DeletionVersion = Annotated[BoundedInstant | None, Query(alias="updatedAt")]
