from uuid import uuid4

import pytest

from app.domain.limits import MAX_BODY_BYTES, MAX_PHOTO_BYTES
from tests.openapi import BODY_OPERATIONS

CHUNK = b"a" * 65536
BODY_BYTES = 10 * MAX_PHOTO_BYTES
MULTIPART_TYPE = "multipart/form-data; boundary=x"
PHOTO_PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n'


class OversizedBody:
    """A streamed request body that counts the bytes that the server takes from it."""

    def __init__(self):
        self.read_byte_count = 0

    async def __aiter__(self):
        for chunk in [PHOTO_PART_HEADER] + [CHUNK] * (BODY_BYTES // len(CHUNK)):
            self.read_byte_count += len(chunk)
            yield chunk


async def test_declared_oversized_body_is_rejected_unread_on_every_route(client):
    for operation in BODY_OPERATIONS:
        body = OversizedBody()
        content_type = f"{operation.media_type}; boundary=x"
        headers = {"Content-Type": content_type, "Content-Length": str(BODY_BYTES)}

        response = await client.request(
            operation.method,
            operation.path.format(id=uuid4(), card_index=0),
            content=body,
            headers=headers,
        )

        assert (response.status_code, body.read_byte_count) == (413, 0), str(operation)


@pytest.mark.parametrize(
    ("path", "content_type", "byte_limit"),
    [
        ("/auth/email", "application/json", MAX_BODY_BYTES),
        ("/chat", MULTIPART_TYPE, MAX_PHOTO_BYTES + MAX_BODY_BYTES),
    ],
)
async def test_chunked_body_is_rejected_at_its_limit(client, path, content_type, byte_limit):
    body = OversizedBody()

    response = await client.post(path, content=body, headers={"Content-Type": content_type})

    assert response.json()["code"] == "body_too_large"
    assert body.read_byte_count <= byte_limit + len(CHUNK)
