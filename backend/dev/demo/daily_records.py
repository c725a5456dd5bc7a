"""Moods that are better on workout days, and weekly measurements. The note is model-written."""

from datetime import date, time

from app.domain.entries.mood import Mood, Symptom
from app.domain.preferences import Locale
from app.domain.sync.records import Collection, compute_next_version, derive_daily_id
from app.services.context import UserContext
from app.services.stats.day_totals import list_day_totals
from app.services.sync.collections import MODELS_BY_COLLECTION
from app.services.sync.records import save_records
from dev.demo.timeline import backdate_context, create_random, is_logged_date, list_past_dates

EVENING = time(21)
MEASUREMENT_INTERVAL_DAYS = 7
WORKOUT_DAY_MOODS = (Mood.GOOD, Mood.GOOD, Mood.GREAT)
OTHER_DAY_MOODS = (Mood.LOW, Mood.OKAY, Mood.OKAY, Mood.GOOD)
SYMPTOMS = (Symptom.TIRED, Symptom.HEADACHE, Symptom.BLOATED, Symptom.CRAVINGS, Symptom.SORE)
LOW_MOOD_NOTES = {
    Locale.EN: "Long day at work",
    Locale.ES: "Día largo en el trabajo",
    Locale.KO: "회사에서 긴 하루였다",
    Locale.JA: "仕事が長い一日だった",
}


async def seed_daily_records(context: UserContext) -> None:
    dates = list_past_dates(context)
    moods = {
        day.date: _build_mood(day.date, context.user.locale, has_workout=bool(day.workout_count))
        for day in await list_day_totals(context, dates[0], dates[-1])
    }
    measurements = {
        day: _build_measurement(day, index / len(dates))
        for index, day in enumerate(dates)
        if index % MEASUREMENT_INTERVAL_DAYS == 0
    }
    await _save_logged_days(context, Collection.MOOD_DAYS, moods)
    await _save_logged_days(context, Collection.MEASUREMENTS, measurements)


def _build_mood(day: date, locale: Locale, *, has_workout: bool) -> dict[str, object]:
    random = create_random("mood", day)
    mood = random.choice(WORKOUT_DAY_MOODS if has_workout else OTHER_DAY_MOODS)
    return {
        "mood": mood,
        "note": LOW_MOOD_NOTES[locale] if mood == Mood.LOW else None,
        "symptoms": random.sample(SYMPTOMS, random.choice((0, 0, 1, 2))),
    }


def _build_measurement(day: date, progress: float) -> dict[str, object]:
    """`progress` runs from 0 to 1 over the history."""
    noise = create_random("measurement", day).uniform(-0.4, 0.4)
    return {
        "waist_cm": round(82 - 4 * progress + noise, 1),
        "hips_cm": round(99 - 2 * progress + noise / 2, 1),
        "body_fat_percent": round(26.5 - 2.5 * progress - noise / 2, 1),
    }


async def _save_logged_days(
    context: UserContext, collection: Collection, fields_by_date: dict[date, dict[str, object]]
) -> None:
    values_by_id = {
        derive_daily_id(context.user.id, collection, day): {
            **fields,
            "date": day,
            "updated_at": compute_next_version(backdate_context(context, day, EVENING).now),
        }
        for day, fields in fields_by_date.items()
        if is_logged_date(context, day)
    }
    await save_records(context, MODELS_BY_COLLECTION[collection], values_by_id)
