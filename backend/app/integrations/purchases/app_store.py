"""`PurchaseVerifier` for the App Store Server API and its Notifications V2."""

from enum import IntEnum
from typing import Literal, TypeVar
from uuid import UUID

import httpx
from pydantic import AwareDatetime, ValidationError
from pydantic_settings import SettingsConfigDict

from app.domain.billing.subscriptions import TIER_BY_PRODUCT_ID, Store, SubscriptionState
from app.domain.errors import AppError, ErrorCode
from app.integrations.apple_keys import AppleKeySettings, AppleTokenSigner
from app.integrations.purchases.apple_signatures import (
    APPLE_ROOT_CA_G3_SHA256,
    decode_signed_payload,
)
from app.integrations.service_requests import CamelCasePayload, convert_request_errors

PayloadT = TypeVar("PayloadT", bound=CamelCasePayload)
Environment = Literal["Production", "Sandbox"]
"""App Review and TestFlight send sandbox purchases to the production API."""


class AppStoreSettings(AppleKeySettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    issuer_id: str
    app_apple_id: int
    production_url: str = "https://api.storekit.apple.com"
    sandbox_url: str = "https://api.storekit-sandbox.apple.com"


class _Status(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


class _Transaction(CamelCasePayload):
    bundle_id: str
    environment: Environment
    original_transaction_id: str
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None
    offer_discount_type: str | None = None


class _RenewalInfo(CamelCasePayload):
    grace_period_expires_date: AwareDatetime | None = None


class _LastTransaction(CamelCasePayload):
    original_transaction_id: str
    status: _Status
    signed_transaction_info: str
    signed_renewal_info: str


class _SubscriptionGroup(CamelCasePayload):
    last_transactions: list[_LastTransaction]


class _StatusResponse(CamelCasePayload):
    data: list[_SubscriptionGroup]


class _NotificationData(CamelCasePayload):
    environment: Environment
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None


class _Notification(CamelCasePayload):
    data: _NotificationData | None = None


class AppStoreVerifier:
    def __init__(
        self,
        settings: AppStoreSettings,
        http_client: httpx.AsyncClient,
        root_sha256: str = APPLE_ROOT_CA_G3_SHA256,
    ) -> None:
        self._settings = settings
        self._http_client = http_client
        self._root_sha256 = root_sha256
        self._signer = AppleTokenSigner(settings)

    async def verify_purchase(self, proof: str) -> SubscriptionState:
        latest = await self._fetch_last_transaction(self._decode_transaction(proof))
        transaction = self._decode_transaction(latest.signed_transaction_info)
        expires_at = transaction.expires_date
        if transaction.revocation_date:
            expires_at = min(expires_at, transaction.revocation_date)
        elif latest.status == _Status.GRACE_PERIOD:
            renewal_info = self._decode_payload(latest.signed_renewal_info, _RenewalInfo)
            expires_at = renewal_info.grace_period_expires_date or expires_at
        return SubscriptionState(
            store=Store.APP_STORE,
            store_id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            buyer_id=transaction.app_account_token,
            is_active=latest.status in (_Status.ACTIVE, _Status.GRACE_PERIOD),
            is_trial=transaction.offer_discount_type == "FREE_TRIAL",
            expires_at=expires_at,
        )

    async def verify_notification(
        self, payload: str, bearer_token: str | None
    ) -> SubscriptionState | None:
        data = self._decode_payload(payload, _Notification).data
        if data is None or data.signed_transaction_info is None:
            return None
        if data.environment == "Production" and data.app_apple_id != self._settings.app_apple_id:
            raise AppError(ErrorCode.PURCHASE_INVALID, f"Unknown appAppleId {data.app_apple_id}.")
        return await self.verify_purchase(data.signed_transaction_info)

    async def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """The App Store has no server call for this: the app finishes the transaction."""

    async def _fetch_last_transaction(self, transaction: _Transaction) -> _LastTransaction:
        settings = self._settings
        store_id = transaction.original_transaction_id
        is_production = transaction.environment == "Production"
        base_url = settings.production_url if is_production else settings.sandbox_url
        token = self._signer.sign_token(
            {"iss": settings.issuer_id, "aud": "appstoreconnect-v1", "bid": settings.bundle_id}
        )
        with convert_request_errors("The App Store"):
            response = await self._http_client.get(
                f"{base_url}/inApps/v1/subscriptions/{store_id}",
                headers={"Authorization": f"Bearer {token}"},
            )
            statuses = _StatusResponse.model_validate_json(response.raise_for_status().content)
        for group in statuses.data:
            for latest in group.last_transactions:
                if latest.original_transaction_id == store_id:
                    return latest
        raise AppError(ErrorCode.SERVICE_UNAVAILABLE, f"The App Store does not list {store_id}.")

    def _decode_transaction(self, signed_transaction: str) -> _Transaction:
        transaction = self._decode_payload(signed_transaction, _Transaction)
        if transaction.bundle_id != self._settings.bundle_id:
            raise AppError(ErrorCode.PURCHASE_INVALID, f"Unknown bundleId {transaction.bundle_id}.")
        if transaction.product_id not in TIER_BY_PRODUCT_ID:
            message = f"Unknown productId {transaction.product_id}."
            raise AppError(ErrorCode.PURCHASE_INVALID, message)
        return transaction

    def _decode_payload(self, signed_payload: str, model: type[PayloadT]) -> PayloadT:
        claims = decode_signed_payload(signed_payload, self._root_sha256)
        try:
            return model.model_validate(claims)
        except ValidationError as error:
            message = f"The signed payload has an invalid {error.errors()[0]['loc'][-1]}."
            raise AppError(ErrorCode.PURCHASE_INVALID, message) from error
