from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from app.domain.errors import AppError, ErrorCode

ROTATED_90_DEGREES = 6


def encode_image(size=(200, 100), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


async def send_photo(client, content, client_id=None):
    return await client.send_chat("", client_id, files={"photo": ("meal.jpg", content)})


async def store_and_open_photo(client, content):
    photo_id = (await send_photo(client, content)).json()["records"]["messages"][0]["photoId"]
    return Image.open(BytesIO((await client.get(f"/photos/{photo_id}")).content))


async def test_photo_reaches_the_model_as_jpeg(client, language_model):
    await send_photo(client, encode_image(image_format="PNG", mode="RGBA"))

    sent_image = language_model.requests[0].messages[-1].jpeg_image
    assert Image.open(BytesIO(sent_image)).format == "JPEG"


async def test_orientation_is_applied(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES

    assert (await store_and_open_photo(client, encode_image(exif=exif))).size == (100, 200)


async def test_location_and_comment_are_removed(client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    photo = await store_and_open_photo(client, encode_image(exif=exif, comment="At home"))

    assert photo.info.keys().isdisjoint({"exif", "comment"})


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_large_photo_is_scaled_down(client, image_format):
    photo = await store_and_open_photo(client, encode_image((4000, 3000), image_format))

    assert photo.size == (1280, 960)


async def test_photo_is_served_only_to_its_owner(client, create_client):
    client_id = uuid4()
    await send_photo(client, encode_image(), client_id)

    assert (await (await create_client()).get(f"/photos/{client_id}")).status_code == 404


async def test_a_meal_with_another_users_photo_id_gives_no_access(client, create_client):
    photo_id = uuid4()
    await send_photo(client, encode_image(), photo_id)
    other_client = await create_client()

    (await other_client.put_entry("meals", photoId=str(photo_id))).raise_for_status()

    assert (await other_client.get(f"/photos/{photo_id}")).status_code == 404


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"not an image", "photo_invalid"),
        (lambda: encode_image()[:700], "photo_invalid"),
        (lambda: encode_image().ljust(10 * 1024 * 1024 + 1), "photo_too_large"),
        (lambda: encode_image((8000, 7000), mode="L"), "photo_too_large"),
        (lambda: encode_image((4000, 3300), "WEBP", lossless=True), "photo_too_large"),
    ],
    ids=[
        "not an image",
        "truncated",
        "over 10 MB",
        "JPEG over 50 megapixels",
        "WebP over 13 megapixels",
    ],
)
async def test_bad_photo_is_rejected_without_an_ai_use(client, build_content, expected_code):
    response = await send_photo(client, build_content())

    assert response.json()["code"] == expected_code
    assert await client.get_remaining_ai_uses() == 15


async def test_photo_can_be_resent_after_a_model_timeout(client, language_model):
    language_model.queue_answers(AppError(ErrorCode.MODEL_UNAVAILABLE, "Timeout."))
    client_id = uuid4()
    await send_photo(client, encode_image(), client_id)

    response = await send_photo(client, encode_image(), client_id)

    assert response.json()["aiUsage"]["remaining"] == 14


async def test_message_without_text_or_photo_is_rejected(client):
    assert (await client.send_chat("   ")).json()["code"] == "validation_failed"


async def test_photo_is_not_decoded_without_consent(client):
    await client.put("/account/consent", json={"granted": False})

    assert (await send_photo(client, b"not an image")).json()["code"] == "consent_required"


async def test_photo_is_not_decoded_at_the_limit(client):
    for _ in range(15):
        await client.send_chat()

    assert (await send_photo(client, b"not an image")).json()["code"] == "ai_limit_reached"
