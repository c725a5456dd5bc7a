"""Creates the adapters for whichever Apple and Google credentials the environment has."""

import httpx

from app.config import load_optional_settings
from app.domain.account.devices import DevicePlatform
from app.domain.billing.subscriptions import Store
from app.integrations.apple_identity import AppleIdClient, AppleSignInSettings
from app.integrations.purchases.app_store import AppStoreSettings, AppStoreVerifier
from app.integrations.purchases.play_store import PlayStoreSettings, PlayStoreVerifier
from app.integrations.purchases.verifier import PurchaseVerifier
from app.integrations.push.apns import ApnsSender, ApnsSettings
from app.integrations.push.fcm import FcmSender, FcmSettings
from app.integrations.push.sender import PushSender


def create_apple_id_client(http_client: httpx.AsyncClient) -> AppleIdClient | None:
    settings = load_optional_settings(AppleSignInSettings)
    return AppleIdClient(settings, http_client) if settings else None


def create_purchase_verifiers(http_client: httpx.AsyncClient) -> dict[Store, PurchaseVerifier]:
    verifiers: dict[Store, PurchaseVerifier] = {}
    if app_store_settings := load_optional_settings(AppStoreSettings):
        verifiers[Store.APP_STORE] = AppStoreVerifier(app_store_settings, http_client)
    if play_store_settings := load_optional_settings(PlayStoreSettings):
        verifiers[Store.PLAY_STORE] = PlayStoreVerifier(play_store_settings, http_client)
    return verifiers


def create_push_senders(http_client: httpx.AsyncClient) -> dict[DevicePlatform, PushSender]:
    senders: dict[DevicePlatform, PushSender] = {}
    if apns_settings := load_optional_settings(ApnsSettings):
        senders[DevicePlatform.IOS] = ApnsSender(apns_settings, http_client)
    if fcm_settings := load_optional_settings(FcmSettings):
        senders[DevicePlatform.ANDROID] = FcmSender(fcm_settings, http_client)
    return senders
