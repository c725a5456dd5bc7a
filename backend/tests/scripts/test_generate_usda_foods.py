from app.domain.foods.foods import Portion
from scripts.generate_usda_foods import Sr24Food, list_portions

SR28_ROW = [""] * 48 + ["75", ".5 cup", "", ""]
HALF_CUP = Portion("0.5 cup", 75)
MEDIUM = Portion("1 medium", 118)


def test_portions_of_both_releases_are_merged_without_duplicates():
    sr24_food = Sr24Food("Bananas, raw", [HALF_CUP, MEDIUM])

    assert list_portions(SR28_ROW, "Bananas, raw", sr24_food) == [HALF_CUP, MEDIUM]


def test_portions_of_a_reassigned_id_are_ignored():
    sr24_food = Sr24Food("Chicken, roasting, meat and skin, raw", [MEDIUM])

    assert list_portions(SR28_ROW, "Canada Goose, breast meat, raw", sr24_food) == [HALF_CUP]
