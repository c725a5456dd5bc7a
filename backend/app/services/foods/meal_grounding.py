"""Chooses the amount and the nutrition of each item that the language model has read."""

from collections.abc import Sequence
from dataclasses import dataclass

from app.data.foods import load_food_catalog
from app.domain.entries.entries import EntrySource, NutritionSource
from app.domain.foods.amounts import Amount, convert_quantity
from app.domain.foods.corrections import Correction, scale_correction
from app.domain.foods.foods import Food
from app.domain.foods.nutrition import Nutrition, StatedNutrition, is_density_plausible
from app.domain.foods.preparation import find_preparation, is_preparation_compatible
from app.domain.foods.quantities import Quantity
from app.domain.foods.totals import fit_to_totals
from app.domain.preferences import Locale
from app.schemas.entries import MealItem, MealItemRead
from app.schemas.saved_foods import SavedFoodRead
from app.services.context import UserContext
from app.services.foods.food_corrections import find_corrections
from app.services.foods.item_amounts import build_amount_fields, get_quantity
from app.services.foods.last_portions import find_last_item, list_recent_items
from app.services.foods.meal_items import apply_stated_totals, get_nutrition
from app.services.foods.saved_food_items import list_saved_food_items
from app.services.foods.saved_food_names import find_saved_foods


@dataclass(frozen=True)
class ItemEstimate:
    name: str
    """The display name, in the user's words."""
    standard_name: str
    """The usual English name, with "raw" or "dry" if the amount is for the uncooked food."""
    grams: float
    """The model's estimate of the whole item's weight. 0 if it has none."""
    nutrition: Nutrition
    """The model's own estimate for `grams`."""
    stated: StatedNutrition | None = None
    quantity: Quantity | None = None
    """The weight, volume or count that the message gives."""
    is_amount_known: bool = True
    """False if the message has no quantity, no description of the amount and no photo."""

    @property
    def kcal_per_100g(self) -> float:
        return self.nutrition.kcal / self.grams * 100 if self.grams else 0

    @property
    def has_stated_values(self) -> bool:
        return bool(self.stated and self.stated.compute_values(self.grams))

    @property
    def needs_last_portion(self) -> bool:
        return not (self.quantity or self.is_amount_known or self.has_stated_values)

    def compute_nutrition(self, grams: float) -> Nutrition:
        return self.nutrition.scale_by(grams / self.grams if self.grams else 1)


async def ground_meal_items(
    context: UserContext, estimates: Sequence[ItemEstimate]
) -> list[MealItem]:
    """Return items with values from the first `NutritionSource` that has any.

    An estimate gives one item, unless it names a saved meal.
    Raises pydantic's `ValidationError` if an item is outside the bounds of `MealItem`.
    """
    names = [estimate.name for estimate in estimates]
    locale = context.user.locale
    saved_foods = await find_saved_foods(context, names)
    corrections = await find_corrections(context, names)
    needs_history = any(estimate.needs_last_portion for estimate in estimates)
    recent_items = await list_recent_items(context) if needs_history else []
    items: list[MealItem] = []
    for estimate in estimates:
        saved_food = saved_foods.get(estimate.name)
        saved_items = _list_saved_items(estimate, saved_food, locale) if saved_food else []
        items += saved_items or [
            _ground_item(estimate, corrections.get(estimate.name), recent_items, locale)
        ]
    return items


def _list_saved_items(
    estimate: ItemEstimate, food: SavedFoodRead, locale: Locale
) -> list[MealItem]:
    estimated_grams = estimate.grams if estimate.quantity or estimate.is_amount_known else 0
    items = list_saved_food_items(food, estimate.quantity, estimated_grams, locale)
    if items and estimate.stated:
        return apply_stated_totals(items, estimate.stated, EntrySource.CHAT)
    return items


def _ground_item(
    estimate: ItemEstimate,
    corrected_item: MealItemRead | None,
    recent_items: Sequence[MealItemRead],
    locale: Locale,
) -> MealItem:
    food = _find_plausible_food(estimate, locale)
    food_id = food.id if food else None
    amount = _choose_amount(estimate, food)
    amount_fields = build_amount_fields(amount, locale)
    if estimate.needs_last_portion:
        last_item = find_last_item(recent_items, estimate.name, food_id)
        if last_item and last_item.grams:
            amount = Amount(
                last_item.grams, get_quantity(last_item) if last_item.quantity else None
            )
            amount_fields = last_item.model_dump(include=set(amount_fields))
    source, nutrition = _choose_nutrition(estimate, amount, food, corrected_item)
    if estimate.stated and estimate.has_stated_values:
        source = NutritionSource.STATED
        [nutrition] = fit_to_totals([nutrition], estimate.stated.compute_values(amount.grams))
    return MealItem(
        name=estimate.name,
        food_id=food_id,
        nutrition_source=source,
        **amount_fields,
        **nutrition.round_to(2)._asdict(),
    )


def _find_plausible_food(estimate: ItemEstimate, locale: Locale) -> Food | None:
    """Prefer a food that both names match, then the user's own word, then the standard name."""
    if estimate.grams <= 0:
        return None
    catalog = load_food_catalog()
    display_matches = catalog.list_strong_matches(estimate.name, locale)
    standard_matches = catalog.list_strong_matches(estimate.standard_name, Locale.EN)
    common_matches = [food for food in display_matches if food in standard_matches]
    preparation = find_preparation(estimate.standard_name)
    plausible_foods = (
        food
        for food in (*common_matches, *display_matches, *standard_matches)
        if is_preparation_compatible(food.preparation, preparation)
        and is_density_plausible(food.per_100g.kcal, estimate.kcal_per_100g)
    )
    return next(plausible_foods, None)


def _choose_amount(estimate: ItemEstimate, food: Food | None) -> Amount:
    # A label describes a product, whose portions are not those of the catalog's generic food.
    portion_food = None if estimate.has_stated_values else food
    if estimate.quantity:
        return convert_quantity(
            estimate.quantity, portion_food, estimate.grams, estimate.kcal_per_100g
        )
    return Amount(estimate.grams, portion=food.find_whole_portion(estimate.grams) if food else None)


def _choose_nutrition(
    estimate: ItemEstimate, amount: Amount, food: Food | None, corrected_item: MealItemRead | None
) -> tuple[NutritionSource, Nutrition]:
    estimated_nutrition = estimate.compute_nutrition(amount.grams)
    if corrected_item:
        correction = Correction(
            get_nutrition(corrected_item), corrected_item.grams, get_quantity(corrected_item)
        )
        estimated_kcal = estimated_nutrition.kcal if estimate.grams else None
        if nutrition := scale_correction(correction, amount, estimated_kcal):
            return NutritionSource.CORRECTION, nutrition
    if food:
        return NutritionSource.CATALOG, food.compute_nutrition(amount.grams)
    return NutritionSource.ESTIMATE, estimated_nutrition
