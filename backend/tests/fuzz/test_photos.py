from io import BytesIO

import pytest

from app.domain.errors import AppError, ErrorCode
from app.integrations.photo_encoding import encode_photo
from tests.fuzz.value_generator import ValueGenerator

PHOTO_COUNT = 500
PHOTO_SCHEMA = {"type": "string", "format": "binary"}


def find_rejection_code(photo):
    try:
        encode_photo(BytesIO(photo))
    except AppError as error:
        return error.code
    return None


@pytest.mark.filterwarnings("ignore:::PIL")
def test_corrupted_photo_is_encoded_or_rejected(random):
    generator = ValueGenerator(random, fault_rate=1)
    photos = [generator.generate_value(PHOTO_SCHEMA, "photo") for _ in range(PHOTO_COUNT)]

    codes = {find_rejection_code(photo) for photo in photos}

    assert codes <= {None, ErrorCode.PHOTO_INVALID, ErrorCode.PHOTO_TOO_LARGE}
