import html

import pytest

from app.domain.preferences import Locale
from app.locales.legal import PRIVACY_POLICY, TERMS_OF_USE
from scripts.export_constants import SHARED_CONSTANTS


@pytest.mark.parametrize("locale", Locale)
@pytest.mark.parametrize("name", ["privacy", "terms"])
async def test_page_has_every_section_of_the_apps_text(anonymous_client, name, locale):
    messages = SHARED_CONSTANTS[f"{name.upper()}_MESSAGES"][locale]
    bodies = [section["body"] for section in messages.values() if isinstance(section, dict)]

    response = await anonymous_client.get(f"/{name}", params={"locale": locale})

    assert bodies
    assert [body for body in bodies if body not in html.unescape(response.text)] == []


@pytest.mark.parametrize("document", [PRIVACY_POLICY, TERMS_OF_USE], ids=["privacy", "terms"])
def test_every_language_has_the_same_sections(document):
    section_lists = {tuple(document.texts[locale].sections) for locale in Locale}

    assert len(section_lists) == 1


async def test_page_is_english_html_by_default(anonymous_client):
    response = await anonymous_client.get("/privacy")

    assert response.headers["Content-Type"] == "text/html; charset=utf-8"
    assert "<h1>Privacy Policy</h1>" in response.text


async def test_page_links_to_the_other_document_in_its_language(anonymous_client):
    response = await anonymous_client.get("/privacy", params={"locale": "ko"})

    assert 'href="/terms?locale=ko"' in response.text


@pytest.mark.parametrize("path", ["/privacy", "/terms", "/account/deletion"])
async def test_page_defaults_to_the_browsers_first_supported_language(anonymous_client, path):
    headers = {"Accept-Language": "fr-FR,fr;q=0.9, ko-KR;q=0.8,en;q=0.7"}

    response = await anonymous_client.get(path, headers=headers)

    assert '<html lang="ko">' in response.text


async def test_locale_parameter_overrides_the_browsers_language(anonymous_client):
    headers = {"Accept-Language": "ko-KR"}

    response = await anonymous_client.get("/privacy", params={"locale": "en"}, headers=headers)

    assert '<html lang="en">' in response.text
