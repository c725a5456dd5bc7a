"""Column names, compared without case, width, accents, spacing or language."""

import re
from dataclasses import dataclass, field
from functools import lru_cache

from app.domain.text import normalize_text, remove_accents

NON_ALPHANUMERIC = re.compile(r"[\W_]+")
TRANSLATIONS = {
    "date": "fecha datum data 날짜 日付",
    "day": "día tag jour dia giorno",
    "time": "hora zeit uhrzeit heure ora 시간 時刻 時間",
    "meal": "comida mahlzeit repas refeição pasto maaltijd 식사 食事",
    "calories": "calorías kalorien calorie calorieën 칼로리 カロリー",
    "fat": "grasa grasas fett lipides gorduras gordura grassi vet 지방 脂質 脂肪",
    "carbohydrates": "carbohidratos kohlenhydrate glucides carboidratos carboidrati "
    "koolhydraten 탄수화물 炭水化物",
    "protein": "proteína proteínas eiweiß protéines proteine eiwitten 단백질 たんぱく質 タンパク質",
    "fiber": "fibra fibras ballaststoffe fibres fibre vezels 식이섬유 섬유질 食物繊維",
    "sugar": "azúcar azúcares zucker sucres sucre açúcar zuccheri suiker 당류 설탕 糖分 糖類",
    "sodium": "sodio natrium 나트륨 ナトリウム",
    "weight": "peso gewicht poids 체중 몸무게 体重",
    "waist": "cintura 허리 ウエスト",
    "hips": "caderas cadera hüfte hüften hanches quadris fianchi 엉덩이 ヒップ",
}
"""Model-written, in Spanish, German, French, Portuguese, Italian, Dutch, Korean and Japanese."""


@lru_cache(maxsize=64)
def build_label_key(label: str) -> str:
    return NON_ALPHANUMERIC.sub("", remove_accents(normalize_text(label)))


ENGLISH_BY_KEY = {
    build_label_key(word): english
    for english, words in TRANSLATIONS.items()
    for word in words.split()
}


@dataclass
class Header:
    file_name: str
    names: list[str]
    first_row: list[str]
    """Identifies a layout whose column names are in an unknown language."""
    _index_by_key: dict[str, int] = field(init=False)
    _index_by_column: dict[str, int | None] = field(init=False, default_factory=dict)

    def __post_init__(self) -> None:
        self._index_by_key = {}
        for index, name in enumerate(self.names):
            self._index_by_key.setdefault(_build_column_key(name), index)

    def get_index(self, column: str) -> int | None:
        if column not in self._index_by_column:
            self._index_by_column[column] = self._index_by_key.get(_build_column_key(column))
        return self._index_by_column[column]

    def has_columns(self, *columns: str) -> bool:
        return all(self.get_index(column) is not None for column in columns)

    def find_column(self, *columns: str) -> str | None:
        """Return the first of `columns` that the header has."""
        return next(filter(self.has_columns, columns), None)

    def rename_leading_columns(self, *names: str) -> "Header":
        return Header(self.file_name, [*names, *self.names[len(names) :]], self.first_row)


def _build_column_key(name: str) -> str:
    quantity, _, unit = normalize_text(name).partition("(")
    quantity_key = build_label_key(quantity)
    return ENGLISH_BY_KEY.get(quantity_key, quantity_key) + build_label_key(unit)
