import asyncio
import json

from starlette.requests import Request
from starlette.responses import Response

from app.integrations.language_model import CompletionRequest, PromptMessage
from tests.polling import poll_until_truthy

CHUNK_LENGTH = 4
REQUEST = CompletionRequest([PromptMessage("user", "물 두 잔")], "Answer", {"type": "object"})


def build_event_stream(*chunks):
    body = "".join(f"data: {json.dumps(chunk)}\n\n" for chunk in chunks)
    return Response(f"{body}data: [DONE]\n\n", media_type="text/event-stream")


def build_chunk(content=None, finish_reason=None):
    return {"choices": [{"delta": {"content": content}, "finish_reason": finish_reason}]}


def build_completion(content, finish_reason="stop", usage=None):
    starts = range(0, len(content), CHUNK_LENGTH)
    return build_event_stream(
        *(build_chunk(content[start : start + CHUNK_LENGTH]) for start in starts),
        build_chunk(finish_reason=finish_reason),
        {"choices": [], "usage": usage},
    )


class CompletionsServer:
    """An ASGI app that records Chat Completions requests and answers with `response`."""

    def __init__(self):
        self.response = build_completion("{}")
        self.delay_seconds = 0
        self.may_answer = asyncio.Event()
        self.may_answer.set()
        self.requests = []
        self.bodies = []

    @poll_until_truthy
    async def wait_for_request(self):
        return self.bodies

    async def __call__(self, scope, receive, send):
        request = Request(scope, receive)
        self.requests.append(request)
        self.bodies.append(await request.json())
        await self.may_answer.wait()
        await asyncio.sleep(self.delay_seconds)
        await self.response(scope, receive, send)
