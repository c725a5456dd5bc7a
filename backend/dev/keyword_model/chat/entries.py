"""Reads workouts, water and weights from statements."""

from typing import Any

from app.data.activities import Activity
from app.domain.preferences import Locale, Units
from app.services.chat.operations.water import WaterOperation
from app.services.chat.operations.weight import WeightOperation
from app.services.chat.operations.workout import WorkoutOperation
from dev.keyword_model.parsing.quantities import COUNT, ENERGY_UNITS, WEIGHT_UNITS, Quantity
from dev.keyword_model.parsing.statements import Statement
from dev.keyword_model.parsing.terms import Topic

LOW_CONFIDENCE = 0.5
BOTTLE_ML = 500
METERS_PER_STEP = 0.75
KEYS_BY_UNIT = {"glass": "glasses", "l": "liters", "m": "meters", "mi": "miles", "min": "minutes"}
"""Every other unit is its own key."""


def build_amount_fields(*quantities: Quantity | None) -> dict[str, Any]:
    fields: dict[str, Any] = {}
    for quantity in filter(None, quantities):
        amount, unit = quantity.amount, quantity.unit
        if unit in ENERGY_UNITS:
            key, _, basis = unit.partition("_per_")
            fields["stated"] = {key: amount, "per_grams": 100 if basis else None}
        else:
            fields[KEYS_BY_UNIT.get(unit, unit)] = (
                round(amount) if unit in ("sets", "reps") else amount
            )
    return fields


def build_entry_fields(statement: Statement, *, is_guess: bool = False) -> dict[str, Any]:
    return {
        "confidence": LOW_CONFIDENCE if is_guess or statement.is_hedged else None,
        "day": statement.days_ago,
        "time": statement.time or statement.implied_time,
    }


def read_workouts(statements: list[Statement], language: Locale) -> list[WorkoutOperation]:
    """An activity without an amount is a draft, unless it is another entry's time reference."""
    named = [(item, item.subject) for item in statements if isinstance(item.subject, Activity)]
    measured = [(statement, activity) for statement, activity in named if statement.quantities]
    is_time_reference = len(statements) > len(named) and any(
        statement.annotated_text.has_cue_outside_mentions("time_reference")
        for statement in statements
    )
    workouts = measured if measured or is_time_reference else named
    return [_build_workout(statement, activity, language) for statement, activity in workouts]


def read_distance(statement: Statement) -> Quantity | None:
    match statement.find_quantity("km", "kilo", "m", "mi", "steps"):
        case Quantity(amount, "kilo"):
            return Quantity(amount, "km")
        case Quantity(amount, "steps"):
            return Quantity(amount * METERS_PER_STEP, "m")
        case quantity:
            return quantity


def read_water_amount(statement: Statement) -> Quantity | None:
    match statement.find_quantity("ml", "l", "oz") or statement.find_quantity(
        "glass", "cup", "bottle", COUNT
    ):
        case Quantity(amount, "oz"):
            return Quantity(amount, "fl_oz")
        case Quantity(amount, "bottle"):
            return Quantity(amount * BOTTLE_ML, "ml")
        case Quantity(amount, unit) if unit in ("cup", COUNT):
            return Quantity(amount, "glass")
        case quantity:
            return quantity


def read_weight_amount(statement: Statement, units: Units) -> Quantity | None:
    quantity = statement.find_quantity(*WEIGHT_UNITS) or statement.find_quantity(COUNT)
    if quantity is None:
        return None
    is_pounds = quantity.unit == "lb" or (quantity.unit == COUNT and units is Units.IMPERIAL)
    return Quantity(quantity.amount, "lb" if is_pounds else "kg")


def read_water(statement: Statement) -> WaterOperation | None:
    if not _matches_topic(statement, Topic.WATER, implied_by=("glass",)):
        return None
    quantity = read_water_amount(statement) or Quantity(1, "glass")
    fields = build_entry_fields(statement) | build_amount_fields(quantity)
    return WaterOperation(action="water", **fields)


def read_weight(statement: Statement, units: Units) -> WeightOperation | None:
    quantity = read_weight_amount(statement, units)
    if quantity is None or not _matches_topic(statement, Topic.WEIGHT, implied_by=WEIGHT_UNITS):
        return None
    fields = build_entry_fields(statement) | build_amount_fields(quantity)
    return WeightOperation(action="weight", **fields)


def _matches_topic(statement: Statement, topic: Topic, implied_by: tuple[str, ...]) -> bool:
    """A bare amount in one of the `implied_by` units, such as "65 kg", needs no subject."""
    if statement.subject is None and not statement.get_unknown_text():
        return statement.find_quantity(*implied_by) is not None
    return statement.subject is topic


def _build_workout(statement: Statement, activity: Activity, language: Locale) -> WorkoutOperation:
    minutes = statement.sum_minutes()
    is_kilo_a_load = statement.find_quantity("kilo") and not activity.speed_kmh
    distance = None if is_kilo_a_load else read_distance(statement)
    sets = statement.find_quantity("sets")
    reps = statement.find_quantity("reps", "piece", COUNT) if activity.seconds_per_rep else None
    has_load = statement.find_quantity(*WEIGHT_UNITS) is not None
    amount_fields = build_amount_fields(
        Quantity(minutes, "min") if minutes else None,
        distance,
        sets,
        reps and Quantity(reps.amount, "reps"),
        statement.find_quantity("kcal"),
        read_weight_amount(statement, Units.METRIC) if reps and has_load else None,
    )
    return WorkoutOperation(
        action="workout",
        name=activity.names[language],
        english=activity.id,
        **build_entry_fields(statement) | amount_fields,
    )
