"""A compact notation for one text in every language."""

from app.domain.preferences import Locale


def build_texts(en: str, es: str, ko: str, ja: str) -> dict[Locale, str]:
    return {Locale.EN: en, Locale.ES: es, Locale.KO: ko, Locale.JA: ja}
