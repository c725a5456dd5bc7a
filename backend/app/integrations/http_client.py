import httpx

DEFAULT_TIMEOUT_SECONDS = 10


def create_http_client() -> httpx.AsyncClient:
    """Return the client that all adapters but the model's share. APNs requires HTTP/2."""
    return httpx.AsyncClient(http2=True, timeout=DEFAULT_TIMEOUT_SECONDS)
