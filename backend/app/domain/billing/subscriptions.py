"""Store products and the subscription state that the stores report."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from app.domain.billing.tiers import Tier

TIER_BY_PRODUCT_ID = {"app.haru.pro.monthly": Tier.PRO, "app.haru.promax.monthly": Tier.PROMAX}


class Store(StrEnum):
    APP_STORE = auto()
    PLAY_STORE = auto()


class SubscriptionSource(StrEnum):
    """A `Store`, or an operator's grant."""

    APP_STORE = auto()
    PLAY_STORE = auto()
    OPERATOR = auto()


@dataclass(frozen=True)
class SubscriptionState:
    store: Store
    store_id: str
    """Apple's original transaction id, or Google's purchase token."""
    product_id: str
    buyer_id: UUID | None
    """The user id that the app attached to the purchase. None if it was made outside the app."""
    is_active: bool
    is_trial: bool
    expires_at: datetime
    """Includes a grace period."""
    replaced_store_id: str | None = None
    """The subscription that this one supersedes. Google issues a new token on a tier change."""
    needs_acknowledgement: bool = False
    renewal_product_id: str | None = None
    """The product of the next period, if the store reports one."""
    renewal_leeway: timedelta = timedelta()
    """How long access outlasts `expires_at`, because the store may renew that late."""

    @property
    def tier(self) -> Tier:
        return TIER_BY_PRODUCT_ID[self.product_id]

    @property
    def scheduled_tier(self) -> Tier | None:
        """The tier of the next period, if it differs from the current one."""
        tier = TIER_BY_PRODUCT_ID.get(self.renewal_product_id or self.product_id)
        return None if tier == self.tier else tier

    def get_access_end(self, now: datetime) -> datetime:
        if self.is_active:
            return self.expires_at + self.renewal_leeway
        return min(self.expires_at, now)
