import asyncio


class HangingRequests:
    """Suspends the requests of `app` under `path_prefix`. Create it before the first request."""

    def __init__(self, app, path_prefix):
        self.request_received = asyncio.Event()
        self.may_answer = asyncio.Event()

        @app.middleware("http")
        async def suspend_request(request, call_next):
            if request.url.path.startswith(path_prefix):
                self.request_received.set()
                await self.may_answer.wait()
            return await call_next(request)
