"""A photo meal, its correction and a question, two days ago. The text is model-written."""

from datetime import time, timedelta
from uuid import uuid4

from app.domain.preferences import Locale
from app.schemas.chat import ChatRequest
from app.services.chat.answer import ChatAnswer
from app.services.chat.exchange import save_answered_exchange
from app.services.chat.turn_context import ChatTurnContext
from app.services.chat.user_state import load_user_state
from app.services.context import UserContext
from dev.demo.chat import ExchangeTexts
from dev.demo.photo import draw_yogurt_bowl
from dev.demo.timeline import backdate_context

PHOTO_TEXTS: ExchangeTexts = {
    Locale.EN: ("A little snack", "Yogurt with berries, a good one."),
    Locale.ES: ("Un tentempié", "Yogur con frutos rojos, buena elección."),
    Locale.KO: ("간식이야", "베리를 올린 요거트네요. 좋은 간식이에요."),
    Locale.JA: ("おやつ", "ベリーのヨーグルト、いいおやつですね。"),
}
CORRECTION_TEXTS: ExchangeTexts = {
    Locale.EN: ("I only ate half of it", "Changed to half."),
    Locale.ES: ("Solo me comí la mitad", "Lo he dejado en la mitad."),
    Locale.KO: ("반만 먹었어", "절반으로 바꿨어요."),
    Locale.JA: ("半分しか食べなかった", "半分に直しました。"),
}
QUESTION_TEXTS: ExchangeTexts = {
    Locale.EN: ("How have I been sleeping lately?", "Here are your last seven nights."),
    Locale.ES: ("¿Qué tal duermo últimamente?", "Estas son tus últimas siete noches."),
    Locale.KO: ("요즘 나 잘 자고 있어?", "최근 7일 동안의 수면이에요."),
    Locale.JA: ("最近よく眠れてる？", "この7日間の睡眠です。"),
}
SNACK_ESTIMATES = (
    {"english": "greek yogurt", "grams": 170, "kcal": 110, "protein": 17, "carbs": 6, "fat": 2},
    {"english": "strawberries", "grams": 110, "kcal": 35, "carbs": 8},
    {"english": "blueberries", "grams": 30, "kcal": 17, "carbs": 4},
)
SNACK_NAMES = {
    Locale.EN: ("Greek yogurt", "Strawberries", "Blueberries"),
    Locale.ES: ("Yogur griego", "Fresas", "Arándanos"),
    Locale.KO: ("그릭 요거트", "딸기", "블루베리"),
    Locale.JA: ("ギリシャヨーグルト", "いちご", "ブルーベリー"),
}


async def seed_chat_operations(context: UserContext) -> None:
    day = context.today - timedelta(days=2)
    names = SNACK_NAMES[context.user.locale]
    items = [{"name": name, **item} for name, item in zip(names, SNACK_ESTIMATES, strict=True)]
    await _apply_answer(
        backdate_context(context, day, time(16, 5)),
        PHOTO_TEXTS,
        {"action": "meal", "type": "snack", "items": items},
        photo=draw_yogurt_bowl(),
    )
    await _apply_answer(
        backdate_context(context, day, time(16, 20)),
        CORRECTION_TEXTS,
        {"action": "amend", "entry": {"kind": "meal", "name": names[0]}, "scale": 0.5},
    )
    await _apply_answer(
        backdate_context(context, day, time(20, 30)),
        QUESTION_TEXTS,
        {"action": "query", "metric": "sleep", "range": "last_7_days"},
    )


async def _apply_answer(
    context: UserContext,
    texts: ExchangeTexts,
    operation: dict[str, object],
    photo: bytes | None = None,
) -> None:
    """Store the exchange as if the model had answered with `operation`."""
    text, reply = texts[context.user.locale]
    request = ChatRequest(
        client_id=uuid4(),
        text=text,
        photo=photo,
        sent_at=context.now,
        timezone=context.user.timezone,
    )
    turn = ChatTurnContext(context, request, await load_user_state(context, request))
    answer = ChatAnswer.model_validate({"operations": [operation], "reply": reply})
    await save_answered_exchange(turn, answer)
