import asyncio
import json

from tests.fakes.answers import build_answer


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

    async def complete_json(self, request):
        self.requests.append(request)
        self.request_received.set()
        await self.may_answer.wait()
        answer = self._answers.pop(0) if self._answers else build_answer()
        if isinstance(answer, Exception):
            raise answer
        return answer if isinstance(answer, str) else json.dumps(answer)
