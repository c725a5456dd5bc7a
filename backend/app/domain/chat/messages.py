"""The parts of a chat message."""

from enum import StrEnum, auto
from uuid import UUID, uuid5


class MessageRole(StrEnum):
    USER = auto()
    ASSISTANT = auto()
    COACH_PROACTIVE = auto()


class CardOutcome(StrEnum):
    """The operation that a message applied to a card's record."""

    CREATED = auto()
    UPDATED = auto()
    DELETE_REQUESTED = auto()
    REJECTED = auto()
    UNCHANGED = auto()
    NOT_FOUND = auto()
    CHOICE_REQUESTED = auto()


class ChipAction(StrEnum):
    """A next step that the app performs itself, without an AI use."""

    ADD_GLASS = auto()
    OPEN_MEAL_FORM = auto()
    OPEN_WORKOUT_FORM = auto()
    OPEN_WEIGHT_FORM = auto()
    OPEN_PROMISE_FORM = auto()
    END_FAST = auto()
    PICK_NEXT_GOALS = auto()
    OPEN_GOALS = auto()
    OPEN_PROMISES = auto()
    CONTACT_HELPLINE = auto()


def derive_reply_id(user_message_id: UUID) -> UUID:
    return uuid5(user_message_id, "reply")
