"""Verifies the App Store's signed payloads: a JWS whose header holds its certificate chain."""

import base64
from datetime import datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from pydantic import AwareDatetime, BaseModel

from app.domain.errors import AppError, ErrorCode
from app.integrations.service_requests import CamelCasePayload

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
# Apple's root also issues developers' certificates, which lack these marker extensions.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class _Header(BaseModel):
    x5c: tuple[str, str, str]


class _DatedClaims(CamelCasePayload):
    signed_date: AwareDatetime


def decode_signed_payload(signed_payload: str, root_sha256: str) -> dict[str, Any]:
    """Return the claims, or raise `AppError(PURCHASE_INVALID)` if the App Store did not sign."""
    try:
        unverified = jwt.decode_complete(signed_payload, options={"verify_signature": False})
        header = _Header.model_validate(unverified["header"])
        signed_at = _DatedClaims.model_validate(unverified["payload"]).signed_date
        leaf = _verify_chain(header, root_sha256, signed_at)
        public_key = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        return jwt.decode(signed_payload, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
    except (
        jwt.PyJWTError,
        InvalidSignature,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
        ValueError,
    ) as error:
        message = f"The payload has no valid App Store signature: {type(error).__name__}."
        raise AppError(ErrorCode.PURCHASE_INVALID, message) from error


def _verify_chain(header: _Header, root_sha256: str, signed_at: datetime) -> x509.Certificate:
    """Return the leaf certificate."""
    chain = [x509.load_der_x509_certificate(base64.b64decode(encoded)) for encoded in header.x5c]
    leaf, intermediate, root = chain
    if root.fingerprint(SHA256()).hex() != root_sha256:
        raise ValueError("The root certificate is not the pinned one.")
    intermediate.verify_directly_issued_by(root)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.verify_directly_issued_by(intermediate)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    for certificate in chain:
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise ValueError(f"A certificate is not valid at signedDate={signed_at}.")
    return leaf
