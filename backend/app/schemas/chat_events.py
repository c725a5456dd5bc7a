"""The `data` of the server-sent events of `POST /chat`. The last event is `result` or `error`."""

from typing import Literal

from pydantic import ConfigDict, RootModel

from app.schemas.base import Schema
from app.schemas.cards import ProvisionalCard
from app.schemas.chat import ChatResult
from app.schemas.errors import ErrorRead


class ChatStartEvent(Schema):
    """A model call has started. It voids the cards and the text of an earlier call."""

    type: Literal["start"] = "start"


class ChatCardEvent(Schema):
    type: Literal["card"] = "card"
    card: ProvisionalCard


class ChatTextEvent(Schema):
    model_config = ConfigDict(str_strip_whitespace=False)

    type: Literal["text"] = "text"
    text: str
    """The next part of the reply. The committed reply can differ."""


class ChatResultEvent(Schema):
    type: Literal["result"] = "result"
    result: ChatResult


class ChatErrorEvent(Schema):
    """Nothing was stored or counted."""

    type: Literal["error"] = "error"
    error: ErrorRead


ProgressEvent = ChatStartEvent | ChatCardEvent | ChatTextEvent


class ChatEvent(RootModel[ProgressEvent | ChatResultEvent | ChatErrorEvent]):
    """The `data` of one server-sent event."""
