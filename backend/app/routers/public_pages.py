import re
from typing import Annotated

from fastapi import APIRouter, Depends, Header
from fastapi.responses import HTMLResponse

from app.domain.preferences import Locale
from app.locales.legal import PRIVACY_POLICY, TERMS_OF_USE
from app.routers.dependencies import AppRuntime
from app.routers.media_types import declare_media_type
from app.services.account.public_pages import render_deletion_page, render_legal_page

router = APIRouter(tags=["account"])


async def choose_page_locale(
    locale: Locale | None = None, accept_language: Annotated[str, Header()] = ""
) -> Locale:
    """Default to the browser's first supported language, as a store listing links one address."""
    languages = re.findall(r"(?:^|,) *([a-z]+)", accept_language.lower())
    browser_locales = (Locale(language) for language in languages if language in list(Locale))
    return locale or next(browser_locales, Locale.EN)


PageLocale = Annotated[Locale, Depends(choose_page_locale)]


@router.get("/privacy", **declare_media_type("text/html"))
async def get_privacy_page(runtime: AppRuntime, locale: PageLocale) -> HTMLResponse:
    return HTMLResponse(render_legal_page(PRIVACY_POLICY, locale, runtime.settings.support_email))


@router.get("/terms", **declare_media_type("text/html"))
async def get_terms_page(runtime: AppRuntime, locale: PageLocale) -> HTMLResponse:
    return HTMLResponse(render_legal_page(TERMS_OF_USE, locale, runtime.settings.support_email))


@router.get("/account/deletion", **declare_media_type("text/html"))
async def get_deletion_page(runtime: AppRuntime, locale: PageLocale) -> HTMLResponse:
    return HTMLResponse(render_deletion_page(locale, runtime.settings.support_email))
