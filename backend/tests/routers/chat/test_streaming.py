import json
from uuid import uuid4

import pytest
from httpx_sse import EventSource

from app.domain.errors import AppError, ErrorCode
from dev.loopback import serve_on_loopback
from tests.api_client import ApiClient
from tests.fakes.answers import build_answer, build_water_answer
from tests.polling import poll_until_truthy

STREAM_HEADERS = {"Accept": "text/event-stream"}
REPLY = 'Two glasses, "nice" work! 좋아요 💧'


@pytest.fixture
def stream_chat(client):
    """Return a function that sends a message and returns the events of its response."""

    async def stream_chat(**fields):
        response = await client.send_chat(headers=STREAM_HEADERS, **fields)
        return [event.json() for event in EventSource(response).iter_sse()]

    return stream_chat


@pytest.fixture
def drop_connection(app, client, clock, language_model):
    """Return a function that sends a message over TCP, and disconnects during the model call."""

    @poll_until_truthy
    async def wait_for_messages():
        return await client.list_records("messages")

    async def drop_connection(client_id):
        language_model.may_answer.clear()
        async with serve_on_loopback(app) as base_url, ApiClient(None, clock, base_url) as phone:
            phone.set_session(client.token, client.user_id)
            form = phone.build_chat_form("Two glasses", client_id)
            async with phone.stream("POST", "/chat", data=form, headers=STREAM_HEADERS):
                pass
            await client.get("/account")
            language_model.may_answer.set()
            await wait_for_messages()

    return drop_connection


def join_texts(events):
    return "".join(event["text"] for event in events if event["type"] == "text")


async def test_text_events_add_up_to_the_reply(stream_chat, language_model):
    language_model.queue_answers(build_answer(reply=REPLY))

    assert join_texts(await stream_chat()) == REPLY


async def test_card_precedes_the_reply(stream_chat, language_model):
    language_model.queue_answers(build_answer(build_water_answer(), reply=REPLY))

    events = await stream_chat()

    assert events[1] == {"type": "card", "card": {"collection": "water", "title": None}}


async def test_last_event_has_the_body_of_the_json_response(client, stream_chat, language_model):
    language_model.queue_answers(build_answer(build_water_answer()))
    client_id = uuid4()

    events = await stream_chat(client_id=client_id)

    expected_result = (await client.send_chat(client_id=client_id)).json()
    assert events[-1] == {"type": "result", "result": expected_result}


async def test_repeated_message_streams_only_its_result(stream_chat):
    client_id = uuid4()
    await stream_chat(client_id=client_id)

    assert [event["type"] for event in await stream_chat(client_id=client_id)] == ["result"]


async def test_second_call_starts_the_reply_again(stream_chat, language_model):
    truncated_answer = json.dumps(build_answer(reply="First try"))[:-1]
    language_model.queue_answers(truncated_answer, build_answer(reply=REPLY))

    events = await stream_chat()

    second_start_index = events.index({"type": "start"}, 1)
    assert join_texts(events[second_start_index:]) == REPLY


async def test_failure_during_the_call_is_the_last_event(stream_chat, language_model):
    language_model.queue_answers(AppError(ErrorCode.MODEL_UNAVAILABLE, "Timeout."))

    assert (await stream_chat())[-1]["error"]["code"] == "model_unavailable"


async def test_unexpected_error_is_an_event_without_its_message(stream_chat, language_model):
    language_model.queue_answers(ValueError("private"))

    error = (await stream_chat())[-1]["error"]

    assert (error["code"], "private" in error["message"]) == ("internal_error", False)


async def test_busy_model_is_a_503_with_retry_after(client, language_model):
    language_model.queue_answers(AppError(ErrorCode.MODEL_BUSY, "No slot.", retryAfterSeconds=5))

    response = await client.send_chat(headers=STREAM_HEADERS)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


async def test_answer_is_stored_after_a_disconnect(client, language_model, drop_connection):
    language_model.queue_answers(build_answer(build_water_answer()))

    await drop_connection(uuid4())

    assert len(await client.list_records("water")) == 1


async def test_resend_after_a_disconnect_does_not_call_the_model(
    language_model, drop_connection, stream_chat
):
    client_id = uuid4()
    await drop_connection(client_id)

    await stream_chat(client_id=client_id)

    assert len(language_model.requests) == 1
