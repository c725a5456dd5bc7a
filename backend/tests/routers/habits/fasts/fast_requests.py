from datetime import timedelta

from tests.fakes.clock import START_TIME


def format_hours_ago(hours):
    return None if hours is None else (START_TIME - timedelta(hours=hours)).isoformat()


async def put_fast(client, start, end=None, fast_id=None, **fields):
    """Return the response's body. `start` and `end` are in hours before the current time."""
    times = {"startAt": format_hours_ago(start), "endAt": format_hours_ago(end)}
    body = {"plan": "16:8", "timezone": "UTC"} | times | fields
    return (await client.put_record("/entries/fasts", fast_id, **body)).json()


async def list_states(client):
    return sorted(fast["state"] for fast in await client.list_records("fasts"))
