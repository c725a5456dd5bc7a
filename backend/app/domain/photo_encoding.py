"""Turns an uploaded image into the JPEG that is stored and shown to the model."""

from io import BytesIO
from math import ceil
from typing import BinaryIO

from PIL import Image, ImageOps, JpegImagePlugin

from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_PHOTO_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_EDGE_PIXELS = 1280
JPEG_QUALITY = 82
SUBSAMPLING_420 = 2


def encode_photo(file: BinaryIO) -> bytes:
    """Return the image upright, scaled down and without its metadata."""
    output = BytesIO()
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read so far.
            if image.width * image.height * _estimate_bytes_per_pixel(image) > MAX_PHOTO_PIXELS:
                raise Image.DecompressionBombError
            scale = MAX_EDGE_PIXELS / max(image.size)
            image.draft(None, (ceil(image.width * scale), ceil(image.height * scale)))
            image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), reducing_gap=1)
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
        upright_image.info.clear()
        upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    except Image.DecompressionBombError as error:
        message = f"photo exceeds {MAX_PHOTO_PIXELS} pixels, or as many bytes when decoded."
        raise AppError(ErrorCode.PHOTO_TOO_LARGE, message) from error
    except Exception as error:
        # Pillow raises many exception types for a corrupt file, including IndexError.
        message = f"photo is not a readable image in one of {ACCEPTED_FORMATS}."
        raise AppError(ErrorCode.PHOTO_INVALID, message) from error
    return output.getvalue()


def _estimate_bytes_per_pixel(image: Image.Image) -> int:
    """Return an upper bound on the memory used. Only a baseline JPEG is scaled down while read."""
    if image.format == "WEBP":
        return 24
    if image.format == "PNG":
        return 12
    if not image.info.get("progressive"):
        return 1
    is_subsampled = JpegImagePlugin.get_sampling(image) == SUBSAMPLING_420
    return 4 if is_subsampled else 2 * len(image.getbands())
