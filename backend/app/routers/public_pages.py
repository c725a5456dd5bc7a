from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from app.domain.preferences import Locale
from app.locales.legal import PRIVACY_POLICY, TERMS_OF_USE
from app.routers.dependencies import AppRuntime
from app.routers.media_types import declare_media_type
from app.services.account.public_pages import render_deletion_page, render_legal_page

router = APIRouter(tags=["account"])


@router.get("/privacy", **declare_media_type("text/html"))
async def get_privacy_page(runtime: AppRuntime, locale: Locale = Locale.EN) -> HTMLResponse:
    return HTMLResponse(render_legal_page(PRIVACY_POLICY, locale, runtime.settings.support_email))


@router.get("/terms", **declare_media_type("text/html"))
async def get_terms_page(runtime: AppRuntime, locale: Locale = Locale.EN) -> HTMLResponse:
    return HTMLResponse(render_legal_page(TERMS_OF_USE, locale, runtime.settings.support_email))


@router.get("/account/deletion", **declare_media_type("text/html"))
async def get_deletion_page(runtime: AppRuntime, locale: Locale = Locale.EN) -> HTMLResponse:
    return HTMLResponse(render_deletion_page(locale, runtime.settings.support_email))
