"""Facts that the demo user has mentioned in chat. The text is model-written."""

from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from app.domain.chat.memories import MemoryCategory
from app.domain.preferences import Locale
from app.services.chat.memories import save_fact
from app.services.context import UserContext

FACT_AGES_DAYS = (40, 12, 3)
CATEGORIES = (MemoryCategory.ALLERGY, MemoryCategory.INJURY, MemoryCategory.OTHER)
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
    facts = FACTS[context.user.locale]
    for fact, category, age_days in zip(facts, CATEGORIES, FACT_AGES_DAYS, strict=True):
        past_context = replace(context, now=context.now - timedelta(age_days))
        await save_fact(past_context, fact, uuid4(), category=category)
