from app.data.foods import load_food_catalog
from app.domain.foods.foods import Food
from app.domain.preferences import Locale


def find_food(name: str, locale: Locale = Locale.EN) -> Food | None:
    """Return the food called `name` in any language. `locale` decides between homonyms."""
    return next(iter(load_food_catalog().list_strong_matches(name, locale)), None)
