import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@asynccontextmanager
async def serve_on_loopback(asgi_app, lifespan="off"):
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
