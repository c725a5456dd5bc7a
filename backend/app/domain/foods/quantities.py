"""The units in which people state an amount of food."""

from dataclasses import dataclass
from enum import StrEnum, auto

from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_ITEM_AMOUNT
from app.domain.units import GRAMS_PER_OUNCE, KG_PER_POUND, ML_PER_FLUID_OUNCE


class FoodUnit(StrEnum):
    G = auto()
    KG = auto()
    OZ = auto()
    LB = auto()
    ML = auto()
    L = auto()
    FL_OZ = auto()
    # Household units, whose weight depends on the food.
    PIECE = auto()
    SLICE = auto()
    SERVING = auto()
    BOWL = auto()
    PLATE = auto()
    CUP = auto()
    GLASS = auto()
    CAN = auto()
    BOTTLE = auto()
    SHOT = auto()
    TABLESPOON = auto()
    TEASPOON = auto()
    HANDFUL = auto()
    SCOOP = auto()
    BAG = auto()
    CONTAINER = auto()


class PortionSize(StrEnum):
    SMALL = auto()
    MEDIUM = auto()
    LARGE = auto()


GRAMS_PER_UNIT = {
    FoodUnit.G: 1,
    FoodUnit.KG: 1000,
    FoodUnit.OZ: GRAMS_PER_OUNCE,
    FoodUnit.LB: KG_PER_POUND * 1000,
}
ML_PER_UNIT = {FoodUnit.ML: 1, FoodUnit.L: 1000, FoodUnit.FL_OZ: ML_PER_FLUID_OUNCE}


@dataclass(frozen=True)
class Quantity:
    amount: float
    unit: FoodUnit | None = None
    """None for a count of the food itself, such as "2 eggs"."""
    size: PortionSize | None = None

    def __post_init__(self) -> None:
        if not 0 < self.amount <= MAX_ITEM_AMOUNT:
            message = f"amount must be above 0 and at most {MAX_ITEM_AMOUNT}."
            raise AppError(ErrorCode.VALIDATION_FAILED, message, field="grams")

    @property
    def is_measured(self) -> bool:
        """Whether this is a weight or a volume, as opposed to a count."""
        return self.unit in GRAMS_PER_UNIT or self.unit in ML_PER_UNIT

    def is_count_of(self, other: "Quantity") -> bool:
        """Return whether both count one unit. A bare count, as in "make it 3", counts any."""
        if self.is_measured or other.is_measured:
            return False
        return self.unit in (None, other.unit) and self.size in (None, other.size)
