from dataclasses import dataclass

from app.domain.preferences import Locale
from app.locales.numbers import format_number
from dev.keyword_model.data import load_table


@dataclass(frozen=True)
class Phrasebook:
    language: Locale
    variant_seed: int
    """Chooses among the variants of a phrase, so that replies vary and tests stay deterministic."""

    def format_phrase(self, key: str, **values: str | float) -> str:
        variants: list[str] = load_table("phrases")[key][self.language]
        texts = {name: self._format_value(value) for name, value in values.items()}
        return variants[self.variant_seed % len(variants)].format(**texts)

    def join_sentences(self, *sentences: str | None) -> str:
        return ("" if self.language is Locale.JA else " ").join(filter(None, sentences))

    def _format_value(self, value: str | float) -> str:
        if isinstance(value, str):
            return value
        return format_number(round(value, 1), self.language.value)
