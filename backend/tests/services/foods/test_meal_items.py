from contextlib import suppress
from functools import partial

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from app.domain.errors import AppError
from app.domain.foods.nutrition import StatedNutrition
from app.domain.foods.quantities import Quantity
from app.schemas.entries import MealItem
from app.services.foods import meal_items
from tests.contract import load_contract_cases


def build_item(**fields):
    return MealItem.model_validate({"name": "Food", "nutritionSource": "estimate"} | fields)


EGGS = build_item(kcal=155, grams=100, foodId="egg", quantity={"amount": 2})
ITEMS = st.builds(
    build_item, kcal=st.floats(0, 600), proteinG=st.floats(0, 50), grams=st.floats(10, 500)
)
STATED = st.builds(StatedNutrition, kcal=st.integers(0, 2000), protein_g=st.floats(0, 200))
INDEXES = st.integers(0, 3)
EDITS = st.one_of(
    st.builds(partial, st.just(meal_items.add_items), new_items=st.lists(ITEMS, max_size=2)),
    st.builds(partial, st.just(meal_items.remove_item), index=INDEXES),
    st.builds(partial, st.just(meal_items.scale_items), factor=st.floats(0.1, 3)),
    st.builds(partial, st.just(meal_items.apply_stated_nutrition), index=INDEXES, stated=STATED),
    st.builds(
        partial,
        st.just(partial(meal_items.apply_stated_totals, entry_source="chat")),
        stated=STATED,
    ),
    st.builds(
        partial,
        st.just(partial(meal_items.resize_item, locale="en")),
        index=INDEXES,
        grams=st.floats(1, 900),
    ),
)


@pytest.mark.parametrize("case", load_contract_cases("meal-totals"))
def test_stated_totals_match_the_contract(case):
    items = [build_item(**fields) for fields in case["items"]]
    stated = StatedNutrition(**{to_snake(field): value for field, value in case["totals"].items()})

    fitted_items = meal_items.apply_stated_totals(items, stated, case["entrySource"])

    for item, expected in zip(fitted_items, case["expected"], strict=True):
        assert expected.items() <= item.model_dump(by_alias=True).items()


@given(ITEMS, st.lists(EDITS, max_size=8), STATED)
def test_items_add_up_to_stated_totals_after_any_edits(first_item, edits, stated):
    items = [first_item]
    for edit in edits:
        with suppress(AppError, ValidationError):
            items = edit(items)

    items = meal_items.apply_stated_totals(items, stated, "chat")

    assert sum(item.kcal for item in items) == pytest.approx(stated.kcal, abs=0.51)
    assert sum(item.protein_g for item in items) == pytest.approx(stated.protein_g, abs=0.051)


def test_new_count_scales_by_the_stored_count():
    [item] = meal_items.resize_item([EGGS], 0, "en", quantity=Quantity(3), grams=180)

    assert (item.grams, item.kcal, item.quantity.amount) == (150, 232.5, 3)


def test_new_weight_replaces_the_count():
    [item] = meal_items.resize_item([EGGS], 0, "en", quantity=Quantity(200, "g"))

    assert (item.kcal, item.quantity.unit) == (310, "g")


def test_item_without_grams_is_resized_by_count():
    [item] = meal_items.resize_item([build_item(kcal=200)], 0, "en", quantity=Quantity(3))

    assert item.kcal == 600


def test_item_without_grams_cannot_be_resized_by_weight():
    with pytest.raises(AppError, match="no grams"):
        meal_items.resize_item([build_item(kcal=200)], 0, "en", quantity=Quantity(90, "g"))


def test_last_item_cannot_be_removed():
    with pytest.raises(AppError, match="needs an item"):
        meal_items.remove_item([EGGS], 0)


def test_negative_index_is_rejected():
    with pytest.raises(AppError, match="index -1"):
        meal_items.remove_item([EGGS, EGGS], -1)


def test_fiber_total_is_the_sum_of_the_known_values():
    assert meal_items.build_item_fields([EGGS, build_item(kcal=90, fiberG=3)])["fiber_g"] == 3


async def test_name_and_kcal_are_stored_as_one_item(client):
    meal = (await client.put_entry("meals", description="Mum's stew", kcal=600)).json()

    assert [(item["name"], item["kcal"]) for item in meal["items"]] == [("Mum's stew", 600)]


async def test_written_total_scales_the_items_and_the_omitted_macros(client):
    item = {"name": "Toast", "kcal": 270, "sugarG": 10, "nutritionSource": "estimate"}

    meal = (await client.put_entry("meals", kcal=270, items=[item, item])).json()

    assert ([item["kcal"] for item in meal["items"]], meal["sugarG"]) == ([135, 135], 10)


async def test_total_that_scales_a_nutrient_out_of_range_is_rejected(client):
    item = {"name": "Toast", "kcal": 1, "sugarG": 1000, "nutritionSource": "estimate"}

    response = await client.put_entry("meals", kcal=5000, items=[item])

    assert response.json()["code"] == "validation_failed"
