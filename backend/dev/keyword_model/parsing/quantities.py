"""Finds amounts: "1,5 l", "forty-five minutes", "두 잔", "一時間半"."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from dev.keyword_model.data import build_word_pattern, index_vocabulary
from dev.keyword_model.parsing.annotated_text import Mention

COUNT = "count"
"""The unit of a number with no stated unit."""
NUTRIENT_GRAMS = "nutrient_g"
"""The unit of "20 g of protein", which is not the weight of a food."""
ENERGY_UNITS = ("kcal", "kj", "kcal_per_100g", "kj_per_100g")
WEIGHT_UNITS = ("kg", "kilo", "lb")
MINUTES_PER_UNIT = {"hour": 60, "second": 1 / 60}
MULTIPLIERS = (10, 100, 1000, 10_000)

_VALUES_BY_WORD = index_vocabulary("numbers") | index_vocabulary("bound_numbers")
_FREE_WORD = build_word_pattern("numbers")
_BOUND_WORD = build_word_pattern("bound_numbers")
_NUMBER_WORD = re.compile(f"{_FREE_WORD}|{_BOUND_WORD}")
_DIGITS = r"[0-9]/[1-9](?![0-9])|[0-9]{1,9}(?:[.,][0-9]{1,9})?"
_FREE_NUMBER = rf"{_DIGITS}|(?<![가-힣]){_FREE_WORD}(?:(?:[ -]|(?<=nta) y ){_FREE_WORD}){{0,2}}"
NUMBER_PATTERN = rf"(?:{_FREE_NUMBER}|(?<![가-힣]){_BOUND_WORD}{{1,4}})"
_QUANTITY = re.compile(
    r"(?P<basis_before>100 ?g ?(?:당|あたり|当たり) ?)?"
    # "半分" is a half, not half a minute. Spanish omits the number 1 in "hora y media".
    r"(?!半分)"
    rf"(?:(?P<number>{NUMBER_PATTERN})(?P<multiplier>[천만千万])?|(?=(?:hora|litro) y medi))"
    r"[ -]?(?:(?:more|big|large|small|tall) )?"
    rf"(?P<unit>{build_word_pattern('units')})"
    r"(?P<half> and a half| y medi[oa]| ?반(?!찬)|半)?"
    r"(?P<basis_after> ?(?:per|por|por cada|/) ?100 ?g[a-z]*)?"
    rf"|(?P<count>{_FREE_NUMBER})(?![0-9%])"
)
_NUTRIENT_AFTER = re.compile(r" (?:of |de )?(?:protein|proteinas?|carbs|fat|grasas?)\b")
_NUTRIENT_BEFORE = re.compile(r"(?:단백질|탄수화물|たんぱく質|タンパク質|糖質) ?$")
_GROUPED_THOUSANDS = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")


@dataclass(frozen=True)
class Quantity:
    amount: float
    unit: str
    """A unit named above, or a key of the vocabulary's units. A duration is in minutes."""


def find_quantities(text: str) -> Iterator[Mention]:
    for match in _QUANTITY.finditer(text):
        number = parse_number(match["number"] or match["count"] or "1")
        amount = number * parse_number(match["multiplier"] or "1") + (0.5 if match["half"] else 0)
        unit = index_vocabulary("units").get(match["unit"], COUNT)
        if match["basis_before"] or match["basis_after"]:
            unit += "_per_100g"
        if unit == "g" and _names_nutrient(text, match):
            unit = NUTRIENT_GRAMS
        if unit in MINUTES_PER_UNIT:
            amount, unit = amount * MINUTES_PER_UNIT[unit], "min"
        yield Mention(*match.span(), Quantity(amount, unit))


def parse_number(text: str) -> float:
    """Parse a match of NUMBER_PATTERN."""
    if _GROUPED_THOUSANDS.fullmatch(text):
        return float(re.sub("[.,]", "", text))
    if text[0] in "0123456789":
        numerator, _, denominator = text.replace(",", ".").partition("/")
        return float(numerator) / float(denominator or 1)
    terms: list[float] = []
    for word in _NUMBER_WORD.findall(text):
        value = float(_VALUES_BY_WORD[word])
        is_multiplier = value in MULTIPLIERS and terms and terms[-1] < value
        terms.append(terms.pop() * value if is_multiplier else value)
    return sum(terms)


def _names_nutrient(text: str, match: re.Match[str]) -> bool:
    before, after = text[: match.start()], text[match.end() :]
    return bool(_NUTRIENT_BEFORE.search(before) or _NUTRIENT_AFTER.match(after))
