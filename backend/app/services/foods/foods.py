from sqlalchemy.ext.asyncio import AsyncSession

from app.data.foods import load_food_catalog
from app.domain.foods.foods import Food, Portion
from app.domain.preferences import Locale
from app.locales.food_states import format_food_name
from app.locales.portions import PORTION_LABELS
from app.schemas.foods import FoodRead, PortionRead
from app.schemas.products import ProductRead
from app.services.products.products import search_products

MAX_RESULT_COUNT = 20


async def search_foods(session: AsyncSession, query: str, locale: Locale) -> list[FoodRead]:
    result = load_food_catalog().search_foods(query, locale, MAX_RESULT_COUNT)
    foods = [_localize_food(food, locale, result.is_approximate) for food in result.foods]
    products = await search_products(session, query)
    return _remove_duplicates(foods) + [_convert_product(product, locale) for product in products]


def list_portions(food_id: str, locale: Locale) -> list[PortionRead]:
    food = load_food_catalog().find_food(food_id)
    return [_localize_portion(portion, locale) for portion in food.portions] if food else []


def _remove_duplicates(foods: list[FoodRead]) -> list[FoodRead]:
    """Keep the first food of each name. The catalog's tables overlap, with different values."""
    foods_by_name: dict[str, FoodRead] = {}
    for food in foods:
        foods_by_name.setdefault(food.name, food)
    return list(foods_by_name.values())


def _localize_food(food: Food, locale: Locale, is_approximate: bool) -> FoodRead:
    return FoodRead(
        id=food.id,
        name=format_food_name(food, locale),
        kcal_per_100g=food.per_100g.kcal,
        protein_per_100g=food.per_100g.protein_g,
        carbs_per_100g=food.per_100g.carbs_g,
        fat_per_100g=food.per_100g.fat_g,
        sugar_per_100g=food.per_100g.sugar_g,
        fiber_per_100g=food.per_100g.fiber_g,
        sodium_per_100g=food.per_100g.sodium_mg,
        portions=[_localize_portion(portion, locale) for portion in food.portions],
        is_approximate=is_approximate,
    )


def _convert_product(product: ProductRead, locale: Locale) -> FoodRead:
    label = product.label
    grams = label.serving_grams
    portion = Portion("serving", grams) if grams else Portion("100 g", 100)
    return FoodRead(
        id=f"product:{product.barcode}",
        name=product.name,
        kcal_per_100g=label.kcal,
        protein_per_100g=label.protein_g,
        carbs_per_100g=label.carbs_g,
        fat_per_100g=label.fat_g,
        sugar_per_100g=label.sugar_g,
        fiber_per_100g=label.fiber_g,
        sodium_per_100g=label.sodium_mg,
        portions=[_localize_portion(portion, locale)],
        is_approximate=False,
        product=product,
    )


def _localize_portion(portion: Portion, locale: Locale) -> PortionRead:
    labels = PORTION_LABELS.get(portion.unit)
    return PortionRead(label=labels[locale] if labels else portion.unit, grams=portion.grams)
