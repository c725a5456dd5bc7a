from uuid import uuid4

from fastapi.routing import iter_route_contexts

from app.api import build_routed_app
from app.routers.dependencies import open_read_only_context
from app.services.auth.sessions import SESSION_LIFETIME
from tests.openapi import DOCUMENT

PUBLIC_ROUTES = {
    "GET /account/deletion",
    "GET /auth/email/link",
    "GET /billing/tiers",
    "GET /health/live",
    "GET /health/ready",
    "GET /privacy",
    "GET /terms",
    "POST /auth/apple",
    "POST /auth/email",
    "POST /auth/email/verify",
    # The stores authenticate with their own signatures.
    "POST /auth/apple/notifications",
    "POST /billing/notifications/app-store",
    "POST /billing/notifications/play-store",
}
PATH_VALUES = {"id": uuid4(), "card_index": 0, "barcode": "4006381333931", "metric": "kcal"}
ROUTES = list(iter_route_contexts(build_routed_app().routes))


async def list_accessible_routes(client):
    """Return the HTTP routes that do not answer `client` with a 401."""
    return {
        f"{method} {route.path}"
        for route in ROUTES
        for method in route.methods or ()
        if (await client.request(method, route.path.format(**PATH_VALUES))).status_code != 401
    }


async def test_request_without_a_token_reaches_only_public_routes(anonymous_client):
    assert await list_accessible_routes(anonymous_client) == PUBLIC_ROUTES


async def test_revoked_session_reaches_only_public_routes(client):
    await client.post("/auth/sign-out")

    assert await list_accessible_routes(client) == PUBLIC_ROUTES


async def test_expired_session_reaches_only_public_routes(client, clock):
    clock.advance_time(days=SESSION_LIFETIME.days)

    assert await list_accessible_routes(client) == PUBLIC_ROUTES


async def test_session_of_a_deleted_account_reaches_only_public_routes(client):
    await client.delete("/account")

    assert await list_accessible_routes(client) == PUBLIC_ROUTES


def test_events_is_the_only_route_without_an_http_method():
    """test_events.py covers its session check. A new WebSocket or mount needs such a test too."""
    assert [route.path for route in ROUTES if not route.methods] == ["/events"]


def list_dependencies(dependant):
    """Return the callables that `dependant` depends on, directly or through another one."""
    return [
        call for child in dependant.dependencies for call in (child.call, *list_dependencies(child))
    ]


def test_only_get_routes_take_the_read_only_context():
    methods = {
        method
        for route in ROUTES
        for method in route.methods or ()
        if open_read_only_context in list_dependencies(route.dependant)
    }

    assert methods == {"GET"}


def test_every_error_is_declared_as_json():
    media_types = {
        media_type
        for operations in DOCUMENT["paths"].values()
        for operation in operations.values()
        for media_type in operation["responses"]["default"]["content"]
    }

    assert media_types == {"application/json"}
