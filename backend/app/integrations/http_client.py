import httpx

MAX_CONNECTIONS = 1000
"""Each chat that waits for the model holds one connection."""
DEFAULT_TIMEOUT_SECONDS = 10


def create_http_client() -> httpx.AsyncClient:
    """Return the client that a process's adapters share. APNs requires HTTP/2."""
    return httpx.AsyncClient(
        http2=True,
        timeout=DEFAULT_TIMEOUT_SECONDS,
        limits=httpx.Limits(max_connections=MAX_CONNECTIONS, max_keepalive_connections=20),
    )
