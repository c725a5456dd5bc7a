"""Reads the catalog's CSV files. docs/nutrition.md describes their columns."""

import csv
import re
from collections.abc import Iterator, Mapping
from functools import cache
from pathlib import Path

from app.domain.foods.food_states import FoodState
from app.domain.foods.foods import Food, Portion
from app.domain.foods.nutrition import Nutrition, sum_nutrition
from app.domain.foods.preparation import Preparation, find_preparation
from app.domain.preferences import Locale

USDA_PATH = Path(__file__).with_name("usda.csv")
SURVEY_PATH = Path(__file__).with_name("survey.csv")
EVERYDAY_PATH = Path(__file__).with_name("everyday.csv")
DISHES_PATH = Path(__file__).with_name("dishes.csv")

# USDA's "not further specified" and "not specified as to", in a description or a portion.
_UNSPECIFIED_DETAIL = re.compile(r",? (NFS\b|NS as to [^,=]*)")


def read_usda_foods() -> dict[str, Food]:
    return {
        row["id"]: Food(
            id=row["id"],
            names={Locale.EN: [_remove_jargon(row["description"])]},
            per_100g=_parse_nutrition(row),
            portions=_parse_portions(_remove_jargon(row["portions"])),
            preparation=find_preparation(row["description"]),
        )
        for path in (SURVEY_PATH, USDA_PATH)
        for row in read_rows(path)
    }


def read_everyday_foods(usda_foods: Mapping[str, Food]) -> dict[str, Food]:
    return {
        row["id"]: Food(
            id=row["id"],
            names=_parse_names(row),
            per_100g=usda_foods[row["usda_id"]].per_100g,
            portions=_parse_portions(row["portions"]),
            preparation=usda_foods[row["usda_id"]].preparation,
            state=FoodState(row["state"]) if row["state"] else None,
        )
        for row in read_rows(EVERYDAY_PATH)
    }


def read_dishes(base_foods: Mapping[str, Food]) -> dict[str, Food]:
    """Compute each dish from its recipe, which may use `base_foods` and earlier dishes.

    A recipe yields the dish's first portion. Any difference in weight is water.
    """
    dishes: dict[str, Food] = {}
    for row in read_rows(DISHES_PATH):
        portions = _parse_portions(row["portions"])
        total = sum_nutrition(
            (dishes.get(food_id) or base_foods[food_id]).compute_nutrition(grams)
            for food_id, grams in _parse_weights(row["recipe"])
        )
        per_100g = total.scale_by(100 / portions[0].grams).round_to(1)
        dishes[row["id"]] = Food(
            row["id"], _parse_names(row), per_100g, portions, Preparation.COOKED
        )
    return dishes


def read_rows(path: Path) -> Iterator[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        yield from csv.DictReader(line for line in file if not line.startswith("#"))


def _remove_jargon(text: str) -> str:
    return _UNSPECIFIED_DETAIL.sub("", text)


def _parse_nutrition(row: Mapping[str, str]) -> Nutrition:
    fields = (field for field in Nutrition._fields if row.get(field))
    return Nutrition(**{field: _parse_number(row[field]) for field in fields})


@cache
def _parse_number(text: str) -> float:
    """Cached, so that equal values share one object."""
    return float(text)


def _parse_names(row: Mapping[str, str]) -> dict[Locale, list[str]]:
    return {locale: row[locale].split("|") for locale in Locale}


@cache
def _parse_portions(cell: str) -> tuple[Portion, ...]:
    return tuple(Portion(unit, grams) for unit, grams in _parse_weights(cell))


def _parse_weights(cell: str) -> Iterator[tuple[str, float]]:
    """Parse `name=grams|name=grams`."""
    for pair in cell.split("|"):
        name, _, grams = pair.rpartition("=")
        yield name, float(grams)
