from dataclasses import replace

from app.domain.foods.nutrition import Nutrition
from app.domain.foods.quantities import Quantity
from app.services.foods.meal_grounding import ItemEstimate

PIZZA = ItemEstimate("Pizza", "cheese pizza", 300, Nutrition(kcal=800), quantity=Quantity(300, "g"))
PIZZA_ITEM = {"name": "Pizza", "grams": 300, "kcal": 800, "nutritionSource": "catalog"}
BARS = ItemEstimate("Protein bars", "protein bar", 180, Nutrition(kcal=660), quantity=Quantity(3))


async def test_correction_is_reused_per_counted_unit(client, ground_item):
    await client.put_entry("meals", description="protein bar", kcal=200)

    assert (await ground_item(BARS)).kcal == 600


async def test_correction_of_several_units_is_divided_by_their_count(client, ground_item):
    item = {"name": "Protein bar", "kcal": 400, "nutritionSource": "stated"}
    await client.put_entry("meals", kcal=400, items=[item | {"quantity": {"amount": 2}}])

    assert (await ground_item(BARS)).kcal == 600


async def test_correction_far_from_the_estimate_is_not_reused(client, ground_item):
    await client.put_entry("meals", description="Coffee", kcal=350)
    coffee = ItemEstimate("Coffee", "black coffee", 240, Nutrition(kcal=2), quantity=Quantity(1))

    assert (await ground_item(coffee)).kcal < 5


async def test_correction_does_not_apply_to_the_standard_name(client, ground_item):
    await client.put_entry("meals", description="protein bar", kcal=200)

    assert (await ground_item(replace(BARS, name="Quest bars"))).nutrition_source != "correction"


async def test_weight_does_not_reuse_a_correction_with_estimated_grams(client, ground_item):
    await client.put_entry("meals", kcal=600, items=[PIZZA_ITEM])

    assert (await ground_item(PIZZA)).nutrition_source == "catalog"


async def test_weight_reuses_a_correction_that_the_user_weighed(client, ground_item):
    weighed_item = PIZZA_ITEM | {"grams": 150, "quantity": {"amount": 150, "unit": "g"}}
    await client.put_entry("meals", kcal=300, items=[weighed_item])

    assert (await ground_item(PIZZA)).kcal == 600


async def test_edited_total_of_a_photo_is_not_a_correction(client, ground_item):
    await client.put_entry("meals", source="photo", kcal=600, items=[PIZZA_ITEM])

    assert (await ground_item(replace(PIZZA, quantity=None))).nutrition_source == "catalog"


async def test_edited_total_of_several_items_is_not_a_correction(client, ground_item):
    await client.put_entry("meals", kcal=1200, items=[PIZZA_ITEM, PIZZA_ITEM | {"name": "Pasta"}])

    assert (await ground_item(replace(PIZZA, quantity=None))).nutrition_source == "catalog"
