"""The reply's text and action chips. Code overrides the model where the stored result differs."""

from app.ai.chat_answer import MAX_CHIP_COUNT, ChatAnswer
from app.domain.chat.messages import CardOutcome, ChipAction
from app.domain.sync.records import Collection
from app.locales import chat as replies
from app.models.entries import MealEntry
from app.services.chat.cards import AppliedAnswer
from app.services.chat.user_state import UserState

CODE_CHOSEN_ACTIONS = {ChipAction.CONTACT_HELPLINE, ChipAction.END_FAST, ChipAction.PICK_NEXT_GOALS}


def choose_reply_text(user_state: UserState, answer: ChatAnswer, applied: AppliedAnswer) -> str:
    """Replace a reply that may claim a write that did not happen."""
    rejected_count = sum(card.outcome == CardOutcome.REJECTED for card in applied.cards)
    if rejected_count and rejected_count == len(applied.cards):
        text = replies.NOTHING_SAVED_REPLIES[answer.language]
    elif rejected_count:
        text = replies.PARTLY_SAVED_REPLIES[answer.language]
    elif applied.has_unknown_index:
        text = replies.UNKNOWN_ENTRY_REPLIES[answer.language]
    else:
        text = answer.reply

    has_accepted_note = user_state.profile is not None and user_state.profile.fasting_note_accepted
    if _has_card(applied, Collection.FASTS, CardOutcome.CREATED) and not has_accepted_note:
        return f"{text}\n\n{replies.FASTING_SAFETY_NOTES[answer.language]}"
    return text


def choose_actions(
    user_state: UserState, answer: ChatAnswer, applied: AppliedAnswer
) -> list[ChipAction]:
    actions = [
        action for action in dict.fromkeys(answer.actions) if action not in CODE_CHOSEN_ACTIONS
    ]
    if _has_meal_during_fast(user_state, applied):
        actions.insert(0, ChipAction.END_FAST)
    return actions[:MAX_CHIP_COUNT]


def _has_meal_during_fast(user_state: UserState, applied: AppliedAnswer) -> bool:
    fast = user_state.active_fast
    if fast is None or _has_card(applied, Collection.FASTS, CardOutcome.UPDATED):
        return False
    created_ids = {card.record_id for card in applied.cards if card.outcome == CardOutcome.CREATED}
    meals = (record for record in applied.records if isinstance(record, MealEntry))
    return any(meal.id in created_ids and meal.eaten_at >= fast.start_at for meal in meals)


def _has_card(applied: AppliedAnswer, collection: Collection, outcome: CardOutcome) -> bool:
    return any(card.collection == collection and card.outcome == outcome for card in applied.cards)
