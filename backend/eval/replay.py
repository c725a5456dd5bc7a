"""A Chat Completions server that answers from files, and captures the requests that have none.

A file is named by its case and turn, so an edit of the prompt does not invalidate an answer.
"""

import json
from collections.abc import Sequence
from dataclasses import dataclass, field
from http import HTTPStatus
from pathlib import Path

from starlette.requests import Request
from starlette.responses import Response
from starlette.types import Receive, Scope, Send

from app.integrations.chat_completions.settings import LanguageModelSettings
from app.services.runtime import Runtime
from dev.loopback import serve_on_loopback
from eval.cases import EvalCase, JsonFields
from eval.evaluate import TURN_ID_HEADER, evaluate_model


@dataclass
class ReplayServer:
    directory: Path
    captured_paths: list[Path] = field(default_factory=list)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request = Request(scope, receive)
        response = self._answer_turn(request.headers[TURN_ID_HEADER], await request.json())
        await response(scope, receive, send)

    def _answer_turn(self, turn_id: str, body: JsonFields) -> Response:
        answer_path = self.directory / f"{turn_id}.answer.txt"
        if answer_path.exists():
            return _build_completion(answer_path.read_text(encoding="utf-8"))
        request_path = self.directory / f"{turn_id}.request.txt"
        request_path.write_text("".join(map(_format_message, body["messages"])), encoding="utf-8")
        self.captured_paths.append(request_path)
        # The adapter does not retry this status, so the case ends at its first unanswered turn.
        return Response(status_code=HTTPStatus.UNPROCESSABLE_ENTITY)


async def replay_answers(
    runtime: Runtime, directory: Path, cases: Sequence[EvalCase]
) -> list[Path]:
    """Evaluate the answers in `directory`, and return the paths of the captured requests."""
    server = ReplayServer(directory)
    async with serve_on_loopback(server) as base_url:
        await evaluate_model(runtime, LanguageModelSettings(base_url=base_url), cases)
    return server.captured_paths


def _format_message(message: JsonFields) -> str:
    content = message["content"]
    if isinstance(content, list):
        content = "\n".join(part.get("text", "(photo)") for part in content)
    return f"[{message['role']}]\n{content}\n"


def _build_completion(content: str) -> Response:
    chunk = {"choices": [{"delta": {"content": content}, "finish_reason": "stop"}]}
    return Response(f"data: {json.dumps(chunk)}\n\n", media_type="text/event-stream")
