"""Parses Open Food Facts' CSV export, which is tab-separated and never quoted."""

import html
import math
from collections.abc import Iterable, Iterator
from enum import StrEnum

from app.db.base import JsonObject
from app.domain import limits
from app.domain.errors import AppError
from app.domain.foods.barcodes import normalize_barcode
from app.domain.foods.labels import (
    KCAL_PER_GRAM_OF_FAT,
    KCAL_PER_GRAM_OF_PROTEIN,
    find_impossible_field,
)
from app.domain.foods.nutrition import Nutrition
from app.domain.foods.product_terms import build_product_terms
from app.domain.units import KJ_PER_KCAL
from app.schemas.base import UNSTORABLE_CHARACTER

REQUIRED_COLUMNS = (
    "code",
    "product_name",
    "energy-kcal_100g",
    "proteins_100g",
    "carbohydrates_100g",
    "fat_100g",
)
OPTIONAL_COLUMNS = (
    "brands",
    "serving_quantity",
    "unique_scans_n",
    "energy_100g",
    "sugars_100g",
    "fiber_100g",
    "sodium_100g",
)
MAX_SCAN_COUNT = 1_000_000
MAX_UNEXPLAINED_KCAL = 350
"""Per 100 g. Spirits have up to this much energy without protein, carbohydrate or fat."""

ExportRow = dict[str, str]


class SkipReason(StrEnum):
    MALFORMED_ROW = "wrong number of columns"
    INVALID_BARCODE = "invalid barcode"
    MISSING_NAME = "no name"
    MISSING_NUTRITION = "no energy, protein, carbohydrate or fat value"
    IMPLAUSIBLE_NUTRITION = "implausible nutrition"


class ExportFormatError(Exception):
    pass


def parse_export(lines: Iterable[str]) -> Iterator[JsonObject | SkipReason]:
    """Yield, for each line after the header, a row of `products` or the reason to skip it."""
    records = (line.rstrip("\r\n").split("\t") for line in lines)
    header = next(records, [])
    if missing_columns := [name for name in REQUIRED_COLUMNS if name not in header]:
        raise ExportFormatError(f"The tab-separated header lacks {', '.join(missing_columns)}.")
    used_columns = [name for name in REQUIRED_COLUMNS + OPTIONAL_COLUMNS if name in header]
    indexes_by_column = {name: header.index(name) for name in used_columns}
    for cells in records:
        if len(cells) == len(header):
            yield parse_product({name: cells[index] for name, index in indexes_by_column.items()})
        else:
            yield SkipReason.MALFORMED_ROW


def parse_product(row: ExportRow) -> JsonObject | SkipReason:
    try:
        barcode = normalize_barcode(row["code"])
    except AppError:
        return SkipReason.INVALID_BARCODE
    name = _clean_text(row["product_name"])
    if not name:
        return SkipReason.MISSING_NAME
    nutrients = _read_nutrients(row)
    if not nutrients.keys() >= {"kcal", "protein_g", "carbs_g", "fat_g"}:
        return SkipReason.MISSING_NUTRITION
    if not _is_plausible(Nutrition(**nutrients)):
        return SkipReason.IMPLAUSIBLE_NUTRITION
    brand = _clean_text(row.get("brands", "").partition(",")[0]) or None
    return {
        "barcode": barcode,
        "name": name,
        "brand": brand,
        "serving_grams": _read_within(row, "serving_quantity", 1, limits.MAX_ITEM_GRAMS),
        "scan_count": int(_read_within(row, "unique_scans_n", 0, MAX_SCAN_COUNT) or 0),
        "search_terms": build_product_terms(name, brand),
        **nutrients,
    }


def _clean_text(text: str) -> str:
    words = UNSTORABLE_CHARACTER.sub("", html.unescape(text)).split()
    return " ".join(words)[: limits.MAX_NAME_LENGTH]


def _read_nutrients(row: ExportRow) -> dict[str, float]:
    """Return the known fields of `Nutrition`. `energy_100g` is in kJ, `sodium_100g` in grams."""
    kcal = _read_number(row, "energy-kcal_100g")
    values = {
        "kcal": _read_number(row, "energy_100g", 1 / KJ_PER_KCAL) if kcal is None else kcal,
        "protein_g": _read_number(row, "proteins_100g"),
        "carbs_g": _read_number(row, "carbohydrates_100g"),
        "fat_g": _read_number(row, "fat_100g"),
        "sugar_g": _read_number(row, "sugars_100g"),
        "fiber_g": _read_number(row, "fiber_100g"),
        "sodium_mg": _read_number(row, "sodium_100g", 1000),
    }
    return {field: value for field, value in values.items() if value is not None}


def _read_number(row: ExportRow, column: str, factor: float = 1) -> float | None:
    try:
        value = float(row.get(column, "")) * factor
    except ValueError:
        return None
    return round(value, 2) if math.isfinite(value) else None


def _read_within(row: ExportRow, column: str, minimum: float, maximum: float) -> float | None:
    value = _read_number(row, column)
    return value if value is not None and minimum <= value <= maximum else None


def _is_plausible(per_100g: Nutrition) -> bool:
    protein_and_carbs_kcal = (per_100g.protein_g + per_100g.carbs_g) * KCAL_PER_GRAM_OF_PROTEIN
    macro_kcal = protein_and_carbs_kcal + per_100g.fat_g * KCAL_PER_GRAM_OF_FAT
    return (
        min(per_100g.get_known_values().values()) >= 0
        and per_100g.kcal <= macro_kcal + MAX_UNEXPLAINED_KCAL
        and find_impossible_field(per_100g, grams=100) is None
    )
