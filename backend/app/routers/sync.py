import asyncio
from contextlib import suppress
from typing import Annotated

from fastapi import APIRouter, Query, WebSocket, WebSocketDisconnect, status

from app.db.revision_listener import RevisionQueue
from app.domain.errors import AppError
from app.routers.dependencies import AppRuntime, ReadOnlyContext, TokenClaims, verify_session
from app.routers.errors import DATABASE_OUTAGE_ERRORS
from app.schemas.sync import SyncPage
from app.services.auth import sessions
from app.services.runtime import Runtime
from app.services.sync import change_feed

TOKEN_TIMEOUT_SECONDS = 10
SESSION_CHECK_INTERVAL_SECONDS = 300

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def pull_changes(
    context: ReadOnlyContext, claims: TokenClaims, cursor: Annotated[int | None, Query(ge=0)] = None
) -> SyncPage:
    return await change_feed.pull_changes(context, cursor, claims.session_id)


@router.websocket("/events")
async def stream_revisions(runtime: AppRuntime, websocket: WebSocket) -> None:
    """Send `{"revision": n}` after each of the user's commits, and `null` when n is unknown.

    The client's first frame is its session token: a URL would expose it to proxy logs.
    """
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            frame = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
            if frame["type"] == "websocket.receive":
                await _serve_subscriber(runtime, websocket, token=frame.get("text") or "")
        except (AppError, TimeoutError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except DATABASE_OUTAGE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _serve_subscriber(runtime: Runtime, websocket: WebSocket, token: str) -> None:
    claims = sessions.decode_token(token, runtime.settings.session_secret)
    await verify_session(runtime, claims)
    with runtime.revision_listener.subscribe_user(claims.user_id) as queue:
        tasks = [
            asyncio.create_task(_forward_revisions(queue, websocket)),
            asyncio.create_task(_wait_for_revocation(runtime, claims)),
            asyncio.create_task(_wait_for_disconnect(websocket)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()


async def _forward_revisions(queue: RevisionQueue, websocket: WebSocket) -> None:
    await websocket.send_json({"revision": None})
    while True:
        await websocket.send_json({"revision": await queue.get()})


async def _wait_for_revocation(runtime: Runtime, claims: sessions.SessionClaims) -> None:
    while True:
        await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
        await verify_session(runtime, claims)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    """The client sends nothing after its token, so any further event ends the connection."""
    await websocket.receive()
