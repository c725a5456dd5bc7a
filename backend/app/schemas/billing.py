from app.domain.billing.subscriptions import Store
from app.domain.billing.tiers import Feature, Tier
from app.schemas.base import OpaqueToken, Schema


class TierRead(Schema):
    tier: Tier
    daily_ai_limit: int
    features: list[Feature]


class PurchaseWrite(Schema):
    store: Store
    proof: OpaqueToken
    """StoreKit's signed transaction, or Play Billing's purchase token."""


class AppStoreNotification(Schema):
    signed_payload: OpaqueToken


class PubSubMessage(Schema):
    data: OpaqueToken


class PlayStoreNotification(Schema):
    message: PubSubMessage
