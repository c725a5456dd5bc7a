"""The food catalog.

Nutrition: USDA National Nutrient Database for Standard Reference, Releases 28 and 24, and
USDA Food and Nutrient Database for Dietary Studies 2021-2023.
Names, aliases, default portions and recipes are model-written.
"""

from functools import cache

from app.data.foods.catalog import FoodCatalog
from app.data.foods.tables import read_dishes, read_everyday_foods, read_usda_foods


@cache
def load_food_catalog() -> FoodCatalog:
    """Read and index the catalog. The API calls this in a thread before it serves requests."""
    usda_foods = read_usda_foods()
    everyday_foods = read_everyday_foods(usda_foods)
    dishes = read_dishes(usda_foods | everyday_foods)
    return FoodCatalog([*everyday_foods.values(), *dishes.values()], usda_foods.values())
