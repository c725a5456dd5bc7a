import json

import pytest

from app.domain.account.tracking import Tracking
from app.services.chat.answer_progress import AnswerProgress
from tests.fakes.answers import build_answer, build_water_answer

REPLY = 'Nice, "two" \\ 좋아요 💧'
ANSWER = build_answer(build_water_answer(1), build_water_answer(2), reply=REPLY)


def list_events(answer_json, event_type):
    """Return the events of `event_type` when each character is a chunk."""
    events = []
    progress = AnswerProgress(events.append, Tracking())
    for length in range(len(answer_json) + 1):
        progress.handle_text(answer_json[:length])
    return [event for event in events if event.type == event_type]


@pytest.mark.parametrize("ensure_ascii", [True, False])
def test_reply_is_emitted_exactly_once(ensure_ascii):
    events = list_events(json.dumps(ANSWER, ensure_ascii=ensure_ascii), "text")

    assert "".join(event.text for event in events) == REPLY


def test_each_operation_is_emitted_once():
    assert len(list_events(json.dumps(ANSWER), "card")) == 2


def test_unfinished_operation_has_no_card():
    assert list_events('{"operations":[{"action":"water","glasses":2', "card") == []


@pytest.mark.parametrize("text", ["Sure! I logged it.", "[1, 2]", '{"reply": 1}'])
def test_other_output_emits_no_text(text):
    assert list_events(text, "text") == []
