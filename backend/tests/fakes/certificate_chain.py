import base64
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from tests.fakes.clock import START_TIME
from tests.fakes.signing_keys import generate_ec_key

ASN1_NULL = b"\x05\x00"
ONE_YEAR = timedelta(days=365)


def convert_to_epoch_ms(instant):
    return int(instant.timestamp() * 1000)


def _build_key_usage(is_authority):
    return x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )


def _issue_certificate(keys, subject, issuer, marker_oid=None, expires_at=START_TIME + ONE_YEAR):
    """Return a certificate with the extensions that OpenSSL's strict verification requires."""
    is_authority = subject != "leaf"
    subject_key_id = x509.SubjectKeyIdentifier.from_public_key(keys[subject].public_key())
    issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(keys[issuer].public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
        .public_key(keys[subject].public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(START_TIME - ONE_YEAR)
        .not_valid_after(expires_at)
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(_build_key_usage(is_authority), critical=True)
        .add_extension(subject_key_id, critical=False)
        .add_extension(issuer_key_id, critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(keys[issuer], SHA256())


class CertificateChain:
    """A generated leaf, intermediate and root in the shape of the App Store's."""

    def __init__(
        self,
        leaf_oid="1.2.840.113635.100.6.11.1",
        intermediate_oid="1.2.840.113635.100.6.2.1",
        leaf_expires_at=START_TIME + ONE_YEAR,
    ):
        keys = {name: generate_ec_key() for name in ("leaf", "intermediate", "root")}
        self.leaf_key = keys["leaf"]
        self.leaf = _issue_certificate(keys, "leaf", "intermediate", leaf_oid, leaf_expires_at)
        self.intermediate = _issue_certificate(keys, "intermediate", "root", intermediate_oid)
        self.root = _issue_certificate(keys, "root", "root")
        self.root_der = self.root.public_bytes(Encoding.DER)

    def sign_payload(self, claims):
        x5c = [
            base64.b64encode(certificate.public_bytes(Encoding.DER)).decode()
            for certificate in (self.leaf, self.intermediate, self.root)
        ]
        payload = {"signedDate": convert_to_epoch_ms(START_TIME), **claims}
        return jwt.encode(payload, jwt.Key.load(self.leaf_key, "ES256"), headers={"x5c": x5c})
