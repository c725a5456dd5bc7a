import asyncio
import json

from app.domain.errors import AppError, ErrorCode
from tests.fakes.answers import build_answer

CHUNK_LENGTH = 5


class CannedModel:
    """Returns queued answers in order, then an answer without entries."""

    def __init__(self):
        self.requests = []
        self.request_received = asyncio.Event()
        self.may_answer = asyncio.Event()
        self.may_answer.set()
        self._answers = []

    def queue_answers(self, *answers):
        """An answer is a dict, raw text, or an exception to raise."""
        self._answers.extend(answers)

    async def complete_json(self, request, on_text):
        self.requests.append(request)
        self.request_received.set()
        answer = self._answers.pop(0) if self._answers else build_answer()
        if isinstance(answer, AppError) and answer.code == ErrorCode.MODEL_BUSY:
            raise answer
        on_text("")
        await self.may_answer.wait()
        if isinstance(answer, Exception):
            raise answer
        text = answer if isinstance(answer, str) else json.dumps(answer)
        for length in range(CHUNK_LENGTH, len(text) + CHUNK_LENGTH, CHUNK_LENGTH):
            on_text(text[:length])
        return text
