"""Re-encodes an uploaded image as the JPEG that is stored and sent to the model."""

from io import BytesIO
from math import ceil
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_JPEG_PIXELS, MAX_PNG_OR_WEBP_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_EDGE_PIXELS = 1280
JPEG_QUALITY = 82


def encode_photo(source: Path | BinaryIO) -> bytes:
    """Return the image upright, scaled down and without its metadata."""
    output = BytesIO()
    try:
        with Image.open(source, formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read so far.
            is_jpeg = isinstance(image, JpegImageFile)
            max_pixels = MAX_JPEG_PIXELS if is_jpeg else MAX_PNG_OR_WEBP_PIXELS
            if image.width * image.height > max_pixels:
                raise Image.DecompressionBombError
            scale = MAX_EDGE_PIXELS / max(image.size)
            image.draft(None, (ceil(image.width * scale), ceil(image.height * scale)))
            image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), reducing_gap=1)
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
        upright_image.info.clear()
        upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    except Image.DecompressionBombError as error:
        message = (
            f"photo exceeds {MAX_JPEG_PIXELS} pixels as JPEG, or else {MAX_PNG_OR_WEBP_PIXELS}."
        )
        raise AppError(ErrorCode.PHOTO_TOO_LARGE, message) from error
    except Exception as error:
        # Pillow raises many exception types for a corrupt file, including IndexError.
        message = f"photo is not a readable image in one of {ACCEPTED_FORMATS}."
        raise AppError(ErrorCode.PHOTO_INVALID, message) from error
    return output.getvalue()
