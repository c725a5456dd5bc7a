import asyncio

import pytest
from structlog.testing import capture_logs

from tests.billing_requests import deliver_purchase
from tests.fakes.hanging_requests import HangingRequests
from tests.fakes.malformed_responses import MALFORMED_RESPONSES, replace_responses
from tests.fakes.play_server import (
    PURCHASES_PATH,
    build_error_response,
)


async def test_push_fails_in_a_store_outage_so_that_it_is_sent_again(store, send_notification):
    store.is_available = False

    assert (await send_notification("token")).status_code == 503


@pytest.mark.parametrize("path_prefix", ["/token", "/androidpublisher"])
@pytest.mark.parametrize("store_response", MALFORMED_RESPONSES)
async def test_malformed_store_response_is_retryable(client, store, path_prefix, store_response):
    replace_responses(store.app, path_prefix, store_response)

    response = await deliver_purchase(client, "play_store", "token")

    assert response.json()["code"] == "service_unavailable"


async def test_rejected_acknowledgement_is_retryable(client, store):
    store.set_subscription("token", client.user_id)
    rejection = build_error_response(400, "invalidPurchaseState")
    replace_responses(store.app, f"{PURCHASES_PATH}/subscriptions/", rejection)

    response = await deliver_purchase(client, "play_store", "token")

    assert response.json()["code"] == "service_unavailable"


async def test_unknown_application_is_an_outage(client, store):
    replace_responses(store.app, PURCHASES_PATH, build_error_response(404, "applicationNotFound"))

    response = await deliver_purchase(client, "play_store", "token")

    assert response.json()["code"] == "service_unavailable"


async def test_reason_of_a_rejection_is_logged(client, store):
    replace_responses(store.app, PURCHASES_PATH, build_error_response(401, "permissionDenied"))

    with capture_logs() as logs:
        await deliver_purchase(client, "play_store", "token")

    assert "permissionDenied" in [log.get("reason") for log in logs]


async def test_hanging_store_is_retryable(client, store, store_http_client):
    hanging_requests = HangingRequests(store.app, PURCHASES_PATH)
    store_http_client.timeout = 0.1

    response = await deliver_purchase(client, "play_store", "token")
    hanging_requests.may_answer.set()

    assert response.json()["code"] == "service_unavailable"


@pytest.mark.parametrize("path", ["subscriptionsv2/", "subscriptions/"], ids=["get", "acknowledge"])
async def test_hanging_store_does_not_block_the_users_writes(client, store, path):
    store.set_subscription("token", client.user_id)
    hanging_requests = HangingRequests(store.app, f"{PURCHASES_PATH}/{path}")
    delivery = asyncio.create_task(deliver_purchase(client, "play_store", "token"))
    await hanging_requests.request_received.wait()

    write_response = await client.put_entry("water")
    hanging_requests.may_answer.set()

    assert (write_response.status_code, (await delivery).status_code) == (200, 200)
