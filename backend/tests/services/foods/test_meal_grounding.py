from dataclasses import replace

import pytest
from sqlalchemy import Engine, event

from app.domain.foods.nutrition import Nutrition, StatedNutrition
from app.services.foods.meal_grounding import ItemEstimate

YOGURT = ItemEstimate("Greek yogurt", "greek yogurt", 200, Nutrition(kcal=170))
LATTE = ItemEstimate("My latte", "latte", 300, Nutrition(kcal=150), is_amount_known=False)
LATTE_ITEM = {"name": "my latte", "grams": 350, "kcal": 150, "nutritionSource": "catalog"}


async def save_latte(client, total_kcal, meal_id=None):
    return (await client.put_entry("meals", meal_id, kcal=total_kcal, items=[LATTE_ITEM])).json()


@pytest.mark.parametrize("estimated_kcal", [125, 146, 175])
async def test_catalog_gives_equal_kcal_for_different_estimates(ground_item, estimated_kcal):
    item = await ground_item(replace(YOGURT, nutrition=Nutrition(kcal=estimated_kcal)))

    assert (item.kcal, item.nutrition_source) == (146, "catalog")


async def test_implausible_density_keeps_the_estimate(ground_item):
    item = await ground_item(ItemEstimate("Rice", "rice", 75, Nutrition(kcal=170)))

    assert (item.kcal, item.nutrition_source) == (170, "estimate")


async def test_density_decides_between_the_cooked_and_the_dry_food(ground_item):
    item = await ground_item(ItemEstimate("Rice", "rice", 75, Nutrition(kcal=263)))

    assert item.food_id == "uncooked_rice"


async def test_partial_name_match_keeps_the_estimate(ground_item):
    item = await ground_item(ItemEstimate("Banana curry", "banana curry", 100, Nutrition(kcal=95)))

    assert item.nutrition_source == "estimate"


async def test_standard_name_decides_an_ambiguous_display_name(ground_item):
    item = await ground_item(ItemEstimate("Tortilla", "spanish omelette", 100, Nutrition(kcal=190)))

    assert item.food_id == "spanish_omelette"


async def test_usda_description_matches_in_any_word_order(ground_item):
    item = await ground_item(ItemEstimate("현미가루", "brown rice flour", 10, Nutrition(kcal=36)))

    assert item.food_id == "20090"


async def test_unknown_amount_of_a_new_food_takes_the_estimated_grams(ground_item):
    assert (await ground_item(LATTE)).grams == 300


async def test_label_per_100_grams_is_scaled_to_the_amount_eaten(ground_item):
    label = StatedNutrition(kcal=450, protein_g=10, basis_grams=100)

    item = await ground_item(ItemEstimate("Granola", "granola", 30, Nutrition(kcal=140), label))

    assert (item.kcal, item.protein_g, item.nutrition_source) == (135, 3, "stated")


async def test_edited_total_of_a_one_item_meal_is_reused(client, ground_item):
    await save_latte(client, total_kcal=120)

    item = await ground_item(LATTE)

    assert (item.kcal, item.nutrition_source) == (120, "correction")


async def test_correction_is_scaled_to_a_known_amount(client, ground_item):
    await save_latte(client, total_kcal=120)

    assert (await ground_item(replace(LATTE, grams=700, is_amount_known=True))).kcal == 240


async def test_latest_correction_wins(client, ground_item):
    await save_latte(client, total_kcal=120)
    await save_latte(client, total_kcal=90)

    assert (await ground_item(LATTE)).kcal == 90


async def test_stated_kcal_takes_precedence_over_a_correction(client, ground_item):
    await save_latte(client, total_kcal=120)

    assert (await ground_item(replace(LATTE, stated=StatedNutrition(kcal=200)))).kcal == 200


async def test_reverted_edit_is_not_reused(client, ground_item):
    meal = await save_latte(client, total_kcal=120)
    await save_latte(client, total_kcal=150, meal_id=meal["id"])

    assert (await ground_item(LATTE)).nutrition_source == "catalog"


async def test_deleted_meal_is_not_reused(client, ground_item):
    meal = await save_latte(client, total_kcal=120)
    await client.delete(f"/entries/meals/{meal['id']}")

    assert (await ground_item(LATTE)).nutrition_source == "catalog"


async def test_correction_of_another_user_is_not_reused(create_client, ground_item):
    await save_latte(await create_client(), total_kcal=120)

    assert (await ground_item(LATTE)).nutrition_source == "catalog"


async def test_meal_without_a_correction_does_not_access_the_corrections_table(client):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    await save_latte(client, total_kcal=150)
    event.remove(Engine, "before_cursor_execute", record_statement)

    assert any("meal_entries" in statement for statement in statements)
    assert not any("food_corrections" in statement for statement in statements)


async def test_whole_number_of_portions_keeps_the_portion(ground_item):
    item = await ground_item(ItemEstimate("Eggs", "egg", 100, Nutrition(kcal=150)))

    assert item.portion.grams == 50


async def test_other_weight_has_no_portion(ground_item):
    item = await ground_item(ItemEstimate("Eggs", "egg", 117, Nutrition(kcal=175)))

    assert item.portion is None


async def test_cooked_food_does_not_match_its_raw_row(ground_item):
    estimate = ItemEstimate("Spinach", "cooked spinach", 180, Nutrition(kcal=41))

    assert (await ground_item(estimate)).food_id != "spinach"


async def test_raw_food_does_not_match_its_cooked_row(ground_item):
    estimate = ItemEstimate("Shrimp", "raw shrimp", 100, Nutrition(kcal=106))

    assert (await ground_item(estimate)).food_id != "shrimp"


async def test_dry_food_matches_its_uncooked_row(ground_item):
    estimate = ItemEstimate("Pasta", "dry pasta", 80, Nutrition(kcal=290))

    assert (await ground_item(estimate)).food_id == "dry_pasta"


async def test_estimate_has_unknown_fiber_and_sodium(ground_item):
    item = await ground_item(ItemEstimate("Mum's stew", "family stew", 400, Nutrition(kcal=600)))

    assert (item.fiber_g, item.sodium_mg) == (None, None)


async def test_catalog_gives_fiber_and_sodium(ground_item):
    item = await ground_item(ItemEstimate("Banana", "banana", 200, Nutrition(kcal=180)))

    assert (item.fiber_g, item.sodium_mg) == (5.2, 2)


async def test_label_gives_sodium(ground_item):
    label = StatedNutrition(sodium_mg=400, basis_grams=100)

    item = await ground_item(ItemEstimate("Granola", "granola", 30, Nutrition(kcal=140), label))

    assert item.sodium_mg == 120
