from datetime import datetime

import httpx
from tenacity import retry, retry_if_exception_type, wait_fixed

POLL_INTERVAL_SECONDS = 0.5


class DevApiClock:
    """Reads the dev API's shiftable clock, and blocks while that API starts or reloads."""

    def __init__(self, api_url: str) -> None:
        self._http_client = httpx.Client(base_url=api_url, trust_env=False)

    @retry(retry=retry_if_exception_type(httpx.HTTPError), wait=wait_fixed(POLL_INTERVAL_SECONDS))
    def get_time(self) -> datetime:
        response = self._http_client.get("/dev/clock").raise_for_status()
        return datetime.fromisoformat(response.json()["now"])
