from contextlib import suppress
from datetime import UTC, datetime

import httpx
from tenacity import retry, retry_if_exception_type, wait_fixed

from dev.fakes.clock import ShiftableClock

POLL_INTERVAL_SECONDS = 0.5


class DevApiClock(ShiftableClock):
    """Polls the dev API's clock, and keeps the last offset while that API reloads."""

    def __init__(self, api_url: str) -> None:
        super().__init__()
        self._http_client = httpx.Client(base_url=api_url, trust_env=False)

    def get_time(self) -> datetime:
        with suppress(httpx.HTTPError):
            self._update_offset()
        return super().get_time()

    @retry(retry=retry_if_exception_type(httpx.HTTPError), wait=wait_fixed(POLL_INTERVAL_SECONDS))
    def wait_for_api(self) -> None:
        self._update_offset()

    def _update_offset(self) -> None:
        response = self._http_client.get("/dev/clock").raise_for_status()
        self.offset = datetime.fromisoformat(response.json()["now"]) - datetime.now(UTC)
