"""Past meals, workouts, water and a slow weight loss, with a few days that have no entry."""

from datetime import date, time
from uuid import uuid4

from app.domain.entries.entries import EntrySource
from app.domain.preferences import Locale
from app.schemas.entries import WaterWrite, WeightWrite, WorkoutWrite
from app.services.account.targets import update_targets
from app.services.context import UserContext
from app.services.entries.entries import save_water, save_weight
from app.services.entries.meals import save_meal
from app.services.entries.workouts import save_workout
from dev.demo.menu import BREAKFASTS, DINNERS, LUNCHES, SNACKS, build_meal
from dev.demo.strength import seed_strength_workouts
from dev.demo.timeline import (
    HISTORY_DAYS,
    backdate_context,
    build_write_fields,
    create_random,
    is_logged_date,
    list_past_dates,
)

START_WEIGHT_KG = 68
CURRENT_WEIGHT_KG = 65
DISHES_BY_HOUR = {8: BREAKFASTS, 12: LUNCHES, 15: SNACKS, 18: DINNERS}
ACTIVITY_NAMES = {
    "running": {
        Locale.EN: "Running",
        Locale.ES: "Correr",
        Locale.KO: "달리기",
        Locale.JA: "ランニング",
    },
    "walking": {
        Locale.EN: "Walking",
        Locale.ES: "Caminar",
        Locale.KO: "걷기",
        Locale.JA: "ウォーキング",
    },
}


async def seed_entries(context: UserContext) -> None:
    first_date, *later_dates = list_past_dates(context)
    first_morning = backdate_context(context, first_date, time(7))
    await update_targets(first_morning, calorie_target=1900, protein_target_g=100)
    await save_weight(first_morning, uuid4(), build_weight(first_morning, START_WEIGHT_KG))
    for day in later_dates:
        if is_logged_date(context, day):
            await _seed_weight(context, day)
            await _seed_meals(context, day)
            await _seed_water(context, day)
            await _seed_workout(context, day)
    await seed_strength_workouts(context)


def compute_trend_kg(context: UserContext, day: date) -> float:
    remaining_share = (context.today - day).days / HISTORY_DAYS
    return CURRENT_WEIGHT_KG + (START_WEIGHT_KG - CURRENT_WEIGHT_KG) * remaining_share


def build_weight(
    context: UserContext, kg: float, source: EntrySource = EntrySource.FORM
) -> WeightWrite:
    return WeightWrite(at=context.now, kg=kg, source=source, **build_write_fields(context))


def build_water(context: UserContext, glasses: int) -> WaterWrite:
    return WaterWrite(at=context.now, glasses=glasses, **build_write_fields(context))


def build_workout(
    context: UserContext,
    activity_id: str,
    duration_min: int,
    source: EntrySource = EntrySource.FORM,
) -> WorkoutWrite:
    return WorkoutWrite(
        at=context.now,
        activity=ACTIVITY_NAMES[activity_id][context.user.locale],
        activity_id=activity_id,
        duration_min=duration_min,
        source=source,
        **build_write_fields(context),
    )


async def _seed_weight(context: UserContext, day: date) -> None:
    random = create_random("weight", day)
    if random.random() < 0.8:
        kg = round(compute_trend_kg(context, day) + random.uniform(-0.35, 0.35), 1)
        morning = backdate_context(context, day, time(7, random.randrange(30)))
        await save_weight(morning, uuid4(), build_weight(morning, kg))


async def _seed_meals(context: UserContext, day: date) -> None:
    random = create_random("meals", day)
    for hour, dishes in DISHES_BY_HOUR.items():
        mealtime = backdate_context(context, day, time(hour, random.randrange(55)))
        await save_meal(mealtime, uuid4(), build_meal(mealtime, random.choice(dishes)))


async def _seed_water(context: UserContext, day: date) -> None:
    random = create_random("water", day)
    for hour in (11, 17):
        backdated = backdate_context(context, day, time(hour, random.randrange(55)))
        await save_water(backdated, uuid4(), build_water(backdated, random.randint(3, 5)))


async def _seed_workout(context: UserContext, day: date) -> None:
    random = create_random("workout", day)
    if random.random() < 0.6:
        evening = backdate_context(context, day, time(17, random.randrange(30)))
        activity_id = random.choice(list(ACTIVITY_NAMES))
        workout = build_workout(evening, activity_id, random.randrange(20, 55, 5))
        await save_workout(evening, uuid4(), workout)
