import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from starlette.types import ASGIApp
from uvicorn.config import LifespanType


@asynccontextmanager
async def serve_on_loopback(
    asgi_app: ASGIApp, lifespan: LifespanType = "off"
) -> AsyncIterator[str]:
    """Serve `asgi_app` over real HTTP on a free port, and yield its base URL."""
    config = uvicorn.Config(
        asgi_app, log_level="critical", lifespan=lifespan, timeout_graceful_shutdown=1
    )
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server_task = asyncio.create_task(server.serve(sockets=[listener]))
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await server_task
