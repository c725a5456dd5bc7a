import re

from app.ai.chat_answer import AnyEntryAnswer, ChatAnswer, WaterAnswer, WorkoutAnswer
from app.data.activities import find_activity
from app.domain.messages import ChipAction
from app.domain.preferences import Locale
from app.domain.text import normalize_text
from app.integrations.language_model import CompletionRequest

NUMBER_WORDS = {"one": 1, "two": 2, "three": 3, "four": 4, "five": 5}


def build_chat_answer(request: CompletionRequest) -> ChatAnswer:
    clauses = re.split(r",| and ", normalize_text(request.messages[-1].text))
    entries = [entry for clause in clauses if (entry := _read_entry(clause))]
    reply = "Nice work. What's next?" if entries else "I didn't understand that."
    actions = [ChipAction.ADD_GLASS]
    suggestions = ["How's my week?"]
    return ChatAnswer(
        entries=entries, reply=reply, suggestions=suggestions, actions=actions
    )


def _read_entry(clause: str) -> AnyEntryAnswer | None:
    words = re.findall(r"\w+", clause)
    numbers = [int(word) if word.isdigit() else NUMBER_WORDS.get(word) for word in words]
    amount = next(filter(None, numbers), 1)
    confidence = 0.5 if "maybe" in words else 0.9
    if "water" in words:
        return WaterAnswer(
            kind="water", confidence=confidence, days_ago=0, time=None, amount=amount, unit="glass"
        )
    if activity := next(filter(None, map(find_activity, words)), None):
        return WorkoutAnswer(
            kind="workout",
            confidence=confidence,
            days_ago=0,
            time=None,
            name=activity.names[Locale.EN],
            standard_name=activity.id,
            met=activity.met,
            minutes=amount,
            distance=None,
            distance_unit=None,
            sets=None,
            reps=None,
            stated_kcal=None,
        )
    return None
