"""A compact notation for one text in every language."""

from app.domain.preferences import Locale


def build_texts(en: str, es: str, ko: str, ja: str) -> dict[Locale, str]:
    return {Locale.EN: en, Locale.ES: es, Locale.KO: ko, Locale.JA: ja}


LANGUAGE_NAMES = build_texts(en="English", es="Español", ko="한국어", ja="日本語")
