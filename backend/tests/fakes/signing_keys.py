import json
import time
from functools import cache

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from jwt.algorithms import RSAAlgorithm


def generate_ec_key():
    return ec.generate_private_key(ec.SECP256R1())


@cache
def get_rsa_key(owner):
    """Return the same key for the same `owner`, because generating one is slow."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def write_service_account_key(directory, client_email, token_uri):
    """Write a Google service account's JSON key, and return its path."""
    service_account = {
        "client_email": client_email,
        "private_key": encode_private_key(get_rsa_key(client_email)),
        "token_uri": token_uri,
    }
    key_path = directory / "service-account.json"
    key_path.write_text(json.dumps(service_account))
    return key_path


def build_issuer_key_set():
    public_key = RSAAlgorithm.to_jwk(get_rsa_key("issuer").public_key(), as_dict=True)
    return {"keys": [public_key | {"kid": "issuer-key", "alg": "RS256", "use": "sig"}]}


def sign_identity_token(signer="issuer", **claims):
    """Any `signer` but the default forges a token under the issuer's key id."""
    key = jwt.Key.load(get_rsa_key(signer), "RS256")
    payload = {"exp": int(time.time()) + 600, **claims}
    return jwt.encode(payload, key, "RS256", headers={"kid": "issuer-key"})
