from datetime import timedelta
from hashlib import sha256

import jwt
import pytest

from app.domain.errors import AppError
from app.integrations.purchases.apple_signatures import APPLE_ROOT_CERTIFICATE, SignedPayloadDecoder
from tests.fakes.app_store_server import APP_APPLE_ID
from tests.fakes.certificate_chain import CertificateChain
from tests.fakes.clock import START_TIME

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
CLAIMS = {"bundleId": "app.haru.mobile", "environment": "Production", "productId": "a"}


async def decode_transaction(jws, trusted_chain):
    decoder = SignedPayloadDecoder(trusted_chain.root_der, CLAIMS["bundleId"], APP_APPLE_ID)
    return await decoder.decode_transaction(jws)


async def assert_rejected(jws, trusted_chain):
    with pytest.raises(AppError) as raised:
        await decode_transaction(jws, trusted_chain)
    assert raised.value.code == "purchase_invalid"


def test_pinned_root_has_the_fingerprint_that_apple_publishes():
    assert sha256(APPLE_ROOT_CERTIFICATE).hexdigest() == APPLE_ROOT_CA_G3_SHA256


async def test_payload_signed_under_the_pinned_root_is_decoded():
    chain = CertificateChain()

    transaction = await decode_transaction(chain.sign_payload(CLAIMS), chain)

    assert transaction.productId == "a"


@pytest.mark.parametrize(
    "copied_certificates",
    [[], ["root"], ["root", "intermediate"], ["root", "intermediate", "leaf"]],
)
async def test_forgery_is_rejected_whichever_public_certificates_it_copies(copied_certificates):
    trusted_chain, forged_chain = CertificateChain(), CertificateChain()
    for name in copied_certificates:
        setattr(forged_chain, name, getattr(trusted_chain, name))

    await assert_rejected(forged_chain.sign_payload(CLAIMS), trusted_chain)


@pytest.mark.parametrize("environment", ["Sandbox", "Xcode", "LocalTesting"])
async def test_forgery_is_rejected_in_a_test_environment(environment):
    jws = CertificateChain().sign_payload(CLAIMS | {"environment": environment})

    await assert_rejected(jws, trusted_chain=CertificateChain())


@pytest.mark.parametrize("missing_marker", ["leaf_oid", "intermediate_oid"])
async def test_certificate_issued_for_another_purpose_is_rejected(missing_marker):
    chain = CertificateChain(**{missing_marker: None})

    await assert_rejected(chain.sign_payload(CLAIMS), chain)


async def test_certificate_that_expired_before_signing_is_rejected():
    chain = CertificateChain(leaf_expires_at=START_TIME - timedelta(days=1))

    await assert_rejected(chain.sign_payload(CLAIMS), chain)


async def test_altered_claims_are_rejected():
    chain = CertificateChain()
    header, _, signature = chain.sign_payload(CLAIMS).split(".")
    _, altered_claims, _ = chain.sign_payload(CLAIMS | {"productId": "b"}).split(".")

    await assert_rejected(f"{header}.{altered_claims}.{signature}", chain)


async def test_unsigned_payload_is_rejected():
    chain = CertificateChain()
    signed = jwt.decode_complete(chain.sign_payload(CLAIMS), options={"verify_signature": False})
    headers = {"x5c": signed["header"]["x5c"]}

    await assert_rejected(jwt.encode(signed["payload"], None, "none", headers), chain)


@pytest.mark.parametrize("text", ["", "not-a-jws", "e30.e30.e30"])
async def test_malformed_payload_is_rejected(text):
    await assert_rejected(text, CertificateChain())


async def test_out_of_range_signed_date_is_rejected():
    chain = CertificateChain()

    await assert_rejected(chain.sign_payload(CLAIMS | {"signedDate": 10**30}), chain)
