"""The pages that the stores link to: the privacy policy, the terms and account deletion."""

from babel.dates import format_date
from pydantic import NameEmail

from app.domain.preferences import Locale
from app.locales.account_deletion import DELETION_PAGE_TEXTS
from app.locales.legal import (
    CONTACT_HEADINGS,
    EFFECTIVE_DATE_TEXTS,
    PRIVACY_POLICY,
    TERMS_OF_USE,
    LegalDocument,
)
from app.locales.texts import LANGUAGE_NAMES
from app.services.templates import render_template


def render_legal_page(
    document: LegalDocument, locale: Locale, support_email: NameEmail | None
) -> str:
    effective_date = format_date(document.effective_date, "long", locale)
    return _render_page(
        "legal_document.html",
        locale,
        texts=document.texts[locale],
        effective_date_text=EFFECTIVE_DATE_TEXTS[locale].format(date=effective_date),
        contact_heading=CONTACT_HEADINGS[locale],
        support_email=support_email,
    )


def render_deletion_page(locale: Locale, support_email: NameEmail | None) -> str:
    texts = DELETION_PAGE_TEXTS[locale]
    return _render_page("account_deletion.html", locale, texts=texts, support_email=support_email)


def _render_page(template_name: str, locale: Locale, **variables: object) -> str:
    titles_by_path = {
        "/privacy": PRIVACY_POLICY.texts[locale].title,
        "/terms": TERMS_OF_USE.texts[locale].title,
        "/account/deletion": DELETION_PAGE_TEXTS[locale].title,
    }
    return render_template(
        template_name,
        locale=locale,
        language_names=LANGUAGE_NAMES,
        titles_by_path=titles_by_path,
        **variables,
    )
