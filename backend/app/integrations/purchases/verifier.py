from typing import Protocol

from app.domain.billing.subscriptions import SubscriptionState


class PurchaseVerifier(Protocol):
    """One store's server API. Each method raises `AppError(SERVICE_UNAVAILABLE)` in an outage.

    A proof or a notification only identifies a subscription. The returned state is the store's
    current one, so a replayed, repeated or late message cannot restore an earlier state.
    """

    async def verify_purchase(self, proof: str) -> SubscriptionState:
        """Raise `AppError(PURCHASE_INVALID)` unless `proof` is a purchase of one of the tiers."""

    async def verify_notification(
        self, payload: str, bearer_token: str | None
    ) -> SubscriptionState | None:
        """Raise `AppError` unless the store sent it. Return None if it names no subscription."""

    async def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Notify the store that the purchase has been delivered."""
