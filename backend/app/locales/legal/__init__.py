"""The privacy policy and the terms. The public pages and the app's screens show this text."""

import tomllib
from datetime import date
from pathlib import Path

from pydantic import BaseModel

from app.domain.preferences import Locale
from app.locales.texts import build_texts


class LegalSection(BaseModel):
    title: str
    body: str


class LegalText(BaseModel):
    title: str
    summary: str
    sections: dict[str, LegalSection]


class LegalDocument(BaseModel):
    effective_date: date
    texts: dict[Locale, LegalText]


def _load_document(name: str) -> LegalDocument:
    with (Path(__file__).parent / f"{name}.toml").open("rb") as file:
        return LegalDocument.model_validate(tomllib.load(file))


PRIVACY_POLICY = _load_document("privacy")
TERMS_OF_USE = _load_document("terms")
EFFECTIVE_DATE_TEXTS = build_texts(
    en="In effect since {date}",
    es="En vigor desde el {date}",
    ko="{date}부터 시행",
    ja="{date}施行",
)
CONTACT_HEADINGS = build_texts(en="Contact", es="Contacto", ko="문의", ja="お問い合わせ")
