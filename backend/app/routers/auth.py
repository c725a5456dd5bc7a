from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from app.routers.dependencies import AppRuntime, ClientIp, Context, TokenClaims
from app.routers.media_types import declare_media_type
from app.schemas.auth import (
    AppleCredential,
    AppleNotification,
    EmailSignInLink,
    EmailSignInRequest,
    EmailVerification,
    SignInRead,
    TokenRead,
)
from app.services.auth import (
    apple_notifications,
    apple_sign_in,
    email_sign_in,
    sessions,
    sign_in_mail,
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/apple")
async def verify_apple_credential(
    runtime: AppRuntime, ip: ClientIp, body: AppleCredential
) -> SignInRead:
    return await apple_sign_in.verify_apple_credential(runtime, body, ip)


@router.post("/apple/notifications")
async def receive_apple_notification(runtime: AppRuntime, body: AppleNotification) -> None:
    """Apple resends a notification until the status is 200."""
    await apple_notifications.apply_apple_notification(runtime, body.payload)


@router.post("/email", status_code=204)
async def request_email_code(runtime: AppRuntime, ip: ClientIp, body: EmailSignInRequest) -> None:
    await email_sign_in.send_sign_in_code(runtime, body, ip)


@router.post("/email/verify")
async def verify_email_code(
    runtime: AppRuntime, ip: ClientIp, body: EmailVerification
) -> SignInRead:
    return await email_sign_in.verify_sign_in_code(runtime, body, ip)


@router.get("/email/link", **declare_media_type("text/html"))
async def open_email_link(link: Annotated[EmailSignInLink, Query()]) -> HTMLResponse:
    headers = {"Cache-Control": "no-store", "Referrer-Policy": "no-referrer"}
    return HTMLResponse(sign_in_mail.render_link_page(link), headers=headers)


@router.post("/refresh")
async def refresh_session(runtime: AppRuntime, context: Context, claims: TokenClaims) -> TokenRead:
    token = await sessions.renew_session(context, claims, runtime.settings.session_secret)
    return TokenRead(token=token)


@router.post("/sign-out", status_code=204)
async def sign_out(context: Context, claims: TokenClaims) -> None:
    await sessions.revoke_session(context, claims)
