"""Today's entries, and the two exchanges that logged them. The text is model-written."""

from dataclasses import replace
from datetime import time, timedelta
from uuid import UUID, uuid4

from app.domain.chat.messages import CardOutcome, ChipAction, MessageRole, derive_reply_id
from app.domain.entries.entries import EntrySource
from app.domain.preferences import Locale
from app.domain.sync.records import VERSION_STEP, Collection
from app.schemas.cards import MessageCard
from app.schemas.messages import MessageContent
from app.services.chat.messages import save_message
from app.services.context import UserContext
from app.services.entries.entries import save_water, save_weight
from app.services.entries.meals import save_meal
from app.services.entries.workouts import save_workout
from dev.demo.entries import CURRENT_WEIGHT_KG, build_water, build_weight, build_workout
from dev.demo.menu import BIBIMBAP, OATMEAL, build_meal
from dev.demo.timeline import backdate_context

ExchangeTexts = dict[Locale, tuple[str, str]]

MORNING_TEXTS: ExchangeTexts = {
    Locale.EN: (
        "65 kg this morning, then oatmeal with banana",
        "That's 3 kg down since you started. Slow and steady is working.",
    ),
    Locale.ES: (
        "65 kg esta mañana y luego avena con plátano",
        "Ya son 3 kg menos desde que empezaste. Ir poco a poco funciona.",
    ),
    Locale.KO: (
        "오늘 아침 65kg, 그리고 바나나 오트밀 먹었어",
        "시작할 때보다 3kg 줄었어요. 꾸준히 한 보람이 있네요.",
    ),
    Locale.JA: (
        "今朝は65kg。朝ごはんはバナナ入りオートミール",
        "始めてから3kg減りましたね。こつこつ続けた成果です。",
    ),
}
NOON_TEXTS: ExchangeTexts = {
    Locale.EN: (
        "Bibimbap for lunch, after a 30-minute run",
        "A run and a proper lunch, nicely done. A glass of water would go well now.",
    ),
    Locale.ES: (
        "Bibimbap para comer, después de correr 30 minutos",
        "Una carrera y una buena comida, ¡bien hecho! Ahora te vendría bien un vaso de agua.",
    ),
    Locale.KO: (
        "30분 달리고 점심으로 비빔밥 먹었어",
        "달리기에 든든한 점심까지, 잘하셨어요. 이제 물 한 잔 어때요?",
    ),
    Locale.JA: (
        "30分走って、お昼はビビンバ",
        "ランニングにしっかりしたお昼、いいですね。お水も1杯どうぞ。",
    ),
}


async def seed_chat(context: UserContext) -> None:
    # Early in the day both exchanges fall back to the current time, so this keeps their order.
    earlier_context = replace(context, now=context.now - timedelta(seconds=1))
    await _seed_morning(backdate_context(earlier_context, context.today, time(8, 10)))
    late_morning = backdate_context(context, context.today, time(10, 45))
    await save_water(late_morning, uuid4(), build_water(late_morning, glasses=5))
    await _seed_noon(backdate_context(context, context.today, time(12, 30)))


async def _seed_morning(context: UserContext) -> None:
    weight_write = build_weight(context, CURRENT_WEIGHT_KG, EntrySource.CHAT)
    weight = await save_weight(context, uuid4(), weight_write)
    meal = await save_meal(context, uuid4(), build_meal(context, OATMEAL, EntrySource.CHAT))
    record_ids = {Collection.WEIGHTS: weight.id, Collection.MEALS: meal.id}
    await _save_exchange(context, MORNING_TEXTS, record_ids)


async def _seed_noon(context: UserContext) -> None:
    meal = await save_meal(context, uuid4(), build_meal(context, BIBIMBAP, EntrySource.CHAT))
    run_start = backdate_context(context, context.today, time(11, 20))
    workout_write = build_workout(run_start, "running", 30, EntrySource.CHAT)
    workout = await save_workout(context, uuid4(), workout_write)
    record_ids = {Collection.MEALS: meal.id, Collection.WORKOUTS: workout.id}
    await _save_exchange(context, NOON_TEXTS, record_ids)


async def _save_exchange(
    context: UserContext, texts: ExchangeTexts, record_ids: dict[Collection, UUID]
) -> None:
    user_text, reply_text = texts[context.user.locale]
    user_message = MessageContent(
        role=MessageRole.USER, text=user_text, created_at=context.now - VERSION_STEP
    )
    reply = MessageContent(
        role=MessageRole.ASSISTANT,
        text=reply_text,
        created_at=context.now,
        cards=[
            MessageCard(outcome=CardOutcome.CREATED, collection=collection, record_id=record_id)
            for collection, record_id in record_ids.items()
        ],
        actions=[ChipAction.ADD_GLASS, ChipAction.OPEN_MEAL_FORM],
    )
    message_id = uuid4()
    await save_message(context, message_id, user_message)
    await save_message(context, derive_reply_id(message_id), reply)
