import re
from collections import Counter

import pytest

from app.data.foods import load_food_catalog
from app.data.foods.tables import DISHES_PATH, EVERYDAY_PATH, SURVEY_PATH, USDA_PATH, read_rows
from app.domain.preferences import Locale
from app.locales.food_states import format_food_name
from app.locales.portions import PORTION_LABELS


@pytest.fixture(scope="module")
def named_foods():
    return load_food_catalog().named_foods


@pytest.mark.parametrize(
    ("path", "min_row_count"), [(USDA_PATH, 8000), (SURVEY_PATH, 3900), (EVERYDAY_PATH, 400)]
)
def test_table_has_its_minimum_size(path, min_row_count):
    assert len(list(read_rows(path))) >= min_row_count


@pytest.mark.parametrize(
    ("cuisine", "min_dish_count"), [("korean", 300), ("japanese", 300), ("hispanic", 200)]
)
def test_cuisine_has_its_minimum_dish_count(cuisine, min_dish_count):
    assert sum(row["cuisine"] == cuisine for row in read_rows(DISHES_PATH)) >= min_dish_count


def test_ids_are_unique_across_tables():
    paths = (USDA_PATH, SURVEY_PATH, EVERYDAY_PATH, DISHES_PATH)
    id_counts = Counter(row["id"] for path in paths for row in read_rows(path))

    assert [food_id for food_id, count in id_counts.items() if count > 1] == []


def test_no_default_portion_exceeds_1300_kcal(named_foods):
    for food in named_foods:
        assert food.compute_nutrition(food.default_portion.grams).kcal <= 1300, food.id


def test_dish_has_the_energy_of_its_ingredients(named_foods):
    foods = {food.id: food for food in named_foods}
    bagel = foods["bagel"].compute_nutrition(105)
    cream_cheese = foods["cream_cheese"].compute_nutrition(30)

    dish = foods["bagel_with_cream_cheese"].compute_nutrition(135)

    assert dish.kcal == pytest.approx(bagel.kcal + cream_cheese.kcal, abs=0.1)


def test_macros_never_outweigh_the_food(named_foods):
    for food in named_foods:
        nutrition = food.per_100g
        assert nutrition.protein_g + nutrition.carbs_g + nutrition.fat_g <= 100, food.id


def test_names_and_portions_have_no_usda_jargon():
    foods = load_food_catalog().usda_foods
    texts = [food.get_name(Locale.EN) for food in foods]
    texts += [portion.unit for food in foods for portion in food.portions]

    assert [text for text in texts if re.search(r"\b(NFS|NS as to)\b", text)] == []


def test_portion_units_and_labels_correspond(named_foods):
    assert {unit for food in named_foods for unit, _ in food.portions} == set(PORTION_LABELS)


@pytest.mark.parametrize("locale", Locale)
def test_display_names_are_unique(named_foods, locale):
    name_counts = Counter(format_food_name(food, locale) for food in named_foods)

    assert [name for name, count in name_counts.items() if count > 1] == []


@pytest.mark.parametrize("locale", Locale)
def test_display_name_finds_its_own_food_first(named_foods, locale):
    catalog = load_food_catalog()

    shadowed_ids = [
        food.id
        for food in named_foods
        if catalog.search_foods(format_food_name(food, locale), locale, limit=1).foods != [food]
    ]

    assert shadowed_ids == []
