from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base
from app.domain.billing.subscriptions import SubscriptionSource
from app.domain.billing.tiers import Tier


class Subscription(Base):
    """A subscription's last fetched state. The primary key allows it only one owner."""

    __tablename__ = "subscriptions"

    store: Mapped[SubscriptionSource] = mapped_column(primary_key=True)
    store_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    tier: Mapped[Tier]
    scheduled_tier: Mapped[Tier | None]
    is_trial: Mapped[bool]
    expires_at: Mapped[datetime]
    period_ends_at: Mapped[datetime | None]
    """The store's billing date, if `expires_at` adds a leeway for a late renewal."""
    replaced_store_id: Mapped[str | None] = mapped_column(index=True)
    queried_at: Mapped[datetime]
