import base64
from random import Random

import pytest

from dev.keyword_model.model import KeywordModel
from tests.fuzz.request_generator import generate_request
from tests.fuzz.values import MALFORMED_BODIES
from tests.openapi import BODY_OPERATIONS, OPERATIONS
from tests.sample_records import SAMPLE_ID

REQUESTS_PER_OPERATION = 15
MAX_ATTEMPT_COUNT = 200
INPUT_OPERATIONS = [
    operation for operation in OPERATIONS if operation.parameters or operation.body_schema
]


async def pass_validation(client, operation, random):
    """Return whether any of `MAX_ATTEMPT_COUNT` generated requests passes validation."""
    for _ in range(MAX_ATTEMPT_COUNT):
        if (await client.send(generate_request(client, operation, random))).status_code != 422:
            return True
    return False


@pytest.fixture
def language_model():
    """A model that answers every route's schema."""
    return KeywordModel()


async def test_generated_requests_break_no_route(client, random, list_failing_reads):
    operations = INPUT_OPERATIONS * REQUESTS_PER_OPERATION
    random.shuffle(operations)

    for operation in operations:
        request = generate_request(client, operation, random)
        response = await client.send(request)
        assert response.status_code < 500, f"{request} {request.read()[:2000]}"

    assert await list_failing_reads() == []


async def test_generator_reaches_the_service_of_every_route(client):
    random = Random(0)

    for operation in INPUT_OPERATIONS:
        assert await pass_validation(client, operation, random), str(operation)


async def test_malformed_body_gives_no_server_error(client):
    for operation in BODY_OPERATIONS:
        for name, (content_type, content) in MALFORMED_BODIES.items():
            response = await client.request(
                operation.method,
                operation.path.format(id=SAMPLE_ID, card_index=0),
                content=content,
                headers={"Content-Type": content_type},
            )

            assert response.status_code < 500, f"{operation}: {name}"


@pytest.mark.parametrize(
    "token_header",
    [b"\xff", b"[" * 5000, b'{"alg": ["HS256"]}', b'{"alg": "none"}', b'{"alg": "\\ud800"}'],
    ids=["binary", "nested", "mistyped", "unsigned", "surrogate"],
)
async def test_malformed_session_token_is_rejected(anonymous_client, token_header):
    token = base64.urlsafe_b64encode(token_header).rstrip(b"=") + b".e30."

    response = await anonymous_client.get("/account", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401
