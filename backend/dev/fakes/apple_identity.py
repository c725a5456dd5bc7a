from app.domain.errors import AppError, ErrorCode
from app.integrations.apple_identity import AppleEvent, VerifiedIdentity

TOKEN_PREFIX = "fake-apple-token:"


class FakeAppleIdentityVerifier:
    """Accepts the identity tokens of the app's fake: `TOKEN_PREFIX` and an email address."""

    def __init__(self) -> None:
        self.revoked_tokens: list[str] = []

    async def verify_credential(
        self, identity_token: str, authorization_code: str, nonce: str
    ) -> VerifiedIdentity:
        if not identity_token.startswith(TOKEN_PREFIX):
            message = f"identityToken does not start with {TOKEN_PREFIX}"
            raise AppError(ErrorCode.APPLE_TOKEN_INVALID, message)
        email = identity_token.removeprefix(TOKEN_PREFIX)
        return VerifiedIdentity(
            subject=email, verified_email=email, refresh_token=f"refresh-{authorization_code}"
        )

    async def revoke_token(self, refresh_token: str) -> None:
        self.revoked_tokens.append(refresh_token)

    async def verify_notification(self, payload: str) -> AppleEvent | None:
        raise AppError(ErrorCode.APPLE_TOKEN_INVALID, "The fake accepts no notification payload.")
