from datetime import timedelta
from typing import Annotated

import jwt
from fastapi import APIRouter, Depends, FastAPI, Form, Header, HTTPException
from fastapi.responses import JSONResponse

from tests.fakes.clock import START_TIME
from tests.fakes.signing_keys import build_issuer_key_set, get_rsa_key

CLIENT_EMAIL = "api@haru.test"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.haru.mobile/purchases"


def build_line_item(tier="promax", expiry_day_offset=30, **fields):
    return {
        "productId": f"app.haru.{tier}.monthly",
        "expiryTime": (START_TIME + timedelta(days=expiry_day_offset)).isoformat(),
        "latestSuccessfulOrderId": "GPA.1234",
        "offerPhase": {"basePrice": {}},
        **fields,
    }


def build_error_response(status_code, reason):
    return JSONResponse({"error": {"errors": [{"reason": reason}]}}, status_code)


class PlayServer:
    """The Play Developer API, with Google's token endpoint and signing keys."""

    def __init__(self):
        self.is_available = True
        self.subscriptions_by_token = {}
        self.acknowledged_tokens = []
        self.acknowledgement_response = None
        self.issued_token_count = 0
        purchases = APIRouter(prefix=PURCHASES_PATH, dependencies=[Depends(self._check_request)])
        purchases.get("/subscriptionsv2/tokens/{token}")(self._get_subscription)
        purchases.post("/subscriptions/{product}/tokens/{token}:acknowledge")(
            self._acknowledge_token
        )
        self.app = FastAPI()
        self.app.include_router(purchases)
        self.app.post("/token")(self._issue_access_token)
        self.app.get("/certs")(build_issuer_key_set)

    def set_subscription(self, token, buyer_id, state="ACTIVE", **fields):
        acknowledgement = "ACKNOWLEDGED" if token in self.acknowledged_tokens else "PENDING"
        identifiers = buyer_id and {"obfuscatedExternalAccountId": str(buyer_id)}
        self.subscriptions_by_token[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "externalAccountIdentifiers": identifiers,
            "lineItems": [build_line_item()],
            **fields,
        }

    async def _issue_access_token(self, assertion: Annotated[str, Form()]):
        key = jwt.Key.load(get_rsa_key(CLIENT_EMAIL).public_key(), "RS256")
        claims = jwt.decode(assertion, key, issuer=CLIENT_EMAIL, options={"verify_aud": False})
        if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            raise HTTPException(400)
        self.issued_token_count += 1
        return {"access_token": "access-token", "expires_in": 3599}

    async def _check_request(self, authorization: Annotated[str, Header()]):
        if not self.is_available:
            raise HTTPException(503)
        if authorization != "Bearer access-token":
            raise HTTPException(401)

    async def _get_subscription(self, token: str):
        if token not in self.subscriptions_by_token:
            raise HTTPException(400)
        return self.subscriptions_by_token[token]

    async def _acknowledge_token(self, token: str):
        self.acknowledged_tokens.append(token)
        subscription = self.subscriptions_by_token[token]
        subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return self.acknowledgement_response
