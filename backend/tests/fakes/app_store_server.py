from datetime import timedelta

import jwt
from fastapi import FastAPI, Request, Response

from tests.fakes.certificate_chain import CertificateChain, convert_to_epoch_ms
from tests.fakes.clock import START_TIME
from tests.fakes.signing_keys import generate_ec_key

ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = range(1, 6)
APP_APPLE_ID = 1234567890
ISSUER_ID = "test-issuer"
ORIGINAL_TRANSACTION_ID = "1000000001"


def get_epoch_ms(day_offset):
    return convert_to_epoch_ms(START_TIME + timedelta(days=day_offset))


class AppStoreServer:
    """The App Store Server API, with one subscription."""

    def __init__(self):
        self.chain = CertificateChain()
        self.api_key = generate_ec_key()
        self.is_available = True
        self.last_transaction_by_environment = {}
        self.app = FastAPI()
        self.app.get("/{environment}/inApps/v1/subscriptions/{store_id}")(self._get_statuses)

    def set_subscription(self, buyer_id, status=ACTIVE, renewal_info=None, **fields):
        """Return the signed transaction, as StoreKit gives it to the app."""
        transaction = {
            "bundleId": "app.haru.mobile",
            "environment": "Production",
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            "productId": "app.haru.promax.monthly",
            "expiresDate": get_epoch_ms(day_offset=30),
            "appAccountToken": buyer_id and str(buyer_id),
            **fields,
        }
        signed_transaction = self.chain.sign_payload(transaction)
        environment = transaction["environment"]
        renewal_claims = {"environment": environment, **(renewal_info or {})}
        self.last_transaction_by_environment[environment] = {
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            "status": status,
            "signedTransactionInfo": signed_transaction,
            "signedRenewalInfo": self.chain.sign_payload(renewal_claims),
        }
        return signed_transaction

    def sign_notification(self, signed_transaction, **fields):
        data = {
            "bundleId": "app.haru.mobile",
            "environment": "Production",
            "appAppleId": APP_APPLE_ID,
            "signedTransactionInfo": signed_transaction,
            **fields,
        }
        return self.chain.sign_payload({"version": "2.0", "data": data})

    async def _get_statuses(self, environment: str, store_id: str, request: Request):
        if not self.is_available:
            return Response(status_code=500)
        jwt.decode(
            request.headers["Authorization"].removeprefix("Bearer "),
            jwt.Key.load(self.api_key.public_key(), "ES256"),
            audience="appstoreconnect-v1",
            issuer=ISSUER_ID,
            options={"require": ["iat", "exp", "bid"]},
        )
        if store_id != ORIGINAL_TRANSACTION_ID:
            return Response(status_code=404)
        return {"data": [{"lastTransactions": [self.last_transaction_by_environment[environment]]}]}
