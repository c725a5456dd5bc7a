import asyncio

from starlette.requests import Request
from starlette.responses import JSONResponse

from tests.polling import poll_until_truthy


def build_completion(content, finish_reason="stop"):
    message = {"role": "assistant", "content": content}
    return JSONResponse({"choices": [{"message": message, "finish_reason": finish_reason}]})


class CompletionsServer:
    """An ASGI app that records Chat Completions requests and answers with `response`."""

    def __init__(self):
        self.response = build_completion("{}")
        self.delay_seconds = 0
        self.requests = []
        self.bodies = []

    @poll_until_truthy
    async def wait_for_request(self):
        return self.bodies

    async def __call__(self, scope, receive, send):
        request = Request(scope, receive)
        self.requests.append(request)
        self.bodies.append(await request.json())
        await asyncio.sleep(self.delay_seconds)
        await self.response(scope, receive, send)
