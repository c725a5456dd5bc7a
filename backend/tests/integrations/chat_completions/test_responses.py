from dataclasses import replace

import pytest
from starlette.responses import HTMLResponse, JSONResponse
from structlog.testing import capture_logs

from app.domain.errors import AppError
from app.integrations.language_model import PromptMessage
from tests.fakes.completions_server import (
    REQUEST,
    build_chunk,
    build_completion,
    build_event_stream,
)
from tests.loopback import find_free_port

PHOTO_REQUEST = replace(REQUEST, messages=[PromptMessage("user", "", jpeg_image=b"abc")])


async def get_error(model, request=REQUEST):
    with pytest.raises(AppError) as raised:
        await model.complete_json(request)
    return raised.value


async def test_returns_the_joined_chunks(server, create_model):
    server.response = build_completion('{"reply": "좋아요"}')

    assert await create_model().complete_json(REQUEST) == '{"reply": "좋아요"}'


async def test_listener_receives_the_text_so_far(server, create_model):
    server.response = build_completion('{"a": 1}')
    texts = []

    await create_model().complete_json(REQUEST, texts.append)

    assert texts == ["", '{"a"', '{"a": 1}']


@pytest.mark.parametrize(
    "response",
    [
        JSONResponse({"error": "server busy"}, 503),
        JSONResponse({"error": {"message": "model not found"}}, 404),
        JSONResponse({"error": {"message": "internal"}}, 500),
        HTMLResponse("<h1>Proxy error</h1>"),
        build_event_stream(build_chunk("{")),
        build_event_stream(build_chunk("{"), {"error": "crash"}, build_chunk("}", "stop")),
    ],
    ids=["503", "404", "500", "html", "no finish_reason", "error in the stream"],
)
async def test_response_without_a_completion_means_unavailable(server, create_model, response):
    server.response = response

    assert (await get_error(create_model())).code == "model_unavailable"


async def test_slow_server_means_unavailable(server, create_model):
    server.delay_seconds = 0.5

    assert (await get_error(create_model(timeout_seconds=0.05))).code == "model_unavailable"


async def test_refused_connection_means_unavailable(create_model):
    model = create_model(base_url=f"http://127.0.0.1:{find_free_port()}")

    assert (await get_error(model)).code == "model_unavailable"


@pytest.mark.parametrize("response", [build_completion('{"a', "length"), build_completion("")])
async def test_truncated_or_empty_answer_is_invalid(server, create_model, response):
    server.response = response

    assert (await get_error(create_model())).code == "model_answer_invalid"


@pytest.mark.parametrize("status_code", [400, 413, 422])
async def test_rejected_request_is_final(server, create_model, status_code):
    server.response = JSONResponse({"error": "rejected"}, status_code)

    assert (await get_error(create_model())).code == "model_request_rejected"


@pytest.mark.parametrize("status_code", [400, 500])
async def test_photo_without_a_vision_model_is_final(server, create_model, status_code):
    server.response = JSONResponse({"error": {"type": "server_error"}}, status_code)

    assert (await get_error(create_model(), PHOTO_REQUEST)).code == "model_photo_rejected"


async def test_retry_after_of_the_provider_is_passed_on(server, create_model):
    server.response = JSONResponse({"error": "slow down"}, 429, {"Retry-After": "20"})

    assert (await get_error(create_model())).parameters == {"retryAfterSeconds": 20}


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        (
            {"error": {"message": "secret", "type": "invalid", "code": "bad", "param": "top_k"}},
            {"error_type": "invalid", "error_code": "bad", "error_parameter": "top_k"},
        ),
        (
            [{"error": {"message": "secret", "status": "INVALID_ARGUMENT", "code": 400}}],
            {"error_type": "INVALID_ARGUMENT", "error_code": 400, "error_parameter": None},
        ),
        ({"error": "secret"}, {"error_type": None, "error_code": None, "error_parameter": None}),
    ],
    ids=["object", "array", "string"],
)
async def test_provider_error_is_logged_without_its_message(server, create_model, body, expected):
    server.response = JSONResponse(body, 400)

    with capture_logs() as logs:
        await get_error(create_model())

    assert logs == [
        {"event": "model_request_failed", "log_level": "warning", "status": 400, **expected}
    ]
