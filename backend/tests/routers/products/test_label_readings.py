from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_BODY_BYTES

ANSWER = {"basis": "per_serving", "serving_grams": 40, "kcal": 180, "protein": 6}
BASIC_LIMIT = 15


def encode_photo():
    output = BytesIO()
    Image.new("RGB", (200, 100)).save(output, "JPEG")
    return output.getvalue()


async def send_label(client, client_id=None, photo=None):
    return await client.post(
        "/label-readings",
        data={"clientId": str(client_id or uuid4())},
        files={"photo": ("label.jpg", photo or encode_photo())},
    )


async def test_reading_has_the_printed_values_and_null_for_the_others(client, language_model):
    language_model.queue_answers(ANSWER)

    assert (await send_label(client)).json()["reading"]["label"] == {
        "basis": "per_serving",
        "servingGrams": 40,
        "servingName": None,
        "kcal": 180,
        "proteinG": 6,
        "carbsG": None,
        "fatG": None,
        "sugarG": None,
        "fiberG": None,
        "sodiumMg": None,
    }


async def test_kilojoules_and_salt_are_converted(client, language_model):
    language_model.queue_answers({"basis": "per_100g", "kj": 1674, "salt": 1.5})

    label = (await send_label(client)).json()["reading"]["label"]

    assert (label["kcal"], label["sodiumMg"]) == (400, 600)


async def test_reading_costs_one_use_and_one_model_call(client, language_model):
    language_model.queue_answers(ANSWER)

    usage = (await send_label(client)).json()["aiUsage"]

    assert (usage["remaining"], len(language_model.requests)) == (BASIC_LIMIT - 1, 1)


async def test_repeated_client_id_returns_the_first_result(client, language_model):
    language_model.queue_answers(ANSWER, ANSWER | {"kcal": 99})
    client_id = uuid4()
    first_result = (await send_label(client, client_id)).json()

    assert (await send_label(client, client_id)).json() == first_result


@pytest.mark.parametrize(
    ("answer", "expected_code"),
    [
        ({"basis": "unreadable"}, "label_unreadable"),
        ({"basis": "per_100g", "protein": 6}, "label_unreadable"),
        (AppError(ErrorCode.MODEL_UNAVAILABLE, "No answer."), "model_unavailable"),
    ],
)
async def test_failed_reading_is_free(client, language_model, answer, expected_code):
    language_model.queue_answers(answer)

    code = (await send_label(client)).json()["code"]

    assert (code, await client.get_remaining_ai_uses()) == (expected_code, BASIC_LIMIT)


async def test_photo_may_exceed_the_general_body_limit(client, language_model):
    language_model.queue_answers(ANSWER)

    response = await send_label(client, photo=encode_photo() + bytes(MAX_BODY_BYTES))

    assert response.status_code == 200


async def test_file_that_is_no_photo_is_rejected(client):
    assert (await send_label(client, photo=b"text")).json()["code"] == "photo_invalid"


async def test_reading_needs_consent(client, language_model):
    await client.put("/account/consent", json={"granted": False})

    code = (await send_label(client)).json()["code"]

    assert (code, language_model.requests) == ("consent_required", [])


async def test_reading_is_rejected_at_the_daily_limit(client):
    for _ in range(BASIC_LIMIT):
        await client.send_chat()

    assert (await send_label(client)).json()["code"] == "ai_limit_reached"
