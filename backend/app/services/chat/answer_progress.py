"""Turns the model's partial JSON into the events that precede the committed result."""

import time
from collections.abc import Callable

from pydantic import BaseModel, JsonValue
from pydantic_core import from_json

from app.domain.account.tracking import Tracking
from app.domain.limits import MAX_ENTRIES_PER_MESSAGE, MAX_MESSAGE_LENGTH
from app.metrics import CHAT_FIRST_OPERATION_DELAY
from app.schemas.chat_events import ChatCardEvent, ChatStartEvent, ChatTextEvent, ProgressEvent
from app.services.chat.answer import describe_operation


class _PartialAnswer(BaseModel):
    operations: list[JsonValue] = []
    reply: str = ""


def _parse_partial_answer(answer_json: str) -> _PartialAnswer:
    """Return the complete operations and the reply so far. Raises `ValueError` for other JSON."""
    fields = from_json(answer_json, allow_partial="trailing-strings")
    answer = _PartialAnswer.model_validate(fields)
    is_writing_operations = list(fields)[-1:] == ["operations"]
    if is_writing_operations:
        answer.operations = answer.operations[:-1]
    return answer


class AnswerProgress:
    """Emits each operation and each part of the reply once per model call."""

    def __init__(self, emit_event: Callable[[ProgressEvent], None], tracking: Tracking) -> None:
        self._emit_event = emit_event
        self._tracking = tracking
        self._emitted = _PartialAnswer()
        self._started_at = time.perf_counter()
        self._has_seen_operation = False

    def handle_text(self, answer_json: str) -> None:
        if not answer_json:
            self._emitted = _PartialAnswer()
            self._emit_event(ChatStartEvent())
            return
        try:
            answer = _parse_partial_answer(answer_json)
        except ValueError:
            # The complete answer is validated, and retried if necessary, when the call ends.
            return
        answer.reply = self._tracking.redact_text(answer.reply, is_partial=True)
        if answer.operations and not self._has_seen_operation:
            self._has_seen_operation = True
            CHAT_FIRST_OPERATION_DELAY.observe(time.perf_counter() - self._started_at)
        for operation in answer.operations[len(self._emitted.operations) : MAX_ENTRIES_PER_MESSAGE]:
            if card := describe_operation(operation):
                self._emit_event(ChatCardEvent(card=card))
        if text := answer.reply[len(self._emitted.reply) : MAX_MESSAGE_LENGTH]:
            self._emit_event(ChatTextEvent(text=text))
        self._emitted = answer
