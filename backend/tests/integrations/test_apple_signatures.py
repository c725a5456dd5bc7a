from datetime import timedelta

import jwt
import pytest

from app.domain.errors import AppError
from app.integrations.purchases.apple_signatures import decode_signed_payload
from tests.fakes.certificate_chain import CertificateChain
from tests.fakes.clock import START_TIME


def assert_rejected(signed_payload, trusted_chain):
    with pytest.raises(AppError) as raised:
        decode_signed_payload(signed_payload, trusted_chain.root_sha256)
    assert raised.value.code == "purchase_invalid"


def test_payload_signed_under_the_pinned_root_is_decoded():
    chain = CertificateChain()

    claims = decode_signed_payload(chain.sign_payload({"productId": "a"}), chain.root_sha256)

    assert claims["productId"] == "a"


@pytest.mark.parametrize(
    "copied_certificates",
    [[], ["root"], ["root", "intermediate"], ["root", "intermediate", "leaf"]],
)
def test_forgery_is_rejected_whichever_public_certificates_it_copies(copied_certificates):
    trusted_chain, forged_chain = CertificateChain(), CertificateChain()
    for name in copied_certificates:
        setattr(forged_chain, name, getattr(trusted_chain, name))

    assert_rejected(forged_chain.sign_payload({}), trusted_chain)


@pytest.mark.parametrize("missing_marker", ["leaf_oid", "intermediate_oid"])
def test_certificate_issued_for_another_purpose_is_rejected(missing_marker):
    chain = CertificateChain(**{missing_marker: None})

    assert_rejected(chain.sign_payload({}), chain)


def test_certificate_that_expired_before_signing_is_rejected():
    chain = CertificateChain(leaf_expires_at=START_TIME - timedelta(days=1))

    assert_rejected(chain.sign_payload({}), chain)


def test_altered_claims_are_rejected():
    chain = CertificateChain()
    header, _, signature = chain.sign_payload({"productId": "a"}).split(".")
    _, altered_claims, _ = chain.sign_payload({"productId": "b"}).split(".")

    assert_rejected(f"{header}.{altered_claims}.{signature}", chain)


def test_unsigned_payload_is_rejected():
    chain = CertificateChain()
    signed = jwt.decode_complete(chain.sign_payload({}), options={"verify_signature": False})
    headers = {"x5c": signed["header"]["x5c"]}

    assert_rejected(jwt.encode(signed["payload"], None, "none", headers), chain)


@pytest.mark.parametrize("text", ["", "not-a-jws", "e30.e30.e30"])
def test_malformed_payload_is_rejected(text):
    assert_rejected(text, CertificateChain())
