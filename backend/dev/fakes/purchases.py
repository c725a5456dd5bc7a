from uuid import UUID

from pydantic import ValidationError

from app.domain.billing.subscriptions import TIER_BY_PRODUCT_ID, Store, SubscriptionState
from app.domain.errors import AppError, ErrorCode
from app.integrations.clock import Clock
from app.integrations.purchases.verifier import PurchaseVerifier
from app.schemas.base import Instant, Schema


class FakeProof(Schema):
    subscription_id: str
    product_id: str
    buyer_id: UUID
    is_trial: bool
    expires_at: Instant
    renewal_product_id: str | None = None


class FakePurchaseVerifier:
    """Accepts the proofs of the app's fake store, which are unsigned JSON."""

    def __init__(self, store: Store, clock: Clock) -> None:
        self._store = store
        self._clock = clock

    async def verify_purchase(self, proof: str) -> SubscriptionState:
        try:
            fields = FakeProof.model_validate_json(proof)
        except ValidationError as error:
            raise AppError(ErrorCode.PURCHASE_INVALID, "proof is not a FakeProof.") from error
        if fields.product_id not in TIER_BY_PRODUCT_ID:
            raise AppError(ErrorCode.PURCHASE_INVALID, f"Unknown productId {fields.product_id}.")
        return SubscriptionState(
            store=self._store,
            store_id=fields.subscription_id,
            product_id=fields.product_id,
            buyer_id=fields.buyer_id,
            is_active=fields.expires_at > self._clock.get_time(),
            is_trial=fields.is_trial,
            expires_at=fields.expires_at,
            renewal_product_id=fields.renewal_product_id,
        )

    async def verify_notification(
        self, payload: str, bearer_token: str | None
    ) -> SubscriptionState | None:
        return await self.verify_purchase(payload)

    async def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """The app's fake store finishes its purchases itself."""


def create_fake_purchase_verifiers(clock: Clock) -> dict[Store, PurchaseVerifier]:
    return {store: FakePurchaseVerifier(store, clock) for store in Store}
