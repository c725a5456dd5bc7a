"""Finds amounts: "1,5 l", "forty-five minutes", "두 잔", "一時間半"."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from dev.keyword_model.data import build_word_pattern, index_vocabulary
from dev.keyword_model.parsing.passage import Mention

COUNT = "count"
"""The unit of a number that stands alone."""
ENERGY_UNITS = ("kcal", "kj", "kcal_per_100g", "kj_per_100g")
WEIGHT_UNITS = ("kg", "kilo", "lb")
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
    # Spanish omits the number 1 in "hora y media".
    rf"(?:(?P<number>{NUMBER_PATTERN})(?P<multiplier>[천만千万])?|(?=(?:hora|litro) y medi))"
    r"[ -]?(?:(?:more|big|large|small|tall) )?"
    rf"(?P<unit>{build_word_pattern('units')})"
    r"(?P<half> and a half| y medi[oa]| ?반(?!찬)|半)?"
    r"(?P<basis_after> ?(?:per|por|por cada|/) ?100 ?g[a-z]*)?"
    rf"|(?P<count>{_FREE_NUMBER})(?![0-9%])"
)
_GROUPED_THOUSANDS = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")


@dataclass(frozen=True)
class Quantity:
    amount: float
    unit: str
    """COUNT, one of ENERGY_UNITS or a key of the vocabulary's units. Hours are given as minutes."""


def find_quantities(text: str) -> Iterator[Mention]:
    for match in _QUANTITY.finditer(text):
        number = parse_number(match["number"] or match["count"] or "1")
        amount = number * parse_number(match["multiplier"] or "1") + (0.5 if match["half"] else 0)
        unit = index_vocabulary("units").get(match["unit"], COUNT)
        if match["basis_before"] or match["basis_after"]:
            unit += "_per_100g"
        quantity = Quantity(amount * 60, "min") if unit == "hour" else Quantity(amount, unit)
        yield Mention(*match.span(), quantity)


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
