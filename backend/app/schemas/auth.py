import unicodedata
from typing import Annotated

from pydantic import BeforeValidator, EmailStr, Field

from app.domain.preferences import Locale, Units
from app.schemas.account import AccountRead, Region
from app.schemas.base import OpaqueToken, Schema, Timezone

SIGN_IN_CODE_LENGTH = 6


def _normalize_email(value: object) -> object:
    return unicodedata.normalize("NFKC", value).strip().lower() if isinstance(value, str) else value


def _normalize_code(value: object) -> object:
    if not isinstance(value, str):
        return value
    return "".join(unicodedata.normalize("NFKC", value).replace("-", " ").split())


EmailAddress = Annotated[EmailStr, Field(max_length=254), BeforeValidator(_normalize_email)]
SignInCodeText = Annotated[
    str,
    Field(pattern=r"^[0-9]+$", min_length=SIGN_IN_CODE_LENGTH, max_length=SIGN_IN_CODE_LENGTH),
    BeforeValidator(_normalize_code),
]


class DeviceDefaults(Schema):
    """The initial settings of an account that this sign-in creates."""

    locale: Locale = Locale.EN
    region: Region | None = None
    units: Units = Units.METRIC
    timezone: Timezone = "UTC"


class EmailSignInRequest(Schema):
    email: EmailAddress
    locale: Locale = Locale.EN


class EmailSignInLink(EmailSignInRequest):
    code: SignInCodeText
    token: OpaqueToken


class EmailVerification(DeviceDefaults):
    email: EmailAddress
    code: SignInCodeText
    token: OpaqueToken | None = None
    """The token of the mail's link. A valid one signs in even if `code` no longer does."""


class AppleCredential(DeviceDefaults):
    identity_token: OpaqueToken
    authorization_code: OpaqueToken
    nonce: OpaqueToken
    """The random value whose SHA-256 hex digest the app passed to Apple."""


class AppleNotification(Schema):
    payload: OpaqueToken


class TokenRead(Schema):
    token: str


class SignInRead(TokenRead):
    account: AccountRead
