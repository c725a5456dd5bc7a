"""The parts of Google Play's subscription resource and notification that the server reads."""

from datetime import timedelta
from uuid import UUID

from pydantic import AliasChoices, AliasPath, AwareDatetime, Field

from app.domain.billing.subscriptions import TIER_BY_PRODUCT_ID, Store, SubscriptionState
from app.integrations.service_requests import CamelCasePayload

RENEWING_STATES = frozenset({"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"})
ACTIVE_STATES = RENEWING_STATES | {"SUBSCRIPTION_STATE_CANCELED"}
"""A canceled subscription does not renew, and its paid period runs until `expiryTime`."""
SILENT_GRACE_PERIOD = timedelta(hours=24)
"""Play retries a renewal for this long after `expiryTime` without a notification."""


class PlayError(CamelCasePayload):
    reason: str | None = Field(
        default=None, validation_alias=AliasPath("error", "errors", 0, "reason")
    )


class PlayNotification(CamelCasePayload):
    purchase_token: str | None = Field(
        default=None,
        validation_alias=AliasChoices(
            AliasPath("subscriptionNotification", "purchaseToken"),
            AliasPath("voidedPurchaseNotification", "purchaseToken"),
        ),
    )


class _LineItem(CamelCasePayload):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None
    """Absent while the payment is pending, and on a downgrade that has not begun."""
    offer_phase: dict[str, object] = Field(default_factory=dict)


class _AccountIdentifiers(CamelCasePayload):
    obfuscated_external_account_id: UUID | None = None


class _OutOfAppContext(CamelCasePayload):
    """The expired subscription that the user has resubscribed to in the Play Store app."""

    expired_external_account_identifiers: _AccountIdentifiers | None = None
    expired_purchase_token: str | None = None


class PlaySubscription(CamelCasePayload):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[_LineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: _AccountIdentifiers | None = None
    out_of_app_purchase_context: _OutOfAppContext = Field(default_factory=_OutOfAppContext)

    def build_state(self, purchase_token: str) -> SubscriptionState | None:
        """Return None unless the user has completed an order for one of the tiers."""
        ordered_items_by_expiry = {
            item.expiry_time: item
            for item in self.line_items
            if item.expiry_time
            and item.latest_successful_order_id
            and item.product_id in TIER_BY_PRODUCT_ID
        }
        if not ordered_items_by_expiry:
            return None
        expires_at = max(ordered_items_by_expiry)
        item = ordered_items_by_expiry[expires_at]
        context = self.out_of_app_purchase_context
        buyer = self.external_account_identifiers or context.expired_external_account_identifiers
        is_active = self.subscription_state in ACTIVE_STATES
        is_unacknowledged = self.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        is_renewing = self.subscription_state != "SUBSCRIPTION_STATE_CANCELED"
        may_renew_late = self.subscription_state in RENEWING_STATES
        deferred_product_ids = (
            line_item.product_id for line_item in self.line_items if line_item.expiry_time is None
        )
        return SubscriptionState(
            store=Store.PLAY_STORE,
            store_id=purchase_token,
            product_id=item.product_id,
            buyer_id=buyer.obfuscated_external_account_id if buyer else None,
            is_active=is_active,
            is_trial="freeTrial" in item.offer_phase,
            expires_at=expires_at,
            replaced_store_id=self.linked_purchase_token or context.expired_purchase_token,
            needs_acknowledgement=is_active and is_unacknowledged,
            renewal_product_id=next(deferred_product_ids, None) if is_renewing else None,
            renewal_leeway=SILENT_GRACE_PERIOD if may_renew_late else timedelta(),
        )
