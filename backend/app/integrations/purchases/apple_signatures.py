"""Verifies the App Store's signed payloads with Apple's server library."""

import asyncio
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSRenewalInfoDecodedPayload import JWSRenewalInfoDecodedPayload
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.ResponseBodyV2DecodedPayload import ResponseBodyV2DecodedPayload
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException

from app.domain.errors import AppError, ErrorCode

PayloadT = TypeVar("PayloadT")

APPLE_ROOT_CERTIFICATE = Path(__file__).with_name("AppleRootCA-G3.cer").read_bytes()
"""In DER, as published at https://www.apple.com/certificateauthority/."""
ACCEPTED_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
"""App Review buys in the sandbox. The library checks no signature in any other environment."""


class SignedPayloadDecoder:
    """Each method raises `AppError(PURCHASE_INVALID)` unless Apple signed the JWS for this app."""

    def __init__(self, root_certificate: bytes, bundle_id: str, app_apple_id: int) -> None:
        self._verifiers_by_environment = {
            environment: SignedDataVerifier(
                root_certificates=[root_certificate],
                # Without OCSP, certificates are checked as of `signedDate`. That is enough,
                # because a subscription's state always comes from the App Store Server API.
                enable_online_checks=False,
                environment=environment,
                bundle_id=bundle_id,
                app_apple_id=app_apple_id,
            )
            for environment in ACCEPTED_ENVIRONMENTS
        }

    async def decode_transaction(self, jws: str) -> JWSTransactionDecodedPayload:
        return await self._decode_jws(jws, SignedDataVerifier.verify_and_decode_signed_transaction)

    async def decode_renewal_info(self, jws: str) -> JWSRenewalInfoDecodedPayload:
        return await self._decode_jws(jws, SignedDataVerifier.verify_and_decode_renewal_info)

    async def decode_notification(self, jws: str) -> ResponseBodyV2DecodedPayload:
        return await self._decode_jws(jws, SignedDataVerifier.verify_and_decode_notification)

    async def _decode_jws(
        self, jws: str, verify_jws: Callable[[SignedDataVerifier, str], PayloadT]
    ) -> PayloadT:
        """Try each environment, because a `SignedDataVerifier` accepts only one."""
        failures = []
        for environment, verifier in self._verifiers_by_environment.items():
            try:
                return await asyncio.to_thread(verify_jws, verifier, jws)
            except VerificationException as error:
                failures.append(f"{error.status.name} in {environment.value}")
        message = f"The signed payload failed verification: {', '.join(failures)}."
        raise AppError(ErrorCode.PURCHASE_INVALID, message)
