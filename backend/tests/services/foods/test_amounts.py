import pytest

from app.domain.errors import AppError
from app.domain.foods.nutrition import Nutrition
from app.domain.foods.quantities import Quantity
from app.services.foods.meal_grounding import ItemEstimate

KCAL_PER_GRAM = {
    "egg": 1.5,
    "banana": 0.9,
    "milk": 0.6,
    "cola": 0.4,
    "olive oil": 8.8,
    "semifreddo": 2,
}
UNSPECIFIED_MILK = ItemEstimate("milk", "milk", 240, Nutrition(kcal=144), is_amount_known=False)
MILK_ITEM = {"name": "Milk", "grams": 150, "kcal": 92, "nutritionSource": "catalog"}


def build_estimate(name, grams, quantity=None):
    nutrition = Nutrition(kcal=grams * KCAL_PER_GRAM[name])
    return ItemEstimate(name, name, grams, nutrition, quantity=quantity)


@pytest.mark.parametrize(
    ("amount", "unit", "expected_grams"),
    [(80, "g", 80), (0.2, "kg", 200), (6, "oz", 170.097), (0.5, "lb", 226.796)],
)
async def test_weight_is_converted_by_code(ground_item, amount, unit, expected_grams):
    item = await ground_item(build_estimate("banana", 100, Quantity(amount, unit)))

    assert item.grams == expected_grams


@pytest.mark.parametrize(
    ("amount", "unit", "expected_grams"), [(330, "ml", 330), (1.5, "l", 1500), (12, "fl_oz", 355)]
)
async def test_drink_weighs_one_gram_per_ml(ground_item, amount, unit, expected_grams):
    item = await ground_item(build_estimate("cola", 300, Quantity(amount, unit)))

    assert round(item.grams) == expected_grams


async def test_volume_uses_the_density_of_a_catalog_measure(ground_item):
    assert (await ground_item(build_estimate("olive oil", 30, Quantity(30, "ml")))).grams == 27


async def test_volume_of_a_solid_without_a_measure_takes_the_estimated_grams(ground_item):
    assert (await ground_item(build_estimate("semifreddo", 300, Quantity(500, "ml")))).grams == 300


async def test_count_takes_the_catalog_portion(ground_item):
    assert (await ground_item(build_estimate("egg", 180, Quantity(3)))).grams == 150


async def test_size_selects_the_catalog_portion(ground_item):
    item = await ground_item(build_estimate("banana", 150, Quantity(1, size="large")))

    assert item.grams == 136


async def test_catalog_portion_far_from_the_estimate_is_not_used(ground_item):
    assert (await ground_item(build_estimate("milk", 150, Quantity(1, "glass")))).grams == 150


async def test_unit_that_the_catalog_lacks_takes_the_estimated_grams(ground_item):
    item = await ground_item(build_estimate("milk", 600, Quantity(2, "bottle")))

    assert (item.grams, item.portion.label, item.portion.grams) == (600, "1 bottle", 300)


async def test_item_keeps_its_unit_and_amount(ground_item):
    item = await ground_item(build_estimate("banana", 170, Quantity(6, "oz")))

    assert (item.quantity.amount, item.quantity.unit) == (6, "oz")


async def test_description_takes_the_estimated_grams(client, ground_item):
    await client.put_entry("meals", kcal=92, items=[MILK_ITEM])

    assert (await ground_item(build_estimate("milk", 20))).grams == 20


async def test_unknown_amount_takes_the_last_portion(client, clock, ground_item):
    await client.put_entry("meals", kcal=92, items=[MILK_ITEM | {"grams": 400}])
    clock.advance_time(minutes=1)
    await client.put_entry("meals", kcal=92, items=[MILK_ITEM])

    assert (await ground_item(UNSPECIFIED_MILK)).grams == 150


async def test_draft_is_not_a_last_portion(client, ground_item):
    await client.put_entry("meals", kcal=92, items=[MILK_ITEM], isDraft=True)

    assert (await ground_item(UNSPECIFIED_MILK)).grams == 240


@pytest.mark.parametrize("amount", [0, -1, 1e300])
def test_impossible_amount_is_rejected(amount):
    with pytest.raises(AppError):
        Quantity(amount)
