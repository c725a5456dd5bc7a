"""Reads meals from statements. Estimates are the catalog's own values."""

from collections import defaultdict

from app.domain.foods.foods import Food
from app.domain.foods.nutrition import Nutrition
from app.domain.preferences import Locale
from app.locales.portions import PORTION_LABELS
from app.services.chat.operations.meal import FoodItem, MealOperation
from dev.keyword_model.chat.entries import build_amount_fields, build_entry_fields
from dev.keyword_model.chat.phrases import Phrasebook
from dev.keyword_model.parsing.quantities import COUNT, ENERGY_UNITS, Quantity
from dev.keyword_model.parsing.statements import Statement

GRAMS_PER_UNIT = {"g": 1, "ml": 1, "kg": 1000, "kilo": 1000, "l": 1000, "oz": 28.35, "lb": 453.6}
GRAMS_PER_SMALL_PORTION = {"teaspoon": 5, "tablespoon": 15, "handful": 30}
WHOLE_GRAMS_BY_FOOD_ID = {
    "cheese_pizza": 850,
    "pepperoni_pizza": 890,
    "fried_chicken": 700,
    "korean_fried_chicken": 800,
}
"""Shared dishes, of which "half" means half of the whole and not of a portion."""
MAX_UNKNOWN_WORD_COUNT = 2
SAMPLE_MEAL_GRAMS = 400
SAMPLE_MEAL_NUTRITION = Nutrition(kcal=520, protein_g=28, carbs_g=62, fat_g=17, sugar_g=6)


def read_meals(statements: list[Statement], phrases: Phrasebook) -> list[MealOperation]:
    """Foods with the same day, time and meal type are one meal. Guesses are a meal of their own."""
    groups = defaultdict(list)
    for statement in filter(_is_food, statements):
        groups[statement.days_ago or 0, statement.meal_type, _is_guess(statement)].append(statement)
    meals = []
    for (_, meal_type, is_guess), group in groups.items():
        for foods in _split_by_time(group):
            timed_statement = next((statement for statement in foods if statement.time), foods[0])
            fields = build_entry_fields(timed_statement, is_guess=is_guess)
            items = [_read_item(statement, phrases) for statement in foods]
            meals.append(MealOperation(action="meal", type=meal_type, items=items, **fields))
    return meals


def list_unknown_foods(statements: list[Statement]) -> list[str]:
    """Return the short unrecognised phrases in the position of a food name."""
    has_food = any(map(_is_food, statements))
    names = []
    for statement in statements:
        if not (
            statement.subject or _is_food(statement) or statement.annotated_text.has_cue("fast")
        ):
            name = statement.get_unknown_text()
            is_eaten = statement.annotated_text.has_cue("eating")
            is_listed = has_food and not statement.annotated_text.has_cue("remark")
            max_word_count = MAX_UNKNOWN_WORD_COUNT if is_eaten else int(is_listed)
            if 0 < len(name.split()) <= max_word_count:
                names.append(name)
    return names


def read_grams(quantities: list[Quantity], food: Food | None) -> float | None:
    """Convert a weight, a volume, or a number of household portions of `food`."""
    for quantity in quantities:
        if quantity.unit in GRAMS_PER_UNIT:
            return quantity.amount * GRAMS_PER_UNIT[quantity.unit]
    for quantity in quantities:
        if food and quantity.unit in (COUNT, "whole", *PORTION_LABELS):
            return quantity.amount * _get_unit_grams(quantity, food)
    return None


def build_sample_meal(phrases: Phrasebook) -> MealOperation:
    """Return the fixed answer for a photo, since this model has no image input."""
    name = phrases.format_phrase("sample_meal_name")
    item = _build_item(name, SAMPLE_MEAL_GRAMS, SAMPLE_MEAL_NUTRITION)
    return MealOperation(action="meal", items=[item])


def _get_unit_grams(quantity: Quantity, food: Food) -> float:
    is_whole = quantity.unit == "whole" or (quantity.unit == COUNT and quantity.amount < 1)
    if is_whole and food.id in WHOLE_GRAMS_BY_FOOD_ID:
        return WHOLE_GRAMS_BY_FOOD_ID[food.id]
    unit = "piece" if quantity.unit in (COUNT, "whole") else quantity.unit
    return (GRAMS_PER_SMALL_PORTION | dict(food.portions)).get(unit, food.default_portion.grams)


def _split_by_time(statements: list[Statement]) -> list[list[Statement]]:
    """A stated time applies until the next one. The first also applies to earlier foods."""
    statements_by_time = defaultdict(list)
    time = next((statement.time for statement in statements if statement.time), None)
    for statement in statements:
        time = statement.time or time
        statements_by_time[time].append(statement)
    return list(statements_by_time.values())


def _is_food(statement: Statement) -> bool:
    if statement.subject is None:
        is_burned = statement.annotated_text.has_cue("burning")
        return statement.find_quantity(*ENERGY_UNITS) is not None and not is_burned
    return isinstance(statement.subject, Food)


def _is_guess(statement: Statement) -> bool:
    """A food among other words, with no cue that it was eaten, may not be an entry."""
    annotated_text = statement.annotated_text
    has_verb = annotated_text.has_cue("completion") or annotated_text.has_cue("consumption")
    if statement.quantities or statement.meal_type or has_verb:
        return statement.is_hedged
    has_many_unknown_words = len(statement.get_unknown_text().split()) > MAX_UNKNOWN_WORD_COUNT
    return (
        statement.is_hedged
        or has_many_unknown_words
        or annotated_text.has_cue_outside_mentions("predicate")
    )


def _read_item(statement: Statement, phrases: Phrasebook) -> FoodItem:
    food = statement.subject if isinstance(statement.subject, Food) else None
    stated_grams = read_grams(statement.quantities, food)
    fields = build_amount_fields(statement.find_quantity(*ENERGY_UNITS))
    fields["unit"] = "unstated" if stated_grams is None else "described"
    if food is None:
        name = statement.get_unknown_text().capitalize() or phrases.format_phrase("meal_name")
        return _build_item(name, stated_grams or 0, Nutrition(), **fields)
    grams = food.default_portion.grams if stated_grams is None else stated_grams
    fields["english"] = food.get_name(Locale.EN)
    return _build_item(
        food.get_name(phrases.language), grams, food.compute_nutrition(grams), **fields
    )


def _build_item(name: str, grams: float, nutrition: Nutrition, **fields: object) -> FoodItem:
    estimate = dict(zip(("kcal", "protein", "carbs", "fat", "sugar"), nutrition, strict=False))
    return FoodItem.model_validate({"name": name, "grams": grams, **estimate, **fields})
