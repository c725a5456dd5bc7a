"""The cards of the chat operations that check a habit, change a setting or change a memory."""

from typing import Literal
from uuid import UUID

from app.domain.account.cautions import Caution
from app.domain.preferences import Locale
from app.domain.sync.records import Collection
from app.locales import chat as replies
from app.locales import chat_actions as action_replies
from app.schemas.base import LocalDate
from app.schemas.cards import Card
from app.schemas.memories import MemoryFields, RemovedMemory

SettingName = Literal[
    "calorieTarget", "waterTargetGlasses", "glassMl", "goalWeightKg", "proteinTargetG", "fatTargetG"
]
"""The fields of `ProfilePatch` that chat can change."""


class PromiseCheckCard(Card):
    kind: Literal["promise_check"] = "promise_check"
    outcome: Literal["completed", "unchanged", "not_due", "mission_required", "expired"]
    promise_id: UUID
    date: LocalDate
    check_id: UUID
    """The check exists only if the promise has been completed or rested on `date`."""

    def list_record_keys(self) -> list[tuple[Collection, UUID]]:
        return [(Collection.PROMISES, self.promise_id), (Collection.PROMISE_CHECKS, self.check_id)]

    def get_reply_override(self) -> dict[Locale, str] | None:
        return {
            "unchanged": replies.UNCHANGED_REPLIES,
            "not_due": action_replies.NOT_DUE_REPLIES,
            "mission_required": action_replies.MISSION_REPLIES,
            "expired": action_replies.EXPIRED_REPLIES,
        }.get(self.outcome)


class GoalCheckInCard(Card):
    kind: Literal["goal_check_in"] = "goal_check_in"
    outcome: Literal["completed", "unchanged"]
    goal_id: UUID
    date: LocalDate
    check_in_id: UUID
    was_marked_missed: bool = False
    """Whether a check-in with `met` false was replaced. Undo then restores it."""

    def list_record_keys(self) -> list[tuple[Collection, UUID]]:
        return [(Collection.GOALS, self.goal_id), (Collection.GOAL_CHECK_INS, self.check_in_id)]

    def get_reply_override(self) -> dict[Locale, str] | None:
        return replies.UNCHANGED_REPLIES if self.outcome == "unchanged" else None


class SettingCard(Card):
    kind: Literal["setting"] = "setting"
    outcome: Literal["changed", "unchanged", "confirmation_required", "out_of_range"]
    setting: SettingName
    previous_value: float | None
    """Null for a goal weight that was not set."""
    was_default: bool = False
    """Whether `previous_value` followed the calorie target. Revert then writes null."""
    value: float
    """Stored only if `outcome` is `changed`."""
    caution: Caution | None = None
    """The reason for `confirmation_required`."""

    def get_reply_override(self) -> dict[Locale, str] | None:
        return {
            "unchanged": replies.UNCHANGED_REPLIES,
            "confirmation_required": action_replies.CAUTION_REPLIES,
        }.get(self.outcome)

    def is_rejected(self) -> bool:
        return self.outcome == "out_of_range"


class MemoryCard(Card):
    kind: Literal["memory"] = "memory"
    outcome: Literal["stored", "refreshed", "forgotten", "full"]
    memory_id: UUID
    removed: RemovedMemory | None = None
    """The forgotten memory, or the one that `memoryId` replaced."""
    rejected: MemoryFields | None = None
    """For `full`: the fact that did not fit. The app can store it later as `memoryId`."""

    def list_record_keys(self) -> list[tuple[Collection, UUID]]:
        memory_ids = {self.memory_id, self.removed.id if self.removed else self.memory_id}
        return [(Collection.MEMORIES, memory_id) for memory_id in sorted(memory_ids)]

    def get_reply_override(self) -> dict[Locale, str] | None:
        return action_replies.MEMORY_FULL_REPLIES if self.outcome == "full" else None
