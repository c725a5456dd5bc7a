"""Two alternating strength workouts, whose loads rise every other week."""

from datetime import time
from uuid import uuid4

from app.data.exercises import load_exercises
from app.domain.preferences import Locale
from app.schemas.entries import WorkoutWrite
from app.schemas.exercises import ExerciseSet, WorkoutExercise
from app.services.context import UserContext
from app.services.entries.workouts import save_workout
from dev.demo.timeline import backdate_context, build_write_fields, is_logged_date, list_past_dates

INTERVAL_DAYS = 4
PROGRESSION_DAYS = 14
LOAD_STEP_KG = 2.5
SET_COUNT = 3
WARM_UP_REPS = 10
ROUTINES: list[tuple[dict[Locale, str], dict[str, float]]] = [
    (
        {Locale.EN: "Push day", Locale.ES: "Empuje", Locale.KO: "상체", Locale.JA: "上半身の日"},
        {"bench_press": 30, "overhead_press": 15, "incline_dumbbell_press": 7.5},
    ),
    (
        {Locale.EN: "Leg day", Locale.ES: "Pierna", Locale.KO: "하체", Locale.JA: "脚の日"},
        {"squat": 40, "romanian_deadlift": 35, "hip_thrust": 50},
    ),
]
"""A workout's name, and the first load in kg of each of its exercises."""
OWN_EXERCISE_NAMES = {
    Locale.EN: "Balance board hold",
    Locale.ES: "Tabla de equilibrio",
    Locale.KO: "밸런스 보드 버티기",
    Locale.JA: "バランスボード",
}


async def seed_strength_workouts(context: UserContext) -> None:
    first_date, *later_dates = list_past_dates(context)
    dates = [day for day in later_dates[::INTERVAL_DAYS] if is_logged_date(context, day)]
    for index, day in enumerate(dates):
        names, first_loads_kg = ROUTINES[index % len(ROUTINES)]
        added_kg = (day - first_date).days // PROGRESSION_DAYS * LOAD_STEP_KG
        morning = backdate_context(context, day, time(7, 35))
        lifts = [
            _build_exercise(context.user.locale, exercise_id, load_kg + added_kg, 8 + index % 3)
            for exercise_id, load_kg in first_loads_kg.items()
        ]
        workout = WorkoutWrite(
            at=morning.now,
            activity=names[context.user.locale],
            exercises=[*lifts, _build_own_exercise(context.user.locale, seconds=30 + index)],
            **build_write_fields(morning),
        )
        await save_workout(morning, uuid4(), workout)


def _build_exercise(locale: Locale, exercise_id: str, load_kg: float, reps: int) -> WorkoutExercise:
    [exercise] = [item for item in load_exercises() if item.id == exercise_id]
    warm_up = ExerciseSet(reps=WARM_UP_REPS, load_kg=load_kg // 2, is_warm_up=True)
    sets = [warm_up, *[ExerciseSet(reps=reps, load_kg=load_kg)] * SET_COUNT]
    return WorkoutExercise(exercise_id=exercise_id, name=exercise.names[locale], sets=sets)


def _build_own_exercise(locale: Locale, seconds: int) -> WorkoutExercise:
    return WorkoutExercise(name=OWN_EXERCISE_NAMES[locale], sets=[ExerciseSet(seconds=seconds)])
