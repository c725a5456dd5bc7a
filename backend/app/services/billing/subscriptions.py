"""Stores what the App Store and Google Play report, and binds each subscription to one account."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.domain.billing.subscriptions import Store, SubscriptionSource, SubscriptionState
from app.domain.errors import AppError, ErrorCode
from app.integrations.purchases.verifier import PurchaseVerifier
from app.models.subscriptions import Subscription
from app.models.users import User
from app.schemas.account import AccountRead
from app.schemas.billing import PurchaseWrite
from app.services.account.account import read_account
from app.services.billing.entitlements import recompute_entitlement
from app.services.context import UserContext, lock_user
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.runtime import Runtime

PURCHASES_PER_USER = RateLimit("purchases_per_user", 60, timedelta(hours=1))


async def deliver_purchase(runtime: Runtime, user_id: UUID, purchase: PurchaseWrite) -> AccountRead:
    verifier = _get_verifier(runtime, purchase.store)
    await enforce_rate_limit(runtime, PURCHASES_PER_USER, str(user_id))
    now = runtime.integrations.clock.get_time()
    state = await verifier.verify_purchase(purchase.proof)
    async with runtime.session_factory.begin() as session:
        await _lock_subscription(session, state)
        if await _find_owner_id(session, state) not in (None, user_id):
            message = "The subscription is bound to another account."
            raise AppError(ErrorCode.PURCHASE_OWNED_BY_OTHER_ACCOUNT, message)
        await _save_subscription(session, state, user_id, now)
        account = await read_account(UserContext(session, await lock_user(session, user_id), now))
    if state.needs_acknowledgement:
        await verifier.acknowledge_purchase(state)
    return account


async def apply_notification(
    runtime: Runtime, store: Store, payload: str, bearer_token: str | None = None
) -> None:
    """A subscription without an owner is ignored until an app delivers it."""
    verifier = _get_verifier(runtime, store)
    now = runtime.integrations.clock.get_time()
    state = await verifier.verify_notification(payload, bearer_token)
    if state is None:
        return
    async with runtime.session_factory.begin() as session:
        await _lock_subscription(session, state)
        owner_id = await _find_owner_id(session, state)
        if owner_id is None:
            return
        await _save_subscription(session, state, owner_id, now)
    if state.needs_acknowledgement:
        await verifier.acknowledge_purchase(state)


def _get_verifier(runtime: Runtime, store: Store) -> PurchaseVerifier:
    verifier = runtime.integrations.purchase_verifiers.get(store)
    if verifier is None:
        message = f"The {store.upper()}_* settings are not configured on this server."
        raise AppError(ErrorCode.SERVICE_UNAVAILABLE, message)
    return verifier


async def _lock_subscription(session: AsyncSession, state: SubscriptionState) -> None:
    """An advisory lock, because a new subscription has no row to lock."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(state.store_id))))


async def _find_owner_id(session: AsyncSession, state: SubscriptionState) -> UUID | None:
    """Return the buyer. If that account is unknown or deleted, return the first that claimed it."""
    buyer = await session.get(User, state.buyer_id) if state.buyer_id else None
    if buyer:
        return buyer.id
    return next(iter(await _list_stored_owner_ids(session, state)), None)


async def _list_stored_owner_ids(session: AsyncSession, state: SubscriptionState) -> list[UUID]:
    """Return the owner of the stored subscription, then the owner of the one that it replaces."""
    query = (
        select(Subscription.user_id)
        .where(Subscription.store == SubscriptionSource(state.store))
        .where(Subscription.store_id.in_([state.store_id, state.replaced_store_id]))
        .order_by(Subscription.store_id != state.store_id)
    )
    return list(await session.scalars(query))


async def _save_subscription(
    session: AsyncSession, state: SubscriptionState, owner_id: UUID, queried_at: datetime
) -> None:
    source = SubscriptionSource(state.store)
    stored = await session.get(Subscription, (source, state.store_id))
    if stored and stored.queried_at > queried_at:
        # A concurrent request queried the store later and has already committed.
        return
    # A store account that subscribes again from another Haru account moves the subscription.
    user_ids = {owner_id, *await _list_stored_owner_ids(session, state)}
    users = [await lock_user(session, user_id) for user_id in sorted(user_ids)]
    await session.merge(
        Subscription(
            store=source,
            store_id=state.store_id,
            user_id=owner_id,
            tier=state.tier,
            scheduled_tier=state.scheduled_tier,
            is_trial=state.is_trial,
            expires_at=state.get_access_end(queried_at),
            period_ends_at=state.expires_at if state.renewal_leeway else None,
            replaced_store_id=state.replaced_store_id,
            queried_at=queried_at,
        )
    )
    await session.flush()
    for user in users:
        await recompute_entitlement(UserContext(session, user, queried_at))
