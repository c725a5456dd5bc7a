"""Reads a nutrition label from a photo for one AI use. The photo is not stored."""

from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from app.ai.label import LabelAnswer, build_label_prompt
from app.ai.structured_output import request_answer
from app.domain.errors import AppError, ErrorCode
from app.domain.foods.labels import SODIUM_MG_PER_GRAM_OF_SALT, LabelBasis
from app.domain.units import KJ_PER_KCAL
from app.models.label_readings import LabelReading
from app.schemas.label_readings import LabelReadingRead, LabelReadingResult, LabelValues
from app.services.chat.ai_turn import release_on_failure
from app.services.chat.ai_usage import count_ai_use, read_ai_usage, reserve_ai_use
from app.services.chat.photos import encode_upload
from app.services.runtime import Runtime, open_locked_context

READING_RETENTION = timedelta(days=1)


async def read_label(
    runtime: Runtime, user_id: UUID, client_id: UUID, upload: BinaryIO
) -> LabelReadingResult:
    async with open_locked_context(runtime, user_id) as context:
        if stored := await context.session.get(LabelReading, (user_id, client_id)):
            reading = LabelReadingRead.model_validate(stored.content)
            return LabelReadingResult(reading=reading, ai_usage=await read_ai_usage(context))
        reservation = await reserve_ai_use(context, client_id)
    async with release_on_failure(runtime, reservation):
        prompt = build_label_prompt(await encode_upload(upload))
        answer = await request_answer(runtime.integrations.language_model, prompt, LabelAnswer)
        reading = _convert_answer(answer)
        async with open_locked_context(runtime, user_id) as context:
            ai_usage = await count_ai_use(context, reservation)
            context.session.add(
                LabelReading(
                    user_id=user_id,
                    client_id=client_id,
                    content=reading.model_dump(),
                    expires_at=context.now + READING_RETENTION,
                )
            )
    return LabelReadingResult(reading=reading, ai_usage=ai_usage)


def _convert_answer(answer: LabelAnswer) -> LabelReadingRead:
    kcal = _read_kcal(answer)
    if answer.basis == "unreadable" or kcal is None:
        raise AppError(ErrorCode.LABEL_UNREADABLE, "photo shows no legible nutrition label.")
    label = LabelValues(
        basis=LabelBasis(answer.basis),
        serving_grams=answer.serving_grams or None,
        serving_name=answer.serving_name or None,
        kcal=kcal,
        protein_g=answer.protein,
        carbs_g=answer.carbs,
        fat_g=answer.fat,
        sugar_g=answer.sugar,
        fiber_g=answer.fiber,
        sodium_mg=_read_sodium_mg(answer),
    )
    return LabelReadingRead(name=answer.name or None, brand=answer.brand or None, label=label)


def _read_kcal(answer: LabelAnswer) -> float | None:
    if answer.kcal is None and answer.kj is not None:
        return round(answer.kj / KJ_PER_KCAL)
    return answer.kcal


def _read_sodium_mg(answer: LabelAnswer) -> float | None:
    if answer.sodium_mg is None and answer.salt is not None:
        return round(answer.salt * SODIUM_MG_PER_GRAM_OF_SALT)
    return answer.sodium_mg
