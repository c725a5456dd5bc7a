"""Model-written name templates for foods whose values depend on their state."""

from app.domain.foods.food_states import FoodState
from app.domain.foods.foods import Food
from app.domain.preferences import Locale

_TEMPLATES = {
    Locale.EN: ("{}, cooked", "{}, raw", "{}, dry"),
    Locale.ES: ("{} (tras cocinar)", "{} (en crudo)", "{} (en seco)"),
    Locale.KO: ("{} (익힌 것)", "{} (생것)", "{} (마른 것)"),
    Locale.JA: ("{}（調理後）", "{}（生）", "{}（乾燥）"),
}


def format_food_name(food: Food, locale: Locale) -> str:
    """Return the display name of `food`, with its state if it has one."""
    templates = dict(zip(FoodState, _TEMPLATES[locale], strict=True))
    name = food.get_name(locale)
    return templates[food.state].format(name) if food.state else name
