from collections import Counter

import pytest

from app.data.foods import load_food_catalog
from app.data.foods.tables import read_dishes, read_everyday_foods, read_usda_foods
from app.domain.preferences import Locale
from app.locales.portions import PORTION_LABELS


@pytest.fixture(scope="module")
def named_foods():
    return load_food_catalog().named_foods


def test_catalog_has_its_minimum_size():
    usda_foods = read_usda_foods()
    everyday_foods = read_everyday_foods(usda_foods)

    assert len(usda_foods) >= 8000
    assert len(everyday_foods) >= 400
    assert len(read_dishes(usda_foods | everyday_foods)) >= 200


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


def test_portion_units_and_labels_correspond(named_foods):
    assert {unit for food in named_foods for unit, _ in food.portions} == set(PORTION_LABELS)


@pytest.mark.parametrize("locale", Locale)
def test_display_names_are_unique(named_foods, locale):
    name_counts = Counter(food.get_name(locale) for food in named_foods)

    assert [name for name, count in name_counts.items() if count > 1] == []


@pytest.mark.parametrize("locale", Locale)
def test_display_name_finds_its_own_food_first(named_foods, locale):
    catalog = load_food_catalog()

    shadowed_ids = [
        food.id
        for food in named_foods
        if catalog.search_foods(food.get_name(locale), locale, limit=1).foods != [food]
    ]

    assert shadowed_ids == []
