"""Chooses the nutrition of each item that the language model has read from a message."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from app.data.foods import load_food_catalog
from app.domain.entries.entries import NutritionSource
from app.domain.foods.foods import Food, Portion
from app.domain.foods.nutrition import Nutrition, is_density_plausible
from app.domain.preferences import Locale
from app.locales.portions import PORTION_LABELS
from app.schemas.entries import ItemPortion, MealItem, MealItemRead
from app.services.context import UserContext
from app.services.entries.meals import get_nutrition
from app.services.foods.food_corrections import find_corrections


@dataclass(frozen=True)
class StatedNutrition:
    """Metrics that the user wrote or that a label shows."""

    kcal: float | None = None
    protein_g: float | None = None
    carbs_g: float | None = None
    fat_g: float | None = None
    basis_grams: float | None = None
    """The weight that the values describe, such as a label's 100 g. None means the whole item."""


@dataclass(frozen=True)
class ItemEstimate:
    name: str
    """The display name, in the user's words."""
    standard_name: str
    """The usual English name."""
    grams: float
    nutrition: Nutrition
    """The model's own estimate for `grams`."""
    stated: StatedNutrition | None = None
    is_amount_known: bool = True
    """If false, `grams` is a guess, and the usual portion of a matched food replaces it."""


@dataclass(frozen=True)
class _Grounding:
    source: NutritionSource
    grams: float
    nutrition: Nutrition
    food_id: str | None = None
    portion: Portion | None = None


async def ground_meal_items(
    context: UserContext, estimates: Sequence[ItemEstimate]
) -> list[MealItem]:
    """Return one item per estimate, with values from the first `NutritionSource` that has any.

    Raises pydantic's `ValidationError` if an item is outside the bounds of `MealItem`.
    """
    names = [name for estimate in estimates for name in (estimate.name, estimate.standard_name)]
    corrections = await find_corrections(context, names)
    items = []
    for estimate in estimates:
        correction = corrections.get(estimate.name) or corrections.get(estimate.standard_name)
        grounding = _ground_estimate(estimate, correction, context.user.locale)
        if estimate.stated:
            grounding = _apply_stated_values(grounding, estimate.stated)
        items.append(
            MealItem(
                name=estimate.name,
                food_id=grounding.food_id,
                grams=grounding.grams or None,
                portion=_localize_portion(grounding.portion, context.user.locale),
                nutrition_source=grounding.source,
                **grounding.nutrition.round_to(2)._asdict(),
            )
        )
    return items


def _ground_estimate(
    estimate: ItemEstimate, correction: MealItemRead | None, locale: Locale
) -> _Grounding:
    if correction:
        return _rescale_correction(correction, estimate)
    if food := _find_plausible_food(estimate, locale):
        grams = estimate.grams if estimate.is_amount_known else food.default_portion.grams
        nutrition, portion = food.compute_nutrition(grams), food.find_whole_portion(grams)
        return _Grounding(NutritionSource.CATALOG, grams, nutrition, food.id, portion)
    return _Grounding(NutritionSource.ESTIMATE, estimate.grams, estimate.nutrition)


def _localize_portion(portion: Portion | None, locale: Locale) -> ItemPortion | None:
    """Return None for a portion that has only USDA's English text."""
    if portion is None or portion.unit not in PORTION_LABELS:
        return None
    return ItemPortion(label=PORTION_LABELS[portion.unit][locale], grams=portion.grams)


def _rescale_correction(correction: MealItemRead, estimate: ItemEstimate) -> _Grounding:
    nutrition = get_nutrition(correction)
    grams = correction.grams or estimate.grams
    if estimate.is_amount_known and estimate.grams:
        nutrition = nutrition.scale_by(estimate.grams / grams)
        grams = estimate.grams
    return _Grounding(NutritionSource.CORRECTION, grams, nutrition, correction.food_id)


def _find_plausible_food(estimate: ItemEstimate, locale: Locale) -> Food | None:
    """Prefer a food that both names match, then the user's own word, then the standard name."""
    if estimate.grams <= 0:
        return None
    catalog = load_food_catalog()
    display_matches = catalog.list_strong_matches(estimate.name, locale)
    standard_matches = catalog.list_strong_matches(estimate.standard_name, Locale.EN)
    common_matches = [food for food in display_matches if food in standard_matches]
    foods = [*common_matches, *display_matches, *standard_matches]
    density = estimate.nutrition.kcal / estimate.grams * 100
    return next((food for food in foods if is_density_plausible(food.per_100g.kcal, density)), None)


def _apply_stated_values(grounding: _Grounding, stated: StatedNutrition) -> _Grounding:
    """Replace the values that `stated` has. The others keep their proportion to the kcal."""
    factor = grounding.grams / stated.basis_grams if stated.basis_grams else 1
    values = {
        field: value * factor
        for field, value in vars(stated).items()
        if field in Nutrition._fields and value is not None
    }
    if not values:
        return grounding
    nutrition = grounding.nutrition
    if "kcal" in values and nutrition.kcal:
        nutrition = nutrition.scale_by(values["kcal"] / nutrition.kcal)
    return replace(grounding, source=NutritionSource.STATED, nutrition=nutrition._replace(**values))
