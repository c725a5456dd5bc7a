from uuid import uuid4

import httpx

from app.domain.sync.records import compute_next_version
from tests.polling import TIMEOUT_SECONDS

ENTRY_DEFAULTS = {
    "meals": {"description": "Oatmeal", "kcal": 320},
    "workouts": {"activity": "Running", "durationMin": 30},
    "water": {"glasses": 1},
    "weights": {"kg": 65},
}


class ApiClient(httpx.AsyncClient):
    """One device. It calls `app` in process, or `base_url` over TCP if `app` is None."""

    def __init__(self, app, clock, base_url="http://haru.test"):
        transport = httpx.ASGITransport(app) if app else None
        super().__init__(transport=transport, base_url=base_url, timeout=TIMEOUT_SECONDS)
        self._clock = clock
        self._last_version = None

    def set_session(self, token, user_id):
        self.headers["Authorization"] = f"Bearer {token}"
        self.token = token
        self.user_id = user_id

    def create_version(self):
        self._last_version = compute_next_version(self._clock.now, self._last_version)
        return self._last_version.isoformat()

    async def put_record(self, path, record_id=None, **fields):
        body = {"updatedAt": self.create_version(), **fields}
        return await self.put(f"{path}/{record_id or uuid4()}", json=body)

    async def put_entry(self, collection, entry_id=None, **fields):
        time_field = "eatenAt" if collection == "meals" else "at"
        defaults = {time_field: self._clock.now.isoformat(), "timezone": "UTC"}
        body = defaults | ENTRY_DEFAULTS[collection] | fields
        return await self.put_record(f"/entries/{collection}", entry_id, **body)

    def build_chat_form(self, text, client_id=None, **fields):
        return {
            "clientId": str(client_id or uuid4()),
            "text": text,
            "sentAt": self._clock.now.isoformat(),
            "timezone": "UTC",
            **fields,
        }

    async def send_chat(self, text="Hello", client_id=None, files=None, headers=None, **fields):
        form = self.build_chat_form(text, client_id, **fields)
        return await self.post("/chat", data=form, files=files, headers=headers)

    async def get_json(self, path, **query):
        return (await self.get(path, params=query)).raise_for_status().json()

    async def list_records(self, collection):
        """Return the collection as a new device receives it."""
        return (await self.get_json("/sync"))["records"][collection]

    async def get_remaining_ai_uses(self):
        return (await self.get_json("/account"))["aiUsage"]["remaining"]
