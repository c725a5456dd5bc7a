"""Synthetic exports of other apps. A date has the same rows in every export that contains it."""

import argparse
import csv
import io
import math
from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, date, datetime, timedelta
from pathlib import Path
from random import Random
from zipfile import ZIP_DEFLATED, ZipFile

CsvRow = Sequence[object]

KCAL_BY_MEAL = {"Breakfast": 380, "Lunch": 620, "Dinner": 690, "Snacks": 190}
NUTRITION_HEADER = (
    *("Date", "Meal", "Calories", "Fat (g)", "Sodium (mg)"),
    *("Carbohydrates (g)", "Fiber", "Sugar", "Protein (g)", "Note"),
)
EXERCISE_HEADER = (
    *("Date", "Exercise", "Type", "Exercise Calories", "Exercise Minutes"),
    *("Sets", "Reps Per Set", "Kilograms", "Steps", "Note"),
)
STRONG_HEADER = (
    *("Workout #", "Date", "Workout Name", "Duration (sec)", "Exercise Name", "Set Order"),
    *("Weight (kg)", "Reps", "RPE", "Distance (meters)", "Seconds", "Notes", "Workout Notes"),
)
ROUTINES_BY_WEEKDAY = {
    0: ("Push", {"Bench Press (Barbell)": 60, "Overhead Press (Barbell)": 35}),
    2: ("Pull", {"Deadlift (Barbell)": 100, "Lat Pulldown (Cable)": 50}),
    4: ("Legs", {"Squat (Barbell)": 80, "Leg Press": 130}),
}
SATURDAY = 5
PLATE_STEP_KG = 2.5
TREND_PERIOD_DAYS = 2200
TREND_PEAK_DATE = date(2024, 10, 1)


def build_myfitnesspal_export(last_date: date, day_count: int) -> bytes:
    """A ZIP with four meals and a weight in kg for each day, and a walk for each Saturday."""
    dates = _list_dates(last_date, day_count)
    weights = ((day, _compute_weight_kg(day)) for day in dates)
    walks = (
        (day, "Walking, brisk", "Cardio", 210.0, 45, "", "", "", "", "")
        for day in dates
        if day.weekday() == SATURDAY
    )
    suffix = f"{dates[0]}-to-{last_date}.csv"
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr(f"Nutrition-Summary-{suffix}", build_nutrition_csv(last_date, day_count))
        archive.writestr(f"Measurement-Summary-{suffix}", _format_csv(("Date", "Weight"), weights))
        archive.writestr(f"Exercise-Summary-{suffix}", _format_csv(EXERCISE_HEADER, walks))
    return buffer.getvalue()


def build_nutrition_csv(last_date: date, day_count: int) -> str:
    """MyFitnessPal's nutrition summary."""
    meals = (row for day in _list_dates(last_date, day_count) for row in _generate_meals(day))
    return _format_csv(NUTRITION_HEADER, meals)


def build_strong_export(last_date: date, day_count: int) -> bytes:
    """A CSV with three workouts a week, each of two exercises with a warm-up and three sets."""
    dates = _list_dates(last_date, day_count)
    workout_dates = [day for day in dates if day.weekday() in ROUTINES_BY_WEEKDAY]
    rows = (
        (number, *row)
        for number, day in enumerate(workout_dates, start=1)
        for row in _generate_sets(day)
    )
    return _format_csv(STRONG_HEADER, rows, delimiter=";").encode()


def _list_dates(last_date: date, day_count: int) -> list[date]:
    return [last_date - timedelta(days=offset) for offset in reversed(range(day_count))]


def _compute_trend(day: date) -> float:
    """A slow wave between -1 and 1, which keeps any length of history plausible."""
    return math.cos((day - TREND_PEAK_DATE).days / TREND_PERIOD_DAYS * math.tau)


def _compute_weight_kg(day: date) -> float:
    return round(74 + 5 * _compute_trend(day) + Random(day.toordinal()).gauss(0, 0.3), 1)


def _generate_meals(day: date) -> Iterator[CsvRow]:
    random = Random(day.toordinal())
    for meal, usual_kcal in KCAL_BY_MEAL.items():
        kcal = usual_kcal * random.uniform(0.75, 1.25)
        fat, carbs, protein = kcal * 0.3 / 9, kcal * 0.47 / 4, kcal * 0.23 / 4
        amounts = (kcal, fat, kcal * 1.1, carbs, carbs / 9, carbs / 5, protein)
        yield (day, meal, *(round(amount, 1) for amount in amounts), "")


def _generate_sets(day: date) -> Iterator[CsvRow]:
    random = Random(day.toordinal())
    name, loads = ROUTINES_BY_WEEKDAY[day.weekday()]
    workout = (f"{day} 18:00:00", name, random.randrange(2400, 3600, 60))
    for exercise, usual_kg in loads.items():
        step_count = round(usual_kg * (1 - 0.2 * _compute_trend(day)) / PLATE_STEP_KG)
        yield (*workout, exercise, "W", step_count // 2 * PLATE_STEP_KG, 10, *[""] * 5)
        for order in (1, 2, 3):
            reps = random.randint(6, 9)
            yield (*workout, exercise, order, step_count * PLATE_STEP_KG, reps, *[""] * 5)


def _format_csv(header: CsvRow, rows: Iterable[CsvRow], delimiter: str = ",") -> str:
    buffer = io.StringIO()
    writer = csv.writer(buffer, delimiter=delimiter)
    writer.writerow(header)
    writer.writerows(rows)
    return buffer.getvalue()


def main() -> None:
    parser = argparse.ArgumentParser(description="Write synthetic exports that end yesterday.")
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--years", type=int, default=2)
    arguments = parser.parse_args()
    last_date = datetime.now(UTC).date() - timedelta(days=1)
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    builders = {"myfitnesspal.zip": build_myfitnesspal_export, "strong.csv": build_strong_export}
    for file_name, build_export in builders.items():
        content = build_export(last_date, arguments.years * 365)
        (arguments.output_directory / file_name).write_bytes(content)


if __name__ == "__main__":
    main()
