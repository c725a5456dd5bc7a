import json

from tests.import_requests import (
    FOOD_FILE,
    send_file,
)


async def read_events(client, content):
    response = await send_file(client, content, headers={"Accept": "text/event-stream"})
    lines = [line for line in response.text.splitlines() if line.startswith("data:")]
    return [json.loads(line.removeprefix("data:")) for line in lines]


async def test_event_stream_has_progress_and_then_the_result(client):
    events = await read_events(client, FOOD_FILE)

    assert events[0]["type"] == "progress"
    assert events[-1]["result"]["counts"] == {"meals": 2}


async def test_event_stream_ends_with_the_error(client):
    events = await read_events(client, "name,colour")

    assert events[-1]["error"]["code"] == "import_unknown_format"
