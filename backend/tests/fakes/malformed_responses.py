"""Responses of a broken HTTP service, or of a proxy in front of it."""

import pytest
from starlette.responses import HTMLResponse, JSONResponse, Response

MALFORMED_RESPONSES = [
    pytest.param(HTMLResponse("<h1>Down for maintenance</h1>"), id="html"),
    pytest.param(JSONResponse({"unexpected": True}), id="unexpected-json"),
    pytest.param(Response(b"\xff\x00\xfe", headers={"Content-Encoding": "gzip"}), id="bad-gzip"),
    pytest.param(Response(b'{"a', headers={"Content-Length": "100"}), id="truncated"),
]


def replace_responses(app, path_prefix, response):
    """Make `app` answer with `response` under `path_prefix`. Call it before the first request."""

    @app.middleware("http")
    async def replace_response(request, call_next):
        return response if request.url.path.startswith(path_prefix) else await call_next(request)
