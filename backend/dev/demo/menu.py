"""The demo account's dishes. Names and nutrition values are model-written."""

from dataclasses import dataclass

from app.domain.entries.entries import EntrySource, NutritionSource
from app.domain.preferences import Locale
from app.locales.portions import PORTION_LABELS
from app.schemas.entries import ItemPortion, MealItem, MealWrite
from app.services.context import UserContext
from dev.demo.timeline import build_write_fields

NUTRIENT_NAMES = ("kcal", "protein_g", "carbs_g", "fat_g", "sugar_g", "fiber_g", "sodium_mg")


@dataclass(frozen=True)
class Dish:
    names: tuple[str, str, str, str]
    """In the order of `Locale`."""
    grams: int
    nutrients: tuple[int, ...]
    """In the order of `NUTRIENT_NAMES`."""
    unit: str = "serving"


OATMEAL = Dish(
    ("Oatmeal with banana", "Avena con plátano", "바나나 오트밀", "バナナ入りオートミール"),
    grams=330,
    nutrients=(372, 14, 62, 8, 19, 7, 140),
    unit="bowl",
)
BIBIMBAP = Dish(
    ("Bibimbap", "Bibimbap", "비빔밥", "ビビンバ"), 450, (562, 24, 78, 17, 8, 6, 980), "bowl"
)

BREAKFASTS = (
    OATMEAL,
    Dish(
        ("Yogurt with granola", "Yogur con granola", "그래놀라 요거트", "グラノーラヨーグルト"),
        grams=250,
        nutrients=(368, 23, 42, 12, 18, 4, 105),
    ),
    Dish(
        ("Eggs on toast", "Tostada con huevo", "달걀 토스트", "エッグトースト"),
        grams=190,
        nutrients=(395, 21, 35, 19, 4, 3, 610),
    ),
)
LUNCHES = (
    BIBIMBAP,
    Dish(
        ("Chicken sandwich", "Sándwich de pollo", "치킨 샌드위치", "チキンサンド"),
        grams=260,
        nutrients=(548, 34, 58, 20, 7, 5, 1150),
    ),
    Dish(
        ("Tuna poke bowl", "Poke de atún", "참치 포케", "マグロのポキ丼"),
        grams=420,
        nutrients=(610, 36, 76, 18, 9, 6, 890),
    ),
)
DINNERS = (
    Dish(
        ("Salmon with rice", "Salmón con arroz", "연어구이와 밥", "焼き鮭とご飯"),
        grams=400,
        nutrients=(684, 40, 77, 24, 3, 3, 620),
    ),
    Dish(
        ("Pasta bolognese", "Pasta a la boloñesa", "볼로네제 파스타", "ボロネーゼ"),
        grams=450,
        nutrients=(762, 34, 98, 26, 13, 7, 870),
    ),
    Dish(
        ("Chicken curry", "Pollo al curri", "치킨 카레", "チキンカレー"),
        grams=520,
        nutrients=(816, 36, 105, 28, 11, 6, 1090),
    ),
)
SNACKS = (
    Dish(("Apple", "Manzana", "사과", "りんご"), 180, (95, 0, 25, 0, 19, 4, 2)),
    Dish(("Almonds", "Almendras", "아몬드", "アーモンド"), 35, (203, 7, 8, 17, 2, 4, 1)),
    Dish(("Latte", "Café con leche", "카페라테", "カフェラテ"), 350, (148, 10, 14, 6, 13, 0, 130)),
    Dish(("Brownie", "Brownie", "브라우니", "ブラウニー"), 80, (336, 4, 44, 16, 31, 2, 190)),
)


def build_meal(
    context: UserContext, dish: Dish, source: EntrySource = EntrySource.FORM
) -> MealWrite:
    """Return `dish` as a meal eaten at `context.now`, in the user's language."""
    name = dict(zip(Locale, dish.names, strict=True))[context.user.locale]
    nutrients = dict(zip(NUTRIENT_NAMES, dish.nutrients, strict=True))
    item = MealItem(
        name=name,
        grams=dish.grams,
        portion=ItemPortion(label=PORTION_LABELS[dish.unit][context.user.locale], grams=dish.grams),
        nutrition_source=NutritionSource.ESTIMATE,
        **nutrients,
    )
    return MealWrite(
        eaten_at=context.now,
        description=name,
        items=[item],
        source=source,
        **nutrients,
        **build_write_fields(context),
    )
