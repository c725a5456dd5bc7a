"""`PurchaseVerifier` for the App Store Server API and its Notifications V2."""

from uuid import UUID

import httpx
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.OfferDiscountType import OfferDiscountType
from appstoreserverlibrary.models.Status import Status
from pydantic import AwareDatetime, ValidationError
from pydantic_settings import SettingsConfigDict

from app.domain.billing.subscriptions import TIER_BY_PRODUCT_ID, Store, SubscriptionState
from app.domain.errors import AppError, ErrorCode
from app.integrations.apple_keys import AppleKeySettings, AppleTokenSigner
from app.integrations.purchases.apple_signatures import APPLE_ROOT_CERTIFICATE, SignedPayloadDecoder
from app.integrations.service_requests import CamelCasePayload, convert_request_errors


class AppStoreSettings(AppleKeySettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    issuer_id: str
    app_apple_id: int
    production_url: str = "https://api.storekit.apple.com"
    sandbox_url: str = "https://api.storekit-sandbox.apple.com"


class _Transaction(CamelCasePayload):
    """The fields of a subscription's transaction. The library declares them all optional."""

    environment: Environment
    original_transaction_id: str
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None
    offer_discount_type: OfferDiscountType | None = None


class _RenewalInfo(CamelCasePayload):
    grace_period_expires_date: AwareDatetime | None = None
    auto_renew_status: int | None = None
    auto_renew_product_id: str | None = None


class _LastTransaction(CamelCasePayload):
    original_transaction_id: str
    status: Status
    signed_transaction_info: str
    signed_renewal_info: str


class _SubscriptionGroup(CamelCasePayload):
    last_transactions: list[_LastTransaction]


class _StatusResponse(CamelCasePayload):
    data: list[_SubscriptionGroup]


class AppStoreVerifier:
    def __init__(
        self,
        settings: AppStoreSettings,
        http_client: httpx.AsyncClient,
        root_certificate: bytes = APPLE_ROOT_CERTIFICATE,
    ) -> None:
        self._settings = settings
        self._http_client = http_client
        self._decoder = SignedPayloadDecoder(
            root_certificate, settings.bundle_id, settings.app_apple_id
        )
        self._signer = AppleTokenSigner(settings)

    async def verify_purchase(self, proof: str) -> SubscriptionState:
        latest = await self._fetch_last_transaction(await self._decode_transaction(proof))
        transaction = await self._decode_transaction(latest.signed_transaction_info)
        decoded = await self._decoder.decode_renewal_info(latest.signed_renewal_info)
        renewal_info = _RenewalInfo.model_validate(decoded, from_attributes=True)
        expires_at = transaction.expires_date
        if transaction.revocation_date:
            expires_at = min(expires_at, transaction.revocation_date)
        elif latest.status == Status.BILLING_GRACE_PERIOD:
            expires_at = renewal_info.grace_period_expires_date or expires_at
        return SubscriptionState(
            store=Store.APP_STORE,
            store_id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            buyer_id=transaction.app_account_token,
            is_active=latest.status in (Status.ACTIVE, Status.BILLING_GRACE_PERIOD),
            is_trial=transaction.offer_discount_type == OfferDiscountType.FREE_TRIAL,
            expires_at=expires_at,
            renewal_product_id=(
                renewal_info.auto_renew_product_id if renewal_info.auto_renew_status else None
            ),
        )

    async def verify_notification(
        self, payload: str, bearer_token: str | None
    ) -> SubscriptionState | None:
        notification = await self._decoder.decode_notification(payload)
        if notification.data is None or notification.data.signedTransactionInfo is None:
            return None
        return await self.verify_purchase(notification.data.signedTransactionInfo)

    async def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """The App Store has no server call for this: the app finishes the transaction."""

    async def _fetch_last_transaction(self, transaction: _Transaction) -> _LastTransaction:
        settings = self._settings
        store_id = transaction.original_transaction_id
        is_production = transaction.environment == Environment.PRODUCTION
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

    async def _decode_transaction(self, signed_transaction: str) -> _Transaction:
        decoded = await self._decoder.decode_transaction(signed_transaction)
        try:
            transaction = _Transaction.model_validate(decoded, from_attributes=True)
        except ValidationError as error:
            message = f"The transaction has an invalid {error.errors()[0]['loc'][-1]}."
            raise AppError(ErrorCode.PURCHASE_INVALID, message) from error
        if transaction.product_id not in TIER_BY_PRODUCT_ID:
            message = f"Unknown productId {transaction.product_id}."
            raise AppError(ErrorCode.PURCHASE_INVALID, message)
        return transaction
