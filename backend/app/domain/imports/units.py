"""The units that a header or a cell can state, each with its conversion factor."""

import re

from app.domain.imports.options import ImportWeightUnit
from app.domain.text import normalize_text
from app.domain.units import CM_PER_INCH, KG_PER_POUND, KM_PER_MILE, ML_PER_FLUID_OUNCE

AMOUNT_AND_UNIT = re.compile(r"(.*\d) ?([^\W\d_]\D*|%)")
UNIT_PUNCTUATION = re.compile(r"[. ]")

WEIGHT_UNITS_BY_LABEL = {
    **dict.fromkeys(
        ("kg", "kgs", "kilograms", "kilos", "킬로", "킬로그램", "キロ", "キログラム"),
        ImportWeightUnit.KG,
    ),
    **dict.fromkeys(("lb", "lbs", "pounds", "libras", "파운드", "ポンド"), ImportWeightUnit.LB),
}
KG_BY_UNIT = {
    label: KG_PER_POUND if unit is ImportWeightUnit.LB else 1.0
    for label, unit in WEIGHT_UNITS_BY_LABEL.items()
}
CM_BY_UNIT = {
    **dict.fromkeys(("cm", "센티", "센티미터", "センチ"), 1.0),
    **dict.fromkeys(("in", "inches", "인치", "インチ"), CM_PER_INCH),
}
KM_BY_UNIT = {
    **dict.fromkeys(("km", "kilometers"), 1.0),
    **dict.fromkeys(("m", "meters"), 0.001),
    **dict.fromkeys(("mi", "miles"), KM_PER_MILE),
}
ML_BY_UNIT = {"ml": 1.0, "l": 1000.0, **dict.fromkeys(("floz", "oz"), ML_PER_FLUID_OUNCE)}
SECONDS_BY_UNIT = {
    **dict.fromkeys(("s", "sec", "secs", "second", "seconds", "초", "秒"), 1),
    **dict.fromkeys(("m", "min", "mins", "minute", "minutes", "분", "分"), 60),
    **dict.fromkeys(("h", "hr", "hrs", "hour", "hours", "std", "시간", "時間"), 3600),
}
MINUTES_BY_UNIT = {label: seconds / 60 for label, seconds in SECONDS_BY_UNIT.items()}
KCAL_BY_UNIT = dict.fromkeys(
    (
        "kcal",
        "cal",
        "cals",
        "calories",
        "calorías",
        "칼로리",
        "킬로칼로리",
        "カロリー",
        "キロカロリー",
    ),
    1.0,
)
GRAMS_BY_UNIT = dict.fromkeys(("g", "gr", "gram", "grams", "그램", "グラム"), 1.0)
MG_BY_UNIT = {"mg": 1.0}
PERCENT_BY_UNIT = {"%": 1.0}
STEPS_BY_UNIT = dict.fromkeys(("steps", "pasos", "걸음", "보", "歩"), 1.0)
REPS_BY_UNIT = dict.fromkeys(("reps", "rep", "회", "回"), 1.0)


def split_unit(text: str) -> tuple[str, str]:
    """Split "12 fl. oz" into "12" and "floz". The unit of a plain number is empty."""
    match = None if text[-1:].isdigit() else AMOUNT_AND_UNIT.fullmatch(normalize_text(text))
    return (match[1], UNIT_PUNCTUATION.sub("", match[2])) if match else (text, "")
