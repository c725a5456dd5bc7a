"""The demo user's recipe, named meal and labelled food. The names are model-written."""

from uuid import uuid4

from app.data.foods import load_food_catalog
from app.domain.entries.entries import NutritionSource
from app.domain.foods.labels import LabelBasis
from app.domain.foods.saved_foods import SavedFoodKind
from app.domain.preferences import Locale
from app.schemas.saved_foods import FoodLabel, Ingredient, SavedFoodWrite
from app.services.context import UserContext
from app.services.foods.saved_foods import save_food

CHILI_GRAMS = {"ground beef": 600, "kidney beans": 500, "tomato": 800, "olive oil": 27}
BREAKFAST_GRAMS = {"greek yogurt": 170, "granola": 40, "blueberries": 70}
PRODUCT_FIELDS = {"brand": "Trailhop", "barcode": "2000000000015"}
"""The first row of `products.tsv`, as if it had been scanned."""
NAMES = {
    Locale.EN: ("My chili", "Usual breakfast", "Peanut protein bar", "1 bar"),
    Locale.ES: ("Mi chili", "Desayuno de siempre", "Barrita de cacahuete", "1 barrita"),
    Locale.KO: ("우리집 칠리", "평소 아침", "땅콩 프로틴바", "1개"),
    Locale.JA: ("うちのチリコンカン", "いつもの朝ごはん", "ピーナッツプロテインバー", "1本"),
}


async def seed_saved_foods(context: UserContext) -> None:
    locale = context.user.locale
    recipe_name, meal_name, food_name, serving_name = NAMES[locale]
    label = FoodLabel(
        basis=LabelBasis.PER_SERVING,
        serving_name=serving_name,
        serving_grams=50,
        kcal=200,
        protein_g=15,
        carbs_g=18,
        fat_g=8,
    )
    chili = _list_ingredients(CHILI_GRAMS, locale)
    breakfast = _list_ingredients(BREAKFAST_GRAMS, locale)
    for fields in (
        {"kind": SavedFoodKind.RECIPE, "name": recipe_name, "items": chili, "serving_count": 6},
        {"kind": SavedFoodKind.MEAL, "name": meal_name, "items": breakfast},
        {"kind": SavedFoodKind.FOOD, "name": food_name, "label": label, **PRODUCT_FIELDS},
    ):
        write = SavedFoodWrite.model_validate({"updated_at": context.now, **fields})
        await save_food(context, uuid4(), write)


def _list_ingredients(grams_by_name: dict[str, int], locale: Locale) -> list[Ingredient]:
    catalog = load_food_catalog()
    foods = [catalog.list_strong_matches(name, Locale.EN)[0] for name in grams_by_name]
    return [
        Ingredient(
            name=food.get_name(locale),
            food_id=food.id,
            grams=grams,
            nutrition_source=NutritionSource.CATALOG,
            **food.compute_nutrition(grams)._asdict(),
        )
        for food, grams in zip(foods, grams_by_name.values(), strict=True)
    ]
