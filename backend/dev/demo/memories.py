"""Facts that the demo user has mentioned in chat. The text is model-written."""

from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from app.domain.preferences import Locale
from app.services.chat.memories import save_fact
from app.services.context import UserContext

FACT_AGES_DAYS = (40, 12, 3)
FACTS = {
    Locale.EN: ("Allergic to shrimp", "Left knee aches after long runs", "Loves spicy food"),
    Locale.ES: (
        "Alergia a las gambas",
        "Dolor en la rodilla izquierda tras correr mucho",
        "Le encanta el picante",
    ),
    Locale.KO: ("새우 알레르기가 있음", "오래 달리면 왼쪽 무릎이 아픔", "매운 음식을 좋아함"),
    Locale.JA: ("えびアレルギーがある", "長く走ると左膝が痛む", "辛いものが好き"),
}


async def seed_memories(context: UserContext) -> None:
    for fact, age_days in zip(FACTS[context.user.locale], FACT_AGES_DAYS, strict=True):
        await save_fact(replace(context, now=context.now - timedelta(age_days)), fact, uuid4())
