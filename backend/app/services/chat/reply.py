"""The reply's text and chips. Code overrides the model where the stored result differs."""

from typing import NamedTuple

from app.domain.chat.messages import CardOutcome, ChipAction
from app.domain.errors import ErrorCode
from app.domain.preferences import Locale
from app.domain.sync.records import Collection
from app.locales import chat as replies
from app.schemas.cards import MessageCard
from app.schemas.record_set import RecordSet
from app.services.chat.answer import ChatAnswer
from app.services.chat.apply import AppliedOperations
from app.services.chat.turn_context import ChatTurnContext
from app.services.chat.user_state import UserState

MAX_CHIP_COUNT = 3
MODEL_CHOSEN_ACTIONS = (
    ChipAction.ADD_GLASS,
    ChipAction.OPEN_MEAL_FORM,
    ChipAction.OPEN_WORKOUT_FORM,
    ChipAction.OPEN_WEIGHT_FORM,
    ChipAction.OPEN_PROMISE_FORM,
)
REPLIES_BY_OUTCOME = {
    CardOutcome.NOT_FOUND: replies.NOT_FOUND_REPLIES,
    CardOutcome.UNCHANGED: replies.UNCHANGED_REPLIES,
    CardOutcome.CHOICE_REQUESTED: replies.CHOICE_REPLIES,
    CardOutcome.DELETE_REQUESTED: replies.DELETION_REPLIES,
}
"""The outcomes, other than a rejection, after which the model's reply may claim too much."""


class Chips(NamedTuple):
    suggestions: list[str]
    actions: list[ChipAction]


def choose_reply_text(turn: ChatTurnContext, answer: ChatAnswer, applied: AppliedOperations) -> str:
    locale = answer.language or turn.context.user.locale
    overrides = [texts[locale] for texts in _list_overrides(applied)]
    reply = turn.context.user.tracking.redact_text(answer.reply)
    text = "\n".join(overrides) or reply or _choose_fallback(answer, applied)[locale]

    profile = turn.user_state.profile
    has_accepted_note = profile is not None and profile.fasting_note_accepted
    if _list_cards(applied, CardOutcome.CREATED, Collection.FASTS) and not has_accepted_note:
        return f"{text}\n\n{replies.FASTING_SAFETY_NOTES[locale]}"
    return text


def replace_choice_request(text: str, applied: AppliedOperations) -> str:
    """Return the reply `text` with the result of a choice in place of the request to choose."""
    results = _list_overrides(applied) or [replies.DONE_REPLIES]
    for locale, request_text in replies.CHOICE_REPLIES.items():
        text = text.replace(request_text, "\n".join(texts[locale] for texts in results))
    return text


def choose_chips(
    turn: ChatTurnContext, answer: ChatAnswer, applied: AppliedOperations, records: RecordSet
) -> Chips:
    """`records` are the ones on the cards of `applied`."""
    tracking = turn.context.user.tracking
    texts = list(dict.fromkeys(filter(None, map(tracking.redact_text, answer.suggestions))))
    actions = [ChipAction(text) for text in texts if text in MODEL_CHOSEN_ACTIONS]
    if _has_meal_during_fast(turn.user_state, applied, records):
        actions.insert(0, ChipAction.END_FAST)
    suggestions = [text for text in texts if text not in list(ChipAction)]
    return Chips(suggestions[:MAX_CHIP_COUNT], actions[:MAX_CHIP_COUNT])


def _choose_fallback(answer: ChatAnswer, applied: AppliedOperations) -> dict[Locale, str]:
    """Return the texts for a reply that is empty, or of which redaction left nothing."""
    if applied.cards:
        return replies.DONE_REPLIES
    return replies.HIDDEN_NUMBERS_REPLIES if answer.reply else replies.NOT_UNDERSTOOD_REPLIES


def _list_overrides(applied: AppliedOperations) -> list[dict[Locale, str]]:
    """Return the texts that replace a reply which may claim a write that did not happen."""
    overrides = []
    if rejected_count := sum(card.is_rejected() for card in applied.cards):
        is_total = rejected_count == len(applied.cards)
        overrides.append(
            replies.NOTHING_SAVED_REPLIES if is_total else replies.PARTLY_SAVED_REPLIES
        )
    if ErrorCode.NOT_FOUND in applied.error_codes:
        overrides.append(replies.UNKNOWN_ENTRY_REPLIES)
    elif applied.error_codes:
        overrides.append(replies.PARTLY_DONE_REPLIES if applied.cards else replies.NOT_DONE_REPLIES)
    for card in applied.cards:
        if (texts := card.get_reply_override()) and texts not in overrides:
            overrides.append(texts)
    return overrides + [
        texts for outcome, texts in REPLIES_BY_OUTCOME.items() if _list_cards(applied, outcome)
    ]


def _has_meal_during_fast(
    user_state: UserState, applied: AppliedOperations, records: RecordSet
) -> bool:
    fast = user_state.active_fast
    if fast is None or any(other.id == fast.id and other.end_at for other in records.fasts):
        return False
    created_ids = {card.record_id for card in _list_cards(applied, CardOutcome.CREATED)}
    return any(meal.id in created_ids and meal.eaten_at >= fast.start_at for meal in records.meals)


def _list_cards(
    applied: AppliedOperations, outcome: CardOutcome, collection: Collection | None = None
) -> list[MessageCard]:
    return [
        card
        for card in applied.cards
        if isinstance(card, MessageCard)
        and card.outcome == outcome
        and collection in (None, card.collection)
    ]
